import assert from "node:assert/strict";
import { test } from "node:test";

import fastCheck from "fast-check";
import Papa from "papaparse";

import { addCalendarDays } from "../../../functions/domain/dates.js";
import { sumField } from "../../../functions/domain/money.js";
import { selectDeclaration } from "../../../lib/finance/declarations.js";
import { sortEntries, sumEntries } from "../../../lib/finance/ledger.js";
import { renderLedgerCsv } from "../../../lib/finance/ledgerFiles.js";
import { listMonths } from "../../../lib/finance/periods.js";
import {
  selectFilteredEntries,
  selectMonthFigures,
  selectPeriodFigures,
  selectRevenueByClient,
  selectRevenueByMonth,
} from "../../../lib/finance/selectors.js";
import { correctEntry, recordRefund, reverseEntry } from "../../../lib/payments/commands.js";
import { listRows, VAT_BUSINESS } from "../../support/accounts.js";
import {
  buildLine,
  createSentInvoice,
  issueCreditNote,
  payInvoice,
} from "../../support/billing.js";
import { addReceipt, createAccountOn } from "../../support/finance.js";
import { assertProperty } from "../../support/properties.js";

const TODAY = "2027-12-31";
const PERIODS = [...listMonths("2027"), "2027-Q1", "2027-Q2", "2027-Q3", "2027-Q4", "2027"];
const REFUSAL_CODES = [
  "amountNotPositive",
  "entryLocked",
  "entryNotReversible",
  "paymentExceedsBalance",
  "refundExceedsOverpayment",
];

const stepArbitrary = fastCheck.record({
  action: fastCheck.constantFrom("pay", "refund", "addReceipt", "reverse", "correct"),
  index: fastCheck.nat(50),
  amountCents: fastCheck.integer({ min: 0, max: 60000 }),
  dayOffset: fastCheck.oneof(fastCheck.nat(30), fastCheck.nat(400)),
});

/** Returns an account with two unpaid invoices with VAT, and one that is overpaid by 2,400.00. */
async function createInvoices() {
  const context = await createAccountOn(TODAY, VAT_BUSINESS);
  const lines = [buildLine(200003), buildLine(50007, { vatRate: 5.5 })];
  const invoices = [];
  while (invoices.length < 3) invoices.push(await createSentInvoice(context, { lines }));
  await payInvoice(context, invoices[0], invoices[0].totalInclTaxCents);
  await issueCreditNote(context, invoices[0], [buildLine(200000)]);
  return { context, invoices };
}

async function runStep({ context, invoices }, { action, index, amountCents, dayOffset }) {
  context.services.clock.advance(1);
  const date = addCalendarDays(TODAY, -dayOffset);
  const entries = sortEntries(listRows(context, "ledgerEntries"));
  const entryId = entries[index % entries.length].id;
  const commands = {
    pay: () => payInvoice(context, invoices[index % invoices.length], amountCents, { date }),
    refund: () =>
      recordRefund(context, { documentId: invoices[0].id, amountCents, date, method: "cash" }),
    addReceipt: () =>
      addReceipt(context, amountCents, { date, vatCents: Math.floor(amountCents / 6) }),
    reverse: () => reverseEntry(context, { entryId, reason: "Erreur" }),
    correct: () => correctEntry(context, { entryId, amountCents: amountCents + 10001, date }),
  };
  await commands[action]().catch((error) => {
    if (!REFUSAL_CODES.includes(error.code)) throw error;
  });
}

function sumCsvColumn(rows, column) {
  return rows.reduce((total, row) => total + Number(row[column].replace(",", "")), 0);
}

function assertPeriodAgreement(state, csvRows, period) {
  const months = listMonths(period);
  const isInPeriod = ({ date }) => months.includes(date.slice(0, 7));
  const periodCsvRows = csvRows.filter((row) =>
    isInPeriod({ date: row.Date.split("/").reverse().join("-") }),
  );
  const cockpit = months.map((month) => selectMonthFigures(state, month));
  const chart = selectRevenueByMonth(state, "2027").filter(({ month }) => months.includes(month));
  const ledger = sumEntries(selectFilteredEntries(state, period));
  const externalReceipts = state.ledgerEntries.rows.filter((entry) => !entry.paymentId);

  const revenuesCents = {
    payments: sumField(
      [...state.payments.rows, ...externalReceipts].filter(isInPeriod),
      "amountCents",
    ),
    cockpit: sumField(cockpit, "revenueCents"),
    chart: sumField(chart, "revenueCents"),
    overview: selectPeriodFigures(state, period).revenueCents,
    clients: sumField(selectRevenueByClient(state, period), "revenueCents"),
    ledger: ledger.amountCents,
    csv: sumCsvColumn(periodCsvRows, "Montant TTC"),
  };
  const turnoversCents = {
    cockpit: sumField(cockpit, "turnoverCents"),
    ledger: ledger.amountExclTaxCents,
    csv: sumCsvColumn(periodCsvRows, "Montant HT"),
    declaration: selectDeclaration(state, period, TODAY).turnoverCents,
  };
  for (const centsBySource of [revenuesCents, turnoversCents]) {
    assert.equal(
      new Set(Object.values(centsBySource)).size,
      1,
      `${period}: ${JSON.stringify(centsBySource)}`,
    );
  }
}

test("the Cockpit, the chart, the ledger, its CSV and the declarations agree to the cent", () =>
  assertProperty(
    fastCheck.asyncProperty(
      fastCheck.array(stepArbitrary, { minLength: 5, maxLength: 30 }),
      async (steps) => {
        const account = await createInvoices();
        for (const step of steps) await runStep(account, step);

        const { content } = await renderLedgerCsv(account.context, "2027");
        const csvRows = Papa.parse(content, { delimiter: ";", header: true }).data;
        for (const period of PERIODS)
          assertPeriodAgreement(account.context.store.getState(), csvRows, period);
      },
    ),
    60,
  ));
