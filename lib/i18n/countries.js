import english from "i18n-iso-countries/langs/en.json" with { type: "json" };
import french from "i18n-iso-countries/langs/fr.json" with { type: "json" };

import { sortAscending } from "../collections.js";
import { normalizeText } from "../search.js";

const NAMES_BY_LANGUAGE = { fr: french.countries, en: english.countries };

export function getCountryName(countryCode, language) {
  // A country with several names lists the official one first.
  return [NAMES_BY_LANGUAGE[language][countryCode]].flat()[0];
}

/** Returns `{ value, label }` options: France, then the other countries by name. */
export function listCountryOptions(language) {
  const options = Object.keys(NAMES_BY_LANGUAGE[language]).map((value) => ({
    value,
    label: getCountryName(value, language),
  }));
  return sortAscending(options, ({ value, label }) => (value === "FR" ? "" : normalizeText(label)));
}
