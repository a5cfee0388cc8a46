import { mixed, object, string, tuple } from "yup";

import { defineAmount, defineText } from "../forms/fields.js";

export const CREDIT_SCOPES = ["full", "partial", "itemized"];

const MAX_REASON_LENGTH = 500;

function defineCreditAmount({ baseCents }) {
  const message = { code: "creditExceedsBase", values: { baseCents } };
  return defineAmount().test("limit", message, (value) => !(value > baseCents));
}

/** `baseCents` holds one optional amount for each `{ vatRate, baseCents }` entry of `limits`. */
export function buildCreditNoteSchema(limits) {
  return object({
    scope: string().oneOf(CREDIT_SCOPES),
    reason: defineText(MAX_REASON_LENGTH),
    baseCents: mixed().when("scope", {
      is: "partial",
      then: () => tuple(limits.map(defineCreditAmount)),
    }),
  });
}
