import { getVatZone, isProfessional } from "./parties.js";

export const VAT_RATES = [20, 10, 5.5, 2.1, 8.5];
export const DEFAULT_VAT_RATE = 20;

const CROSS_BORDER_TREATMENTS = { eu: "reverseCharge", outsideEu: "outsideEu" };

/** Returns the treatments that `business` may apply to `contact` (optional), the default first. */
export function listVatTreatments(business, contact) {
  return [
    contact && isProfessional(contact) && CROSS_BORDER_TREATMENTS[getVatZone(contact)],
    business.vatExempt ? "exempt" : "standard",
    business.trainingNumber && "exemptTraining",
  ].filter(Boolean);
}

/** Returns `preferredTreatment` while it is still allowed, otherwise the default. */
export function resolveVatTreatment(business, contact, preferredTreatment) {
  const treatments = listVatTreatments(business, contact);
  return treatments.includes(preferredTreatment) ? preferredTreatment : treatments[0];
}

export function isVatCharged(vatTreatment) {
  return vatTreatment === "standard";
}

/** Returns the rate of a line under `vatTreatment`, keeping `preferredRate` where VAT applies. */
export function resolveVatRate(vatTreatment, preferredRate) {
  return isVatCharged(vatTreatment) ? preferredRate || DEFAULT_VAT_RATE : 0;
}

export function applyVatTreatment(lines, vatTreatment) {
  return lines.map((line) => ({ ...line, vatRate: resolveVatRate(vatTreatment, line.vatRate) }));
}
