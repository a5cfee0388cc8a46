import assert from "node:assert/strict";
import { test } from "node:test";

import { updateBusiness } from "../../../lib/business/commands.js";
import { saveContact } from "../../../lib/contacts/commands.js";
import { renderDocumentHtml, shareDocumentPdf } from "../../../lib/documents/pdf.js";
import { createTestAccount, VAT_BUSINESS } from "../../support/accounts.js";
import { createClient, createDraft, createSentInvoice } from "../../support/billing.js";

async function renderInvoiceFor(clientFields) {
  const context = await createTestAccount();
  const { id: contactId } = await createClient(context, clientFields);
  return renderDocumentHtml(context, (await createSentInvoice(context, { contactId })).id);
}

const BUSINESS_INVOICE_MENTIONS = [
  "Camille Martin EI",
  "SIRET 73282932000074",
  "Page 1/1",
  "TVA non applicable, article 293 B du CGI",
  "Escompte pour paiement anticipé : néant",
  "majoré de 10 points",
  "40 €",
];

for (const mention of BUSINESS_INVOICE_MENTIONS) {
  test(`prints "${mention}" on an invoice to a business`, async () => {
    assert.ok((await renderInvoiceFor({})).includes(mention));
  });
}

test("omits the recovery indemnity for a consumer", async () => {
  assert.doesNotMatch(await renderInvoiceFor({ category: "consumer" }), /recouvrement/);
});

test("escapes markup in a client's name", async () => {
  assert.match(await renderInvoiceFor({ name: "<b>A & B</b>" }), /&lt;b&gt;A &amp; B&lt;\/b&gt;/);
});

test("marks a draft as a draft", async () => {
  const context = await createTestAccount();
  const draft = await createDraft(context, "invoice");

  assert.match(await renderDocumentHtml(context, draft.id), /BROUILLON/);
});

test("reprints identically after a move and a change of VAT status", async () => {
  const context = await createTestAccount();
  const invoice = await createSentInvoice(context);
  const expectedHtml = await renderDocumentHtml(context, invoice.id);

  await updateBusiness(context, {
    ...VAT_BUSINESS,
    address: { street: "1 rue Neuve", postcode: "75001", city: "Paris", country: "FR" },
  });
  await saveContact(context, { id: invoice.contactId, name: "Renamed" });

  assert.equal(await renderDocumentHtml(context, invoice.id), expectedHtml);
});

test("shares offline under the number and a file-safe client name", async () => {
  const context = await createTestAccount();
  const { id: contactId } = await createClient(context, { name: "Dupont/Fils: 100%" });
  const invoice = await createSentInvoice(context, { contactId });
  context.services.network.setOnline(false);

  await shareDocumentPdf(context, invoice.id);

  assert.equal(context.services.sharing.sharedFiles[0].fileName, "F-2027-0001 Dupont Fils 100.pdf");
});
