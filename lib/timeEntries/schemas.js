import { object, string } from "yup";

import { DAY_MINUTES } from "../../functions/domain/wallClock.js";
import { defineNumber, defineText, REQUIRED } from "../forms/fields.js";
import { parseDurationMinutes } from "./duration.js";

export const timeEntrySchema = object({
  minutes: defineNumber({
    parse: parseDurationMinutes,
    formatCode: "invalidTimeSpent",
    isInRange: (value) => value >= 1 && value <= DAY_MINUTES,
    rangeMessage: { code: "timeSpentOutOfRange" },
  }).required(REQUIRED),
  date: string().required(REQUIRED),
  taskId: string().nullable(),
  missionId: string().nullable(),
  project: defineText(),
  note: defineText(),
});

export const EMPTY_TIME_ENTRY = { taskId: null, missionId: null, project: "", note: "" };
