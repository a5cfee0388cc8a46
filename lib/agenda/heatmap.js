import { MINUTE_MS } from "../../functions/domain/wallClock.js";

export const HEAT_LEVELS = [0, 1, 2, 3, 4];

/** Returns the length of the union of `{ startMs, endMs }` intervals that are sorted by start. */
export function countBookedMinutes(intervals) {
  let bookedMs = 0;
  let coveredUntilMs = -Infinity;
  for (const { startMs, endMs } of intervals) {
    bookedMs += Math.max(0, endMs - Math.max(startMs, coveredUntilMs));
    coveredUntilMs = Math.max(coveredUntilMs, endMs);
  }
  return Math.round(bookedMs / MINUTE_MS);
}

/** The levels are 0 hours, under 2, from 2 to under 4, from 4 to 6 inclusive, and over 6. */
export function getHeatLevel(bookedMinutes) {
  const hours = bookedMinutes / 60;
  if (hours === 0) return 0;
  if (hours < 2) return 1;
  if (hours < 4) return 2;
  return hours <= 6 ? 3 : 4;
}
