import { isValidBIC, isValidIBAN } from "ibantools";
import { validate as validateSiren } from "stdnum/lib/cjs/fr/siren.js";
import { validate as validateSiret } from "stdnum/lib/cjs/fr/siret.js";
import { validate as validateFrenchVatNumber } from "stdnum/lib/cjs/fr/tva.js";
import { object, string } from "yup";

import { getCountryName } from "../i18n/countries.js";
import { defineText, REQUIRED } from "./fields.js";

const FOREIGN_VAT_NUMBER_PATTERN = /^[A-Z]{2}(?=.*\d)[A-Z0-9+*]{2,15}$/;

// The prefixes of Greece and Northern Ireland are not ISO country codes.
const SPECIAL_VAT_PREFIXES = ["EL", "XI"];

function isCompanyId(value) {
  return validateSiren(value).isValid || validateSiret(value).isValid;
}

function isVatNumber(value) {
  if (value.startsWith("FR")) return validateFrenchVatNumber(value).isValid;
  const prefix = value.slice(0, 2);
  const isKnownPrefix =
    SPECIAL_VAT_PREFIXES.includes(prefix) || Boolean(getCountryName(prefix, "en"));
  return isKnownPrefix && FOREIGN_VAT_NUMBER_PATTERN.test(value);
}

/** Casts an identifier to upper case, without the separators that people type or paste. */
function defineIdentifier(code, isValid) {
  return defineText()
    .transform((value) => value.replace(/[\s.-]/g, "").toUpperCase())
    .test("checksum", { code }, (value) => !value || isValid(value));
}

/** A SIREN or a SIRET. */
export function defineCompanyId() {
  return defineIdentifier("invalidCompanyId", isCompanyId);
}

export function defineVatNumber() {
  return defineIdentifier("invalidVatNumber", isVatNumber);
}

export function defineIban() {
  return defineIdentifier("invalidIban", isValidIBAN);
}

export function defineBic() {
  return defineIdentifier("invalidBic", isValidBIC);
}

export function defineAddress({ isRequired }) {
  const part = isRequired ? defineText().required(REQUIRED) : defineText();
  const frenchPostcode = part
    .transform((value) => value.replace(/\s/g, ""))
    .matches(/^\d{5}$/, { message: { code: "invalidPostcode" }, excludeEmptyString: true });
  return object({
    street: part,
    postcode: defineText().when("country", { is: "FR", then: () => frenchPostcode }),
    city: part,
    country: string().default("FR"),
  });
}
