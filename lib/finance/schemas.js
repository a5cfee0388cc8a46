import { boolean, object, string } from "yup";

import { ACTIVITY_TYPES } from "../business/schemas.js";
import { definePercentage, REQUIRED } from "../forms/fields.js";
import { defineVatNumber } from "../forms/identifiers.js";
import { DECLARATION_FREQUENCIES } from "./regime.js";

export const rateSchema = object({
  rate: definePercentage().required(REQUIRED),
  startMonth: string().required(REQUIRED),
});

export const profileSchema = object({
  activityType: string().oneOf(ACTIVITY_TYPES),
  isCipav: boolean(),
  isCraft: boolean(),
  hasAcre: boolean(),
  hasTrainingLevy: boolean(),
  hasIncomeTaxOption: boolean(),
  startDate: string()
    .nullable()
    .when("hasAcre", {
      is: true,
      then: (schema) => schema.required({ code: "acreNeedsStartDate" }),
    }),
  startMonth: string().required(REQUIRED),
});

export const regimeSchema = object({
  declarationFrequency: string().oneOf(DECLARATION_FREQUENCIES),
  startDate: string().nullable(),
});

export const vatNumberSchema = object({ vatNumber: defineVatNumber().required(REQUIRED) });
