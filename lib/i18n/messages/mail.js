export const fr = {
  send: "Envoyer par e-mail",
  remind: "Relancer",
  reminded_one: "{{count}} relance, le {{date, date}}",
  reminded_other: "{{count}} relances, la dernière le {{date, date}}",
  reminderRecorded: "Relance notée dans l’historique du client.",
  confirmSent: {
    title: "Avez-vous envoyé la relance ?",
    message: "Une relance envoyée est notée dans l’historique du client.",
    yes: "Oui, envoyée",
    no: "Pas encore",
  },
  chorusPro: {
    title: "À déposer sur Chorus Pro",
    message:
      "Un organisme public ne reçoit ses factures et ses avoirs que par Chorus Pro : un e-mail ne suffit pas. Déposez-y ce PDF avec ces références.",
    companyId: "SIRET : {{value}}",
    serviceCode: "Code service : {{value}}",
    purchaseOrder: "N° d’engagement : {{value}}",
    confirm: "Continuer",
  },
  errors: { nothingToRemind: "Il ne reste rien à payer sur cette facture." },
};

export const en = {
  send: "Send by e-mail",
  remind: "Remind",
  reminded_one: "{{count}} reminder, on {{date, date}}",
  reminded_other: "{{count}} reminders, the last on {{date, date}}",
  reminderRecorded: "Reminder added to the client’s history.",
  confirmSent: {
    title: "Did you send the reminder?",
    message: "A sent reminder is kept in the client’s history.",
    yes: "Yes, sent",
    no: "Not yet",
  },
  chorusPro: {
    title: "Upload it to Chorus Pro",
    message:
      "A public body receives invoices and credit notes only through Chorus Pro: an e-mail is not enough. Upload this PDF there with these references.",
    companyId: "SIRET: {{value}}",
    serviceCode: "Service code: {{value}}",
    purchaseOrder: "Commitment number: {{value}}",
    confirm: "Continue",
  },
  errors: { nothingToRemind: "Nothing is left to pay on this invoice." },
};
