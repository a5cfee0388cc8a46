import assert from "node:assert/strict";
import { test } from "node:test";

import { calculateDocumentTotals, calculateTotals } from "../../../functions/domain/totals.js";

function buildLines(lineCount, qty, unitPriceCents, vatRate = 0, discountPct = 0) {
  return Array(lineCount).fill({ qty, unitPriceCents, vatRate, discountPct });
}

test("rounds each line before adding", () => {
  assert.equal(calculateTotals(buildLines(3, 1.5, 3333)).totalExclTaxCents, 15000);
});

test("rounds half a cent away from zero", () => {
  assert.equal(calculateTotals(buildLines(1, 0.5, 4005)).totalExclTaxCents, 2003);
});

test("multiplies 1.5 by 1,234.50", () => {
  assert.equal(calculateTotals(buildLines(1, 1.5, 123450)).totalExclTaxCents, 185175);
});

test("rounds a discounted line once", () => {
  assert.equal(calculateTotals(buildLines(1, 0.5, 4005, 0, 50)).totalExclTaxCents, 1001);
});

test("charges 16.15 on 161.45 at 10 %", () => {
  assert.deepEqual(calculateTotals(buildLines(1, 1, 16145, 10)), {
    totalExclTaxCents: 16145,
    vatCents: 1615,
    totalInclTaxCents: 17760,
    vatBreakdown: [{ vatRate: 10, baseCents: 16145, vatCents: 1615 }],
  });
});

test("gives a credit note the opposite of its invoice's total", () => {
  const creditNote = {
    lines: buildLines(1, 1, 16145, 10),
    deductions: [],
    creditedInvoiceId: "id",
  };

  assert.equal(calculateDocumentTotals(creditNote).totalInclTaxCents, -17760);
});

test("rounds VAT once per rate", () => {
  const { vatCents, totalInclTaxCents } = calculateTotals(buildLines(3, 1, 1003, 20));

  assert.deepEqual([vatCents, totalInclTaxCents], [602, 3611]);
});
