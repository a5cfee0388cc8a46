import { addCalendarDays } from "../../functions/domain/dates.js";
import {
  DAY_MS,
  getWallClock,
  MINUTE_MS,
  parseWallClock,
  splitWallClock,
  toInstantMs,
  toWallMs,
} from "../../functions/domain/wallClock.js";
import { selectTimeZone } from "../business/selectors.js";
import { groupItems } from "../collections.js";
import { selectDeadlines } from "./deadlines.js";
import { countBookedMinutes } from "./heatmap.js";
import { selectOccurrencesOfDays } from "./selectors.js";

/** Returns the inclusive dates of an occurrence. All-day dates are the same in every `timeZone`. */
export function getDateSpan(occurrence, timeZone) {
  const zoneName = occurrence.isAllDay ? occurrence.timeZone : timeZone;
  return {
    startDate: getWallClock(occurrence.start, zoneName).date,
    endDate: splitWallClock(toWallMs(Date.parse(occurrence.end) - 1, zoneName)).date,
  };
}

/** Returns the part of each timed occurrence that falls on the day that starts at `dayWallMs`. */
function listSegments(occurrences, dayWallMs, timeZone) {
  const dayStartMs = toInstantMs(dayWallMs, timeZone);
  const dayEndMs = toInstantMs(dayWallMs + DAY_MS, timeZone);
  const getMinute = (instantMs) => (toWallMs(instantMs, timeZone) - dayWallMs) / MINUTE_MS;
  return occurrences
    .filter(({ isAllDay }) => !isAllDay)
    .map((occurrence) => {
      const startMs = Math.max(Date.parse(occurrence.start), dayStartMs);
      const endMs = Math.min(Date.parse(occurrence.end), dayEndMs);
      const minutes = { startMinute: getMinute(startMs), endMinute: getMinute(endMs) };
      return { occurrence, startMs, endMs, ...minutes };
    });
}

/** Returns `{ date, occurrences, segments, bookedMinutes, deadlines }` for each day. */
export function selectDays(state, firstDate, dayCount, today) {
  const timeZone = selectTimeZone(state);
  // The margin of one day covers all-day events that were created in another time zone.
  const spans = selectOccurrencesOfDays(state, addCalendarDays(firstDate, -1), dayCount + 2).map(
    (occurrence) => ({ occurrence, ...getDateSpan(occurrence, timeZone) }),
  );
  const deadlinesByDate = groupItems(selectDeadlines(state, today), ({ date }) => date);

  return Array.from({ length: dayCount }, (_, dayIndex) => {
    const dayWallMs = parseWallClock(firstDate) + dayIndex * DAY_MS;
    const { date } = splitWallClock(dayWallMs);
    const occurrences = spans
      .filter(({ startDate, endDate }) => startDate <= date && date <= endDate)
      .map(({ occurrence }) => occurrence);
    const segments = listSegments(occurrences, dayWallMs, timeZone);
    const deadlines = deadlinesByDate.get(date) ?? [];
    return { date, occurrences, segments, bookedMinutes: countBookedMinutes(segments), deadlines };
  });
}
