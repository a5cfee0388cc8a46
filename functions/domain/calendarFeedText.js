import ICAL from "ical.js";

import { FEED_UID_SUFFIX } from "./calendarFeed.js";
import { listMissingExclusions } from "./eventOverrides.js";
import { DAY_MS, formatInstant, getOffsetMs, listTransitions, toWallMs } from "./wallClock.js";

// Components and properties are jCal arrays (RFC 7265), which ical.js escapes and folds.

const BUSY_TITLE = "Occupé";
const TIME_ZONE_COVERAGE_MS = 10 * 366 * DAY_MS;

// ical.js does not count the space that starts a continuation line towards the 75-octet limit.
ICAL.foldLength = 74;

function formatDateTime(epochMs) {
  return formatInstant(epochMs).slice(0, 19);
}

function formatOffset(offsetMs) {
  return (offsetMs < 0 ? "-" : "+") + formatInstant(Math.abs(offsetMs)).slice(11, 16);
}

function buildUtcProperty(name, instant) {
  return [name, {}, "date-time", `${instant.slice(0, 19)}Z`];
}

/** A series recurs in its time zone. A one-off time is in UTC, which is never ambiguous. */
function buildTimeProperty(name, instant, { isAllDay, rrule, timeZone }) {
  if (!isAllDay && !rrule) return buildUtcProperty(name, instant);
  const wallClock = formatDateTime(toWallMs(Date.parse(instant), timeZone));
  if (isAllDay) return [name, {}, "date", wallClock.slice(0, 10)];
  return [name, { tzid: timeZone }, "date-time", wallClock];
}

function buildEvent(event, events, hasTitles) {
  const title = hasTitles ? event.title.replace(/\p{Cc}+/gu, " ") : BUSY_TITLE;
  const properties = [
    ["uid", {}, "text", event.id + FEED_UID_SUFFIX],
    buildUtcProperty("dtstamp", event.updatedAt),
    buildTimeProperty("dtstart", event.start, event),
    buildTimeProperty("dtend", event.end, event),
    ["summary", {}, "text", title],
  ];
  if (event.rrule) {
    const excludedStarts = listMissingExclusions(event, events)
      .concat(event.excludedStarts ?? [])
      .sort();
    properties.push(
      ["rrule", {}, "recur", ICAL.Recur.fromString(event.rrule).toJSON()],
      ...excludedStarts.map((start) => buildTimeProperty("exdate", start, event)),
    );
  }
  return ["vevent", properties, []];
}

function buildObservance({ instantMs, fromOffsetMs, toOffsetMs }) {
  const properties = [
    ["dtstart", {}, "date-time", formatDateTime(instantMs + fromOffsetMs)],
    ["tzoffsetfrom", {}, "utc-offset", formatOffset(fromOffsetMs)],
    ["tzoffsetto", {}, "utc-offset", formatOffset(toOffsetMs)],
  ];
  return [toOffsetMs > fromOffsetMs ? "daylight" : "standard", properties, []];
}

function buildTimeZone(timeZone, series, nowMs) {
  const startsMs = series.map(({ start }) => Date.parse(start));
  const firstYear = new Date(Math.min(...startsMs)).getUTCFullYear();
  const startMs = Date.UTC(firstYear - 1, 11);
  const offsetMs = getOffsetMs(startMs, timeZone);
  const transitions = [
    { instantMs: startMs, fromOffsetMs: offsetMs, toOffsetMs: offsetMs },
    ...listTransitions(timeZone, startMs, Math.max(nowMs, startMs) + TIME_ZONE_COVERAGE_MS),
  ];
  return ["vtimezone", [["tzid", {}, "text", timeZone]], transitions.map(buildObservance)];
}

/** Returns the iCalendar text of `events`. Imported events are not published back. */
export function buildFeedText(events, { hasTitles, now }) {
  const ownEvents = events.filter(({ externalId }) => !externalId);
  const timedSeries = ownEvents.filter(({ rrule, isAllDay }) => rrule && !isAllDay);
  const timeZones = [...new Set(timedSeries.map(({ timeZone }) => timeZone))].map((timeZone) => {
    const series = timedSeries.filter((event) => event.timeZone === timeZone);
    return buildTimeZone(timeZone, series, now.getTime());
  });
  const properties = [
    ["version", {}, "text", "2.0"],
    ["prodid", {}, "text", "-//Alidade//Agenda//FR"],
    ["x-wr-calname", {}, "unknown", "Alidade"],
    ["refresh-interval", {}, "duration", "PT15M"],
  ];
  const components = [
    ...timeZones,
    ...ownEvents.map((event) => buildEvent(event, ownEvents, hasTitles)),
  ];
  return ICAL.stringify(["vcalendar", properties, components]);
}
