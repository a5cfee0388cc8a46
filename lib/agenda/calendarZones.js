import { getTimezoneOffset } from "date-fns-tz/getTimezoneOffset";
import ICAL from "ical.js";

import { assertRule } from "../../functions/domain/errors.js";
import { createZone } from "./recurrence.js";

export const UTC_ZONE = { toWallMs: (instantMs) => instantMs, toInstantMs: (wallMs) => wallMs };

// ical.js lists each clock change from a rule's start, 1601 for Outlook, to the year requested.
const MIN_RULE_YEAR = 1970;
const MAX_WALL_MS = Date.UTC(2100, 0);
const MAX_RULE_COUNT = 100;

function isIanaName(name) {
  return !Number.isNaN(getTimezoneOffset(name));
}

/** Tells whether `recur` names one day a year. Old files give seven BYMONTHDAY with a BYDAY. */
function isClockChangeRule({ freq, parts }) {
  const hasFewValues = ([name, values]) => values.length <= (name === "BYMONTHDAY" ? 7 : 1);
  return freq === "YEARLY" && Object.entries(parts).every(hasFewValues);
}

function createDefinedZone(definition, tzid) {
  const observances = definition.getAllSubcomponents().filter((item) => item.hasProperty("rrule"));
  assertRule(observances.length <= MAX_RULE_COUNT, "calendarUnknownZone", { tzid });
  for (const observance of observances) {
    const recur = observance.getFirstPropertyValue("rrule");
    assertRule(isClockChangeRule(recur), "calendarUnknownZone", { tzid });
    const start = observance.getFirstPropertyValue("dtstart");
    if (start?.year < MIN_RULE_YEAR && !recur.isFinite()) start.year = MIN_RULE_YEAR;
  }

  const timezone = new ICAL.Timezone(definition);
  const getOffsetMs = (wallMs) =>
    1000 * timezone.utcOffset(ICAL.Time.fromJSDate(new Date(Math.min(wallMs, MAX_WALL_MS)), true));
  return {
    toWallMs: (instantMs) => instantMs + getOffsetMs(instantMs + getOffsetMs(instantMs)),
    toInstantMs: (wallMs) => wallMs - getOffsetMs(wallMs),
  };
}

function resolveZone(calendars, tzid) {
  // An IANA name wins over its VTIMEZONE, which often covers only a few years.
  if (isIanaName(tzid)) return createZone(tzid);
  // Outlook uses names such as "Romance Standard Time", which only the file defines.
  const definition = calendars
    .flatMap((calendar) => calendar.getAllSubcomponents("vtimezone"))
    .find((component) => component.getFirstPropertyValue("tzid") === tzid);
  assertRule(definition, "calendarUnknownZone", { tzid });
  return createDefinedZone(definition, tzid);
}

/** Returns `getZone(tzid)` for the TZID parameters of the VCALENDAR components `calendars`. */
export function createZoneResolver(calendars) {
  const zonesByTzid = new Map();
  return function getZone(tzid) {
    if (!zonesByTzid.has(tzid)) zonesByTzid.set(tzid, resolveZone(calendars, tzid));
    return zonesByTzid.get(tzid);
  };
}
