import { differenceInCalendarMonths } from "date-fns/differenceInCalendarMonths";

import {
  addCalendarDays,
  countDaysBetween,
  getMonth,
  getYear,
  parseCalendarDate,
} from "../../functions/domain/dates.js";
import { assertRule } from "../../functions/domain/errors.js";
import { getInstant, getWallClock } from "../../functions/domain/wallClock.js";
import { buildEventFields } from "./eventForm.js";
import { addCalendarMonths, getWeekStart } from "./periods.js";
import { expandOccurrences, findOccurrence } from "./recurrence.js";
import { formatRuleParts, parseRuleParts } from "./recurrenceRule.js";
import { formatUntil, getWeekday } from "./repeatValues.js";

const MAX_SEARCH_MONTHS = 1200;

function getLocalDate(series, start) {
  return getWallClock(start, series.timeZone).date;
}

/**
 * Returns the row fields of `values`, starting on the first date from `minDate` that its recurrence
 * matches. Calendar programs disagree about a start that does not match its rule.
 */
export function buildAlignedFields(values, minDate = values.startDate) {
  let fields = buildEventFields(values, minDate);
  if (fields.rrule) {
    const rangeEnd = parseCalendarDate(addCalendarMonths(minDate, MAX_SEARCH_MONTHS));
    const [first] = expandOccurrences(fields, { rangeStart: fields.start, rangeEnd, maxCount: 1 });
    assertRule(first, "recurrenceEndsBeforeStart");
    fields = buildEventFields(values, getLocalDate(fields, first.start));
  }
  const { date, time } = getWallClock(fields.start, fields.timeZone);
  assertRule(values.isAllDay || time === values.startTime, "timeSkipped", { date });
  assertRule(fields.end > fields.start, "endBeforeStart");
  return fields;
}

/** Moving one weekday must neither drop nor add an occurrence of another in the first week. */
function getMovedWeeklyDate(firstDate, fromDate, toDate, weekdays) {
  const isFirstWeekdayMoved = getWeekday(fromDate) === getWeekday(firstDate);
  if (!isFirstWeekdayMoved) return firstDate;
  const dayCount = countDaysBetween(fromDate, toDate);
  const isLaterInSameWeek = dayCount > 0 && getWeekStart(fromDate) === getWeekStart(toDate);
  if (isLaterInSameWeek && !weekdays.includes(getWeekday(firstDate))) return firstDate;
  return addCalendarDays(firstDate, dayCount);
}

/**
 * Returns the earliest date of the part of `series` that begins at `firstStart`, once its
 * occurrence at `start` takes `values`.
 */
export function getMovedFirstDate({ series, start, values }, firstStart) {
  const firstDate = getLocalDate(series, firstStart);
  const fromDate = getLocalDate(series, start);
  const toDate = values.startDate;
  const { frequency, weekdays } = values.repeat;
  if (frequency === "weekly") return getMovedWeeklyDate(firstDate, fromDate, toDate, weekdays);
  if (frequency === "none" || fromDate === firstDate) return toDate;
  if (frequency === "daily") return addCalendarDays(firstDate, countDaysBetween(fromDate, toDate));
  if (frequency === "yearly") {
    return `${getYear(firstDate) + getYear(toDate) - getYear(fromDate)}-01-01`;
  }
  const monthCount = differenceInCalendarMonths(...[toDate, fromDate].map(parseCalendarDate));
  return addCalendarMonths(`${getMonth(firstDate)}-01`, monthCount);
}

export function hasOccurrenceBefore(series, start) {
  const range = { rangeStart: series.start, rangeEnd: start, maxCount: 1 };
  return expandOccurrences(series, range).length > 0;
}

/** Returns `series` without its occurrences from `start` on. */
export function truncateSeries(series, start) {
  const UNTIL = formatUntil(addCalendarDays(getLocalDate(series, start), -1), series);
  return {
    ...series,
    rrule: formatRuleParts({ ...parseRuleParts(series.rrule), COUNT: null, UNTIL }),
    excludedStarts: series.excludedStarts.filter((excludedStart) => excludedStart < start),
  };
}

/** If `values` keeps the COUNT of `series`, deducts the occurrences that precede `start`. */
export function deductPastCount({ series, start, values }) {
  const { repeat } = values;
  if (repeat.count !== Number(parseRuleParts(series.rrule).COUNT)) return values;
  const range = { rangeStart: series.start, rangeEnd: start };
  const pastCount = expandOccurrences({ ...series, excludedStarts: [] }, range).length;
  return { ...values, repeat: { ...repeat, count: repeat.count - pastCount } };
}

/**
 * Returns the start in `target` that corresponds to `excludedStart` in `series`: on the same date
 * if there is one, otherwise moved like the occurrence at `start` that takes `values`.
 */
export function findMovedStart({ series, start, values, target }, excludedStart) {
  const date = getLocalDate(series, excludedStart);
  const dayCount = countDaysBetween(getLocalDate(series, start), values.startDate);
  const time = values.isAllDay ? undefined : values.startTime;
  return [date, addCalendarDays(date, dayCount)]
    .map((candidateDate) => getInstant({ date: candidateDate, time }, target.timeZone))
    .find((candidateStart) => target.rrule && findOccurrence(target, candidateStart));
}
