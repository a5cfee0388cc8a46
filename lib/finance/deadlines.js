import { selectBusiness } from "../business/selectors.js";
import { createSelector } from "../store/createSelector.js";
import {
  addMonths,
  findLatest,
  getLastDate,
  getLastMonth,
  getPeriod,
  shiftPeriod,
} from "./periods.js";
import { getDeclarationFrequency, getSetupDate, isMicroEnterprise } from "./regime.js";

// The first declaration covers the starting period and the three months after it.
const FIRST_DEFERRAL_MONTH_COUNT = 3;

/** Returns the month or the quarter that contains `date`, at the frequency of `business`. */
export function getDeclarationPeriod(business, date) {
  return getPeriod(date, getDeclarationFrequency(business) === "quarterly" ? "quarter" : "month");
}

/** Returns the last day on which `business` can declare the turnover of `period`. */
export function getDeadline(business, period) {
  const deferredMonth =
    business.startDate &&
    addMonths(
      getLastMonth(getDeclarationPeriod(business, business.startDate)),
      FIRST_DEFERRAL_MONTH_COUNT,
    );
  return getLastDate(addMonths(findLatest(getLastMonth(period), deferredMonth), 1));
}

/** The app asks for no declaration of a period that ended before this date. */
export function getTrackingStartDate(business) {
  return findLatest(getSetupDate(business), business.startDate);
}

/** Returns the periods from `firstDate` to `today`, or to a start of activity after `today`. */
export function listDeclarationPeriods(business, firstDate, today) {
  const lastDate = findLatest(today, getTrackingStartDate(business));
  const lastPeriod = getDeclarationPeriod(business, lastDate);
  const periods = [getDeclarationPeriod(business, firstDate)];
  while (periods.at(-1) < lastPeriod) periods.push(shiftPeriod(periods.at(-1), 1));
  return periods;
}

/**
 * Returns the row that marks `period` as declared, or undefined. The table has one row per month
 * at either frequency, so a change of frequency keeps every mark.
 */
export function selectDeclarationMark({ declarations }, period) {
  return declarations.get(getLastMonth(period));
}

/** Returns `{ period, deadline }` for each tracked period that is not declared, oldest first. */
export const selectUndeclaredPeriods = createSelector(
  ["business", "declarations"],
  (businessTable, declarations, today) => {
    const business = selectBusiness({ business: businessTable });
    if (!business || !isMicroEnterprise(business)) return [];
    return listDeclarationPeriods(business, getTrackingStartDate(business), today)
      .filter((period) => !selectDeclarationMark({ declarations }, period))
      .map((period) => ({ period, deadline: getDeadline(business, period) }));
  },
);

/** Returns the undeclared periods whose deadline has not passed, the earliest first. */
export function selectUpcomingDeadlines(state, today) {
  return selectUndeclaredPeriods(state, today).filter(({ deadline }) => deadline >= today);
}
