import { calculateDepositBases } from "../../functions/domain/deposits.js";
import { applyPercentage } from "../../functions/domain/money.js";
import { calculateTotals } from "../../functions/domain/totals.js";

/**
 * Returns the amount that `depositPct` announces on a document. On a quote it equals the first
 * deposit invoice to the cent; on an invoice it is the part due on receipt.
 */
export function calculateAdvanceCents(document) {
  const { type, depositPct, vatBreakdown, totalInclTaxCents } = document;
  if (type === "invoice") return applyPercentage(totalInclTaxCents, depositPct);
  if (vatBreakdown.every(({ baseCents }) => applyPercentage(baseCents, depositPct) === 0)) return 0;
  const lines = calculateDepositBases(document, [], depositPct).map(({ vatRate, baseCents }) => ({
    qty: 1,
    unitPriceCents: baseCents,
    vatRate,
  }));
  return calculateTotals(lines).totalInclTaxCents;
}

/** Returns the amount that the payment sheet proposes: the unpaid advance, then the balance. */
export function getProposedPaymentCents({ document, paidCents, balanceCents }) {
  const unpaidAdvanceCents = document.depositPct ? calculateAdvanceCents(document) - paidCents : 0;
  return unpaidAdvanceCents > 0 ? Math.min(unpaidAdvanceCents, balanceCents) : balanceCents;
}
