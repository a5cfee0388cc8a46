import { addCalendarDays, getMonth } from "../../functions/domain/dates.js";
import { getOverrideId } from "../../functions/domain/eventOverrides.js";
import { DAY_MS, formatInstant, getInstant } from "../../functions/domain/wallClock.js";
import { selectTimeZone } from "../business/selectors.js";
import { groupItems, memoizeByObject, sortAscending } from "../collections.js";
import { createSelector } from "../store/createSelector.js";
import { expandOccurrences, findOccurrence } from "./recurrence.js";

const SEVERAL_MONTHS = "severalMonths";
const UPCOMING_COUNT = 5;
const UPCOMING_HORIZONS_DAYS = [7, 31, 366, 3660];

// The index is per shard, so a commit rebuilds it only for the shards that it changes.
const indexShard = memoizeByObject((shard) =>
  groupItems(shard, ({ rrule, start, end }) => {
    const month = getMonth(start);
    return !rrule && end.startsWith(month) ? month : SEVERAL_MONTHS;
  }),
);

function listUtcMonths({ rangeStart, rangeEnd }) {
  const months = [];
  const cursor = new Date(`${getMonth(rangeStart)}-01T00:00:00Z`);
  for (; cursor.getTime() < Date.parse(rangeEnd); cursor.setUTCMonth(cursor.getUTCMonth() + 1)) {
    months.push(getMonth(cursor.toISOString()));
  }
  return months;
}

function isOverridden(events, occurrence) {
  return Boolean(occurrence.rrule && events.get(getOverrideId(occurrence, occurrence.start)));
}

function listOccurrences(events, range) {
  const keys = [SEVERAL_MONTHS, ...listUtcMonths(range)];
  const occurrences = events.shards
    .map(indexShard)
    .flatMap((index) => keys.flatMap((key) => index.get(key) ?? []))
    .filter(({ rrule, start, end }) => start < range.rangeEnd && (rrule || end > range.rangeStart))
    .flatMap((event) => expandOccurrences(event, range))
    .filter((occurrence) => !isOverridden(events, occurrence));
  return sortAscending(occurrences, ({ start, end, eventId }) => start + end + eventId);
}

/** Returns the occurrences that overlap the range between two ISO instants, in order. */
export const selectOccurrences = createSelector(["events"], (events, rangeStart, rangeEnd) =>
  listOccurrences(events, { rangeStart, rangeEnd }),
);

/** Returns the occurrences that overlap `dayCount` days of the business's time zone. */
export function selectOccurrencesOfDays(state, firstDate, dayCount) {
  const timeZone = selectTimeZone(state);
  return selectOccurrences(
    state,
    getInstant({ date: firstDate }, timeZone),
    getInstant({ date: addCalendarDays(firstDate, dayCount) }, timeZone),
  );
}

/** Returns the first five occurrences that have not ended at `nowMs`. */
export const selectUpcomingOccurrences = createSelector(["events"], (events, nowMs) => {
  let occurrences;
  for (const dayCount of UPCOMING_HORIZONS_DAYS) {
    occurrences = listOccurrences(events, {
      rangeStart: formatInstant(nowMs),
      rangeEnd: formatInstant(nowMs + dayCount * DAY_MS),
    });
    if (occurrences.length >= UPCOMING_COUNT) break;
  }
  return occurrences.slice(0, UPCOMING_COUNT);
});

export function selectUpcomingCount(state, nowMs, dayCount) {
  const rangeEnd = formatInstant(nowMs + dayCount * DAY_MS);
  return selectOccurrences(state, formatInstant(nowMs), rangeEnd).length;
}

/** Returns an occurrence, or undefined. A one-off event ignores `start`, since it may have moved. */
export function selectOccurrence(state, eventId, start) {
  const event = state.events.get(eventId);
  if (!event) return undefined;
  const startMs = Date.parse(event.rrule && start ? start : event.start);
  if (Number.isNaN(startMs)) return undefined;
  const occurrence = findOccurrence(event, formatInstant(startMs));
  return occurrence && !isOverridden(state.events, occurrence) ? occurrence : undefined;
}
