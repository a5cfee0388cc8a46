import { MAX_NAME_LENGTH } from "../../functions/domain/limits.js";
import { DAY_MS, formatInstant, MINUTE_MS } from "../../functions/domain/wallClock.js";
import { UTC_ZONE } from "./calendarZones.js";
import { assertOccurrenceCount } from "./importLimits.js";

// Values are read in their jCal form (RFC 7265): ICAL.Time treats a TZID without a VTIMEZONE as
// floating, and is several times slower.

const TIME_PATTERN = /^(\d{4}-\d\d-\d\d)(?:T(\d\d:\d\d:\d\d)(Z)?|T::)?$/;
// rrule tests each period against these filters in turn, which can take minutes or never end.
const UNSUPPORTED_RULES = [
  /FREQ=(HOUR|MINUTE|SECOND)LY.*;BY/,
  /FREQ=(DAILY|WEEKLY).*;BY(MONTHDAY|YEARDAY|WEEKNO)/,
  /FREQ=DAILY.*;(BYSETPOS|COUNT.*;BYMONTH)/,
];
const MAX_STARTS_PER_DAY = 48;

export function readText(component, name, maxLength = MAX_NAME_LENGTH) {
  return String(component.getFirstPropertyValue(name) ?? "")
    .replace(/\s+/g, " ")
    .trim()
    .normalize()
    .slice(0, maxLength)
    .replace(/[\ud800-\udbff]$/, "");
}

/** Returns `{ wallMs, instantMs, zone, isDate }` for each value of the properties `name`. */
function readTimes(component, name, defaultZone, getZone) {
  let valueCount = 0;
  return component.getAllProperties(name).flatMap((property) => {
    const [, { tzid }, , ...values] = property.toJSON();
    valueCount += values.length;
    assertOccurrenceCount(valueCount);
    return values.map((value) => {
      const [, date, time, utcSuffix] = TIME_PATTERN.exec(value) ?? [];
      const wallMs = Date.parse(`${date}T${time ?? "00:00:00"}Z`);
      if (Number.isNaN(wallMs) || !formatInstant(wallMs).startsWith(date)) {
        throw new RangeError(`${name} is not a date or a date-time: ${value}`);
      }
      const localZone = tzid && time && !utcSuffix ? getZone(tzid) : defaultZone;
      const zone = utcSuffix ? UTC_ZONE : localZone;
      return { wallMs, instantMs: zone.toInstantMs(wallMs), zone, isDate: !time };
    });
  });
}

/** The days of a DURATION are calendar days, and its hours are elapsed time. */
function addDuration({ wallMs, zone }, duration) {
  const daysMs = (duration.weeks * 7 + duration.days) * DAY_MS;
  return zone.toInstantMs(wallMs + daysMs) + duration.toSeconds() * 1000 - daysMs;
}

function getEndMs(start, end, duration) {
  const endMs = end?.instantMs ?? (duration ? addDuration(start, duration) : start.instantMs);
  if (endMs > start.instantMs) return endMs;
  return start.isDate ? start.zone.toInstantMs(start.wallMs + DAY_MS) : start.instantMs + MINUTE_MS;
}

function isSupportedRule(recur) {
  const startsPerDay = ["BYHOUR", "BYMINUTE", "BYSECOND"].reduce(
    (product, name) => product * (recur.parts[name]?.length ?? 1),
    1,
  );
  const rrule = recur.toString();
  return (
    startsPerDay <= MAX_STARTS_PER_DAY && !UNSUPPORTED_RULES.some((pattern) => pattern.test(rrule))
  );
}

function readRule(component) {
  const recur = component.getFirstPropertyValue("rrule");
  const rrule = recur?.toString() ?? null;
  const count = recur?.count ?? 1;
  if (count < 1) throw new RangeError(`COUNT must be positive: ${count}`);
  // A counted rule is expanded from its first start, however long ago that was.
  assertOccurrenceCount(count);
  const range = component.getFirstProperty("recurrence-id")?.getParameter("range");
  if (range || component.hasProperty("exrule") || (recur && !isSupportedRule(recur))) {
    throw new RangeError(`Unsupported recurrence: RRULE ${rrule}, RANGE ${range} or an EXRULE`);
  }
  return rrule;
}

/** Reads a VEVENT `component`. `defaultZone` applies to its floating times and dates. */
export function readEntry(component, defaultZone, getZone) {
  // A cancelled override can have a RECURRENCE-ID and no DTSTART.
  const startName = component.hasProperty("dtstart") ? "dtstart" : "recurrence-id";
  const [start] = readTimes(component, startName, defaultZone, getZone);
  if (!start) throw new RangeError("VEVENT has no DTSTART");
  const [end] = readTimes(component, "dtend", start.zone, getZone);

  /** Some producers refer to a timed occurrence by its date, or to an all-day one by a time. */
  function toOccurrenceStart({ wallMs, instantMs, isDate }) {
    if (isDate === start.isDate) return formatInstant(instantMs);
    const dayCount = Math.floor(wallMs / DAY_MS) - Math.floor(start.wallMs / DAY_MS);
    return formatInstant(start.zone.toInstantMs(start.wallMs + dayCount * DAY_MS));
  }
  const readStarts = (name) =>
    readTimes(component, name, start.zone, getZone).map(toOccurrenceStart);

  return {
    zone: start.zone,
    isAllDay: start.isDate,
    start: formatInstant(start.instantMs),
    end: formatInstant(getEndMs(start, end, component.getFirstPropertyValue("duration"))),
    rrule: readRule(component),
    addedStarts: readStarts("rdate"),
    excludedStarts: readStarts("exdate"),
    replacedStart: readStarts("recurrence-id")[0],
  };
}
