import english from "i18n-iso-countries/langs/en.json" with { type: "json" };
import french from "i18n-iso-countries/langs/fr.json" with { type: "json" };

import { EMPTY_ADDRESS } from "../../functions/domain/parties.js";
import { normalizeText } from "../search.js";

/** Address books hold line breaks, and direction marks around phone numbers. */
function cleanText(text) {
  return (text ?? "")
    .replace(/[\u200e\u200f\u202a-\u202e]/g, "")
    .trim()
    .replace(/\s*\n\s*/g, ", ");
}

/** `country` is free text: an ISO code, or a name in French or English. */
function findCountryCode(country) {
  const normalizedCountry = normalizeText(cleanText(country));
  return Object.keys(french.countries).find((code) =>
    [code, french.countries[code], english.countries[code]]
      .flat()
      .some((name) => normalizeText(name) === normalizedCountry),
  );
}

/** Returns the contact form's values for the result of `contactPicker.pickContact`. */
export function buildPickedContactValues({ name, company, email, phone, address }) {
  const personName = cleanText(name);
  const companyName = cleanText(company);
  return {
    name: personName || companyName,
    company: personName && personName !== companyName ? companyName : "",
    email: cleanText(email),
    phone: cleanText(phone),
    address: {
      street: cleanText(address?.street),
      postcode: cleanText(address?.postcode),
      city: cleanText(address?.city),
      country: findCountryCode(address?.country) ?? EMPTY_ADDRESS.country,
    },
  };
}
