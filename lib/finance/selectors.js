import { getMonth, getYear } from "../../functions/domain/dates.js";
import { applyPercentage, sumField } from "../../functions/domain/money.js";
import { getContactName } from "../../functions/domain/parties.js";
import { selectBusiness } from "../business/selectors.js";
import { groupItems, memoizeByObject, sortDescending } from "../collections.js";
import { normalizeText } from "../search.js";
import { createSelector } from "../store/createSelector.js";
import { selectDeviceValue } from "../store/deviceState.js";
import { findRateInForce } from "./contributionRates.js";
import { addMonths, findEarliest, listMonths } from "./periods.js";
import { getSetupDate } from "./regime.js";

export const EARLIER_TURNOVER_DISMISSED_KEY = "isEarlierTurnoverDismissed";

const selectEntriesByMonth = createSelector(["ledgerEntries"], (ledgerEntries) =>
  groupItems(ledgerEntries.rows, (entry) => getMonth(entry.date)),
);

function selectMonthEntries(state, month) {
  return selectEntriesByMonth(state).get(month) ?? [];
}

/** Returns the ledger entries of `period`, unsorted. */
export function selectPeriodEntries(state, period) {
  return listMonths(period).flatMap((month) => selectMonthEntries(state, month));
}

/** Returns the month of the oldest ledger entry, or undefined. */
export function selectFirstEntryMonth(state) {
  return findEarliest(...selectEntriesByMonth(state).keys());
}

function selectMonthRevenueCents(state, month) {
  return sumField(selectMonthEntries(state, month), "amountCents");
}

export function selectMonthTurnoverCents(state, month) {
  return sumField(selectMonthEntries(state, month), "amountExclTaxCents");
}

export function selectContributionRate(state, month) {
  return findRateInForce(selectBusiness(state).contributionRates, month).rate;
}

/** Returns the revenue collected, the turnover and the estimated contributions of `period`. */
export function selectPeriodFigures(state, period) {
  let revenueCents = 0;
  let turnoverCents = 0;
  let contributionCents = 0;
  for (const month of listMonths(period)) {
    const monthTurnoverCents = selectMonthTurnoverCents(state, month);
    revenueCents += selectMonthRevenueCents(state, month);
    turnoverCents += monthTurnoverCents;
    contributionCents += applyPercentage(monthTurnoverCents, selectContributionRate(state, month));
  }
  return { revenueCents, turnoverCents, contributionCents: Math.max(0, contributionCents) };
}

/** Returns the figures of `month` with its contribution `rate`. */
export function selectMonthFigures(state, month) {
  return { ...selectPeriodFigures(state, month), rate: selectContributionRate(state, month) };
}

/** Returns the revenue of each month of the period `year`, and of that month a year earlier. */
export const selectRevenueByMonth = createSelector(["ledgerEntries"], (ledgerEntries, year) =>
  listMonths(year).map((month) => ({
    month,
    revenueCents: selectMonthRevenueCents({ ledgerEntries }, month),
    previousRevenueCents: selectMonthRevenueCents({ ledgerEntries }, addMonths(month, -12)),
  })),
);

// Clients are matched by name, so that a typed name and the contact that bears it count as one.
const getClientIdentity = memoizeByObject((contactOrEntry) => {
  const clientName = contactOrEntry.clientName ?? getContactName(contactOrEntry);
  return { clientName, clientKey: normalizeText(clientName).replace(/\s+/g, " ") };
});

function identifyClient(contacts, entry) {
  return getClientIdentity(contacts.get(entry.contactId) ?? entry);
}

/** Returns `{ clientKey, clientName, revenueCents }` for each client of `period`, largest first. */
export const selectRevenueByClient = createSelector(
  ["ledgerEntries", "contacts"],
  (ledgerEntries, contacts, period) => {
    const entries = selectPeriodEntries({ ledgerEntries }, period);
    const groups = groupItems(entries, (entry) => identifyClient(contacts, entry).clientKey);
    const clients = [...groups.values()]
      .map((clientEntries) => ({
        ...identifyClient(contacts, clientEntries.find((row) => row.contactId) ?? clientEntries[0]),
        revenueCents: sumField(clientEntries, "amountCents"),
      }))
      .filter(({ revenueCents }) => revenueCents !== 0);
    return sortDescending(clients, ({ revenueCents }) => revenueCents);
  },
);

/** Returns the unsorted entries of `period`, only those of one client if `clientKey` is given. */
export function selectFilteredEntries(state, period, clientKey) {
  const entries = selectPeriodEntries(state, period);
  if (!clientKey) return entries;
  return entries.filter((entry) => identifyClient(state.contacts, entry).clientKey === clientKey);
}

/** Tells whether this year's turnover from before Business Setup may be absent from the ledger. */
export function selectIsEarlierTurnoverMissing(state, today) {
  const business = selectBusiness(state);
  const setupDate = getSetupDate(business);
  const year = String(getYear(today));
  return (
    setupDate > `${year}-01-01` &&
    (!business.startDate || business.startDate < setupDate) &&
    !selectDeviceValue(state, EARLIER_TURNOVER_DISMISSED_KEY) &&
    !selectPeriodEntries(state, year).some((entry) => !entry.documentId)
  );
}
