import { selectBusiness } from "../business/selectors.js";
import { createSelector } from "../store/createSelector.js";
import {
  addMonths,
  findEarliest,
  findLatest,
  getLastDate,
  getLastMonth,
  getPeriod,
  shiftPeriod,
} from "./periods.js";
import { getDeclarationFrequency, getSetupDate, isMicroEnterprise } from "./regime.js";
import { selectFirstEntryMonth, selectPeriodEntries } from "./selectors.js";

// The first declaration covers the starting period and the three months after it.
const FIRST_DEFERRAL_MONTH_COUNT = 3;

/** Returns the month or the quarter that contains `date`, at the frequency of `business`. */
function getDeclarationPeriod(business, date) {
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

function getTrackingStartDate(business) {
  return findLatest(getSetupDate(business), business.startDate);
}

/**
 * Tells whether the app asks for the declaration of `period`. One that ended before Business Setup
 * counts only if it has ledger entries and its deadline was still ahead.
 */
export function selectIsTracked(state, period) {
  const business = selectBusiness(state);
  const startDate = getTrackingStartDate(business);
  return (
    period >= getDeclarationPeriod(business, startDate) ||
    (getDeadline(business, period) >= startDate && selectPeriodEntries(state, period).length > 0)
  );
}

/** Returns every period since Business Setup or the oldest ledger entry, the latest first. */
export function selectDeclarationPeriods(state, today) {
  const business = selectBusiness(state);
  if (!business || !isMicroEnterprise(business)) return [];
  const firstDate = findEarliest(getTrackingStartDate(business), selectFirstEntryMonth(state));
  const lastDate = findLatest(today, getTrackingStartDate(business));
  const lastPeriod = getDeclarationPeriod(business, lastDate);
  const periods = [getDeclarationPeriod(business, firstDate)];
  while (periods.at(-1) < lastPeriod) periods.push(shiftPeriod(periods.at(-1), 1));
  return periods.reverse();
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
  ["business", "declarations", "ledgerEntries"],
  (business, declarations, ledgerEntries, today) => {
    const state = { business, declarations, ledgerEntries };
    return selectDeclarationPeriods(state, today)
      .filter((period) => !selectDeclarationMark(state, period) && selectIsTracked(state, period))
      .map((period) => ({ period, deadline: getDeadline(selectBusiness(state), period) }))
      .reverse();
  },
);

/** Returns the undeclared periods whose deadline has not passed, the earliest first. */
export function selectUpcomingDeadlines(state, today) {
  return selectUndeclaredPeriods(state, today).filter(({ deadline }) => deadline >= today);
}
