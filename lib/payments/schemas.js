import { boolean, object, string } from "yup";

import { defineAmount, defineText, REQUIRED } from "../forms/fields.js";

export const PAYMENT_METHODS = ["transfer", "card", "cheque", "cash", "other"];

const MAX_REASON_LENGTH = 500;

export const paymentSchema = object({
  amountCents: defineAmount({ minCents: 1 }).required(REQUIRED),
  date: string().required(REQUIRED),
  method: string().oneOf(PAYMENT_METHODS),
});

/** A receipt for an invoice issued with another tool. `amountCents` includes `vatCents`. */
export const externalReceiptSchema = paymentSchema.shape({
  clientName: defineText().required(REQUIRED),
  invoiceNumber: defineText().required(REQUIRED),
  nature: defineText().required(REQUIRED),
  vatCents: defineAmount(),
  isOutsideVatThresholds: boolean(),
});

export const reversalSchema = object({ reason: defineText(MAX_REASON_LENGTH) });
