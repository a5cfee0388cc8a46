import { isAddressComplete, isProfessional, isSiret } from "./parties.js";
import { requiresClientVatNumber, requiresSellerVatNumber } from "./vatTreatment.js";

export const E_INVOICING_START_DATE = "2027-09-01";

function listMissingPaths(isMissingByPath) {
  return Object.keys(isMissingByPath).filter((path) => isMissingByPath[path]);
}

/** Only a French party has a SIREN, which is also its address for electronic invoices. */
export function isFrenchParty({ address }) {
  return address.country === "FR";
}

function isClientIdMissing(contact, issueDate) {
  if (!isProfessional(contact) || !isFrenchParty(contact)) return false;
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
  const { vatTreatment } = document;
  return listMissingPaths({
    "business.address": !isAddressComplete(business.address),
    "business.companyId": !business.companyId && !business.isCompanyIdPending,
    "business.vatNumber": requiresSellerVatNumber(vatTreatment) && !business.vatNumber,
    "contact.address": isProfessional(contact) && !isAddressComplete(contact.address),
    "contact.companyId": isClientIdMissing(contact, issueDate),
    "contact.vatNumber": requiresClientVatNumber(vatTreatment) && !contact.vatNumber,
  });
}

/** Factur-X covers the invoices and credit notes of businesses and public bodies. */
export function isFacturXApplicable(document, contact) {
  return document.type === "invoice" && isProfessional(contact);
}

/**
 * Returns the paths of the details without which no valid Factur-X file exists: each party's
 * electronic address. The user may skip those that `findMissingDetails` does not also return.
 */
export function findMissingFacturXDetails({ document, business, contact }) {
  if (!isFacturXApplicable(document, contact)) return [];
  return listMissingPaths({
    "business.companyId": !business.companyId,
    "contact.companyId": isFrenchParty(contact) && !contact.companyId,
    "contact.email": !isFrenchParty(contact) && !contact.email,
  });
}
