import { getInstant, getWallClock } from "./wallClock.js";

// An occurrence edited on its own is an "override": a one-off row whose id derives from its series
// and its original date. The series also lists the original start in `excludedStarts`, but loses it
// when another phone's version of the series wins, so the override's id is authoritative.

const OVERRIDE_ID_PATTERN = /^(.+)_\d{4}-\d\d-\d\d$/;

export function getOverrideId(series, start) {
  return `${series.id}_${getWallClock(start, series.timeZone).date}`;
}

/** Returns the id of the series of an override, or undefined for any other `event`. */
export function getSeriesId(event) {
  return OVERRIDE_ID_PATTERN.exec(event.id)?.[1];
}

/** Returns the starts that an override in `events` replaces and that `series` does not exclude. */
export function listMissingExclusions(series, events) {
  const { time } = getWallClock(series.start, series.timeZone);
  return events
    .filter((event) => event.id.startsWith(series.id) && getSeriesId(event) === series.id)
    .map(({ id }) => getInstant({ date: id.slice(series.id.length + 1), time }, series.timeZone))
    .filter((start) => !series.excludedStarts?.includes(start));
}
