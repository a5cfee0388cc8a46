import { object, ValidationError } from "yup";

import {
  MAX_QUANTITY,
  MAX_QUANTITY_DECIMALS,
  MAX_TEXT_LENGTH,
} from "../../functions/domain/limits.js";
import { memoizeByObject } from "../collections.js";
import {
  defineAmount,
  defineNumber,
  definePercentage,
  defineText,
  REQUIRED,
} from "../forms/fields.js";
import { parseDecimal } from "../parseAmount.js";

// Converts between the editor's text values and a stored draft. A draft saves itself whatever it
// contains: an unreadable number is stored as null, and its text is kept under `invalidInput`.

const lineSchema = object({
  description: defineText(MAX_TEXT_LENGTH).required(REQUIRED),
  qty: defineNumber({
    parse: (text) => parseDecimal(text, MAX_QUANTITY_DECIMALS),
    formatCode: "invalidQuantity",
    isInRange: (value) => value > 0 && value <= MAX_QUANTITY,
    rangeMessage: { code: "quantityOutOfRange" },
  }).required(REQUIRED),
  unitPriceCents: defineAmount().required(REQUIRED),
  discountPct: definePercentage().transform((value) => value ?? 0),
});

const termsSchema = object({
  depositPct: definePercentage({ min: 1 }),
  purchaseOrder: defineText(),
  deliveryAddress: defineText(),
  notes: defineText(MAX_TEXT_LENGTH),
});

export const depositSchema = object({
  depositPct: termsSchema.fields.depositPct.required(REQUIRED),
  purchaseOrder: termsSchema.fields.purchaseOrder,
});

/** Returns the stored `fields` for `values`, and the `errors` of the invalid ones by name. */
function parseValues(schema, values) {
  const fields = { ...values, invalidInput: {} };
  const errors = {};
  for (const [name, fieldSchema] of Object.entries(schema.fields)) {
    try {
      fields[name] = fieldSchema.validateSync(values[name], { disableStackTrace: true });
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      errors[name] = error.errors[0];
      if (fieldSchema.type === "string") continue;
      fields[name] = null;
      fields.invalidInput[name] = values[name];
    }
  }
  return { fields, errors };
}

export const parseLineValues = memoizeByObject((values) => parseValues(lineSchema, values));

export const parseTermsValues = memoizeByObject((values) => parseValues(termsSchema, values));

/** A line that has neither a description nor a price is not part of the document. */
export function isLineBlank({ description, unitPriceCents }) {
  return description.trim() === "" && unitPriceCents.trim() === "";
}

/** Returns the stored lines for the editor's line values. */
export function parseLines(lineValues) {
  return lineValues
    .filter((values) => !isLineBlank(values))
    .map((values) => parseLineValues(values).fields);
}

/** Returns an empty line that repeats the unit and VAT rate of `previousValues`, if any. */
export function buildBlankLineValues(id, previousValues) {
  return {
    id,
    description: "",
    qty: "1",
    unit: previousValues?.unit ?? "day",
    unitPriceCents: "",
    vatRate: previousValues?.vatRate ?? 0,
    discountPct: "",
  };
}

export function buildLineValues(line, { formatAmountInput, formatNumberInput }) {
  const { invalidInput, ...fields } = line;
  return {
    ...fields,
    qty: formatNumberInput(line.qty),
    unitPriceCents: formatAmountInput(line.unitPriceCents),
    discountPct: formatNumberInput(line.discountPct || null),
    ...invalidInput,
  };
}

/** Returns the editor's values for everything in `draft` but its lines. */
export function buildTermsValues(draft, { formatNumberInput }) {
  return {
    contactId: draft.contactId,
    templateId: draft.templateId,
    chosenVatTreatment: draft.chosenVatTreatment,
    operationType: draft.operationType,
    depositPct: formatNumberInput(draft.depositPct),
    validUntil: draft.validUntil,
    dueDate: draft.dueDate,
    serviceDate: draft.serviceDate,
    serviceEndDate: draft.serviceEndDate,
    purchaseOrder: draft.purchaseOrder,
    deliveryAddress: draft.deliveryAddress,
    notes: draft.notes,
    ...draft.invalidInput,
  };
}
