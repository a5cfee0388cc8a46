export const fr = {
  ledger: "Livre des recettes",
  emptyTitle: "Aucune recette",
  emptyMessage: "Chaque paiement enregistré sur une facture s’inscrit ici.",
};

export const en = {
  ledger: "Ledger",
  emptyTitle: "No receipts",
  emptyMessage: "Each payment recorded on an invoice is entered here.",
};
