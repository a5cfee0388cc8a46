import { getMonth } from "../../functions/domain/dates.js";
import { applyPercentage, sumField } from "../../functions/domain/money.js";
import { selectBusiness } from "../business/selectors.js";
import { groupItems } from "../collections.js";
import { createSelector } from "../store/createSelector.js";
import { getContributionRate } from "./contributionRates.js";

const selectEntriesByMonth = createSelector(["ledgerEntries"], (ledgerEntries) =>
  groupItems(ledgerEntries.rows, (entry) => getMonth(entry.date)),
);

export function selectMonthEntries(state, month) {
  return selectEntriesByMonth(state).get(month) ?? [];
}

/** Returns the revenue collected, the turnover and the estimated contributions of `month`. */
export function selectMonthFigures(state, month) {
  const entries = selectMonthEntries(state, month);
  const turnoverCents = sumField(entries, "amountExclTaxCents");
  const rate = getContributionRate(selectBusiness(state).contributionRates, month);
  return {
    revenueCents: sumField(entries, "amountCents"),
    turnoverCents,
    rate,
    contributionCents: Math.max(0, applyPercentage(turnoverCents, rate)),
  };
}
