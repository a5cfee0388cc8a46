import { getYear } from "../../functions/domain/dates.js";
import { isIssued } from "../../functions/domain/documentKind.js";
import { selectBusiness } from "../business/selectors.js";
import { selectNetTotals } from "../payments/selectors.js";
import { createSelector } from "../store/createSelector.js";
import { saveDeviceValue, selectDeviceValue } from "../store/deviceState.js";
import { isMicroEnterprise } from "./regime.js";
import { selectGauge, selectVatStartDate, THRESHOLD_TABLES } from "./thresholds.js";

const MAX_LISTED_INVOICE_COUNT = 5;

function selectExemptionAlert(state, year) {
  const date = selectVatStartDate(state, year);
  if (date) return { kind: "vatNotCharged", values: { date } };
  const base = selectGauge(state, "vatBase", year);
  if (base?.level === "warning") return { kind: "vatApproaching", values: base };
  if (base?.level !== "exceeded") return null;
  const upperCents = selectGauge(state, "vatUpper", year).limitCents;
  return { kind: "vatNextYear", values: { ...base, upperCents, year: year + 1 } };
}

/** Returns the numbers of the uncancelled invoices issued under the exemption since `date`. */
function selectExemptInvoiceNumbers(state, date) {
  return state.documents
    .findRows("type", "invoice")
    .filter((row) => isIssued(row) && row.vatTreatment === "exempt" && row.issueDate >= date)
    .filter((invoice) => selectNetTotals(state, invoice).totalInclTaxCents > 0)
    .map(({ number }) => number)
    .sort();
}

function selectVatAlert(state, year) {
  const { vatExempt, vatDueDate, vatNumber } = selectBusiness(state);
  if (vatExempt) return selectExemptionAlert(state, year);
  if (!vatDueDate) return null;
  const date = selectVatStartDate(state, year);
  if (!date) return { kind: "vatNotDue", values: {} };
  if (getYear(vatDueDate) !== year && vatNumber) return null;
  const invoiceNumbers = selectExemptInvoiceNumbers(state, date);
  return { kind: "vatDue", values: { date, invoiceNumbers } };
}

function selectCeilingAlert(state, year) {
  if (!isMicroEnterprise(selectBusiness(state))) return null;
  const isExceeded = (value) => selectGauge(state, "microCeiling", value)?.level === "exceeded";
  let lastYear = [year - 1, year].find((value) => isExceeded(value) && isExceeded(value - 1));
  // The regime ends with the second consecutive year, however many follow.
  while (lastYear && isExceeded(lastYear - 2)) lastYear -= 1;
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

/** Returns the text of an alert, translated by `t`. */
export function formatAlert({ kind, values }, t) {
  const message = t(`thresholds.alerts.${kind}`, values);
  const count = values.invoiceNumbers?.length;
  if (!count) return message;
  const suffix = count > MAX_LISTED_INVOICE_COUNT ? "…" : "";
  const numbers = values.invoiceNumbers.slice(0, MAX_LISTED_INVOICE_COUNT).join(", ") + suffix;
  return `${message} ${t("thresholds.reissue", { count, numbers })}`;
}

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
