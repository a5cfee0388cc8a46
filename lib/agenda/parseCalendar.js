import ICAL from "ical.js";

import { FEED_UID_SUFFIX } from "../../functions/domain/calendarFeed.js";
import { assertRule, BusinessRuleError } from "../../functions/domain/errors.js";
import { formatInstant } from "../../functions/domain/wallClock.js";
import { groupItems, sortAscending } from "../collections.js";
import { readEntry, readText } from "./calendarEntry.js";
import { createZoneResolver } from "./calendarZones.js";
import {
  assertCalendarSize,
  assertOccurrenceCount,
  MAX_IMPORTED_OCCURRENCES,
} from "./importLimits.js";
import { createExpander, createZone } from "./recurrence.js";

const MAX_UID_LENGTH = 900;

/** Runs `read`, and turns an error of ical.js or rrule into the refusal `code`. */
function readOrRefuse(read, code, getValues) {
  try {
    return read();
  } catch (cause) {
    if (cause instanceof BusinessRuleError) throw cause;
    throw Object.assign(new BusinessRuleError(code, getValues?.()), { cause });
  }
}

function readEventOrRefuse(component, read) {
  const getValues = () => ({ title: readText(component, "summary") || readText(component, "uid") });
  return readOrRefuse(read, "calendarInvalidEvent", getValues);
}

/** Website templates leave spaces at the ends of lines. They are significant only before a fold. */
function trimLineEnds(text) {
  return text
    .split(/\r\n?|\n/)
    .map((line, index, lines) => (/^[ \t]/.test(lines[index + 1] ?? "") ? line : line.trimEnd()))
    .join("\n");
}

function parseCalendars(icsText) {
  assertCalendarSize(icsText.length);
  const text = trimLineEnds(icsText.trim());
  assertRule(/^BEGIN:VCALENDAR/i.test(text), "notCalendar");
  const jCal = readOrRefuse(() => ICAL.parse(text), "calendarMalformed");
  const roots = typeof jCal[0] === "string" ? [jCal] : jCal;
  assertRule(
    roots.every(([name]) => name === "vcalendar"),
    "calendarMalformed",
  );
  return roots.map((root) => new ICAL.Component(root));
}

function isCancelled(component) {
  return readText(component, "status").toUpperCase() === "CANCELLED";
}

/** Keeps the highest SEQUENCE of the series and of each of its overrides. */
function keepLatestRevisions(entries) {
  if (entries.length === 1) return entries;
  const getSequence = ({ component }) => component.getFirstPropertyValue("sequence") ?? 0;
  return [...groupItems(entries, (entry) => entry.replacedStart).values()].flatMap((revisions) => {
    const latest = revisions.reduce((max, entry) => Math.max(max, getSequence(entry)), 0);
    return revisions.filter((entry) => getSequence(entry) === latest);
  });
}

function expandEntry(entry, replacedStarts, range) {
  const { zone, start, end, rrule } = entry;
  if (entry.replacedStart) return createExpander({ start, end }, zone)(range);

  const excludedStarts = [...entry.excludedStarts, ...replacedStarts];
  const getWallMs = (instant) => zone.toWallMs(Date.parse(instant));
  const addedEvents = entry.addedStarts.map((addedStart) => ({
    start: addedStart,
    end: formatInstant(zone.toInstantMs(getWallMs(addedStart) + getWallMs(end) - getWallMs(start))),
  }));
  // DTSTART is an occurrence even if it does not match the rule. Repeats share an `externalId`.
  if (rrule) addedEvents.push({ start, end });
  return [{ start, end, rrule }, ...addedEvents].flatMap((event) =>
    createExpander({ ...event, excludedStarts }, zone)(range),
  );
}

/** Yields the occurrences of the `entries` that share `uid`. */
function* generateOccurrences(uid, entries, range) {
  const replacedStarts = entries.flatMap((entry) => entry.replacedStart ?? []);
  for (const entry of entries.filter(({ component }) => !isCancelled(component))) {
    const { component, isAllDay, rrule, addedStarts, replacedStart } = entry;
    const isSingle = entries.length === 1 && !rrule && !replacedStart && addedStarts.length === 0;
    const bounds = readEventOrRefuse(component, () => expandEntry(entry, replacedStarts, range));
    if (bounds.length === 0) continue;

    const title = readText(component, "summary");
    const location = readText(component, "location");
    for (const { start, end } of bounds) {
      const externalId = isSingle ? uid : `${uid}/${replacedStart ?? start}`;
      yield { externalId, title, location, start, end, isAllDay };
    }
  }
}

/**
 * Returns the `{ externalId, title, location, start, end, isAllDay, timeZone }` occurrences of an
 * iCalendar text that overlap the range (ISO strings or Dates), in order. `timeZone` applies to
 * floating times and all-day events. Events that come from an Alidade feed are omitted.
 */
export function parseCalendar(icsText, { rangeStart, rangeEnd, timeZone }) {
  const range = { rangeStart, rangeEnd, maxCount: MAX_IMPORTED_OCCURRENCES + 1 };
  const calendars = parseCalendars(icsText);
  const getZone = createZoneResolver(calendars);
  const defaultZone = createZone(timeZone);
  const componentsByUid = groupItems(
    calendars.flatMap((calendar) => calendar.getAllSubcomponents("vevent")),
    (component) =>
      readText(component, "uid", MAX_UID_LENGTH) || `/${readText(component, "summary")}`,
  );

  const occurrencesById = new Map();
  for (const [uid, components] of componentsByUid) {
    if (uid.endsWith(FEED_UID_SUFFIX) || components.every(isCancelled)) continue;
    const entries = components.map((component) => ({
      component,
      ...readEventOrRefuse(component, () => readEntry(component, defaultZone, getZone)),
    }));
    for (const occurrence of generateOccurrences(uid, keepLatestRevisions(entries), range)) {
      occurrencesById.set(occurrence.externalId, { ...occurrence, timeZone });
      assertOccurrenceCount(occurrencesById.size);
    }
  }
  return sortAscending([...occurrencesById.values()], ({ start }) => start);
}
