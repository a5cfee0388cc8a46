import { object, string } from "yup";

import { defineAmount, REQUIRED } from "../forms/fields.js";

export const PAYMENT_METHODS = ["transfer", "card", "cheque", "cash", "other"];

export const paymentSchema = object({
  amountCents: defineAmount({ minCents: 1 }).required(REQUIRED),
  date: string().required(REQUIRED),
  method: string().oneOf(PAYMENT_METHODS),
});
