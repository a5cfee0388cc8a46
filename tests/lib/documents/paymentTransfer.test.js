import assert from "node:assert/strict";
import { test } from "node:test";

import { updateBusiness } from "../../../lib/business/commands.js";
import { saveDraft } from "../../../lib/documents/drafts.js";
import { issueDocument } from "../../../lib/documents/issue.js";
import {
  selectIsClosedTurnoverAffected,
  selectPendingTransfer,
  transferPayments,
} from "../../../lib/documents/paymentTransfer.js";
import { reissueInvoice } from "../../../lib/documents/replacements.js";
import { selectMonthFigures } from "../../../lib/finance/selectors.js";
import { recordRefund } from "../../../lib/payments/commands.js";
import {
  createTestAccount,
  openSecondPhone,
  synchronizeAll,
  VAT_BUSINESS,
} from "../../support/accounts.js";
import {
  buildLine,
  createAcceptedQuote,
  createExampleFinalInvoice,
  createSentInvoice,
  getSummary,
  getToday,
  issueDeposit,
  issueFinalInvoice,
  issueFullCreditNote,
  payInvoice,
} from "../../support/billing.js";

async function replaceInvoice(context, invoice, changes) {
  await issueFullCreditNote(context, invoice);
  const { id } = await reissueInvoice(context, invoice.id);
  return issueDocument(context, await saveDraft(context, { id, ...changes }));
}

/** A 1,450.00 invoice receives `paidCents` in January. The clock is then in February. */
async function createJanuaryPayment(paidCents, business) {
  const context = await createTestAccount({ business });
  const invoice = await createSentInvoice(context);
  await payInvoice(context, invoice, paidCents);
  context.services.clock.setNow("2027-02-03T09:00:00Z");
  return { context, invoice };
}

function refundInvoice(context, { id: documentId }, amountCents) {
  const date = getToday(context);
  return recordRefund(context, { documentId, amountCents, date, method: "transfer" });
}

/** Returns the turnover of January and of February. */
function listTurnoverCents({ store }) {
  return ["2027-01", "2027-02"].map(
    (month) => selectMonthFigures(store.getState(), month).turnoverCents,
  );
}

function listBalanceCents(context, invoices) {
  return invoices.map((invoice) => getSummary(context, invoice).balanceCents);
}

test("a transfer settles the cancelled invoice and lowers its replacement's balance", async () => {
  const { context, invoice } = await createJanuaryPayment(50000);
  const replacement = await replaceInvoice(context, invoice);

  await transferPayments(context, replacement.id);

  assert.deepEqual(listBalanceCents(context, [invoice, replacement]), [0, 95000]);
});

test("a payment and its partial refund stay in their own months", async () => {
  const { context, invoice } = await createJanuaryPayment(174000, VAT_BUSINESS);
  const replacement = await replaceInvoice(context, invoice);
  await refundInvoice(context, invoice, 12000);

  await transferPayments(context, replacement.id);

  assert.deepEqual(listTurnoverCents(context), [145000, -10000]);
});

test("a smaller replacement is overpaid by the difference", async () => {
  const { context, invoice } = await createJanuaryPayment(145000);
  const replacement = await replaceInvoice(context, invoice, { lines: [buildLine(120000)] });

  await transferPayments(context, replacement.id);

  assert.deepEqual(listBalanceCents(context, [invoice, replacement]), [0, -25000]);
});

test("a payment follows an invoice that is replaced twice", async () => {
  const { context, invoice } = await createJanuaryPayment(50000);
  const replacement = await replaceInvoice(context, await replaceInvoice(context, invoice));

  await transferPayments(context, replacement.id);

  assert.deepEqual(listBalanceCents(context, [invoice, replacement]), [0, 95000]);
});

test("a final invoice's payment moves to the new final invoice", async () => {
  const context = await createTestAccount();
  const invoice = await createExampleFinalInvoice(context);
  await payInvoice(context, invoice, 101500);
  const replacement = await replaceInvoice(context, invoice);

  await transferPayments(context, replacement.id);

  assert.equal(getSummary(context, replacement).status, "paid");
});

test("a cancelled deposit's payment moves to the final invoice", async () => {
  const context = await createTestAccount();
  const quote = await createAcceptedQuote(context);
  const deposit = await issueDeposit(context, quote, 30);
  await payInvoice(context, deposit, 43500);
  await issueFullCreditNote(context, deposit);
  const invoice = await issueFinalInvoice(context, quote);

  await transferPayments(context, invoice.id);

  assert.deepEqual(listBalanceCents(context, [deposit, invoice]), [0, 101500]);
});

test("a payment moves once when two offline phones move it", async () => {
  const { context, invoice } = await createJanuaryPayment(50000);
  const replacement = await replaceInvoice(context, invoice);
  const secondPhone = await openSecondPhone(context);

  await transferPayments(context, replacement.id);
  await transferPayments(secondPhone, replacement.id);
  await synchronizeAll(context, secondPhone);

  assert.deepEqual(listBalanceCents(secondPhone, [invoice, replacement]), [0, 95000]);
});

test("a refunded payment is not offered for transfer", async () => {
  const { context, invoice } = await createJanuaryPayment(50000);
  const replacement = await replaceInvoice(context, invoice);

  await refundInvoice(context, invoice, 50000);

  assert.equal(selectPendingTransfer(context.store.getState(), replacement.id), null);
});

for (const [name, business, isAffected] of [
  ["the same VAT leaves", {}, false],
  ["added VAT changes", VAT_BUSINESS, true],
]) {
  test(`a replacement with ${name} a closed month's turnover`, async () => {
    const { context, invoice } = await createJanuaryPayment(60000);
    await updateBusiness(context, business);
    const replacement = await replaceInvoice(context, invoice);

    assert.equal(
      selectIsClosedTurnoverAffected(context.store.getState(), replacement, getToday(context)),
      isAffected,
    );
  });
}
