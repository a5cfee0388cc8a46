import {
  assertCreditable,
  assertCreditWithinInvoice,
  calculateUncreditedTotals,
} from "../../functions/domain/creditNotes.js";
import { isIssued } from "../../functions/domain/documentKind.js";
import { calculateTotals, negateTotals, sumTotals } from "../../functions/domain/totals.js";
import { sortAscending } from "../collections.js";
import { runTransaction } from "../store/transaction.js";
import { buildFlatRateLine, copyContent, copyOrderDetails, writeDraft } from "./drafts.js";

function selectCreditNotes({ documents }, invoiceId) {
  const creditNotes = documents.findRows("creditedInvoiceId", invoiceId).filter(isIssued);
  return sortAscending(creditNotes, (creditNote) => creditNote.updatedAt);
}

export function selectUncreditedTotals(state, invoice) {
  return calculateUncreditedTotals(invoice, selectCreditNotes(state, invoice.id));
}

/** Returns the invoice `invoiceId`, or throws the reason why it cannot take a credit note. */
export function getCreditableInvoice(state, invoiceId) {
  const invoice = state.documents.get(invoiceId);
  const quoteInvoices = invoice?.isDeposit
    ? state.documents.findRows("sourceQuoteId", invoice.sourceQuoteId)
    : [];
  assertCreditable(invoice, selectCreditNotes(state, invoiceId), quoteInvoices);
  return invoice;
}

function buildCreditNoteDeduction(creditNote) {
  const { id: invoiceId, number, issueDate, vatTreatment } = creditNote;
  const totals = negateTotals(creditNote);
  return { invoiceId, number, issueDate, vatTreatment, isCreditNote: true, ...totals };
}

/**
 * Returns the `lines` and `deductions` that credit all that remains of `invoice` at `vatRates`.
 * Subtracting frozen amounts from the original lines leaves no rounding difference.
 */
function buildRemainderContent(state, invoice, vatRates) {
  const hasRate = ({ vatRate }) => vatRates.includes(vatRate);
  const earlierCredits = selectCreditNotes(state, invoice.id).map(buildCreditNoteDeduction);
  return {
    lines: invoice.lines.filter(hasRate),
    deductions: [...invoice.deductions, ...earlierCredits]
      .filter(({ vatBreakdown }) => vatBreakdown.some(hasRate))
      .map((deduction) => ({
        ...deduction,
        ...sumTotals([{ vatBreakdown: deduction.vatBreakdown.filter(hasRate) }]),
      })),
  };
}

/** `amounts` are `{ vatRate, baseCents }` entries, and default to all that is not credited yet. */
function buildCreditContent(state, invoice, { amounts, reason = "" }) {
  const { vatBreakdown } = selectUncreditedTotals(state, invoice);
  const requestedAmounts = amounts?.filter(({ baseCents }) => baseCents > 0) ?? vatBreakdown;
  const isRemainder = ({ vatRate, baseCents }) =>
    vatBreakdown.some((entry) => entry.vatRate === vatRate && entry.baseCents === baseCents);
  const exhaustedRates = requestedAmounts.filter(isRemainder).map(({ vatRate }) => vatRate);
  const { lines, deductions } = buildRemainderContent(state, invoice, exhaustedRates);
  const partialLines = requestedAmounts
    .filter((amount) => !isRemainder(amount))
    .map((amount) => buildFlatRateLine(reason || `Avoir sur la facture ${invoice.number}`, amount));
  return {
    lines: [...lines, ...partialLines],
    deductions,
    notes: partialLines.length > 0 ? "" : reason,
  };
}

/** Returns the positive total, including VAT, of a credit note for `amounts`. */
export function selectCreditCents(state, invoice, amounts) {
  const { lines, deductions } = buildCreditContent(state, invoice, { amounts });
  return calculateTotals(lines, deductions).totalInclTaxCents;
}

function writeCreditNote(transaction, invoice, content) {
  return writeDraft(transaction, {
    ...copyContent(invoice),
    ...copyOrderDetails(invoice),
    type: "invoice",
    creditedInvoiceId: invoice.id,
    sourceQuoteId: invoice.sourceQuoteId,
    vatTreatment: invoice.vatTreatment,
    ...content,
  });
}

/** Creates a credit note that is ready to issue: partial with `amounts`, full without. */
export function createCreditNoteDraft(context, { invoiceId, amounts, reason }) {
  return runTransaction(context, (transaction) => {
    const { state } = transaction;
    const invoice = getCreditableInvoice(state, invoiceId);
    const content = buildCreditContent(state, invoice, { amounts, reason });
    const draft = writeCreditNote(transaction, invoice, content);
    assertCreditWithinInvoice(draft, selectUncreditedTotals(state, invoice));
    return draft;
  });
}

/** Creates a credit note with the invoice's lines and no deduction, for the user to edit. */
export function createItemizedCreditNoteDraft(context, { invoiceId, reason = "" }) {
  return runTransaction(context, (transaction) => {
    const invoice = getCreditableInvoice(transaction.state, invoiceId);
    return writeCreditNote(transaction, invoice, { notes: reason });
  });
}
