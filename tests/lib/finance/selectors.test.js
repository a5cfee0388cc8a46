import assert from "node:assert/strict";
import { test } from "node:test";

import { buildLedgerRows } from "../../../lib/finance/ledger.js";
import {
  selectIsEarlierTurnoverMissing,
  selectRevenueByClient,
  selectRevenueByMonth,
} from "../../../lib/finance/selectors.js";
import { createTestAccount, listRows } from "../../support/accounts.js";
import { createSentInvoice, payInvoice } from "../../support/billing.js";
import { addReceipt, createAccountOn, runSelector } from "../../support/finance.js";

test("puts each month's revenue beside the previous year's", async () => {
  const context = await createTestAccount();
  await addReceipt(context, 30000, { date: "2026-01-31" });
  await addReceipt(context, 50000, { date: "2027-01-01" });

  assert.deepEqual(runSelector(context, selectRevenueByMonth, "2027")[0], {
    month: "2027-01",
    revenueCents: 50000,
    previousRevenueCents: 30000,
  });
});

test("adds a typed client's receipts to the contact of the same name", async () => {
  const context = await createTestAccount();
  await payInvoice(context, await createSentInvoice(context), 50000);
  await addReceipt(context, 20000, { clientName: "ATELIER  berthaud" });
  await addReceipt(context, 60000);

  assert.deepEqual(
    runSelector(context, selectRevenueByClient, "2027").map((row) => [
      row.clientName,
      row.revenueCents,
    ]),
    [
      ["Atelier Berthaud", 70000],
      ["Commune de Sérane", 60000],
    ],
  );
});

test("totals each month and each quarter of a year's ledger", async () => {
  const context = await createAccountOn("2027-05-01");
  await addReceipt(context, 400, { date: "2027-04-01" });
  await addReceipt(context, 200, { date: "2027-03-31" });
  await addReceipt(context, 100, { date: "2027-01-05" });

  const rows = buildLedgerRows(listRows(context, "ledgerEntries"), "2027");

  assert.deepEqual(
    rows
      .filter(({ totals }) => totals)
      .map(({ period, totals }) => `${period} ${totals.amountCents}`),
    ["2027-01 100", "2027-03 200", "2027-Q1 300", "2027-04 400", "2027-Q2 400"],
  );
});

for (const [setupDate, startDate, today, isExpected] of [
  ["2027-06-15", null, "2027-06-20", true],
  ["2027-06-15", "2027-02-01", "2027-06-20", true],
  ["2027-06-15", "2027-06-15", "2027-06-20", false],
  ["2027-06-15", null, "2028-01-02", false],
  ["2027-01-01", null, "2027-06-20", false],
]) {
  test(`earlier turnover is missing: ${isExpected} on ${today}, setup ${setupDate}, start ${startDate}`, async () => {
    const context = await createAccountOn(setupDate, { startDate });

    assert.equal(runSelector(context, selectIsEarlierTurnoverMissing, today), isExpected);
  });
}
