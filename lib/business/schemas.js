import { boolean, object, string } from "yup";

import { MAX_PAYMENT_TERMS_DAYS } from "../../functions/domain/limits.js";
import { PREFIX_PATTERN } from "../../functions/domain/numbering.js";
import { EMPTY_ADDRESS } from "../../functions/domain/parties.js";
import {
  defineAmount,
  defineInteger,
  defineNumber,
  definePercentage,
  defineText,
  REQUIRED,
} from "../forms/fields.js";
import { defineAddress, defineCompanyId, defineVatNumber } from "../forms/identifiers.js";

export const ACTIVITY_TYPES = ["liberal", "service", "commercial"];

/** "EI" is the sole proprietorship, micro-enterprises included. The others are companies. */
export const LEGAL_FORMS = ["EI", "EURL", "SASU", "SARL", "SAS"];

export const SETUP_DEFAULTS = {
  legalName: "",
  tradeName: "",
  legalForm: "EI",
  shareCapitalCents: "",
  companyId: "",
  isCompanyIdPending: false,
  address: EMPTY_ADDRESS,
  vatExempt: true,
  vatNumber: "",
  activityType: "liberal",
  quotePrefix: "D",
  invoicePrefix: "F",
  paymentTermsDays: "30",
  lastQuoteSequence: "",
  lastInvoiceSequence: "",
};

const MAX_SEQUENCE = 999_999;

// Matches "41/2027", whose last digits are not the sequence, but not "F-2027-2031".
const TRAILING_YEAR_PATTERN = /^\D*(?!20\d\d\D)\d.*\D20\d\d\s*$/;

function definePrefix() {
  return string()
    .trim()
    .uppercase()
    .matches(PREFIX_PATTERN, { message: { code: "invalidPrefix" } });
}

/** "41" and a whole number such as "F-2027-0041" both give 41. Other text gives null. */
export function parseSequence(text) {
  if (TRAILING_YEAR_PATTERN.test(text)) return null;
  const match = text.trim().match(/^(?:\w[\w /-]*[/_-]|[a-z]+ ?)?(\d+)$/i);
  return match ? Number(match[1]) : null;
}

function defineSequence() {
  return defineNumber({
    parse: parseSequence,
    formatCode: "invalidInteger",
    isInRange: (value) => value <= MAX_SEQUENCE,
    rangeMessage: { code: "numberOutOfRange", values: { min: 0, max: MAX_SEQUENCE } },
  });
}

export const identitySchema = object({
  legalName: defineText().required(REQUIRED),
  tradeName: defineText(),
  legalForm: string().oneOf(LEGAL_FORMS),
  shareCapitalCents: defineAmount().when("legalForm", {
    is: "EI",
    then: (schema) => schema.transform(() => null),
    otherwise: (schema) => schema.required(REQUIRED),
  }),
  isCompanyIdPending: boolean(),
  companyId: defineCompanyId().when("isCompanyIdPending", {
    is: true,
    then: (schema) => schema.transform(() => ""),
    otherwise: (schema) => schema.required(REQUIRED),
  }),
  address: defineAddress({ isRequired: true }),
});

export const taxSchema = object({
  vatExempt: boolean(),
  vatNumber: defineVatNumber(),
  activityType: string().oneOf(ACTIVITY_TYPES),
});

export const numberingSchema = object({
  quotePrefix: definePrefix(),
  invoicePrefix: definePrefix().test(
    "distinct",
    { code: "prefixesEqual" },
    (value, { parent }) => value !== parent.quotePrefix,
  ),
  paymentTermsDays: defineInteger({ min: 0, max: MAX_PAYMENT_TERMS_DAYS }).required(REQUIRED),
  lastQuoteSequence: defineSequence(),
  lastInvoiceSequence: defineSequence(),
});

export const setupSchema = identitySchema
  .concat(taxSchema)
  .concat(numberingSchema)
  .shape({ contributionRate: definePercentage().required(REQUIRED) });
