import { addMonths } from "date-fns/addMonths";
import { getISODay } from "date-fns/getISODay";
import { getWeeksInMonth } from "date-fns/getWeeksInMonth";

import {
  addCalendarDays,
  getMonth,
  parseCalendarDate,
  toCalendarDate,
} from "../../functions/domain/dates.js";

export const AGENDA_VIEWS = ["day", "week", "month"];

/** Returns 0 for a Monday and 6 for a Sunday. */
export function getWeekdayIndex(date) {
  return getISODay(parseCalendarDate(date)) - 1;
}

export function getWeekStart(date) {
  return addCalendarDays(date, -getWeekdayIndex(date));
}

export function addCalendarMonths(date, monthCount) {
  return toCalendarDate(addMonths(parseCalendarDate(date), monthCount));
}

/** Returns `date` moved by `periodCount` days, weeks or months, according to `view`. */
export function addPeriods(date, view, periodCount) {
  if (view === "month") return addCalendarMonths(date, periodCount);
  return addCalendarDays(date, periodCount * (view === "week" ? 7 : 1));
}

/** Returns the whole weeks that `view` displays around `date`, as `{ firstDate, dayCount }`. */
export function getVisibleDays(date, view) {
  if (view !== "month") return { firstDate: getWeekStart(date), dayCount: 7 };
  const weekCount = getWeeksInMonth(parseCalendarDate(date), { weekStartsOn: 1 });
  return { firstDate: getWeekStart(`${getMonth(date)}-01`), dayCount: 7 * weekCount };
}
