export const fr = {
  confirmTitles: {
    quote: "Émettre ce devis ?",
    invoice: "Émettre cette facture ?",
    depositInvoice: "Émettre cette facture d’acompte ?",
    finalInvoice: "Émettre cette facture ?",
    creditNote: "Émettre cet avoir ?",
  },
  confirmMessage:
    "Ce document de {{totalCents, amount}} reçoit son numéro et la date du jour. Il ne sera plus modifiable.",
  confirm: "Numéroter et émettre",
  inProgress: "Numérotation…",
  done: "Numéro {{number}} attribué.",
  pending: "En attente de son numéro. Ce brouillon reste verrouillé jusqu’à la réponse du serveur.",
  checkAgain: "Vérifier maintenant",
  missingTitle: "Mentions obligatoires",
  missingMessage:
    "La loi exige ces informations sur la facture. Elles sont conservées pour les suivantes.",
  saveDetails: "Enregistrer et continuer",
  vatNumber: { business: "Votre numéro de TVA", contact: "Numéro de TVA du client" },
  vatNumberHint: {
    business: "Votre service des impôts des entreprises le délivre gratuitement.",
    contact: "Nécessaire pour l’autoliquidation.",
  },
  errors: {
    numberingNeedsConnection:
      "La numérotation demande une connexion. Le document reste en brouillon.",
    issueOutcomeUnknown:
      "Le serveur n’a pas répondu et la numérotation demande une connexion. Alidade la terminera dès que possible.",
    issuedOnAnotherDevice:
      "Le document {{number}} a été émis depuis un autre appareil. Les modifications faites ici n’y figurent pas.",
    draftNotSynced:
      "Le brouillon ou son client n’a pas pu être synchronisé. Consultez l’état de la synchronisation.",
    staleDraft: "Le brouillon a changé sur un autre appareil. Relisez-le, puis émettez-le.",
    documentNotFound: "Ce document a été supprimé.",
    documentReadOnly: "Ce document est émis ou en cours d’émission : il n’est plus modifiable.",
    businessRequired: "Renseignez d’abord votre entreprise.",
    clientRequired: "Choisissez un client.",
    clientMismatch: "Le client doit être celui du document d’origine.",
    lineRequired: "Ajoutez au moins une ligne avec une description et un prix.",
    invalidLine: "Complétez ou corrigez la ligne {{lineNumber}}.",
    invalidQuantity: "Saisissez un nombre comme 1,5 (3 décimales au plus).",
    quantityOutOfRange: "Saisissez plus de 0, et un milliard au plus.",
    tooManyLines: "Un document compte {{max}} lignes au maximum.",
    totalTooLarge: "Un document ne peut pas dépasser {{maxCents, amount}}.",
    totalsMismatch: "Les totaux ne correspondent pas aux lignes. Rouvrez le brouillon.",
    missingDetails:
      "Il manque une mention obligatoire. Émettez à nouveau le document pour la compléter.",
    siretRequired: "Chorus Pro demande le SIRET à 14 chiffres.",
    vatTreatmentChanged: "Le régime de TVA a changé. Relisez le brouillon, puis émettez-le.",
    validityDatePassed: "La date de validité est déjà passée.",
    dueDatePassed: "La date d’échéance est déjà passée.",
    paymentTermsTooLong: "Entre professionnels, le délai de paiement est de {{max}} jours au plus.",
    depositPctOutOfRange: "L’acompte doit être compris entre 1 et 100 %.",
    depositExceedsQuote:
      "Cet acompte dépasse le devis : il reste {{remainingCents, amount}} à facturer.",
    depositStillDraft:
      "Une facture d’acompte est encore en brouillon. Émettez-la ou supprimez-la d’abord.",
    deductionsChanged: "Les acomptes de ce devis ont changé. Relisez la facture, puis émettez-la.",
    deductionsExceedTotal: "Les acomptes déduits dépassent le total des lignes.",
    quoteNotIssued: "Ce devis n’est pas encore émis.",
    quoteNotAccepted: "Le devis doit d’abord être accepté.",
    quoteAlreadyConverted: "Ce devis a déjà été converti en facture.",
    quoteHasInvoices: "Ce devis a déjà donné lieu à une facture.",
    creditExceedsInvoice:
      "L’avoir dépasse les {{remainingCents, amount}} qui restent sur la facture.",
  },
};

export const en = {
  confirmTitles: {
    quote: "Issue this quote?",
    invoice: "Issue this invoice?",
    depositInvoice: "Issue this deposit invoice?",
    finalInvoice: "Issue this invoice?",
    creditNote: "Issue this credit note?",
  },
  confirmMessage:
    "This {{totalCents, amount}} document gets its number and today’s date. It can no longer be edited.",
  confirm: "Number and issue",
  inProgress: "Numbering…",
  done: "Number {{number}} assigned.",
  pending: "Waiting for its number. This draft stays locked until the server answers.",
  checkAgain: "Check now",
  missingTitle: "Mandatory details",
  missingMessage: "The law requires these details on the invoice. They are kept for the next ones.",
  saveDetails: "Save and continue",
  vatNumber: { business: "Your VAT number", contact: "Client’s VAT number" },
  vatNumberHint: {
    business: "Your business tax office (SIE) issues it free of charge.",
    contact: "Needed for the reverse charge.",
  },
  errors: {
    numberingNeedsConnection: "Numbering needs a connection. The document stays a draft.",
    issueOutcomeUnknown:
      "The server did not answer, and numbering needs a connection. Alidade will finish it as soon as it can.",
    issuedOnAnotherDevice:
      "Document {{number}} was issued from another device. The changes made here are not in it.",
    draftNotSynced: "The draft or its client could not be synced. Check the sync status.",
    staleDraft: "The draft changed on another device. Review it, then issue it.",
    documentNotFound: "This document has been deleted.",
    documentReadOnly: "This document is issued or being issued, and can no longer be edited.",
    businessRequired: "Set up your business first.",
    clientRequired: "Choose a client.",
    clientMismatch: "The client must be the one on the original document.",
    lineRequired: "Add at least one line with a description and a price.",
    invalidLine: "Complete or correct line {{lineNumber}}.",
    invalidQuantity: "Enter a number like 1.5 (3 decimals at most).",
    quantityOutOfRange: "Enter more than 0, and at most one billion.",
    tooManyLines: "A document has at most {{max}} lines.",
    totalTooLarge: "A document cannot exceed {{maxCents, amount}}.",
    totalsMismatch: "The totals do not match the lines. Open the draft again.",
    missingDetails: "A mandatory detail is missing. Issue the document again to fill it in.",
    siretRequired: "Chorus Pro needs the 14-digit SIRET.",
    vatTreatmentChanged: "The VAT treatment has changed. Review the draft, then issue it.",
    validityDatePassed: "The validity date has already passed.",
    dueDatePassed: "The due date has already passed.",
    paymentTermsTooLong: "Between businesses, payment terms are at most {{max}} days.",
    depositPctOutOfRange: "The deposit must be between 1 and 100%.",
    depositExceedsQuote:
      "This deposit exceeds the quote: {{remainingCents, amount}} remain to be invoiced.",
    depositStillDraft: "A deposit invoice is still a draft. Issue or delete it first.",
    deductionsChanged: "This quote’s deposits have changed. Review the invoice, then issue it.",
    deductionsExceedTotal: "The deducted deposits exceed the total of the lines.",
    quoteNotIssued: "This quote has not been issued yet.",
    quoteNotAccepted: "The quote must be accepted first.",
    quoteAlreadyConverted: "This quote has already been converted to an invoice.",
    quoteHasInvoices: "This quote already has an invoice.",
    creditExceedsInvoice:
      "The credit note exceeds the {{remainingCents, amount}} left on the invoice.",
  },
};
