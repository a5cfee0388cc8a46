import { FEED_UID_SUFFIX } from "../../functions/domain/calendarFeed.js";
import { formatInstant } from "../../functions/domain/wallClock.js";
import { groupItems, sortAscending } from "../collections.js";
import { parseComponents, readOrRefuse } from "./calendarComponents.js";
import { readEntry, readText } from "./calendarEntry.js";
import { createZoneResolver } from "./calendarZones.js";
import { assertOccurrenceCount, MAX_IMPORTED_OCCURRENCES } from "./importLimits.js";
import { createExpander, createZone } from "./recurrence.js";

const MAX_UID_LENGTH = 900;

function readEventOrRefuse(component, read) {
  const getValues = () => ({ title: readText(component, "summary") || readText(component, "uid") });
  return readOrRefuse(read, "calendarInvalidEvent", getValues);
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

  const excludedStarts = new Set([...entry.excludedStarts, ...replacedStarts]);
  const getWallMs = (instant) => zone.toWallMs(Date.parse(instant));
  const addedEvents = entry.addedStarts.map((addedStart) => ({
    start: addedStart,
    end: formatInstant(zone.toInstantMs(getWallMs(addedStart) + getWallMs(end) - getWallMs(start))),
  }));
  // DTSTART is an occurrence even if it does not match the rule. Repeats share an `externalId`.
  const oneOffEvents = [{ start, end }, ...addedEvents].filter(
    (event) => !excludedStarts.has(event.start),
  );
  const series = rrule ? [{ start, end, rrule, excludedStarts: [...excludedStarts] }] : [];
  return [...series, ...oneOffEvents].flatMap((event) => createExpander(event, zone)(range));
}

/** Yields an array of occurrences for each of the `entries` that share `uid`. */
function* generateOccurrences(uid, entries, range) {
  const replacedStarts = entries.flatMap((entry) => entry.replacedStart ?? []);
  for (const entry of entries.filter(({ component }) => !isCancelled(component))) {
    const { component, isAllDay, rrule, addedStarts, replacedStart } = entry;
    const isSingle = entries.length === 1 && !rrule && !replacedStart && addedStarts.length === 0;
    const bounds = readEventOrRefuse(component, () => expandEntry(entry, replacedStarts, range));
    const texts = bounds.length > 0 && {
      title: readText(component, "summary"),
      location: readText(component, "location"),
    };
    yield bounds.map(({ start, end }) => {
      const externalId = isSingle ? uid : `${uid}/${replacedStart ?? start}`;
      return { externalId, ...texts, start, end, isAllDay };
    });
  }
}

function* groupByUid(components) {
  const uids = new Map();
  for (const component of components) {
    const uid = readText(component, "uid", MAX_UID_LENGTH) || `/${readText(component, "summary")}`;
    uids.set(component, uid);
    yield;
  }
  return groupItems(components, (component) => uids.get(component));
}

/** Is `parseCalendar` as a generator, of which each step handles at most one VEVENT. */
export function* parseCalendarInSteps(icsText, { rangeStart, rangeEnd, timeZone }) {
  const range = { rangeStart, rangeEnd, maxCount: MAX_IMPORTED_OCCURRENCES + 1 };
  const { events, calendars } = yield* parseComponents(icsText);
  const getZone = createZoneResolver(calendars);
  const defaultZone = createZone(timeZone);

  const occurrencesById = new Map();
  for (const [uid, components] of yield* groupByUid(events)) {
    if (uid.endsWith(FEED_UID_SUFFIX) || components.every(isCancelled)) continue;
    const entries = [];
    for (const component of components) {
      const entry = readEventOrRefuse(component, () => readEntry(component, defaultZone, getZone));
      entries.push({ component, ...entry });
      yield;
    }
    for (const occurrences of generateOccurrences(uid, keepLatestRevisions(entries), range)) {
      for (const occurrence of occurrences) {
        occurrencesById.set(occurrence.externalId, { ...occurrence, timeZone });
      }
      assertOccurrenceCount(occurrencesById.size);
      yield;
    }
  }
  return sortAscending([...occurrencesById.values()], ({ start }) => start);
}

/**
 * Returns the `{ externalId, title, location, start, end, isAllDay, timeZone }` occurrences of an
 * iCalendar text that overlap the range (ISO strings or Dates), in order. `timeZone` applies to
 * floating times and all-day events. Events that come from an Alidade feed are omitted.
 */
export function parseCalendar(icsText, { rangeStart, rangeEnd, timeZone }) {
  const steps = parseCalendarInSteps(icsText, { rangeStart, rangeEnd, timeZone });
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}
