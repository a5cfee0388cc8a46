export const fr = {
  title: "Corriger",
  revise: "Réviser",
  reviseHint: "Une nouvelle version remplacera ce devis.",
  revised: "L’original sera remplacé à l’émission de cette version.",
  creditNote: "Créer un avoir",
  creditNoteHint: "Annule tout ou partie de la facture.",
  sheetTitle: "Avoir sur {{number}}",
  scope: "Type d’avoir",
  scopes: { full: "Total", partial: "Partiel", itemized: "Ligne par ligne" },
  issueHint: "L’avoir est numéroté aussitôt et ne sera plus modifiable.",
  itemizedHint: "Ouvre un brouillon avec les lignes de la facture. Gardez celles à créditer.",
  amountAtRate: "Montant HT, TVA {{vatRate, percentage}}",
  amountHint: "{{maxCents, amount}} au plus.",
  reason: "Motif",
  reasonHint: "Facultatif. Imprimé sur l’avoir.",
  total: "Total de l’avoir",
  issue: "Émettre l’avoir",
  editLines: "Choisir les lignes",
  earlierCredit: "Avoir {{number}}",
  reissue: "Refaire la facture",
  cancel: {
    action: "Annuler et refaire",
    hint: "Un avoir total, puis une copie à corriger.",
    title: "Annuler la facture {{number}} ?",
    message:
      "Un avoir de {{totalCents, amount}} est émis, ce qui est définitif. Une copie de la facture s’ouvre ensuite en brouillon.",
    keep: "Garder la facture",
  },
  errors: {
    invoiceAlreadyCancelled: "Cette facture est déjà annulée par un avoir.",
    invoiceNotReissuable: "Cette facture n’est pas annulée, ou elle a déjà été refaite.",
    depositAlreadyDeducted:
      "La facture {{number}} déduit déjà cet acompte. Faites l’avoir sur cette facture, ou annulez-la d’abord.",
    creditExceedsVatRate:
      "Au taux de {{vatRate, percentage}}, il reste {{baseCents, amount}} HT et {{vatCents, amount}} de TVA à créditer.",
    creditExceedsBase: "Le montant dépasse les {{baseCents, amount}} HT qui restent à créditer.",
    cancellingNeedsConnection:
      "La numérotation de l’avoir demande une connexion. La facture n’a pas changé.",
    revisedQuoteAccepted:
      "Le devis d’origine est accepté et ne peut plus être remplacé. Dupliquez-le pour un complément.",
    quoteReplaced: "Ce devis a été remplacé par une nouvelle version.",
  },
};

export const en = {
  title: "Corrections",
  revise: "Revise",
  reviseHint: "A new version will replace this quote.",
  revised: "The original is replaced once this version is issued.",
  creditNote: "Create a credit note",
  creditNoteHint: "Cancels all or part of the invoice.",
  sheetTitle: "Credit note for {{number}}",
  scope: "Type of credit note",
  scopes: { full: "Full", partial: "Partial", itemized: "Line by line" },
  issueHint: "The credit note is numbered at once and can no longer be edited.",
  itemizedHint: "Opens a draft with the invoice’s lines. Keep those to credit.",
  amountAtRate: "Amount excl. VAT at {{vatRate, percentage}}",
  amountHint: "At most {{maxCents, amount}}.",
  reason: "Reason",
  reasonHint: "Optional. Printed on the credit note.",
  total: "Credit note total",
  issue: "Issue credit note",
  editLines: "Choose the lines",
  earlierCredit: "Credit note {{number}}",
  reissue: "Reissue the invoice",
  cancel: {
    action: "Cancel and reissue",
    hint: "A full credit note, then a copy to correct.",
    title: "Cancel invoice {{number}}?",
    message:
      "A credit note for {{totalCents, amount}} is issued, which cannot be undone. A copy of the invoice then opens as a draft.",
    keep: "Keep the invoice",
  },
  errors: {
    invoiceAlreadyCancelled: "A credit note has already cancelled this invoice.",
    invoiceNotReissuable: "This invoice is not cancelled, or it has already been reissued.",
    depositAlreadyDeducted:
      "Invoice {{number}} already deducts this deposit. Credit that invoice instead, or cancel it first.",
    creditExceedsVatRate:
      "At {{vatRate, percentage}}, {{baseCents, amount}} excl. VAT and {{vatCents, amount}} of VAT are left to credit.",
    creditExceedsBase: "The amount exceeds the {{baseCents, amount}} excl. VAT left to credit.",
    cancellingNeedsConnection:
      "Numbering the credit note needs a connection. The invoice has not changed.",
    revisedQuoteAccepted:
      "The original quote is accepted and can no longer be replaced. Duplicate it for additional work.",
    quoteReplaced: "A new version has replaced this quote.",
  },
};
