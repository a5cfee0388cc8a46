import { object, string } from "yup";

import { MAX_TEXT_LENGTH } from "../../functions/domain/limits.js";
import { defineText, REQUIRED } from "../forms/fields.js";

export const followUpSchema = object({
  dueDate: string().required(REQUIRED),
  note: defineText(MAX_TEXT_LENGTH),
});
