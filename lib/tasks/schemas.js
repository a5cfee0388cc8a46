import { object, string } from "yup";

import { defineText, REQUIRED } from "../forms/fields.js";

export const taskSchema = object({
  title: defineText().required(REQUIRED),
  project: defineText(),
  dueDate: string().nullable(),
  missionId: string().nullable(),
});

export const EMPTY_TASK = { title: "", project: "", dueDate: null, missionId: null };
