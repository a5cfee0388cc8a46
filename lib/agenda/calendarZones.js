import { getTimezoneOffset } from "date-fns-tz/getTimezoneOffset";
import ICAL from "ical.js";

import { assertRule } from "../../functions/domain/errors.js";
import { createZone } from "./recurrence.js";

export const UTC_ZONE = { toWallMs: (instantMs) => instantMs, toInstantMs: (wallMs) => wallMs };

function isIanaName(name) {
  return !Number.isNaN(getTimezoneOffset(name));
}

function createDefinedZone(definition) {
  const timezone = new ICAL.Timezone(definition);
  const getOffsetMs = (wallMs) =>
    1000 * timezone.utcOffset(ICAL.Time.fromJSDate(new Date(wallMs), true));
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
  return createDefinedZone(definition);
}

/** Returns `getZone(tzid)` for the TZID parameters of the VCALENDAR components `calendars`. */
export function createZoneResolver(calendars) {
  const zonesByTzid = new Map();
  return function getZone(tzid) {
    if (!zonesByTzid.has(tzid)) zonesByTzid.set(tzid, resolveZone(calendars, tzid));
    return zonesByTzid.get(tzid);
  };
}
