const EU_COUNTRY_CODES = new Set(
  "AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK".split(" "),
);

// Monaco is part of the French VAT territory.
const DOMESTIC_COUNTRY_CODES = new Set(["FR", "MC"]);

export const EMPTY_ADDRESS = { street: "", postcode: "", city: "", country: "FR" };

/** Returns "domestic", "eu" or "outsideEu". */
export function getVatZone({ address }) {
  if (DOMESTIC_COUNTRY_CODES.has(address.country)) return "domestic";
  return EU_COUNTRY_CODES.has(address.country) ? "eu" : "outsideEu";
}

/** Businesses and public bodies are professionals; consumers are not. */
export function isProfessional(contact) {
  return contact.category !== "consumer";
}

/** The Code de la commande publique and Chorus Pro apply to these clients only. */
export function isFrenchPublicBody({ category, address }) {
  return category === "publicBody" && address.country === "FR";
}

/** Returns the name under which a contact is invoiced and listed. */
export function getContactName(contact) {
  return contact.company || contact.name;
}

/** Some countries have no postcodes, so only a French address needs one. */
export function isAddressComplete({ street, postcode, city, country }) {
  return Boolean(street && city && (postcode || country !== "FR"));
}

/** `companyId` is a 9-digit SIREN or a 14-digit SIRET. */
export function isSiret(companyId) {
  return companyId?.length === 14;
}
