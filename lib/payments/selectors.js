import { getMonth } from "../../functions/domain/dates.js";
import { sortAscending } from "../collections.js";
import { createSelector } from "../store/createSelector.js";

export const selectLastPaymentMethod = createSelector(["payments"], (payments) => {
  let latest = { recordedAt: "", method: "transfer" };
  for (const payment of payments.rows) {
    if (payment.kind === "receipt" && payment.recordedAt > latest.recordedAt) latest = payment;
  }
  return latest.method;
});

export function selectInvoicePayments(state, invoiceId) {
  const payments = state.payments.findRows("documentId", invoiceId);
  return sortAscending(payments, ({ date, recordedAt }) => `${date} ${recordedAt}`);
}

/** A month closes when the next one starts. Its ledger entries are then locked. */
export function isMonthClosed(date, today) {
  return getMonth(date) < getMonth(today);
}
