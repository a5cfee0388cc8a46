import { object, string } from "yup";

import { defineAmount, defineNumber, defineText, REQUIRED } from "../forms/fields.js";
import { parseDecimal } from "../parseAmount.js";

export const MISSION_STATUSES = ["planned", "active", "done"];
export const BILLING_UNITS = ["day", "hour"];

const HOURS_PER_DAY_RANGE = { min: 1, max: 24 };

const rateFields = {
  billingUnit: string().oneOf(BILLING_UNITS),
  rateCents: defineAmount({ minCents: 1 }),
  hoursPerDay: defineNumber({
    parse: (text) => parseDecimal(text, 2),
    formatCode: "invalidHoursPerDay",
    isInRange: (value) => value >= HOURS_PER_DAY_RANGE.min && value <= HOURS_PER_DAY_RANGE.max,
    rangeMessage: { code: "numberOutOfRange", values: HOURS_PER_DAY_RANGE },
  }).required(REQUIRED),
};

export const missionSchema = object({
  title: defineText().required(REQUIRED),
  contactId: string().required(REQUIRED),
  quoteId: string().nullable(),
  status: string().oneOf(MISSION_STATUSES),
  deadline: string().nullable(),
  ...rateFields,
});

export const EMPTY_MISSION = {
  title: "",
  contactId: null,
  quoteId: null,
  status: "active",
  deadline: null,
  billingUnit: "day",
  rateCents: null,
  hoursPerDay: 7,
};

export const phaseSchema = object({ title: defineText().required(REQUIRED) });

export const deliverableSchema = object({
  title: defineText().required(REQUIRED),
  dueDate: string().nullable(),
  phaseId: string().nullable(),
});

export const EMPTY_DELIVERABLE = { title: "", dueDate: null, phaseId: null };

export const timeInvoiceSchema = object({
  startDate: string().required(REQUIRED),
  endDate: string()
    .required(REQUIRED)
    .test("order", { code: "endBeforeStart" }, (value, { parent }) => value >= parent.startDate),
  ...rateFields,
  rateCents: rateFields.rateCents.required(REQUIRED),
});

/** Returns the form values of a mission's rate. */
export function buildRateValues(mission, { formatAmountInput, formatNumberInput }) {
  return {
    billingUnit: mission.billingUnit,
    rateCents: formatAmountInput(mission.rateCents),
    hoursPerDay: formatNumberInput(mission.hoursPerDay),
  };
}
