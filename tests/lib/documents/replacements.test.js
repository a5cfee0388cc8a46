import assert from "node:assert/strict";
import { test } from "node:test";

import { issueDocument } from "../../../lib/documents/issue.js";
import { renderDocumentHtml } from "../../../lib/documents/pdf.js";
import { decideQuote } from "../../../lib/documents/quotes.js";
import { reissueInvoice, reviseQuote } from "../../../lib/documents/replacements.js";
import { selectPendingQuoteTotals } from "../../../lib/documents/selectors.js";
import {
  createTestAccount,
  listRows,
  openSecondPhone,
  synchronizeAll,
} from "../../support/accounts.js";
import {
  createAcceptedQuote,
  createExampleFinalInvoice,
  createSentInvoice,
  createSentQuote,
  getSummary,
  getToday,
  issueDeposit,
  issueFinalInvoice,
  issueFullCreditNote,
} from "../../support/billing.js";

async function createRevisionDraft() {
  const context = await createTestAccount();
  const quote = await createSentQuote(context);
  return { context, quote, draft: await reviseQuote(context, quote.id) };
}

async function cancelAndReissue(context, invoice) {
  await issueFullCreditNote(context, invoice);
  return reissueInvoice(context, invoice.id);
}

test("a quote stays sent while its revision is a draft", async () => {
  const { context, quote } = await createRevisionDraft();

  assert.equal(getSummary(context, quote).status, "sent");
});

test("an issued revision replaces the original, which is no longer pending", async () => {
  const { context, quote, draft } = await createRevisionDraft();

  await issueDocument(context, draft);

  assert.equal(getSummary(context, quote).status, "replaced");
  assert.deepEqual(selectPendingQuoteTotals(context.store.getState(), getToday(context)), {
    count: 1,
    totalCents: 145000,
  });
});

test("a revision cites the quote that it replaces", async () => {
  const { context, draft } = await createRevisionDraft();
  await issueDocument(context, draft);

  assert.match(
    await renderDocumentHtml(context, draft.id),
    /Annule et remplace le devis D-2027-0001 du 08\/01\/2027/,
  );
});

test("refuses to accept a replaced quote", async () => {
  const { context, quote, draft } = await createRevisionDraft();
  await issueDocument(context, draft);

  await assert.rejects(decideQuote(context, { quoteId: quote.id, outcome: "accepted" }), {
    code: "quoteReplaced",
  });
});

test("refuses to issue the revision of a quote that was accepted meanwhile", async () => {
  const { context, quote, draft } = await createRevisionDraft();
  await decideQuote(context, { quoteId: quote.id, outcome: "accepted" });

  await assert.rejects(issueDocument(context, draft), { code: "revisedQuoteAccepted" });
});

test("keeps one revision when two phones revise a quote", async () => {
  const { context, quote } = await createRevisionDraft();
  const secondPhone = await openSecondPhone(context);

  await reviseQuote(secondPhone, quote.id);
  await synchronizeAll(context, secondPhone);

  assert.equal(listRows(context, "documents").length, 2);
});

test("reissues a final invoice with the same deductions", async () => {
  const context = await createTestAccount();
  const invoice = await createExampleFinalInvoice(context);

  const { number, totalInclTaxCents, deductions } = await issueDocument(
    context,
    await cancelAndReissue(context, invoice),
  );

  assert.deepEqual(
    [number, totalInclTaxCents, deductions],
    ["F-2027-0004", 101500, invoice.deductions],
  );
});

test("the final invoice deducts a reissued deposit once", async () => {
  const context = await createTestAccount();
  const quote = await createAcceptedQuote(context);
  await issueDocument(
    context,
    await cancelAndReissue(context, await issueDeposit(context, quote, 30)),
  );

  const { deductions } = await issueFinalInvoice(context, quote);

  assert.deepEqual(
    deductions.map(({ number, totalInclTaxCents }) => [number, totalInclTaxCents]),
    [["F-2027-0003", 43500]],
  );
});

test("a reissued invoice keeps its mission and billed time", async () => {
  const context = await createTestAccount();
  const fields = { missionId: "mission-1", timeEntryIds: ["entry-1", "entry-2"] };

  const { missionId, timeEntryIds } = await cancelAndReissue(
    context,
    await createSentInvoice(context, fields),
  );

  assert.deepEqual({ missionId, timeEntryIds }, fields);
});

test("reissues an invoice once", async () => {
  const context = await createTestAccount();
  const invoice = await createSentInvoice(context);
  await cancelAndReissue(context, invoice);

  await assert.rejects(reissueInvoice(context, invoice.id), { code: "invoiceNotReissuable" });
});

test("refuses to reissue an invoice that is not cancelled", async () => {
  const context = await createTestAccount();
  const invoice = await createSentInvoice(context);

  await assert.rejects(reissueInvoice(context, invoice.id), { code: "invoiceNotReissuable" });
});
