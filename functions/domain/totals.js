import { applyPercentage, calculateLineCents, negateCents, sumField } from "./money.js";

/** Merges `{ vatRate, baseCents, vatCents }` entries by rate, highest rate first. */
function mergeByVatRate(entries) {
  const entriesByRate = new Map();
  for (const { vatRate, baseCents, vatCents } of entries) {
    const merged = entriesByRate.get(vatRate) ?? { vatRate, baseCents: 0, vatCents: 0 };
    merged.baseCents += baseCents;
    merged.vatCents += vatCents;
    entriesByRate.set(vatRate, merged);
  }
  return [...entriesByRate.values()].sort((left, right) => right.vatRate - left.vatRate);
}

function buildTotals(entries) {
  const vatBreakdown = mergeByVatRate(entries);
  const totalExclTaxCents = sumField(vatBreakdown, "baseCents");
  const vatCents = sumField(vatBreakdown, "vatCents");
  return {
    totalExclTaxCents,
    vatCents,
    totalInclTaxCents: totalExclTaxCents + vatCents,
    vatBreakdown,
  };
}

/** Adds totals rate by rate, without rounding again. */
export function sumTotals(totalsList) {
  return buildTotals(totalsList.flatMap((totals) => totals.vatBreakdown));
}

export function negateTotals({ vatBreakdown }) {
  return buildTotals(
    vatBreakdown.map(({ vatRate, baseCents, vatCents }) => ({
      vatRate,
      baseCents: negateCents(baseCents),
      vatCents: negateCents(vatCents),
    })),
  );
}

/**
 * Returns the totals of `lines`, with VAT rounded once per rate, minus `deductions`.
 * A deduction holds the frozen totals of a deposit invoice, so the parts add up to the whole.
 */
export function calculateTotals(lines, deductions = []) {
  const bases = mergeByVatRate(
    lines.map((line) => ({
      vatRate: line.vatRate ?? 0,
      baseCents: calculateLineCents(line),
      vatCents: 0,
    })),
  );
  const vatBreakdown = bases.map((entry) => ({
    ...entry,
    vatCents: applyPercentage(entry.baseCents, entry.vatRate),
  }));
  return sumTotals([{ vatBreakdown }, ...deductions.map(negateTotals)]);
}

/** A draft line holds null in a numeric field that is empty or unreadable. */
export function hasLineAmount(line) {
  return line.qty !== null && line.unitPriceCents !== null && line.discountPct !== null;
}

/** Returns the stored totals of a document. A credit note has positive lines and negative totals. */
export function calculateDocumentTotals({ lines, deductions, creditedInvoiceId }) {
  const totals = calculateTotals(lines.filter(hasLineAmount), deductions);
  return creditedInvoiceId ? negateTotals(totals) : totals;
}
