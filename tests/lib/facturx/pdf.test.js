import assert from "node:assert/strict";
import { test } from "node:test";

import { PDFDocument } from "@cantoo/pdf-lib";

import { updateBusiness } from "../../../lib/business/commands.js";
import { renderDocumentPdf } from "../../../lib/documents/pdf.js";
import { attachFacturX } from "../../../lib/facturx/attach.js";
import { createTestAccount, VAT_BUSINESS } from "../../support/accounts.js";
import { createDraft, createSentQuote } from "../../support/billing.js";
import {
  extractInvoiceXml,
  issueSale,
  NON_EU_CLIENT,
  parseInvoiceXml,
} from "../../support/facturx.js";

const SALES_WITHOUT_XML = {
  "a consumer": { client: { category: "consumer" } },
  "a client without a SIREN": { client: { companyId: "" } },
  "a foreign client without an e-mail": { client: { ...NON_EU_CLIENT, email: "" } },
  "a seller without a SIRET yet": { business: { companyId: "", isCompanyIdPending: true } },
};

class Utf8OnlyTextDecoder extends TextDecoder {
  constructor(encoding = "utf-8", options = undefined) {
    assert.equal(encoding, "utf-8");
    super(encoding, options);
  }
}

async function renderAttachedXml(context, document) {
  return extractInvoiceXml((await renderDocumentPdf(context, document.id)).content);
}

test("attaches the XML to an issued invoice, offline", async () => {
  const { context, invoice } = await issueSale({ client: { name: "Café & Cie 🗺️" } });
  context.services.network.setOnline(false);

  const { buyer, totals } = parseInvoiceXml(await renderAttachedXml(context, invoice));

  assert.deepEqual([buyer.Name, totals.GrandTotalAmount], ["Café & Cie 🗺️", "1450.00"]);
});

test("declares PDF/A-3b and the EN 16931 profile", async () => {
  const { context, invoice } = await issueSale();

  const text = Buffer.from((await renderDocumentPdf(context, invoice.id)).content).toString();

  assert.match(text, /<pdfaid:part>3<\/pdfaid:part>\s*<pdfaid:conformance>B</);
  assert.match(text, /<fx:ConformanceLevel>EN 16931</);
  assert.match(text, /\/AFRelationship \/Alternative/);
});

test("attaches the same XML after the business changes", async () => {
  const { context, invoice } = await issueSale();
  const originalXml = await renderAttachedXml(context, invoice);

  await updateBusiness(context, { ...VAT_BUSINESS, legalName: "Camille Durand" });

  assert.equal(await renderAttachedXml(context, invoice), originalXml);
});

test("needs neither Web Crypto nor a non-UTF-8 decoder, which Hermes lacks", async (testContext) => {
  const { context, invoice } = await issueSale();
  testContext.mock.getter(globalThis, "crypto", () => undefined);
  testContext.mock.method(globalThis, "TextDecoder", Utf8OnlyTextDecoder);

  assert.match(await renderAttachedXml(context, invoice), /F-2027-0001/);
});

test("removes the image smoothing hint that PDF/A forbids", async () => {
  const { invoice } = await issueSale();
  const printedPdf = await PDFDocument.create();
  printedPdf.context.register(
    printedPdf.context.stream("", { Subtype: "Image", Interpolate: true }),
  );

  const text = Buffer.from(await attachFacturX(invoice, await printedPdf.save())).toString();

  assert.match(text, /\/Subtype \/Image/);
  assert.doesNotMatch(text, /Interpolate/);
});

test("attaches nothing to a quote or a draft", async () => {
  const context = await createTestAccount();

  assert.equal(await renderAttachedXml(context, await createSentQuote(context)), null);
  assert.equal(await renderAttachedXml(context, await createDraft(context, "invoice")), null);
});

for (const [party, sale] of Object.entries(SALES_WITHOUT_XML)) {
  test(`gives a plain PDF for ${party}`, async () => {
    const { context, invoice } = await issueSale(sale);

    assert.equal(await renderAttachedXml(context, invoice), null);
  });
}
