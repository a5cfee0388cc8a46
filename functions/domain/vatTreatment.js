import { getVatZone, isProfessional } from "./parties.js";

export const VAT_RATES = [20, 10, 5.5, 2.1, 8.5];
const DEFAULT_VAT_RATE = 20;

const SERVICE_TREATMENTS = { eu: "reverseCharge", outsideEu: "outsideEu" };

/** A sale of both goods and services takes the services' treatment, and prints both wordings. */
function findCrossBorderTreatment(business, contact, operationType) {
  const zone = getVatZone(contact);
  if (operationType !== "goods") return isProfessional(contact) ? SERVICE_TREATMENTS[zone] : null;
  // The franchise en base covers goods wherever they are shipped.
  if (business.vatExempt) return null;
  if (zone === "outsideEu") return "exportGoods";
  return zone === "eu" && isProfessional(contact) ? "intraEuGoods" : null;
}

/** Returns the treatments that `business` may apply to `contact` (optional), the default first. */
export function listVatTreatments(business, contact, operationType) {
  return [
    contact && findCrossBorderTreatment(business, contact, operationType),
    business.vatExempt ? "exempt" : "standard",
    business.trainingNumber && operationType !== "goods" && "exemptTraining",
  ].filter(Boolean);
}

/** Returns a document's `chosenVatTreatment` while it is still allowed, otherwise the default. */
export function resolveVatTreatment(business, contact, { operationType, chosenVatTreatment }) {
  const treatments = listVatTreatments(business, contact, operationType);
  return treatments.includes(chosenVatTreatment) ? chosenVatTreatment : treatments[0];
}

export function requiresClientVatNumber(vatTreatment) {
  return ["reverseCharge", "intraEuGoods"].includes(vatTreatment);
}

export function requiresSellerVatNumber(vatTreatment) {
  return ["standard", "reverseCharge", "intraEuGoods", "exportGoods"].includes(vatTreatment);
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
