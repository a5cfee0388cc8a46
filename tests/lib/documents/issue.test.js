import assert from "node:assert/strict";
import { test } from "node:test";

import { deleteDraft } from "../../../lib/documents/drafts.js";
import { issueDocument } from "../../../lib/documents/issue.js";
import { createTestAccount } from "../../support/accounts.js";
import {
  buildLine,
  createClient,
  createDraft,
  createSentInvoice,
  createSentQuote,
} from "../../support/billing.js";

const NAME_ONLY = { companyId: "", address: { street: "", postcode: "", city: "", country: "FR" } };

const REFUSALS = [
  ["no line", { lines: [] }, "lineRequired"],
  ["a zero quantity", { lines: [buildLine(100, { qty: 0 })] }, "invalidLine"],
  ["four decimals in a quantity", { lines: [buildLine(100, { qty: 1.0005 })] }, "invalidLine"],
  ["an unreadable price", { lines: [buildLine(null)] }, "invalidLine"],
  [
    "a 5,001-character description",
    { lines: [buildLine(1, { description: "a".repeat(5001) })] },
    "invalidLine",
  ],
  ["501 lines", { lines: Array(501).fill(buildLine(1)) }, "tooManyLines"],
  ["a total of 100,000,000.00", { lines: [buildLine(5_000_000_000, { qty: 2 })] }, "totalTooLarge"],
  [
    "more than 200 kB",
    { lines: Array(21).fill(buildLine(1, { description: "é".repeat(5000) })) },
    "rowTooLarge",
  ],
  ["a due date that has passed", { dueDate: "2027-01-07" }, "dueDatePassed"],
  ["terms of 61 days for a business", { dueDate: "2027-03-10" }, "paymentTermsTooLong"],
];

for (const [description, fields, code] of REFUSALS) {
  test(`refuses an invoice with ${description}`, async () => {
    await assert.rejects(createSentInvoice(await createTestAccount(), fields), { code });
  });
}

test("counts the default due date from the issue date", async () => {
  const context = await createTestAccount();
  const draft = await createDraft(context, "invoice");
  context.services.clock.setNow("2027-10-15T10:00:00Z");

  assert.equal((await issueDocument(context, draft)).dueDate, "2027-11-14");
});

test("issues a quote to a client who has only a name", async () => {
  const context = await createTestAccount();
  const { id: contactId } = await createClient(context, NAME_ONLY);

  assert.equal((await createSentQuote(context, { contactId })).number, "D-2027-0001");
});

test("names each mandatory detail that an invoice lacks", async () => {
  const context = await createTestAccount({ business: { vatExempt: false } });
  const { id: contactId } = await createClient(context, NAME_ONLY);

  await assert.rejects(createSentInvoice(context, { contactId }), {
    values: { paths: ["business.vatNumber", "contact.address"] },
  });
});

test("requires a business client's SIREN from 2027-09-01", async () => {
  const context = await createTestAccount();
  const { id: contactId } = await createClient(context, { companyId: "" });
  context.services.clock.setNow("2027-09-01T10:00:00Z");

  await assert.rejects(createSentInvoice(context, { contactId }), {
    values: { paths: ["contact.companyId"] },
  });
});

test("invoices a consumer who withholds the address", async () => {
  const context = await createTestAccount();
  const { id: contactId } = await createClient(context, { ...NAME_ONLY, category: "consumer" });

  assert.equal((await createSentInvoice(context, { contactId })).number, "F-2027-0001");
});

test("refuses to delete an issued document", async () => {
  const context = await createTestAccount();
  const invoice = await createSentInvoice(context);

  await assert.rejects(deleteDraft(context, invoice.id), { code: "documentReadOnly" });
});
