import { isAddressComplete, isProfessional, isSiret } from "./parties.js";
import { isVatCharged } from "./vatTreatment.js";

export const E_INVOICING_START_DATE = "2027-09-01";

function isClientIdMissing(contact, issueDate) {
  if (!isProfessional(contact) || contact.address.country !== "FR") return false;
  // Chorus Pro routes an invoice by SIRET; a SIREN is not enough.
  if (contact.category === "publicBody") return !isSiret(contact.companyId);
  return issueDate >= E_INVOICING_START_DATE && !contact.companyId;
}

/**
 * Returns the details that the law requires on `issueDate` and that are missing, as paths such as
 * "business.vatNumber" or "contact.address". A quote requires none.
 */
export function findMissingDetails({ document, business, contact, issueDate }) {
  if (document.type === "quote") return [];
  const isReverseCharge = document.vatTreatment === "reverseCharge";
  const isMissingByPath = {
    "business.address": !isAddressComplete(business.address),
    "business.companyId": !business.companyId && !business.isCompanyIdPending,
    "business.vatNumber":
      (isVatCharged(document.vatTreatment) || isReverseCharge) && !business.vatNumber,
    "contact.address": isProfessional(contact) && !isAddressComplete(contact.address),
    "contact.companyId": isClientIdMissing(contact, issueDate),
    "contact.vatNumber": isReverseCharge && !contact.vatNumber,
  };
  return Object.keys(isMissingByPath).filter((path) => isMissingByPath[path]);
}
