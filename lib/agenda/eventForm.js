import { array, mixed, object, string } from "yup";

import { addCalendarDays, countDaysBetween } from "../../functions/domain/dates.js";
import {
  getInstant,
  getWallClock,
  MINUTE_MS,
  parseWallClock,
  splitWallClock,
} from "../../functions/domain/wallClock.js";
import { defineInteger, defineText, REQUIRED } from "../forms/fields.js";
import { getDateSpan } from "./days.js";
import { buildRule, getRepeatValues, moveRepeatValues } from "./repeatValues.js";

const DEFAULT_DURATION_MS = 60 * MINUTE_MS;
const MAX_INTERVAL = 99;
const MAX_COUNT = 999;
const END_BEFORE_START = { code: "endBeforeStart" };

/** Applies `schema` only to a repeating event for which `isShown(frequency, endMode)` holds. */
function defineRepeatField(schema, isShown = () => true) {
  return mixed().when(["frequency", "endMode"], ([frequency, endMode]) =>
    frequency !== "none" && isShown(frequency, endMode) ? schema : mixed().nullable(),
  );
}

const repeatSchema = object({
  interval: defineRepeatField(defineInteger({ min: 1, max: MAX_INTERVAL }).required(REQUIRED)),
  weekdays: defineRepeatField(
    array().min(1, { code: "weekdayRequired" }),
    (frequency) => frequency === "weekly",
  ),
  count: defineRepeatField(
    defineInteger({ min: 1, max: MAX_COUNT }).required(REQUIRED),
    (_frequency, endMode) => endMode === "count",
  ),
  untilDate: defineRepeatField(
    string().required(REQUIRED),
    (_frequency, endMode) => endMode === "until",
  ),
});

/** Dates and times are wall-clock values of `timeZone`. An all-day `endDate` is inclusive. */
export const eventSchema = object({
  title: defineText().required(REQUIRED),
  location: defineText(),
  endDate: string().test("order", END_BEFORE_START, (date, { parent }) => date >= parent.startDate),
  endTime: string().test(
    "order",
    END_BEFORE_START,
    (time, { parent }) =>
      parent.isAllDay || parent.endDate !== parent.startDate || time > parent.startTime,
  ),
  repeat: repeatSchema,
});

/** Returns the form values that edit `occurrence`. */
export function getEventValues(occurrence) {
  const { timeZone, isAllDay = false } = occurrence;
  const start = getWallClock(occurrence.start, timeZone);
  const end = getWallClock(occurrence.end, timeZone);
  return {
    title: occurrence.title ?? "",
    location: occurrence.location ?? "",
    timeZone,
    isAllDay,
    startDate: start.date,
    startTime: isAllDay ? "09:00" : start.time,
    endDate: isAllDay ? getDateSpan(occurrence).endDate : end.date,
    endTime: isAllDay ? "10:00" : end.time,
    repeat: getRepeatValues(occurrence, start.date),
    reminderMinutes: occurrence.reminderMinutes ?? null,
    contactId: occurrence.contactId ?? null,
    missionId: occurrence.missionId ?? null,
  };
}

/** Returns the form values of a one-hour event. `fields` has at least `start` and `timeZone`. */
export function getNewEventValues(fields) {
  const end = new Date(Date.parse(fields.start) + DEFAULT_DURATION_MS).toISOString();
  return getEventValues({ ...fields, end });
}

/** Returns the start to propose on `date`: the next full hour if it is today, otherwise 09:00. */
export function getDefaultStart({ date, now, timeZone }) {
  const current = getWallClock(now.toISOString(), timeZone);
  if (date && date !== current.date) return getInstant({ date, time: "09:00" }, timeZone);
  const hourWallMs = parseWallClock(current.date, `${current.time.slice(0, 2)}:00`);
  return getInstant(splitWallClock(hourWallMs + 60 * MINUTE_MS), timeZone);
}

/** Returns `values` with another start. The duration stays, and the recurrence follows. */
export function moveStart(values, { date = values.startDate, time = values.startTime }) {
  const shiftMs = parseWallClock(date, time) - parseWallClock(values.startDate, values.startTime);
  const end = splitWallClock(parseWallClock(values.endDate, values.endTime) + shiftMs);
  return {
    ...values,
    startDate: date,
    startTime: time,
    endDate: end.date,
    endTime: end.time,
    repeat: moveRepeatValues(values.repeat, values.startDate, date),
  };
}

/** Tells whether the user changed the recurrence itself, as opposed to moving the start. */
export function hasRecurrenceChanged(initialValues, values) {
  const { repeat } = moveStart(initialValues, { date: values.startDate });
  return buildRule({ ...values, repeat }) !== buildRule(values);
}

/** Returns the row fields of the form's cast `values`, optionally on another `startDate`. */
export function buildEventFields(values, startDate = values.startDate) {
  const { title, location, timeZone, isAllDay, reminderMinutes, contactId, missionId } = values;
  const dayCount = countDaysBetween(values.startDate, values.endDate) + (isAllDay ? 1 : 0);
  const getBound = (date, time) => getInstant(isAllDay ? { date } : { date, time }, timeZone);
  return {
    title,
    location,
    timeZone,
    isAllDay,
    start: getBound(startDate, values.startTime),
    end: getBound(addCalendarDays(startDate, dayCount), values.endTime),
    rrule: buildRule(values),
    excludedStarts: [],
    reminderMinutes,
    contactId,
    missionId,
  };
}
