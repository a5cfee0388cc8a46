import * as rruleModule from "rrule";

import { DAY_MS, MINUTE_MS } from "../../functions/domain/wallClock.js";

// rrule is a UMD bundle: Node exposes its exports under `default`, and Metro at the top level.
const { RRule } = rruleModule.default ?? rruleModule;

const PERIOD_MS = {
  [RRule.WEEKLY]: 7 * DAY_MS,
  [RRule.DAILY]: DAY_MS,
  [RRule.HOURLY]: 60 * MINUTE_MS,
  [RRule.MINUTELY]: MINUTE_MS,
  [RRule.SECONDLY]: 1000,
};
const DAY_OPTIONS = ["byweekday", "bymonthday", "byyearday", "byweekno"];
const MAX_RESOLVED_COUNT = 1000;
const CALENDAR_CYCLE_YEARS = 28;

/** Returns the parts of an RRULE value by name, such as `{ FREQ: "WEEKLY", BYDAY: "MO" }`. */
export function parseRuleParts(rrule) {
  return Object.fromEntries(rrule.split(";").map((part) => part.split("=")));
}

/** Inverse of `parseRuleParts`. Parts with a falsy value are omitted. */
export function formatRuleParts(parts) {
  return Object.entries(parts)
    .filter(([, value]) => value)
    .map((part) => part.join("="))
    .join(";");
}

function runRule(options, acceptDate) {
  return new RRule(options, true).all(acceptDate);
}

/**
 * rrule searches up to the year 9999 for a date that never comes, such as 30 February. Starting in
 * a late year with the same calendar as `dtstart` bounds that search.
 */
function isSatisfiable(options) {
  const dtstart = new Date(options.dtstart);
  dtstart.setUTCFullYear(9944 + ((dtstart.getUTCFullYear() - 1944) % CALENDAR_CYCLE_YEARS));
  return runRule({ ...options, dtstart, count: 1 }).length > 0;
}

/** rrule iterates from `dtstart`, so this moves it by whole intervals to just before `wallMs`. */
function advanceStart(options, wallMs) {
  const { freq, interval = 1, dtstart } = options;
  const roundDown = (distance, step) => Math.max(0, Math.floor(distance / step)) * step;
  if (PERIOD_MS[freq]) {
    const stepMs = PERIOD_MS[freq] * interval;
    const skippedMs = roundDown(wallMs - dtstart.getTime() - stepMs, stepMs);
    return { ...options, dtstart: new Date(dtstart.getTime() + skippedMs) };
  }

  const isYearly = freq === RRule.YEARLY;
  const target = new Date(wallMs);
  const firstMonth = isYearly ? 0 : dtstart.getUTCMonth();
  const yearCount = target.getUTCFullYear() - dtstart.getUTCFullYear();
  const monthCount = yearCount * 12 + target.getUTCMonth() - firstMonth;
  const skippedMonths = roundDown(monthCount, interval * (isYearly ? 12 : 1));
  if (skippedMonths === 0) return options;

  const advanced = { ...options, dtstart: new Date(dtstart) };
  advanced.dtstart.setUTCMonth(firstMonth + skippedMonths, 1);
  if (DAY_OPTIONS.every((name) => options[name] === undefined)) {
    advanced.bymonthday = dtstart.getUTCDate();
    if (isYearly) advanced.bymonth ??= dtstart.getUTCMonth() + 1;
  }
  return advanced;
}

function getUntilWallMs(rrule, until, toWallMs) {
  if (!until) return Infinity;
  const { UNTIL } = parseRuleParts(rrule);
  if (UNTIL.endsWith("Z")) return toWallMs(until.getTime());
  return until.getTime() + (UNTIL.includes("T") ? 0 : DAY_MS - 1);
}

/**
 * Returns `visitStarts(minWallMs, maxWallMs, visit)`, which calls `visit(wallMs)` with each start
 * of `rrule` between the inclusive bounds until it returns false. `toWallMs` converts a UTC UNTIL.
 * Returns null if `rrule` matches no date.
 */
export function compileRule(rrule, firstWallMs, toWallMs) {
  const { until, ...options } = { ...RRule.parseString(rrule), dtstart: new Date(firstWallMs) };
  if (!isSatisfiable(options)) return null;

  let lastWallMs = getUntilWallMs(rrule, until, toWallMs);
  if (options.count <= MAX_RESOLVED_COUNT) {
    lastWallMs = Math.min(lastWallMs, runRule(options).pop() ?? firstWallMs);
    delete options.count;
  }

  return function visitStarts(minWallMs, maxWallMs, visit) {
    if (lastWallMs < minWallMs) return;
    const boundedOptions = {
      ...(options.count ? options : advanceStart(options, minWallMs)),
      until: new Date(Math.min(maxWallMs, lastWallMs)),
    };
    runRule(boundedOptions, (date) => date.getTime() < minWallMs || visit(date.getTime()));
  };
}
