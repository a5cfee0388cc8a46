import { object } from "yup";

import { defineInteger, REQUIRED } from "../forms/fields.js";

export const DEFAULT_POMODORO_SETTINGS = {
  workMinutes: 25,
  shortBreakMinutes: 5,
  longBreakMinutes: 15,
  cycleCount: 4,
};

export const pomodoroSettingsSchema = object({
  workMinutes: defineInteger({ min: 1, max: 180 }).required(REQUIRED),
  shortBreakMinutes: defineInteger({ min: 1, max: 60 }).required(REQUIRED),
  longBreakMinutes: defineInteger({ min: 1, max: 120 }).required(REQUIRED),
  cycleCount: defineInteger({ min: 1, max: 12 }).required(REQUIRED),
});
