import { assertRule } from "../../functions/domain/errors.js";

const MAX_CALENDAR_MEGABYTES = 10;

export const MAX_IMPORTED_OCCURRENCES = 10_000;

export function assertCalendarSize(byteCount) {
  const max = MAX_CALENDAR_MEGABYTES;
  assertRule(byteCount <= max * 1_000_000, "calendarTooLarge", { max });
}

export function assertOccurrenceCount(occurrenceCount) {
  const max = MAX_IMPORTED_OCCURRENCES;
  assertRule(occurrenceCount <= max, "calendarTooManyOccurrences", { max });
}
