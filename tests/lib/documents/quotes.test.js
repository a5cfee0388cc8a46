import assert from "node:assert/strict";
import { test } from "node:test";

import { array, asyncProperty, constantFrom, integer, record } from "fast-check";

import { sumTotals } from "../../../functions/domain/totals.js";
import { updateBusiness } from "../../../lib/business/commands.js";
import { deleteDraft } from "../../../lib/documents/drafts.js";
import { convertQuote, createDepositDraft } from "../../../lib/documents/quotes.js";
import {
  createTestAccount,
  listRows,
  openSecondPhone,
  synchronizeAll,
  VAT_BUSINESS,
} from "../../support/accounts.js";
import {
  buildLine,
  createAcceptedQuote,
  createSentQuote,
  getSummary,
  issueCreditNote,
  issueDeposit,
  issueFinalInvoice,
} from "../../support/billing.js";
import { assertProperty } from "../../support/properties.js";

const DEPOSIT_CASES = [
  ["1,450 exempt", {}, [buildLine(145000)], 30, [43500, 101500]],
  ["1,450 at 20 %", VAT_BUSINESS, [buildLine(145000)], 30, [52200, 121800]],
  [
    "two VAT rates",
    VAT_BUSINESS,
    [buildLine(100000), buildLine(50000, { vatRate: 10 })],
    30,
    [52500, 122500],
  ],
  ["1,000.03 at 20 %", VAT_BUSINESS, [buildLine(100003)], 30, [36001, 84003]],
  ["1,000.06 at 20 %", VAT_BUSINESS, [buildLine(100006)], 50, [60004, 60003]],
];

async function createAccountWithQuote({ business, ...fields } = {}) {
  const context = await createTestAccount({ business });
  return { context, quote: await createAcceptedQuote(context, fields) };
}

for (const [description, business, lines, depositPct, expectedCents] of DEPOSIT_CASES) {
  test(`splits ${description} with a ${depositPct} % deposit`, async () => {
    const { context, quote } = await createAccountWithQuote({ business, lines });

    const invoices = [
      await issueDeposit(context, quote, depositPct),
      await issueFinalInvoice(context, quote),
    ];

    assert.deepEqual(
      invoices.map((invoice) => invoice.totalInclTaxCents),
      expectedCents,
    );
  });
}

test("converts at the current VAT rate and deducts the exempt deposit as issued", async () => {
  const { context, quote } = await createAccountWithQuote({ lines: [buildLine(1000000)] });
  await issueDeposit(context, quote, 30);
  await updateBusiness(context, VAT_BUSINESS);

  assert.equal((await issueFinalInvoice(context, quote)).totalInclTaxCents, 900000);
});

test("refuses a second 60 % deposit", async () => {
  const { context, quote } = await createAccountWithQuote();
  await issueDeposit(context, quote, 60);

  await assert.rejects(issueDeposit(context, quote, 60), {
    code: "depositExceedsQuote",
    values: { remainingCents: 58000 },
  });
});

test("gives the second half of an odd total the remaining cent count", async () => {
  const { context, quote } = await createAccountWithQuote({ lines: [buildLine(100001)] });
  await issueDeposit(context, quote, 50);

  assert.equal((await issueDeposit(context, quote, 50)).totalInclTaxCents, 50000);
});

test("refuses a deposit on a quote that is not accepted", async () => {
  const context = await createTestAccount();

  await assert.rejects(issueDeposit(context, await createSentQuote(context), 30), {
    code: "quoteNotAccepted",
  });
});

test("deducts a deposit net of its credit note", async () => {
  const { context, quote } = await createAccountWithQuote();
  await issueCreditNote(context, await issueDeposit(context, quote, 30), [buildLine(3500)]);

  assert.equal((await issueFinalInvoice(context, quote)).totalInclTaxCents, 105000);
});

test("marks the final invoice paid after a 100 % deposit", async () => {
  const { context, quote } = await createAccountWithQuote();
  await issueDeposit(context, quote, 100);

  assert.equal(getSummary(context, await issueFinalInvoice(context, quote)).status, "paid");
});

test("refuses the final invoice while a deposit is a draft", async () => {
  const { context, quote } = await createAccountWithQuote();
  await createDepositDraft(context, { quoteId: quote.id, depositPct: 30 });

  await assert.rejects(issueFinalInvoice(context, quote), { code: "depositStillDraft" });
});

test("the final invoice takes the order number entered with the deposit", async () => {
  const context = await createTestAccount();
  const { id: quoteId } = await createAcceptedQuote(context);
  await createDepositDraft(context, { quoteId, depositPct: 30, purchaseOrder: "EJ-42" });

  assert.equal((await convertQuote(context, quoteId)).purchaseOrder, "EJ-42");
});

test("refuses a second conversion", async () => {
  const { context, quote } = await createAccountWithQuote();
  await convertQuote(context, quote.id);

  await assert.rejects(convertQuote(context, quote.id), { code: "quoteAlreadyConverted" });
});

test("converts again after the draft is deleted", async () => {
  const { context, quote } = await createAccountWithQuote();
  await deleteDraft(context, (await convertQuote(context, quote.id)).id);
  await synchronizeAll(context);

  assert.equal((await issueFinalInvoice(context, quote)).number, "F-2027-0001");
});

test("keeps one final invoice when two phones convert a quote", async () => {
  const { context, quote } = await createAccountWithQuote();
  await synchronizeAll(context);
  const secondPhone = await openSecondPhone(context);

  await convertQuote(context, quote.id);
  await convertQuote(secondPhone, quote.id);
  await synchronizeAll(context, secondPhone);

  assert.equal(listRows(context, "documents").filter((row) => row.type === "invoice").length, 1);
});

test("deposits plus the final invoice equal the quote at every VAT rate", async () => {
  const lineFields = record({
    unitPriceCents: integer({ min: 10_000, max: 1_000_000 }),
    qty: integer({ min: 250, max: 20_000 }).map((thousandths) => thousandths / 1000),
    vatRate: constantFrom(20, 10, 5.5, 2.1),
    discountPct: constantFrom(0, 5, 12.5),
  });
  const schedules = constantFrom([], [30], [100], [50, 50], [33.33, 33.33, 33.34], [1, 17.5, 40]);

  await assertProperty(
    asyncProperty(
      array(lineFields, { minLength: 1, maxLength: 5 }),
      schedules,
      async (fieldsList, percentages) => {
        const lines = fieldsList.map((fields) => buildLine(0, fields));
        const { context, quote } = await createAccountWithQuote({ business: VAT_BUSINESS, lines });
        const invoices = [];
        for (const depositPct of percentages)
          invoices.push(await issueDeposit(context, quote, depositPct));
        invoices.push(await issueFinalInvoice(context, quote));

        assert.deepEqual(sumTotals(invoices).vatBreakdown, quote.vatBreakdown);
      },
    ),
  );
});
