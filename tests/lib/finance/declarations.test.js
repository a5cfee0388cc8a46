import assert from "node:assert/strict";
import { test } from "node:test";

import { saveRegime } from "../../../lib/finance/commands.js";
import { getDeadline, selectUpcomingDeadlines } from "../../../lib/finance/deadlines.js";
import {
  markDeclared,
  selectDeclaration,
  selectDeclarationWarnings,
  unmarkDeclared,
} from "../../../lib/finance/declarations.js";
import { reverseEntry } from "../../../lib/payments/commands.js";
import { createTestAccount } from "../../support/accounts.js";
import { getToday } from "../../support/billing.js";
import { addReceipt, createAccountOn, runSelector, setToday } from "../../support/finance.js";

const QUARTERLY = { declarationFrequency: "quarterly" };

function getDeclaration(context, period) {
  return runSelector(context, selectDeclaration, period, getToday(context));
}

function listDeadlines(context) {
  return runSelector(context, selectUpcomingDeadlines, getToday(context));
}

function getWarnings(context) {
  return runSelector(context, selectDeclarationWarnings, getToday(context));
}

/** Returns an account on 10 February whose January, with one entry of 1,000.00, is declared. */
async function createDeclaredJanuary() {
  const context = await createTestAccount();
  const entry = await addReceipt(context, 100000);
  setToday(context, "2027-02-10");
  await markDeclared(context, "2027-01");
  return { context, entry };
}

for (const [fields, period, expectedDeadline] of [
  [{}, "2027-01", "2027-02-28"],
  [{}, "2028-01", "2028-02-29"],
  [{}, "2027-12", "2028-01-31"],
  [QUARTERLY, "2027-Q1", "2027-04-30"],
  [QUARTERLY, "2027-Q4", "2028-01-31"],
  [{ startDate: "2027-03-06" }, "2027-03", "2027-07-31"],
  [{ startDate: "2027-03-06" }, "2027-06", "2027-07-31"],
  [{ startDate: "2027-03-06" }, "2027-07", "2027-08-31"],
  [{ ...QUARTERLY, startDate: "2027-04-12" }, "2027-Q2", "2027-10-31"],
  [{ ...QUARTERLY, startDate: "2027-04-12" }, "2027-Q3", "2027-10-31"],
]) {
  test(`${period} is due on ${expectedDeadline} for ${JSON.stringify(fields)}`, () => {
    assert.equal(getDeadline({ legalForm: "EI", ...fields }, period), expectedDeadline);
  });
}

for (const [amountCents, expectedCents] of [
  [123449, 123400],
  [123450, 123500],
]) {
  test(`declares ${amountCents} cents as ${expectedCents / 100} euros`, async () => {
    const context = await createTestAccount();
    await addReceipt(context, amountCents);

    assert.equal(getDeclaration(context, "2027-01").declarableCents, expectedCents);
  });
}

for (const [today, expectedStatus] of [
  ["2027-01-31", "open"],
  ["2027-02-01", "due"],
  ["2027-02-28", "due"],
  ["2027-03-01", "late"],
]) {
  test(`January is ${expectedStatus} on ${today}`, async () => {
    const context = await createTestAccount();
    setToday(context, today);

    assert.equal(getDeclaration(context, "2027-01").status, expectedStatus);
  });
}

test("lists a deadline for a month without turnover", async () => {
  assert.deepEqual(listDeadlines(await createTestAccount()), [
    { period: "2027-01", deadline: "2027-02-28" },
  ]);
});

test("asks for no declaration of the months before Business Setup", async () => {
  const context = await createAccountOn("2027-06-15", { startDate: "2020-01-01" });

  await addReceipt(context, 500000, { date: "2027-02-10" });

  assert.deepEqual(listDeadlines(context), [{ period: "2027-06", deadline: "2027-07-31" }]);
  assert.deepEqual(getWarnings(context), { lateCount: 0, changedCount: 0 });
  assert.equal(getDeclaration(context, "2027-02").status, "untracked");
});

test("asks for the month before Business Setup once it has a receipt", async () => {
  const context = await createAccountOn("2027-05-10");

  await addReceipt(context, 500000, { date: "2027-04-20" });

  assert.deepEqual(listDeadlines(context)[0], { period: "2027-04", deadline: "2027-05-31" });
  assert.equal(getDeclaration(context, "2027-04").status, "due");
});

test("asks for no declaration before a future start of activity", async () => {
  const context = await createAccountOn("2027-01-08", { startDate: "2027-03-06" });

  assert.deepEqual(listDeadlines(context), [{ period: "2027-03", deadline: "2027-07-31" }]);
});

for (const business of [{ legalForm: "SASU" }, { declarationFrequency: "none" }]) {
  test(`lists no deadline for ${JSON.stringify(business)}`, async () => {
    assert.deepEqual(listDeadlines(await createTestAccount({ business })), []);
  });
}

test("rejects marking a period that has not ended", async () => {
  await assert.rejects(markDeclared(await createTestAccount(), "2027-01"), {
    code: "periodNotEnded",
  });
});

test("drops the deadline of a declared month", async () => {
  const { context } = await createDeclaredJanuary();

  assert.deepEqual(listDeadlines(context), [{ period: "2027-02", deadline: "2027-03-31" }]);
});

test("makes a month due again when its mark is removed", async () => {
  const { context } = await createDeclaredJanuary();

  await unmarkDeclared(context, "2027-01");

  assert.equal(getDeclaration(context, "2027-01").status, "due");
});

test("shows the difference when a declared month changes", async () => {
  const { context, entry } = await createDeclaredJanuary();

  await reverseEntry(context, { entryId: entry.id, reason: "Erreur de montant" });
  await addReceipt(context, 10000, { date: entry.date });

  const { status, differenceCents } = getDeclaration(context, "2027-01");
  assert.deepEqual({ status, differenceCents }, { status: "changed", differenceCents: -90000 });
});

test("clears the difference once the amendment is marked", async () => {
  const { context, entry } = await createDeclaredJanuary();
  await addReceipt(context, 10000, { date: entry.date });

  await markDeclared(context, "2027-01");

  assert.equal(getDeclaration(context, "2027-01").status, "declared");
});

test("keeps a quarter's mark after a change to monthly declarations", async () => {
  const context = await createTestAccount({ business: QUARTERLY });
  await addReceipt(context, 100000);
  setToday(context, "2027-05-10");
  await markDeclared(context, "2027-Q1");

  await saveRegime(context, { declarationFrequency: "monthly" });

  assert.deepEqual(getWarnings(context), { lateCount: 0, changedCount: 0 });
});
