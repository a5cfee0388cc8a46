import assert from "node:assert/strict";
import { test } from "node:test";

import { DEMO_SIGNATURE } from "../../../dev/demo/signature.js";
import { renderDocumentHtml } from "../../../lib/documents/pdf.js";
import { decideQuote, signQuote } from "../../../lib/documents/quotes.js";
import {
  createTestAccount,
  listRows,
  openSecondPhone,
  synchronizeAll,
} from "../../support/accounts.js";
import {
  createAcceptedQuote,
  createSentQuote,
  getSummary,
  issueDeposit,
  issueFinalInvoice,
  issueFullCreditNote,
} from "../../support/billing.js";

const LATER = "2027-01-09T09:00:00Z";

/** The second phone has not seen the signature. The clock is a day after it. */
async function signOnFirstPhone() {
  const context = await createTestAccount();
  const { id: quoteId } = await createSentQuote(context);
  const secondPhone = await openSecondPhone(context);
  await signQuote(context, { quoteId, signerName: "Hélène Roussel", signature: DEMO_SIGNATURE });
  secondPhone.services.clock.setNow(LATER);
  return { context, secondPhone, quoteId };
}

async function rejectWhileDepositIsIssued() {
  const context = await createTestAccount();
  const quote = await createAcceptedQuote(context);
  const secondPhone = await openSecondPhone(context);
  await issueDeposit(context, quote, 30);
  secondPhone.services.clock.setNow(LATER);
  await decideQuote(secondPhone, { quoteId: quote.id, outcome: "rejected" });
  await synchronizeAll(context, secondPhone);
  return { context, secondPhone, quote };
}

for (const outcome of ["accepted", "rejected"]) {
  test(`keeps the signature when an offline phone later marks the quote ${outcome}`, async () => {
    const { context, secondPhone, quoteId } = await signOnFirstPhone();

    await decideQuote(secondPhone, { quoteId, outcome });
    await synchronizeAll(context, secondPhone);

    for (const phone of [context, secondPhone]) {
      assert.match(await renderDocumentHtml(phone, quoteId), /Hélène Roussel le 08\/01\/2027/);
    }
  });
}

test("keeps both signatures when a quote is signed on two phones", async () => {
  const { context, secondPhone, quoteId } = await signOnFirstPhone();

  await signQuote(secondPhone, { quoteId, signerName: "Marc Vidal", signature: DEMO_SIGNATURE });
  await synchronizeAll(context, secondPhone);

  assert.equal(listRows(context, "quoteSignatures").length, 2);
});

test("an issued deposit prevails over an offline rejection", async () => {
  const { secondPhone, quote } = await rejectWhileDepositIsIssued();

  assert.equal(getSummary(secondPhone, quote).status, "accepted");
});

test("issues the final invoice despite an offline rejection after the deposit", async () => {
  const { context, quote } = await rejectWhileDepositIsIssued();

  assert.equal((await issueFinalInvoice(context, quote)).totalInclTaxCents, 101500);
});

test("refuses to reject a quote whose deposit stands", async () => {
  const context = await createTestAccount();
  const quote = await createAcceptedQuote(context);
  await issueDeposit(context, quote, 30);

  await assert.rejects(decideQuote(context, { quoteId: quote.id, outcome: "rejected" }), {
    code: "quoteHasInvoices",
  });
});

test("rejects a quote once its deposit is cancelled", async () => {
  const context = await createTestAccount();
  const quote = await createAcceptedQuote(context);
  await issueFullCreditNote(context, await issueDeposit(context, quote, 30));

  await decideQuote(context, { quoteId: quote.id, outcome: "rejected" });

  assert.equal(getSummary(context, quote).status, "rejected");
});
