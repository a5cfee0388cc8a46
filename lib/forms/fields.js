import { mixed, string } from "yup";

import { MAX_AMOUNT_CENTS, MAX_NAME_LENGTH } from "../../functions/domain/limits.js";
import { parseAmountCents, parseDecimal, parsePercentage } from "../parseAmount.js";

// Yup field schemas that cast typed text to stored values. A message is `{ code, values }`, the
// shape of a `BusinessRuleError`, so one function translates both.

export const REQUIRED = { code: "required" };

export function defineText(max = MAX_NAME_LENGTH) {
  return string().trim().default("").max(max, { code: "textTooLong", values: { max } });
}

export function defineEmail() {
  // Yup follows the HTML standard, which accepts a domain without a dot.
  const message = { code: "invalidEmail" };
  return defineText()
    .email(message)
    .matches(/\.[^.@]{2,}$/, { message, excludeEmptyString: true });
}

/** Casts text with `parse`; empty text becomes null. `isInRange` and `rangeMessage` bound it. */
export function defineNumber({ parse, formatCode, isInRange, rangeMessage }) {
  return mixed()
    .nullable()
    .transform((value) => {
      if (typeof value !== "string") return value;
      return value.trim() === "" ? null : (parse(value) ?? NaN);
    })
    .test("format", { code: formatCode }, (value) => !Number.isNaN(value))
    .test("range", rangeMessage, (value) => !Number.isFinite(value) || isInRange(value));
}

/** Casts typed euros to cents. */
export function defineAmount({ minCents = 0 } = {}) {
  return defineNumber({
    parse: parseAmountCents,
    formatCode: "invalidAmount",
    isInRange: (value) => value >= minCents && value <= MAX_AMOUNT_CENTS,
    rangeMessage: { code: "amountOutOfRange", values: { minCents, maxCents: MAX_AMOUNT_CENTS } },
  });
}

export function definePercentage({ min = 0, max = 100 } = {}) {
  return defineNumber({
    parse: parsePercentage,
    formatCode: "invalidPercentage",
    isInRange: (value) => value >= min && value <= max,
    rangeMessage: { code: "numberOutOfRange", values: { min, max } },
  });
}

export function defineInteger({ min, max }) {
  return defineNumber({
    parse: (text) => parseDecimal(text, 0),
    formatCode: "invalidInteger",
    isInRange: (value) => value >= min && value <= max,
    rangeMessage: { code: "numberOutOfRange", values: { min, max } },
  });
}
