export const fr = {
  title: "Paiements",
  record: "Encaisser",
  sheetTitle: "Enregistrer un paiement",
  save: "Enregistrer le paiement",
  recorded: "Paiement de {{amountCents, amount}} enregistré.",
  amount: "Montant",
  balanceHint: "Reste à payer : {{balanceCents, amount}}",
  date: "Date",
  method: "Mode de paiement",
  methods: {
    transfer: "Virement",
    card: "Carte",
    cheque: "Chèque",
    cash: "Espèces",
    other: "Autre",
  },
  kinds: { receipt: "Paiement reçu", refund: "Remboursement", reversal: "Contre-passation" },
  refund: {
    sheetTitle: "Noter un remboursement",
    save: "Enregistrer le remboursement",
    recorded: "Remboursement de {{amountCents, amount}} enregistré.",
    balanceHint: "Trop-perçu : {{balanceCents, amount}}",
  },
  overpayment: {
    message:
      "Trop-perçu de {{overpaidCents, amount}}. Remboursez le client, ou contre-passez un paiement saisi par erreur.",
    refund: "Rembourser",
    reverse: "Contre-passer",
    choose: "Quel paiement contre-passer ?",
  },
  closedMonth: {
    title: "Ce mois est clos",
    message:
      "Les recettes du mois ({{month, month}}) vont changer. Si vous les avez déjà déclarées à l’Urssaf, il faudra corriger la déclaration.",
    confirm: "Enregistrer quand même",
  },
  errors: {
    paymentExceedsBalance: "Le montant dépasse les {{balanceCents, amount}} restants.",
    refundExceedsOverpayment:
      "Le remboursement dépasse le trop-perçu de {{overpaidCents, amount}}.",
    amountNotPositive: "Le montant doit être supérieur à zéro.",
    dateInFuture: "La date ne peut pas être dans le futur.",
    invoiceNotIssued: "Cette facture n’est pas encore émise.",
    entryNotReversible: "Cette écriture est déjà contre-passée.",
    reasonRequired: "Ce mois est clos : indiquez un motif.",
  },
};

export const en = {
  title: "Payments",
  record: "Record payment",
  sheetTitle: "Record a payment",
  save: "Save payment",
  recorded: "Payment of {{amountCents, amount}} recorded.",
  amount: "Amount",
  balanceHint: "Balance due: {{balanceCents, amount}}",
  date: "Date",
  method: "Payment method",
  methods: { transfer: "Transfer", card: "Card", cheque: "Cheque", cash: "Cash", other: "Other" },
  kinds: { receipt: "Payment received", refund: "Refund", reversal: "Reversal" },
  refund: {
    sheetTitle: "Record a refund",
    save: "Save refund",
    recorded: "Refund of {{amountCents, amount}} recorded.",
    balanceHint: "Overpaid: {{balanceCents, amount}}",
  },
  overpayment: {
    message:
      "Overpaid by {{overpaidCents, amount}}. Refund the client, or reverse a payment entered by mistake.",
    refund: "Refund",
    reverse: "Reverse a payment",
    choose: "Reverse which payment?",
  },
  closedMonth: {
    title: "This month is closed",
    message:
      "The revenue of {{month, month}} will change. If you have declared it to URSSAF, the declaration will need amending.",
    confirm: "Save anyway",
  },
  errors: {
    paymentExceedsBalance: "The amount exceeds the {{balanceCents, amount}} remaining.",
    refundExceedsOverpayment: "The refund exceeds the {{overpaidCents, amount}} overpaid.",
    amountNotPositive: "The amount must be above zero.",
    dateInFuture: "The date cannot be in the future.",
    invoiceNotIssued: "This invoice has not been issued yet.",
    entryNotReversible: "This entry is already reversed.",
    reasonRequired: "This month is closed: give a reason.",
  },
};
