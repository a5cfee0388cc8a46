import { addCalendarDays, countDaysBetween } from "../../functions/domain/dates.js";
import { assertRule } from "../../functions/domain/errors.js";
import { getSeriesId } from "../../functions/domain/eventOverrides.js";
import { DAY_MS, formatInstant, toInstantMs, toWallMs } from "../../functions/domain/wallClock.js";
import { selectTimeZone } from "../business/selectors.js";
import { runTransaction } from "../store/transaction.js";
import { getDateSpan } from "./days.js";
import { getWeekStart } from "./periods.js";
import { selectOccurrencesOfDays } from "./selectors.js";

export function selectWeekOccurrences(state, date) {
  return selectOccurrencesOfDays(state, getWeekStart(date), 7);
}

/** Returns the user's one-off events that start in the week of `date`. */
export function selectCopyableEvents(state, date) {
  const weekStart = getWeekStart(date);
  const nextWeekStart = addCalendarDays(weekStart, 7);
  return selectWeekOccurrences(state, date)
    .map(({ eventId }) => state.events.get(eventId))
    .filter((event) => {
      if (event.rrule || event.externalId || getSeriesId(event)) return false;
      const { startDate } = getDateSpan(event, selectTimeZone(state));
      return startDate >= weekStart && startDate < nextWeekStart;
    });
}

/** Returns the `start` and `end` at the same wall-clock times, `dayCount` days later. */
function shiftBounds({ start, end, timeZone }, dayCount) {
  const [startMs, endMs] = [start, end].map((instant) =>
    toInstantMs(toWallMs(Date.parse(instant), timeZone) + dayCount * DAY_MS, timeZone),
  );
  // A start in the hour that a clock change skips moves forward, possibly past its end.
  const validEndMs = endMs > startMs ? endMs : startMs + Date.parse(end) - Date.parse(start);
  return { start: formatInstant(startMs), end: formatInstant(validEndMs) };
}

/** Copies the one-off events of the week of `sourceDate` to that of `targetDate`. */
export function duplicateWeek(context, { sourceDate, targetDate }) {
  return runTransaction(context, (transaction) => {
    const dayCount = countDaysBetween(getWeekStart(sourceDate), getWeekStart(targetDate));
    assertRule(dayCount !== 0, "sameWeek");
    return selectCopyableEvents(transaction.state, sourceDate).map((event) =>
      transaction.save("events", {
        ...event,
        ...shiftBounds(event, dayCount),
        id: transaction.createId(),
      }),
    );
  });
}
