import assert from "node:assert/strict";
import { test } from "node:test";

import fastCheck from "fast-check";

import { sumTotals } from "../../../functions/domain/totals.js";
import { updateBusiness } from "../../../lib/business/commands.js";
import { saveContact } from "../../../lib/contacts/commands.js";
import { createCreditNoteDraft } from "../../../lib/documents/creditNotes.js";
import { issueDocument } from "../../../lib/documents/issue.js";
import { convertQuote } from "../../../lib/documents/quotes.js";
import {
  createTestAccount,
  listRows,
  openSecondPhone,
  VAT_BUSINESS,
} from "../../support/accounts.js";
import {
  buildLine,
  createAcceptedQuote,
  createExampleFinalInvoice,
  createSentInvoice,
  getSummary,
  issueCreditNote,
  issueDeposit,
  issueFinalInvoice,
  issueFullCreditNote,
  issuePartialCreditNote,
  payInvoice,
} from "../../support/billing.js";
import { assertProperty } from "../../support/properties.js";

const MIXED_LINES = [buildLine(100000), buildLine(50000, { vatRate: 10 })];

async function createVatInvoice(lines) {
  const context = await createTestAccount({ business: VAT_BUSINESS });
  return { context, invoice: await createSentInvoice(context, { lines }) };
}

async function createDeductedDeposit({ lines, depositPct = 30, business, laterBusiness }) {
  const context = await createTestAccount({ business });
  const quote = await createAcceptedQuote(context, { lines });
  const deposit = await issueDeposit(context, quote, depositPct);
  await updateBusiness(context, laterBusiness);
  return { context, deposit, invoice: await issueFinalInvoice(context, quote) };
}

test("a full credit note cancels 480.00 and writes no ledger entry", async () => {
  const context = await createTestAccount();
  const invoice = await createSentInvoice(context, { lines: [buildLine(48000)] });

  await issueFullCreditNote(context, invoice);

  const { status, balanceCents } = getSummary(context, invoice);
  assert.deepEqual(
    [status, balanceCents, listRows(context, "ledgerEntries")],
    ["cancelled", 0, []],
  );
});

test("leaves 265.00 due on 1,015.00 after a credit of 250.00 and a payment of 500.00", async () => {
  const context = await createTestAccount();
  const invoice = await createExampleFinalInvoice(context);

  await issuePartialCreditNote(context, invoice, [{ vatRate: 0, baseCents: 25000 }]);
  await payInvoice(context, invoice, 50000);

  assert.equal(getSummary(context, invoice).balanceCents, 26500);
});

test("credits 161.45 at 10 % as -177.60 in the invoices' series", async () => {
  const { context, invoice } = await createVatInvoice([buildLine(16145, { vatRate: 10 })]);

  const { number, totalInclTaxCents } = await issueFullCreditNote(context, invoice);

  assert.deepEqual([number, totalInclTaxCents], ["F-2027-0002", -17760]);
});

test("credits a final invoice net of its deposit, to the cent", async () => {
  const { context, invoice } = await createDeductedDeposit({
    lines: [buildLine(100006)],
    depositPct: 50,
    business: VAT_BUSINESS,
  });

  assert.equal((await issueFullCreditNote(context, invoice)).totalInclTaxCents, -60003);
});

test("cancels a final invoice that charges VAT after an exempt deposit", async () => {
  const { context, invoice } = await createDeductedDeposit({
    lines: [buildLine(1000000)],
    laterBusiness: VAT_BUSINESS,
  });

  assert.deepEqual((await issueFullCreditNote(context, invoice)).vatBreakdown, [
    { vatRate: 20, baseCents: -1000000, vatCents: -200000 },
    { vatRate: 0, baseCents: 300000, vatCents: 0 },
  ]);
});

test("refuses to credit the part that an exempt deposit covers", async () => {
  const { context, invoice } = await createDeductedDeposit({
    lines: [buildLine(1000000)],
    laterBusiness: VAT_BUSINESS,
  });

  await assert.rejects(issueCreditNote(context, invoice, [buildLine(750000)]), {
    code: "creditExceedsBase",
    values: { baseCents: 700000 },
  });
});

test("keeps the invoice's exemption after the business starts charging VAT", async () => {
  const context = await createTestAccount();
  const invoice = await createSentInvoice(context);
  await updateBusiness(context, VAT_BUSINESS);

  const { vatCents, snapshot } = await issueCreditNote(context, invoice, [buildLine(25000)]);

  assert.deepEqual(
    [vatCents, snapshot.mentions.vat],
    [0, ["TVA non applicable, article 293 B du CGI"]],
  );
});

test("addresses the party that was invoiced after its contact is corrected", async () => {
  const { context, invoice } = await createVatInvoice(MIXED_LINES);
  await saveContact(context, { id: invoice.contactId, company: "Berthaud Holding" });

  const { snapshot } = await issueFullCreditNote(context, invoice);

  assert.deepEqual(snapshot.client, invoice.snapshot.client);
});

test("lists a draft final invoice at its new total once its deposit is cancelled", async () => {
  const context = await createTestAccount();
  const quote = await createAcceptedQuote(context);
  const deposit = await issueDeposit(context, quote, 30);
  const draft = await convertQuote(context, quote.id);

  await issueFullCreditNote(context, deposit);

  assert.equal(getSummary(context, draft).totalCents, 145000);
});

test("credits an amount at each VAT rate", async () => {
  const { context, invoice } = await createVatInvoice(MIXED_LINES);
  const amounts = [
    { vatRate: 20, baseCents: 10000 },
    { vatRate: 10, baseCents: 50000 },
  ];

  assert.equal((await issuePartialCreditNote(context, invoice, amounts)).totalInclTaxCents, -67000);
});

for (const [name, line, code] of [
  ["more than one rate's base", buildLine(50001, { vatRate: 10 }), "creditExceedsVatRate"],
  ["a rate that the invoice lacks", buildLine(100, { vatRate: 5.5 }), "creditExceedsVatRate"],
  ["more than the total", buildLine(150000), "creditExceedsInvoice"],
  ["nothing", buildLine(0), "amountNotPositive"],
]) {
  test(`refuses to credit ${name}`, async () => {
    const { context, invoice } = await createVatInvoice(MIXED_LINES);

    await assert.rejects(issueCreditNote(context, invoice, [line]), { code });
  });
}

test("two halves whose VAT rounds up cancel the invoice exactly", async () => {
  const { context, invoice } = await createVatInvoice([buildLine(1006)]);
  const amounts = [{ vatRate: 20, baseCents: 503 }];

  const first = await issuePartialCreditNote(context, invoice, amounts);
  const second = await issuePartialCreditNote(context, invoice, amounts);

  assert.deepEqual([invoice.vatCents, first.vatCents, second.vatCents], [201, -101, -100]);
});

test("refuses to credit a deposit that a live final invoice deducts", async () => {
  const { context, deposit } = await createDeductedDeposit({ lines: MIXED_LINES });

  await assert.rejects(issueFullCreditNote(context, deposit), {
    code: "depositAlreadyDeducted",
    values: { number: "F-2027-0002" },
  });
});

test("credits a 100 % deposit once its zero final invoice is cancelled", async () => {
  const { context, deposit, invoice } = await createDeductedDeposit({
    lines: MIXED_LINES,
    depositPct: 100,
  });
  await issueFullCreditNote(context, invoice);

  assert.equal((await issueFullCreditNote(context, deposit)).totalInclTaxCents, -150000);
});

test("the server refuses a second full credit note from another phone", async () => {
  const { context, invoice } = await createVatInvoice(MIXED_LINES);
  const secondPhone = await openSecondPhone(context);
  const draft = await createCreditNoteDraft(secondPhone, { invoiceId: invoice.id });
  await issueFullCreditNote(context, invoice);

  await assert.rejects(issueDocument(secondPhone, draft), { code: "invoiceAlreadyCancelled" });
});

test("a partial then a full credit note leave nothing of a final invoice at any rate", async () => {
  const prices = fastCheck.integer({ min: 10000, max: 9_999_999 });
  await assertProperty(
    fastCheck.asyncProperty(
      prices,
      prices,
      fastCheck.integer({ min: 1, max: 90 }),
      fastCheck.integer({ min: 1, max: 999 }),
      async (standardCents, reducedCents, depositPct, baseCents) => {
        const lines = [
          buildLine(standardCents, { qty: 1.5 }),
          buildLine(reducedCents, { vatRate: 5.5 }),
        ];
        const { context, invoice } = await createDeductedDeposit({
          lines,
          depositPct,
          business: VAT_BUSINESS,
        });
        const partial = await issuePartialCreditNote(context, invoice, [
          { vatRate: 5.5, baseCents },
        ]);
        const remainder = await issueFullCreditNote(context, invoice);

        assert.deepEqual(sumTotals([invoice, partial, remainder]).vatBreakdown, [
          { vatRate: 20, baseCents: 0, vatCents: 0 },
          { vatRate: 5.5, baseCents: 0, vatCents: 0 },
        ]);
      },
    ),
    30,
  );
});
