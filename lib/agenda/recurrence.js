import {
  formatInstant,
  MINUTE_MS,
  toInstantMs,
  toWallMs,
} from "../../functions/domain/wallClock.js";
import { memoizeByObject } from "../collections.js";
import { compileRule } from "./recurrenceRule.js";

const MAX_CLOCK_CHANGE_MS = 120 * MINUTE_MS;

/** Returns the conversions between instants and wall-clock times of an IANA `timeZone`. */
export function createZone(timeZone) {
  return {
    toWallMs: (instantMs) => toWallMs(instantMs, timeZone),
    toInstantMs: (wallMs) => toInstantMs(wallMs, timeZone),
  };
}

/** Returns `expand(range)` for an `event` that recurs at the wall-clock time of `zone`. */
export function createExpander(event, zone) {
  const firstStartMs = new Date(event.start).getTime();
  const firstEndMs = new Date(event.end).getTime();
  const firstWallMs = zone.toWallMs(firstStartMs);
  const wallDurationMs = zone.toWallMs(firstEndMs) - firstWallMs;
  const visitStarts = event.rrule && compileRule(event.rrule, firstWallMs, zone.toWallMs);
  const excludedStartsMs = new Set(event.excludedStarts?.map((start) => Date.parse(start)));

  function getBounds(wallMs) {
    if (wallMs === firstWallMs) return [firstStartMs, firstEndMs];
    const startMs = zone.toInstantMs(wallMs);
    const endMs = zone.toInstantMs(wallMs + wallDurationMs);
    // A start in the hour that a clock change skips moves forward, possibly past its end.
    return [startMs, endMs > startMs ? endMs : startMs + firstEndMs - firstStartMs];
  }

  return function expand({ rangeStart, rangeEnd, maxCount = Infinity }) {
    const rangeStartMs = new Date(rangeStart).getTime();
    const rangeEndMs = new Date(rangeEnd).getTime();
    const occurrences = [];

    function collectOccurrence(wallMs) {
      const [startMs, endMs] = getBounds(wallMs);
      if (startMs < rangeEndMs && endMs > rangeStartMs && !excludedStartsMs.has(startMs)) {
        const bounds = { start: formatInstant(startMs), end: formatInstant(endMs) };
        occurrences.push({ ...event, eventId: event.id, ...bounds });
      }
      return occurrences.length < maxCount;
    }

    if (visitStarts) {
      const minWallMs = zone.toWallMs(rangeStartMs) - wallDurationMs - MAX_CLOCK_CHANGE_MS;
      visitStarts(minWallMs, zone.toWallMs(rangeEndMs) + MAX_CLOCK_CHANGE_MS, collectOccurrence);
    } else {
      collectOccurrence(firstWallMs);
    }
    return occurrences;
  };
}

const getExpander = memoizeByObject((event) => createExpander(event, createZone(event.timeZone)));

/**
 * Returns the occurrences of the immutable `event` that overlap `{ rangeStart, rangeEnd }` (ISO
 * strings or Dates), in order, and at most `range.maxCount` of them. An occurrence has the event's
 * fields, its `eventId`, and its own `start` and `end` as ISO instants.
 */
export function expandOccurrences(event, range) {
  return getExpander(event)(range);
}

/** Returns the occurrence of `event` that starts at the ISO instant `start`, or undefined. */
export function findOccurrence(event, start) {
  const range = { rangeStart: start, rangeEnd: new Date(Date.parse(start) + 1) };
  return expandOccurrences(event, range).find((occurrence) => occurrence.start === start);
}

export function getOccurrenceKey({ eventId, start }) {
  return `${eventId} ${start}`;
}
