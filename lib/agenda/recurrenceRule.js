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
const CACHE_BLOCK_DAYS = {
  [RRule.YEARLY]: 366,
  [RRule.MONTHLY]: 183,
  [RRule.WEEKLY]: 91,
  [RRule.DAILY]: 28,
};
const DAY_OPTIONS = ["byweekday", "bymonthday", "byyearday", "byweekno"];
const MAX_RESOLVED_COUNT = 1000;
const CALENDAR_CYCLE_YEARS = 28;
const SUB_DAILY_RULE = /HOUR|MINUTE|SECOND/;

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

/** Each run of rrule has a high fixed cost, so starts are computed once per block of `blockMs`. */
function cacheStarts(computeStarts, blockMs) {
  const startsByBlock = new Map();

  function getBlockStarts(index) {
    if (!startsByBlock.has(index)) {
      const starts = [];
      computeStarts(
        index * blockMs,
        (index + 1) * blockMs - 1,
        (wallMs) => starts.push(wallMs) > 0,
      );
      startsByBlock.set(index, starts);
    }
    return startsByBlock.get(index);
  }

  return (minWallMs, maxWallMs, visit) => {
    for (let index = Math.floor(minWallMs / blockMs); index * blockMs <= maxWallMs; index += 1) {
      for (const wallMs of getBlockStarts(index)) {
        if (wallMs >= minWallMs && (wallMs > maxWallMs || !visit(wallMs))) return;
      }
    }
  };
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

  function computeStarts(minWallMs, maxWallMs, visit) {
    const startOptions = options.count ? options : advanceStart(options, minWallMs);
    const acceptDate = (date) => date.getTime() < minWallMs || visit(date.getTime());
    runRule({ ...startOptions, until: new Date(maxWallMs) }, acceptDate);
  }

  // A counted rule would restart for each block, and a sub-daily one would overfill it.
  const visitAll =
    options.count || SUB_DAILY_RULE.test(rrule)
      ? computeStarts
      : cacheStarts(computeStarts, CACHE_BLOCK_DAYS[options.freq] * DAY_MS);

  return function visitStarts(minWallMs, maxWallMs, visit) {
    const bounds = [Math.max(minWallMs, firstWallMs), Math.min(maxWallMs, lastWallMs)];
    if (bounds[0] <= bounds[1]) visitAll(...bounds, visit);
  };
}
