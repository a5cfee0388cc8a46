import { getDocumentKind, isIssued } from "./documentKind.js";
import { assertRule } from "./errors.js";
import { applyPercentage } from "./money.js";
import { isCancelled } from "./status.js";
import { negateTotals, sumTotals } from "./totals.js";

// `quoteInvoices` are the documents whose `sourceQuoteId` is one quote: its deposit invoices, its
// final invoices and their credit notes, drafts included.

function listCreditNotes(invoice, quoteInvoices) {
  return quoteInvoices.filter((row) => row.creditedInvoiceId === invoice.id && isIssued(row));
}

function listLiveInvoices(quoteInvoices, kind) {
  return quoteInvoices.filter(
    (row) =>
      getDocumentKind(row) === kind && !isCancelled(row, listCreditNotes(row, quoteInvoices)),
  );
}

/** Lowers `baseCents` until neither it nor its VAT exceeds what `remaining` has at that rate. */
function clampBaseCents(baseCents, remaining) {
  let clampedCents = Math.max(0, Math.min(baseCents, remaining.baseCents));
  const maxVatCents = Math.max(0, remaining.vatCents);
  while (applyPercentage(clampedCents, remaining.vatRate) > maxVatCents) clampedCents -= 1;
  return clampedCents;
}

export function isDepositPct(value) {
  return typeof value === "number" && value >= 1 && value <= 100;
}

export function findLiveFinalInvoice(quoteInvoices) {
  return listLiveInvoices(quoteInvoices, "finalInvoice")[0];
}

/** Tells whether a quote has a deposit or final invoice, draft or issued, that is not cancelled. */
export function hasLiveInvoice(quoteInvoices) {
  return ["depositInvoice", "finalInvoice"].some(
    (kind) => listLiveInvoices(quoteInvoices, kind).length > 0,
  );
}

/** Returns one deduction per live deposit, net of its credit notes. A draft's `number` is null. */
export function buildDeductions(quoteInvoices) {
  return listLiveInvoices(quoteInvoices, "depositInvoice")
    .sort((left, right) => ((left.number ?? left.id) < (right.number ?? right.id) ? -1 : 1))
    .map((deposit) => ({
      invoiceId: deposit.id,
      number: deposit.number ?? null,
      issueDate: deposit.issueDate ?? null,
      vatTreatment: deposit.vatTreatment,
      ...sumTotals([deposit, ...listCreditNotes(deposit, quoteInvoices)]),
    }));
}

/** Returns the part of `quoteTotals` that `deductions` do not cover. */
export function calculateRemainingTotals(quoteTotals, deductions) {
  return sumTotals([quoteTotals, ...deductions.map(negateTotals)]);
}

/**
 * Returns the `{ vatRate, baseCents }` amounts of a new deposit: `depositPct` of each rate's base.
 * Each deposit can round up by a cent per rate, so that excess is trimmed instead of refused.
 */
export function calculateDepositBases(quoteTotals, deductions, depositPct) {
  assertRule(isDepositPct(depositPct), "depositPctOutOfRange");
  const remaining = calculateRemainingTotals(quoteTotals, deductions);
  const toleranceCents = deductions.length * quoteTotals.vatBreakdown.length;
  const requestedCents = applyPercentage(quoteTotals.totalExclTaxCents, depositPct);
  const bases = quoteTotals.vatBreakdown
    .map(({ vatRate, baseCents }) => ({
      vatRate,
      baseCents: clampBaseCents(
        applyPercentage(baseCents, depositPct),
        remaining.vatBreakdown.find((entry) => entry.vatRate === vatRate),
      ),
    }))
    .filter(({ baseCents }) => baseCents > 0);
  assertRule(
    bases.length > 0 && requestedCents <= remaining.totalExclTaxCents + toleranceCents,
    "depositExceedsQuote",
    { remainingCents: remaining.totalInclTaxCents },
  );
  return bases;
}
