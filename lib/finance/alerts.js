import { getYear } from "../../functions/domain/dates.js";
import { selectBusiness } from "../business/selectors.js";
import { createSelector } from "../store/createSelector.js";
import { saveDeviceValue, selectDeviceValue } from "../store/deviceState.js";
import { isMicroEnterprise } from "./regime.js";
import { selectGauge, selectVatDueDate, THRESHOLD_TABLES } from "./thresholds.js";

function selectExemptionAlert(state, year) {
  const date = selectVatDueDate(state, year);
  if (date) return { kind: "vatNotCharged", values: { date } };
  const base = selectGauge(state, "vatBase", year);
  if (base?.level === "warning") return { kind: "vatApproaching", values: base };
  if (base?.level !== "exceeded") return null;
  const upperCents = selectGauge(state, "vatUpper", year).limitCents;
  return { kind: "vatNextYear", values: { ...base, upperCents, year: year + 1 } };
}

function selectVatAlert(state, year) {
  const { vatExempt, vatDueDate, vatNumber } = selectBusiness(state);
  if (vatExempt) return selectExemptionAlert(state, year);
  if (!vatDueDate) return null;
  const date = selectVatDueDate(state, year);
  if (!date) return { kind: "vatNotDue", values: {} };
  if (getYear(vatDueDate) === year) return { kind: "vatDue", values: { date } };
  return vatNumber ? null : { kind: "vatDue", values: { date: vatDueDate } };
}

function selectCeilingAlert(state, year) {
  if (!isMicroEnterprise(selectBusiness(state))) return null;
  const isExceeded = (value) => selectGauge(state, "microCeiling", value)?.level === "exceeded";
  const lastYear = [year - 1, year].find((value) => isExceeded(value) && isExceeded(value - 1));
  if (lastYear) return { kind: "microRegimeEnd", values: { year: lastYear } };
  const ceiling = selectGauge(state, "microCeiling", year);
  if (ceiling?.level === "warning") return { kind: "ceilingApproaching", values: ceiling };
  return ceiling?.level === "exceeded" ? { kind: "ceilingExceeded", values: ceiling } : null;
}

/** Returns the `{ id, kind, values }` alerts of `today`: at most one for VAT and one for the ceiling. */
export const selectAlerts = createSelector(
  THRESHOLD_TABLES,
  (business, ledgerEntries, documents, today) => {
    const state = { business, ledgerEntries, documents };
    if (!selectBusiness(state)) return [];
    const year = getYear(today);
    return [selectVatAlert(state, year), selectCeilingAlert(state, year)]
      .filter(Boolean)
      .map((alert) => ({ ...alert, id: `${year}/${alert.kind}` }));
  },
);

function getDismissalKey(alertId) {
  return `dismissedAlerts/${alertId}`;
}

/** Returns the alerts that the user has not dismissed on this phone. */
export function selectVisibleAlerts(state, today) {
  return selectAlerts(state, today).filter(
    ({ id }) => !selectDeviceValue(state, getDismissalKey(id)),
  );
}

export function dismissAlert(context, alertId) {
  return saveDeviceValue(context, getDismissalKey(alertId), true);
}

/** Shows a dismissed alert again, for a threshold that is crossed anew after a reversal. */
export function restoreAlert(context, alertId) {
  return saveDeviceValue(context, getDismissalKey(alertId), false);
}
