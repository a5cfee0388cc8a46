import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import { format } from "date-fns/format";
import { getISOWeek } from "date-fns/getISOWeek";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

import {
  addCalendarDays,
  parseCalendarDate,
  toCalendarDate,
} from "../../functions/domain/dates.js";

/** Returns the ISO week of the calendar date `date`. Its `id` is such as "2026-W53". */
export function getIsoWeek(date) {
  const monday = startOfISOWeek(parseCalendarDate(date));
  const startDate = toCalendarDate(monday);
  return {
    id: format(monday, "RRRR-'W'II"),
    number: getISOWeek(monday),
    startDate,
    endDate: addCalendarDays(startDate, 6),
  };
}

/** Returns the instant at which the calendar date `date` begins in `timeZone`. */
export function getMidnightInstant(date, timeZone) {
  return fromZonedTime(`${date}T00:00`, timeZone).toISOString();
}

/** Returns the `entries` that start between the two calendar dates, both included. */
export function filterEntriesByPeriod(entries, { startDate, endDate }, timeZone) {
  const rangeStart = getMidnightInstant(startDate, timeZone);
  const rangeEnd = getMidnightInstant(addCalendarDays(endDate, 1), timeZone);
  return entries.filter(({ start }) => start >= rangeStart && start < rangeEnd);
}
