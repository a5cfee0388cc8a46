import { addCalendarDays, getMonth } from "../../functions/domain/dates.js";
import { formatInstant, getInstant, getWallClock } from "../../functions/domain/wallClock.js";
import { getWeekdayIndex } from "./periods.js";
import { formatRuleParts, parseRuleParts } from "./recurrenceRule.js";

// Converts between an RRULE and the `repeat` values of the event form.

export const FREQUENCIES = ["none", "daily", "weekly", "monthly", "yearly"];
export const END_MODES = ["never", "until", "count"];
export const WEEKDAYS = ["MO", "TU", "WE", "TH", "FR", "SA", "SU"];

export function getWeekday(date) {
  return WEEKDAYS[getWeekdayIndex(date)];
}

export function getMonthDay(date) {
  return Number(date.slice(8));
}

/** Returns 2 if `date` is the second such weekday of its month. */
export function getWeekdayOrdinal(date) {
  return Math.ceil(getMonthDay(date) / 7);
}

/** Returns the monthly patterns that `date` matches. */
export function listMonthlyModes(date) {
  const isInLastDays = (dayCount) => getMonth(addCalendarDays(date, dayCount)) !== getMonth(date);
  return [
    "date",
    isInLastDays(1) && "lastDay",
    getWeekdayOrdinal(date) <= 4 && "nthWeekday",
    isInLastDays(7) && "lastWeekday",
  ].filter(Boolean);
}

/** Returns the UNTIL value that includes all of `date`. RFC 5545 ties its type to the start's. */
export function formatUntil(date, { isAllDay, timeZone }) {
  if (isAllDay) return date.replace(/-/g, "");
  const nextDayStart = getInstant({ date: addCalendarDays(date, 1) }, timeZone);
  return formatInstant(Date.parse(nextDayStart) - 1000).replace(/[-:]|\.000/g, "");
}

function parseUntil(until, timeZone) {
  const date = until.replace(/^(\d{4})(\d\d)(\d\d).*/, "$1-$2-$3");
  if (!until.endsWith("Z")) return date;
  return getWallClock(until.replace(/.*T(\d\d)(\d\d)/, `${date}T$1:$2:`), timeZone).date;
}

function buildDayParts({ frequency, weekdays, monthlyMode }, date) {
  if (frequency === "daily") return {};
  if (frequency === "weekly") {
    return { BYDAY: WEEKDAYS.filter((weekday) => weekdays.includes(weekday)).join(",") };
  }
  if (frequency === "yearly") {
    // 29 February recurs on the last day of February, so that no year is skipped.
    const monthDay = date.endsWith("02-29") ? -1 : getMonthDay(date);
    return { BYMONTH: Number(date.slice(5, 7)), BYMONTHDAY: monthDay };
  }
  return {
    date: { BYMONTHDAY: getMonthDay(date) },
    lastDay: { BYMONTHDAY: -1 },
    nthWeekday: { BYDAY: `${getWeekdayOrdinal(date)}${getWeekday(date)}` },
    lastWeekday: { BYDAY: `-1${getWeekday(date)}` },
  }[monthlyMode];
}

/** Returns the RRULE of the event form's cast `values`, or null. */
export function buildRule(values) {
  const { repeat, startDate } = values;
  if (repeat.frequency === "none") return null;
  // A series on 29 February is also edited from its occurrences on the 28th.
  const isLeapDaySeries = repeat.monthlyMode === "lastDay" && startDate.endsWith("02-28");
  return formatRuleParts({
    FREQ: repeat.frequency.toUpperCase(),
    INTERVAL: repeat.interval > 1 && repeat.interval,
    ...buildDayParts(repeat, startDate),
    ...(repeat.frequency === "yearly" && isLeapDaySeries && { BYMONTHDAY: -1 }),
    COUNT: repeat.endMode === "count" && repeat.count,
    UNTIL: repeat.endMode === "until" && formatUntil(repeat.untilDate, values),
  });
}

function readMonthlyMode({ FREQ, BYDAY, BYMONTHDAY }) {
  if (FREQ === "MONTHLY" && BYDAY) return BYDAY.startsWith("-") ? "lastWeekday" : "nthWeekday";
  return BYMONTHDAY === "-1" ? "lastDay" : "date";
}

/** Returns the `repeat` values of an event, for its occurrence on `date`. */
export function getRepeatValues({ rrule, timeZone }, date) {
  const parts = rrule ? parseRuleParts(rrule) : {};
  return {
    frequency: parts.FREQ?.toLowerCase() ?? "none",
    interval: parts.INTERVAL ?? "1",
    weekdays: parts.FREQ === "WEEKLY" && parts.BYDAY ? parts.BYDAY.split(",") : [getWeekday(date)],
    monthlyMode: readMonthlyMode(parts),
    endMode: (parts.COUNT && "count") ?? (parts.UNTIL && "until") ?? "never",
    untilDate: parts.UNTIL ? parseUntil(parts.UNTIL, timeZone) : null,
    count: parts.COUNT ?? "10",
  };
}

/** Returns `repeat` adapted to a start that moves from `fromDate` to `toDate`. */
export function moveRepeatValues(repeat, fromDate, toDate) {
  const otherWeekdays = repeat.weekdays.filter((weekday) => weekday !== getWeekday(fromDate));
  const weekday = getWeekday(toDate);
  return {
    ...repeat,
    weekdays: repeat.weekdays.includes(weekday) ? repeat.weekdays : [...otherWeekdays, weekday],
    monthlyMode: listMonthlyModes(toDate).includes(repeat.monthlyMode)
      ? repeat.monthlyMode
      : ({ nthWeekday: "lastWeekday", lastWeekday: "nthWeekday" }[repeat.monthlyMode] ?? "date"),
  };
}
