import { isCalendarDate } from "../../functions/domain/dates.js";
import { isIssued } from "../../functions/domain/documentKind.js";
import { assertRule } from "../../functions/domain/errors.js";
import { negateCents, prorateCents, sumField } from "../../functions/domain/money.js";
import { getContactName } from "../../functions/domain/parties.js";
import { sumTotals } from "../../functions/domain/totals.js";
import { isPayable, selectBalanceCents } from "../documents/summaries.js";
import { OPERATION_LABELS } from "../export/document/labels.js";
import { runTransaction } from "../store/transaction.js";
import { isMonthClosed } from "./selectors.js";

/** Rounds the running total, so that an invoice's entries add up to its total excluding VAT. */
function calculateExclTaxCents(state, invoice, amountCents) {
  const creditNotes = state.documents.findRows("creditedInvoiceId", invoice.id).filter(isIssued);
  const netTotals = sumTotals([invoice, ...creditNotes]);
  const { totalExclTaxCents, totalInclTaxCents } =
    netTotals.totalInclTaxCents > 0 ? netTotals : invoice;
  const entries = state.ledgerEntries.findRows("documentId", invoice.id);
  const runningTotalCents = sumField(entries, "amountCents") + amountCents;
  const runningExclTaxCents = prorateCents(runningTotalCents, totalExclTaxCents, totalInclTaxCents);
  return runningExclTaxCents - sumField(entries, "amountExclTaxCents");
}

/** Writes a ledger entry and, when it belongs to an invoice, the payment that shares its id. */
export function writeLedgerEntry(transaction, fields) {
  const { id, kind, documentId, amountCents, date, method } = fields;
  const recordedAt = transaction.now;
  const entry = { ...fields, paymentId: documentId ? id : null, recordedAt };
  const payment = { id, kind, documentId, amountCents, date, method, recordedAt };
  const paymentWrites = documentId ? [{ table: "payments", row: payment }] : [];
  return transaction
    .createTogether([...paymentWrites, { table: "ledgerEntries", row: entry }])
    .pop();
}

function writeInvoiceEntry(transaction, invoice, { kind, amountCents, date, method }) {
  const amountExclTaxCents = calculateExclTaxCents(transaction.state, invoice, amountCents);
  const operationLabel = OPERATION_LABELS[invoice.operationType];
  return writeLedgerEntry(transaction, {
    id: transaction.createId(),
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
export function validateEntryInput(transaction, { amountCents, date }) {
  assertRule(Number.isInteger(amountCents) && amountCents > 0, "amountNotPositive");
  assertRule(isCalendarDate(date), "invalidDate");
  assertRule(date <= transaction.getToday(), "dateInFuture");
}

function getPayableInvoice(state, documentId) {
  const invoice = state.documents.get(documentId);
  assertRule(invoice && isPayable(invoice), "invoiceNotIssued");
  return invoice;
}

/** Records money received for an invoice. Returns the ledger entry. */
export function recordPayment(context, { documentId, amountCents, date, method }) {
  return runTransaction(context, (transaction) => {
    const invoice = getPayableInvoice(transaction.state, documentId);
    validateEntryInput(transaction, { amountCents, date });
    const balanceCents = Math.max(0, selectBalanceCents(transaction.state, invoice));
    assertRule(amountCents <= balanceCents, "paymentExceedsBalance", { amountCents, balanceCents });
    return writeInvoiceEntry(transaction, invoice, { kind: "receipt", amountCents, date, method });
  });
}

/** Records the positive `amountCents` returned to the client, up to the amount overpaid. */
export function recordRefund(context, { documentId, amountCents, date, method }) {
  return runTransaction(context, (transaction) => {
    const invoice = getPayableInvoice(transaction.state, documentId);
    validateEntryInput(transaction, { amountCents, date });
    const overpaidCents = Math.max(0, negateCents(selectBalanceCents(transaction.state, invoice)));
    assertRule(amountCents <= overpaidCents, "refundExceedsOverpayment", { overpaidCents });
    const refund = { kind: "refund", amountCents: negateCents(amountCents), date, method };
    return writeInvoiceEntry(transaction, invoice, refund);
  });
}

/** The id derives from the original's, so two phones cannot both reverse an entry. */
export function getReversalId(entryId) {
  return `${entryId}-reversal`;
}

/** Cancels the ledger entry `entryId` on its own date. A closed month requires a `reason`. */
export function reverseEntry(context, { entryId, reason = "" }) {
  return runTransaction(context, (transaction) => {
    const { ledgerEntries } = transaction.state;
    const entry = ledgerEntries.get(entryId);
    const id = getReversalId(entryId);
    assertRule(entry && entry.kind !== "reversal" && !ledgerEntries.get(id), "entryNotReversible");
    assertRule(reason || !isMonthClosed(entry.date, transaction.getToday()), "reasonRequired");
    return writeLedgerEntry(transaction, {
      ...entry,
      id,
      kind: "reversal",
      reversedEntryId: entryId,
      reason,
      amountCents: negateCents(entry.amountCents),
      amountExclTaxCents: negateCents(entry.amountExclTaxCents),
      vatCents: negateCents(entry.vatCents),
    });
  });
}
