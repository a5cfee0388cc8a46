import { isCalendarDate } from "../../functions/domain/dates.js";
import { assertRule } from "../../functions/domain/errors.js";
import { negateCents, prorateCents, sumField } from "../../functions/domain/money.js";
import { getContactName } from "../../functions/domain/parties.js";
import { isPayable, selectBalanceCents } from "../documents/summaries.js";
import { OPERATION_LABELS } from "../export/document/labels.js";
import {
  getCorrectionId,
  getReversalId,
  isMonthClosed,
  selectNetTotals,
  selectReversal,
} from "./selectors.js";

// Each exported function writes one ledger entry in `transaction`, and returns it.
// A correction passes the `correctedEntry` that it has reversed. That entry's amount stays valid,
// even if a credit note or another payment has lowered the balance since.

function createEntryId(transaction, correctedEntry) {
  return correctedEntry ? getCorrectionId(correctedEntry.id) : transaction.createId();
}

/** Rounds the running total, so that an invoice's entries add up to its total excluding VAT. */
function calculateExclTaxCents(state, invoice, amountCents) {
  const netTotals = selectNetTotals(state, invoice);
  const { totalExclTaxCents, totalInclTaxCents } =
    netTotals.totalInclTaxCents > 0 ? netTotals : invoice;
  const entries = state.ledgerEntries.findRows("documentId", invoice.id);
  const runningTotalCents = sumField(entries, "amountCents") + amountCents;
  const runningExclTaxCents = prorateCents(runningTotalCents, totalExclTaxCents, totalInclTaxCents);
  return runningExclTaxCents - sumField(entries, "amountExclTaxCents");
}

/** Writes a ledger entry and, when it belongs to an invoice, the payment that shares its id. */
function writeLedgerEntry(transaction, fields) {
  const { id, kind, documentId, amountCents, date, method } = fields;
  const recordedAt = transaction.now;
  const entry = { ...fields, paymentId: documentId ? id : null, recordedAt };
  const payment = { id, kind, documentId, amountCents, date, method, recordedAt };
  const paymentWrites = documentId ? [{ table: "payments", row: payment }] : [];
  return transaction
    .createTogether([...paymentWrites, { table: "ledgerEntries", row: entry }])
    .pop();
}

/** Writes an entry of `invoice` without validating it. */
export function writeInvoiceEntry(transaction, invoice, fields) {
  const { id = transaction.createId(), kind, amountCents, date, method } = fields;
  const amountExclTaxCents = calculateExclTaxCents(transaction.state, invoice, amountCents);
  const operationLabel = OPERATION_LABELS[invoice.operationType];
  return writeLedgerEntry(transaction, {
    id,
    kind,
    documentId: invoice.id,
    contactId: invoice.contactId,
    invoiceNumber: invoice.number,
    clientName: getContactName(invoice.snapshot.client),
    nature: invoice.isDeposit ? `${operationLabel} (acompte)` : operationLabel,
    date,
    method,
    amountCents,
    amountExclTaxCents,
    vatCents: amountCents - amountExclTaxCents,
  });
}

/** Throws unless `amountCents` is positive and `date` is not in the future. */
function validateEntryInput(transaction, { amountCents, date }) {
  assertRule(Number.isInteger(amountCents) && amountCents > 0, "amountNotPositive");
  assertRule(isCalendarDate(date), "invalidDate");
  assertRule(date <= transaction.getToday(), "dateInFuture");
}

function getPayableInvoice(state, documentId) {
  const invoice = state.documents.get(documentId);
  assertRule(invoice && isPayable(invoice), "invoiceNotIssued");
  return invoice;
}

function getMaxCents(availableCents, correctedEntry) {
  return Math.max(availableCents, Math.abs(correctedEntry?.amountCents ?? 0));
}

export function writePayment(transaction, payment, correctedEntry) {
  const { documentId, amountCents } = payment;
  const invoice = getPayableInvoice(transaction.state, documentId);
  validateEntryInput(transaction, payment);
  const balanceCents = getMaxCents(selectBalanceCents(transaction.state, invoice), correctedEntry);
  assertRule(amountCents <= balanceCents, "paymentExceedsBalance", { amountCents, balanceCents });
  const id = createEntryId(transaction, correctedEntry);
  return writeInvoiceEntry(transaction, invoice, { ...payment, id, kind: "receipt" });
}

export function writeRefund(transaction, refund, correctedEntry) {
  const { documentId, amountCents } = refund;
  const invoice = getPayableInvoice(transaction.state, documentId);
  validateEntryInput(transaction, refund);
  const balanceCents = selectBalanceCents(transaction.state, invoice);
  const overpaidCents = getMaxCents(negateCents(balanceCents), correctedEntry);
  assertRule(amountCents <= overpaidCents, "refundExceedsOverpayment", { overpaidCents });
  return writeInvoiceEntry(transaction, invoice, {
    ...refund,
    id: createEntryId(transaction, correctedEntry),
    kind: "refund",
    amountCents: negateCents(amountCents),
  });
}

export function writeExternalReceipt(transaction, receipt, correctedEntry) {
  const { clientName, invoiceNumber, nature, amountCents, date, method } = receipt;
  const vatCents = receipt.vatCents ?? 0;
  validateEntryInput(transaction, receipt);
  assertRule(clientName && invoiceNumber && nature, "required");
  assertRule(vatCents >= 0 && vatCents < amountCents, "vatExceedsAmount");
  return writeLedgerEntry(transaction, {
    id: createEntryId(transaction, correctedEntry),
    kind: "receipt",
    documentId: null,
    contactId: null,
    invoiceNumber,
    clientName,
    nature,
    date,
    method,
    amountCents,
    amountExclTaxCents: amountCents - vatCents,
    vatCents,
    isOutsideVatThresholds: receipt.isOutsideVatThresholds ?? false,
  });
}

export function writeReversal(transaction, { entryId, reason = "" }) {
  const { state } = transaction;
  const entry = state.ledgerEntries.get(entryId);
  const isReversible = entry && entry.kind !== "reversal" && !selectReversal(state, entryId);
  assertRule(isReversible, "entryNotReversible");
  assertRule(reason.trim() || !isMonthClosed(entry.date, transaction.getToday()), "reasonRequired");
  return writeLedgerEntry(transaction, {
    ...entry,
    id: getReversalId(entryId),
    kind: "reversal",
    reversedEntryId: entryId,
    reason,
    amountCents: negateCents(entry.amountCents),
    amountExclTaxCents: negateCents(entry.amountExclTaxCents),
    vatCents: negateCents(entry.vatCents),
  });
}
