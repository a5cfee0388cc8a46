import { getMonth } from "../../functions/domain/dates.js";
import { isIssued } from "../../functions/domain/documentKind.js";
import { sumTotals } from "../../functions/domain/totals.js";
import { sortAscending } from "../collections.js";
import { createSelector } from "../store/createSelector.js";

const CORRECTION_ID_SEPARATOR = "-correction-";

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

/** Returns the totals of `invoice` net of its issued credit notes. */
export function selectNetTotals(state, invoice) {
  const creditNotes = state.documents.findRows("creditedInvoiceId", invoice.id).filter(isIssued);
  return sumTotals([invoice, ...creditNotes]);
}

/** A month closes when the next one starts. Its ledger entries are then locked. */
export function isMonthClosed(date, today) {
  return getMonth(date) < getMonth(today);
}

/** The id derives from the original's, so two phones cannot both reverse an entry. */
export function getReversalId(entryId) {
  return `${entryId}-reversal`;
}

/** The id derives from the corrected entry's, so two phones cannot both enter it again. */
export function getCorrectionId(entryId) {
  const [originalId, correctionCount = 0] = entryId.split(CORRECTION_ID_SEPARATOR);
  return `${originalId}${CORRECTION_ID_SEPARATOR}${Number(correctionCount) + 1}`;
}

/** Returns `entry` as it was first recorded, before any correction or transfer. */
export function selectOriginalEntry(state, entry) {
  return state.ledgerEntries.get(entry.id.split(CORRECTION_ID_SEPARATOR)[0]) ?? entry;
}

/** Returns the ledger entry that reverses `entryId`, or undefined. */
export function selectReversal(state, entryId) {
  return state.ledgerEntries.get(getReversalId(entryId));
}
