import assert from "node:assert/strict";
import { test } from "node:test";

import { saveContact } from "../../../lib/contacts/commands.js";
import { createTestAccount, VAT_BUSINESS } from "../../support/accounts.js";
import {
  createAcceptedQuote,
  createClient,
  issueDeposit,
  issueFinalInvoice,
} from "../../support/billing.js";
import {
  EU_CLIENT,
  NON_EU_CLIENT,
  readInvoiceXml,
  readSaleXml,
  SALES_BY_TREATMENT,
} from "../../support/facturx.js";

const EXPECTED_CODES = {
  standard: ["S", undefined, "20"],
  exempt: ["E", "VATEX-FR-FRANCHISE", "0"],
  exemptTraining: ["E", "VATEX-FR-CGI261-4", "0"],
  reverseCharge: ["AE", "VATEX-EU-AE", "0"],
  outsideEu: ["O", "VATEX-EU-O", undefined],
  intraEuGoods: ["K", "VATEX-EU-IC", "0"],
  exportGoods: ["G", "VATEX-EU-G", "0"],
};

async function readTaxIds(treatment) {
  const { seller, buyer } = await readSaleXml(SALES_BY_TREATMENT[treatment]);
  return [seller, buyer].map((party) => party.SpecifiedTaxRegistration?.ID);
}

for (const [treatment, sale] of Object.entries(SALES_BY_TREATMENT)) {
  test(`writes the category, reason code and rate of ${treatment}`, async () => {
    const [tax] = (await readSaleXml(sale)).taxes;

    assert.deepEqual(
      [tax.CategoryCode, tax.ExemptionReasonCode, tax.RateApplicablePercent],
      EXPECTED_CODES[treatment],
    );
  });
}

test("gives the page's wording as the exemption reason", async () => {
  const [tax] = (await readSaleXml()).taxes;

  assert.equal(tax.ExemptionReason, "TVA non applicable, article 293 B du CGI");
});

test("repeats the SIREN as a tax id when the seller has no VAT number", async () => {
  assert.deepEqual(await readTaxIds("exempt"), [{ schemeID: "FC", value: "732829320" }, undefined]);
});

test("writes both VAT numbers for a reverse charge", async () => {
  assert.deepEqual(await readTaxIds("reverseCharge"), [
    { schemeID: "VA", value: "FR44732829320" },
    { schemeID: "VA", value: "DE136695976" },
  ]);
});

test("writes no VAT number outside the scope of VAT", async () => {
  assert.deepEqual(await readTaxIds("outsideEu"), [
    { schemeID: "FC", value: "732829320" },
    undefined,
  ]);
});

test("writes the option for VAT on debits as a code", async () => {
  const { taxes } = await readSaleXml({ business: { ...VAT_BUSINESS, hasVatOnDebits: true } });

  assert.equal(taxes[0].DueDateTypeCode, "5");
});

test("gives a deposit on an intra-EU supply a country and a date", async () => {
  const context = await createTestAccount({ business: VAT_BUSINESS });
  const contactId = (await createClient(context, EU_CLIENT)).id;
  const quote = await createAcceptedQuote(context, { contactId, operationType: "goods" });

  const { delivery } = readInvoiceXml(await issueDeposit(context, quote, 30));

  assert.deepEqual(delivery.ShipToTradeParty.PostalTradeAddress, { CountryID: "DE" });
  assert.equal(
    delivery.ActualDeliverySupplyChainEvent.OccurrenceDateTime.DateTimeString.value,
    "20270108",
  );
});

test("never mixes category O with a taxed deposit", async () => {
  const context = await createTestAccount({ business: VAT_BUSINESS });
  const client = await createClient(context);
  const quote = await createAcceptedQuote(context, { contactId: client.id });
  await issueDeposit(context, quote, 30);
  await saveContact(context, { ...client, ...NON_EU_CLIENT });

  const { taxes } = readInvoiceXml(await issueFinalInvoice(context, quote));

  assert.deepEqual(
    taxes.map((tax) => tax.CategoryCode),
    ["S", "E"],
  );
});
