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
  transfer: {
    draftNotice:
      "Les {{amountCents, amount}} déjà reçus pourront être reportés sur la nouvelle facture dès son émission.",
    notice:
      "Les {{amountCents, amount}} reçus sur la facture annulée ne sont pas encore déduits de {{number}}.",
    action: "Reporter le paiement",
    title: "Reporter les {{amountCents, amount}} déjà reçus ?",
    message:
      "Ils passent de la facture annulée à la facture {{number}} et gardent leur date : vos encaissements ne changent pas.",
    closedMonth:
      "Leur part de TVA change, donc le chiffre d’affaires d’un mois clos aussi. Si vous l’avez déjà déclaré à l’Urssaf, il faudra corriger la déclaration.",
    confirm: "Reporter sur la facture",
    later: "Pas maintenant",
    done: "{{amountCents, amount}} reportés sur {{number}}.",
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
    nothingToTransfer: "Il n’y a plus de paiement à reporter sur cette facture.",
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
  transfer: {
    draftNotice:
      "The {{amountCents, amount}} already received can be moved to the new invoice once it is issued.",
    notice:
      "The {{amountCents, amount}} received on the cancelled invoice is not yet deducted from {{number}}.",
    action: "Move the payment",
    title: "Move the {{amountCents, amount}} already received?",
    message:
      "It moves from the cancelled invoice to invoice {{number}} and keeps its date, so your revenue collected does not change.",
    closedMonth:
      "Its VAT share changes, and so does the turnover of a closed month. If you have declared it to URSSAF, the declaration will need amending.",
    confirm: "Move to the invoice",
    later: "Not now",
    done: "{{amountCents, amount}} moved to {{number}}.",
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
    nothingToTransfer: "No payment is left to move to this invoice.",
    amountNotPositive: "The amount must be above zero.",
    dateInFuture: "The date cannot be in the future.",
    invoiceNotIssued: "This invoice has not been issued yet.",
    entryNotReversible: "This entry is already reversed.",
    reasonRequired: "This month is closed: give a reason.",
  },
};
