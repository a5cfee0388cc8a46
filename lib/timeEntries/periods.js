import { getISOWeek } from "date-fns/getISOWeek";

import { addCalendarDays, parseCalendarDate } from "../../functions/domain/dates.js";
import { getInstant } from "../../functions/domain/wallClock.js";
import { getWeekStart } from "../agenda/periods.js";

/** Returns the ISO week of the calendar date `date`. */
export function getIsoWeek(date) {
  const startDate = getWeekStart(date);
  return {
    number: getISOWeek(parseCalendarDate(date)),
    startDate,
    endDate: addCalendarDays(startDate, 6),
  };
}

/** Returns the `entries` that start between the two calendar dates, both included. */
export function filterEntriesByPeriod(entries, { startDate, endDate }, timeZone) {
  const rangeStart = getInstant({ date: startDate }, timeZone);
  const rangeEnd = getInstant({ date: addCalendarDays(endDate, 1) }, timeZone);
  return entries.filter(({ start }) => start >= rangeStart && start < rangeEnd);
}
