import { getDaysInMonth } from "date-fns/getDaysInMonth";

import { getMonth, getYear } from "../../functions/domain/dates.js";

// A period is a month ("2027-03"), a quarter ("2027-Q1") or a year ("2027"). `<` and `>` compare
// periods of the same type.

const MONTH_COUNTS = { month: 1, quarter: 3, year: 12 };

export const PERIOD_TYPES = Object.keys(MONTH_COUNTS);

function getMonthIndex(month) {
  return Number(month.slice(5, 7)) - 1;
}

export function addMonths(month, monthCount) {
  const index = getYear(month) * 12 + getMonthIndex(month) + monthCount;
  return `${Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, "0")}`;
}

export function getPeriodType(period) {
  if (period.length === 4) return "year";
  return period.includes("Q") ? "quarter" : "month";
}

/** Returns the period of `type` that contains `date`, a calendar date or a month. */
export function getPeriod(date, type) {
  if (type === "month") return getMonth(date);
  if (type === "year") return String(getYear(date));
  return `${getYear(date)}-Q${Math.floor(getMonthIndex(date) / 3) + 1}`;
}

function getQuarterNumber(quarter) {
  return Number(quarter.slice(-1));
}

export function getFirstMonth(period) {
  const type = getPeriodType(period);
  if (type === "month") return period;
  const january = `${getYear(period)}-01`;
  return type === "year" ? january : addMonths(january, (getQuarterNumber(period) - 1) * 3);
}

export function listMonths(period) {
  const firstMonth = getFirstMonth(period);
  const length = MONTH_COUNTS[getPeriodType(period)];
  return Array.from({ length }, (_, index) => addMonths(firstMonth, index));
}

export function getLastMonth(period) {
  return addMonths(getFirstMonth(period), MONTH_COUNTS[getPeriodType(period)] - 1);
}

export function getLastDate(period) {
  const month = getLastMonth(period);
  return `${month}-${getDaysInMonth(new Date(getYear(month), getMonthIndex(month)))}`;
}

/** Returns the period of the same type that is `offset` periods later. */
export function shiftPeriod(period, offset) {
  const type = getPeriodType(period);
  return getPeriod(addMonths(getFirstMonth(period), offset * MONTH_COUNTS[type]), type);
}

/** Returns the period of `type` that contains the latest month of `period` up to `today`. */
export function convertPeriod(period, type, today) {
  const lastMonth = getLastMonth(period);
  return getPeriod(lastMonth < today ? lastMonth : today, type);
}

/** Returns the earliest of the dates or months in `values`, ignoring empty ones. */
export function findEarliest(...values) {
  return values.filter(Boolean).sort()[0];
}

export function findLatest(...values) {
  return values.filter(Boolean).sort().pop();
}
