import { assertRule } from "../../functions/domain/errors.js";
import { prorateCents, sumField } from "../../functions/domain/money.js";
import { includeEntry, writeVatStatus } from "../payments/commands.js";
import { writeInvoiceEntry, writeReversal } from "../payments/entries.js";
import { getCorrectionId, isMonthClosed } from "../payments/selectors.js";
import { runTransaction } from "../store/transaction.js";
import { getReplacedId, getReplacementId } from "./replacements.js";
import { selectReversiblePayments } from "./reversiblePayments.js";
import { selectFinalInvoice } from "./selectors.js";
import { isPayable, selectIsCancelled } from "./summaries.js";

// A transfer moves the payments of a cancelled invoice to the invoice that replaces it. Each one is
// reversed and entered again on its own date, so the revenue of every month stays the same.

/** Returns `invoice` or, once it is cancelled, the draft or issued invoice that replaces it. */
function selectLiveInvoice(state, invoice) {
  if (!invoice || !selectIsCancelled(state, invoice)) return invoice;
  const replacement = state.documents.get(getReplacementId(invoice.id));
  if (replacement) return selectLiveInvoice(state, replacement);
  return invoice.sourceQuoteId && selectFinalInvoice(state, invoice.sourceQuoteId);
}

function listPossiblePredecessors(documents, { id, sourceQuoteId }) {
  if (sourceQuoteId) return documents.findRows("sourceQuoteId", sourceQuoteId);
  const replaced = documents.get(getReplacedId(id));
  return replaced ? [...listPossiblePredecessors(documents, replaced), replaced] : [];
}

function selectTransferablePayments(state, invoice) {
  return listPossiblePredecessors(state.documents, invoice)
    .filter((row) => row !== invoice && selectLiveInvoice(state, row) === invoice)
    .map(({ id }) => selectReversiblePayments(state, id))
    .filter((payments) => sumField(payments, "amountCents") > 0)
    .flat();
}

/**
 * Returns `{ invoice, amountCents }`, the amount that can move to the draft or issued `invoice`, or
 * null. `invoiceId` names either the cancelled invoice or its replacement.
 */
export function selectPendingTransfer(state, invoiceId) {
  const invoice = selectLiveInvoice(state, state.documents.get(invoiceId));
  if (!(invoice?.totalInclTaxCents > 0)) return null;
  const amountCents = sumField(selectTransferablePayments(state, invoice), "amountCents");
  return amountCents > 0 ? { invoice, amountCents } : null;
}

/** Tells whether the VAT of `invoice` changes a closed month's turnover by more than rounding. */
export function selectIsClosedTurnoverAffected(state, invoice, today) {
  return selectTransferablePayments(state, invoice).some(({ id, date, amountCents }) => {
    const exclTaxCents = prorateCents(
      amountCents,
      invoice.totalExclTaxCents,
      invoice.totalInclTaxCents,
    );
    const changeCents = exclTaxCents - state.ledgerEntries.get(id)?.amountExclTaxCents;
    return isMonthClosed(date, today) && Math.abs(changeCents) > 1;
  });
}

/** Returns the two entries written. */
function writeTransfer(transaction, payment, invoice) {
  const reason = `Report sur la facture ${invoice.number}`;
  const reversal = writeReversal(transaction, { entryId: payment.id, reason });
  const entry = writeInvoiceEntry(transaction, invoice, {
    ...payment,
    id: getCorrectionId(payment.id),
  });
  return [reversal, entry];
}

/** Moves to the issued `invoiceId` the payments of the cancelled invoices that it replaces. */
export function transferPayments(context, invoiceId) {
  return runTransaction(context, (transaction) => {
    const invoice = selectPendingTransfer(transaction.state, invoiceId)?.invoice;
    assertRule(invoice, "nothingToTransfer");
    assertRule(isPayable(invoice), "invoiceNotIssued");
    const entries = [];
    for (const payment of selectTransferablePayments(transaction.state, invoice)) {
      entries.push(...writeTransfer(entries.reduce(includeEntry, transaction), payment, invoice));
    }
    writeVatStatus(transaction, entries);
  });
}
