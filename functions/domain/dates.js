import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { isValid } from "date-fns/isValid";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

import { splitWallClock, toWallMs } from "./wallClock.js";

// A calendar date is a "YYYY-MM-DD" string, so `<` and `>` compare dates.
const CALENDAR_DATE_FORMAT = "yyyy-MM-dd";

export const DEFAULT_TIME_ZONE = "Europe/Paris";

/** Returns the calendar date of `instant` (a Date or an ISO string) in `timeZone`. */
export function getCalendarDate(instant, timeZone) {
  return splitWallClock(toWallMs(new Date(instant).getTime(), timeZone)).date;
}

/** Returns local midnight of `calendarDate`, for date-fns and date pickers. */
export function parseCalendarDate(calendarDate) {
  return parseISO(calendarDate);
}

/** Inverse of `parseCalendarDate`: reads the local fields of `date`. */
export function toCalendarDate(date) {
  return lightFormat(date, CALENDAR_DATE_FORMAT);
}

export function isCalendarDate(value) {
  return typeof value === "string" && /^\d{4}-\d{2}-\d{2}$/.test(value) && isValid(parseISO(value));
}

export function addCalendarDays(calendarDate, dayCount) {
  return toCalendarDate(addDays(parseCalendarDate(calendarDate), dayCount));
}

export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate));
}

export function getYear(calendarDate) {
  return Number(calendarDate.slice(0, 4));
}

/** Returns the "YYYY-MM" month of `calendarDate`. */
export function getMonth(calendarDate) {
  return calendarDate.slice(0, 7);
}

/** Returns an `updatedAt` later than `previousUpdatedAt`, even when the clock `now` is behind. */
export function getNextUpdatedAt(now, previousUpdatedAt) {
  if (!previousUpdatedAt || now > previousUpdatedAt) return now;
  return new Date(Date.parse(previousUpdatedAt) + 1).toISOString();
}
