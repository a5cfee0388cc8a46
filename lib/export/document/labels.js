// Documents and the ledger are in French, whatever the app's language.

export const KIND_LABELS = {
  quote: "Devis",
  invoice: "Facture",
  depositInvoice: "Facture d’acompte",
  finalInvoice: "Facture",
  creditNote: "Avoir",
};

export const OPERATION_LABELS = {
  services: "Prestation de services",
  goods: "Livraison de biens",
  both: "Livraison de biens et prestation de services",
};

const UNIT_LABELS = {
  day: ["jour", "jours"],
  hour: ["heure", "heures"],
  flatRate: ["forfait", "forfaits"],
  item: ["unité", "unités"],
  month: ["mois", "mois"],
  page: ["page", "pages"],
  km: ["km", "km"],
  squareMetre: ["m²", "m²"],
  hectare: ["ha", "ha"],
};

/** French uses the plural from 2 upwards. */
export function getUnitLabel(unit, qty) {
  return UNIT_LABELS[unit][qty >= 2 ? 1 : 0];
}
