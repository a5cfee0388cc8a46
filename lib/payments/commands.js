import { assertRule } from "../../functions/domain/errors.js";
import { deriveVatFields, writeVatFields } from "../finance/vatStatus.js";
import { applyChanges } from "../store/table.js";
import { runTransaction } from "../store/transaction.js";
import { writeExternalReceipt, writePayment, writeRefund, writeReversal } from "./entries.js";
import { isMonthClosed } from "./selectors.js";

// The ledger is in French, whatever the app's language.
const CORRECTION_REASON = "Correction de saisie";

/** Returns the table changes of a written `entry`, which has every field of its payment. */
function listChanges(entry) {
  const tables = entry.paymentId ? ["ledgerEntries", "payments"] : ["ledgerEntries"];
  return tables.map((table) => ({ table, id: entry.id, row: entry }));
}

/** Returns `transaction` with a `state` that includes the `entry` it has written. */
export function includeEntry(transaction, entry) {
  return { ...transaction, state: applyChanges(transaction.state, listChanges(entry)) };
}

/** Writes any change of VAT status that the new `entries` of `transaction` cause. */
export function writeVatStatus(transaction, entries) {
  writeVatFields(transaction, deriveVatFields(transaction, entries.flatMap(listChanges)));
}

function commitEntry(context, writeEntry, input) {
  return runTransaction(context, (transaction) => {
    const entry = writeEntry(transaction, input);
    writeVatStatus(transaction, [entry]);
    return entry;
  });
}

function getEntryWriter({ kind, documentId }) {
  if (kind === "refund") return writeRefund;
  return documentId ? writePayment : writeExternalReceipt;
}

/** Records `{ documentId, amountCents, date, method }`, money received for an invoice. */
export function recordPayment(context, payment) {
  return commitEntry(context, writePayment, payment);
}

/** Records the positive `amountCents` returned to the client, up to the amount overpaid. */
export function recordRefund(context, refund) {
  return commitEntry(context, writeRefund, refund);
}

/** Records the values of `externalReceiptSchema`: an entry without a payment or a document. */
export function recordExternalReceipt(context, receipt) {
  return commitEntry(context, writeExternalReceipt, receipt);
}

/** Cancels the ledger entry `entryId` on its own date. A closed month requires a `reason`. */
export function reverseEntry(context, { entryId, reason }) {
  return commitEntry(context, writeReversal, { entryId, reason });
}

/** Reverses `entryId`, an entry of the open month, and enters it again with `fields` changed. */
export function correctEntry(context, { entryId, ...fields }) {
  return runTransaction(context, (transaction) => {
    const entry = transaction.state.ledgerEntries.get(entryId);
    assertRule(entry, "entryNotReversible");
    assertRule(!isMonthClosed(entry.date, transaction.getToday()), "entryLocked");
    const reversal = writeReversal(transaction, { entryId, reason: CORRECTION_REASON });
    const input = { ...entry, amountCents: Math.abs(entry.amountCents), ...fields };
    const correction = getEntryWriter(entry)(includeEntry(transaction, reversal), input, entry);
    writeVatStatus(transaction, [reversal, correction]);
    return correction;
  });
}
