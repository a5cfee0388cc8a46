import assert from "node:assert/strict";
import { test } from "node:test";

import fastCheck from "fast-check";

import { VAT_RATES } from "../../../functions/domain/vatTreatment.js";
import { updateBusiness } from "../../../lib/business/commands.js";
import { createTestAccount, VAT_BUSINESS } from "../../support/accounts.js";
import {
  buildLine,
  createAcceptedQuote,
  createExampleFinalInvoice,
  issueDeposit,
  issueFinalInvoice,
  issueFullCreditNote,
} from "../../support/billing.js";
import { issueSale, readInvoiceXml, readSaleXml } from "../../support/facturx.js";
import { assertProperty } from "../../support/properties.js";

/** Returns the quantity, price and amount of each line. */
function listLineAmounts({ lines }) {
  return lines.map((line) => [
    line.SpecifiedLineTradeDelivery.BilledQuantity.value,
    line.SpecifiedLineTradeAgreement.NetPriceProductTradePrice.ChargeAmount,
    line.SpecifiedLineTradeSettlement.SpecifiedTradeSettlementLineMonetarySummation.LineTotalAmount,
  ]);
}

function listTaxAmounts({ taxes }) {
  return taxes.map((tax) => [tax.RateApplicablePercent, tax.BasisAmount, tax.CalculatedAmount]);
}

function sumAmountCents(amounts) {
  return amounts.reduce((total, amount) => total + Number(amount.replace(".", "")), 0);
}

test("writes the lines and totals of an invoice", async () => {
  const xml = await readSaleXml({ business: VAT_BUSINESS });

  assert.deepEqual(listLineAmounts(xml), [
    ["3", "400.00", "1200.00"],
    ["1", "250.00", "250.00"],
  ]);
  assert.deepEqual(xml.totals, {
    LineTotalAmount: "1450.00",
    TaxBasisTotalAmount: "1450.00",
    TaxTotalAmount: { currencyID: "EUR", value: "290.00" },
    GrandTotalAmount: "1740.00",
    DuePayableAmount: "1740.00",
  });
});

test("has one VAT entry per rate", async () => {
  const lines = [buildLine(100000), buildLine(16145, { vatRate: 10 })];

  assert.deepEqual(
    listTaxAmounts(await readSaleXml({ business: VAT_BUSINESS, fields: { lines } })),
    [
      ["20", "1000.00", "200.00"],
      ["10", "161.45", "16.15"],
    ],
  );
});

test("writes a discount as an allowance on its line", async () => {
  const lines = [buildLine(3333, { qty: 1.5, discountPct: 12.5 })];

  const xml = await readSaleXml({ fields: { lines } });

  assert.deepEqual(listLineAmounts(xml), [["1.5", "33.33", "43.75"]]);
  assert.deepEqual(xml.lines[0].SpecifiedLineTradeSettlement.SpecifiedTradeAllowanceCharge, {
    ChargeIndicator: { Indicator: "false" },
    CalculationPercent: "12.5",
    BasisAmount: "50.00",
    ActualAmount: "6.25",
    ReasonCode: "95",
    Reason: "Remise",
  });
});

test("deducts each deposit as a quantity of -1, not as a prepaid amount", async () => {
  const context = await createTestAccount();
  const quote = await createAcceptedQuote(context);
  await issueDeposit(context, quote, 30);
  await issueDeposit(context, quote, 20);

  const xml = readInvoiceXml(await issueFinalInvoice(context, quote));

  assert.deepEqual(listLineAmounts(xml).slice(2), [
    ["-1", "435.00", "-435.00"],
    ["-1", "290.00", "-290.00"],
  ]);
  assert.equal(xml.totals.DuePayableAmount, "725.00");
  assert.equal(xml.totals.TotalPrepaidAmount, undefined);
});

for (const [priceCents, depositPct, expectedTotals] of [
  [100003, 30, ["360.01", "840.03"]],
  [100006, 50, ["600.04", "600.03"]],
  [145000, 100, ["1740.00", "0.00"]],
]) {
  test(`splits ${priceCents} cents plus VAT to the cent after a ${depositPct} % deposit`, async () => {
    const context = await createTestAccount({ business: VAT_BUSINESS });
    const quote = await createAcceptedQuote(context, { lines: [buildLine(priceCents)] });
    const deposit = await issueDeposit(context, quote, depositPct);
    const finalInvoice = await issueFinalInvoice(context, quote);

    assert.deepEqual(
      [deposit, finalInvoice].map((invoice) => readInvoiceXml(invoice).totals.GrandTotalAmount),
      expectedTotals,
    );
  });
}

test("keeps an exempt deposit exempt on a final invoice with VAT", async () => {
  const context = await createTestAccount();
  const quote = await createAcceptedQuote(context, { lines: [buildLine(1000000)] });
  await issueDeposit(context, quote, 30);
  await updateBusiness(context, VAT_BUSINESS);

  const xml = readInvoiceXml(await issueFinalInvoice(context, quote));

  assert.deepEqual(listTaxAmounts(xml), [
    ["20", "10000.00", "2000.00"],
    ["0", "-3000.00", "0.00"],
  ]);
  assert.equal(xml.taxes[1].ExemptionReasonCode, "VATEX-FR-FRANCHISE");
});

test("writes a credit note with positive amounts", async () => {
  const lines = [buildLine(16145, { vatRate: 10 })];
  const { context, invoice } = await issueSale({ business: VAT_BUSINESS, fields: { lines } });

  const xml = readInvoiceXml(await issueFullCreditNote(context, invoice));

  assert.deepEqual(listTaxAmounts(xml), [["10", "161.45", "16.15"]]);
  assert.equal(xml.totals.GrandTotalAmount, "177.60");
});

test("deducts the deposit again on the credit note of a final invoice", async () => {
  const context = await createTestAccount();
  const invoice = await createExampleFinalInvoice(context);

  const xml = readInvoiceXml(await issueFullCreditNote(context, invoice));

  assert.deepEqual(listLineAmounts(xml).at(-1), ["-1", "435.00", "-435.00"]);
  assert.equal(xml.totals.GrandTotalAmount, "1015.00");
});

test("lines and VAT entries always add up to the stored totals", async () => {
  const context = await createTestAccount({ business: VAT_BUSINESS });
  const lineFields = fastCheck.record({
    unitPriceCents: fastCheck.integer({ min: 1000, max: 5_000_000 }),
    qty: fastCheck.integer({ min: 500, max: 99_999 }).map((thousandths) => thousandths / 1000),
    discountPct: fastCheck.constantFrom(0, 10, 33.33),
    vatRate: fastCheck.constantFrom(...VAT_RATES),
  });
  const property = fastCheck.asyncProperty(
    fastCheck.array(lineFields, { minLength: 1, maxLength: 6 }),
    fastCheck.integer({ min: 1, max: 90 }),
    async (fieldsByLine, depositPct) => {
      const lines = fieldsByLine.map((fields) => buildLine(0, fields));
      const quote = await createAcceptedQuote(context, { lines });
      const deposit = await issueDeposit(context, quote, depositPct);
      const invoice = await issueFinalInvoice(context, quote);
      for (const document of [deposit, invoice, await issueFullCreditNote(context, invoice)]) {
        const xml = readInvoiceXml(document);
        const lineAmounts = listLineAmounts(xml).map(([, , amount]) => amount);
        const taxAmounts = listTaxAmounts(xml).flatMap(([, ...amounts]) => amounts);
        const totalCents = Math.abs(document.totalInclTaxCents);
        assert.equal(sumAmountCents(lineAmounts), Math.abs(document.totalExclTaxCents));
        assert.equal(sumAmountCents(taxAmounts), totalCents);
        assert.equal(sumAmountCents([xml.totals.GrandTotalAmount]), totalCents);
      }
    },
  );

  await assertProperty(property, 25);
});
