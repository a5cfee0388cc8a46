import assert from "node:assert/strict";
import { test } from "node:test";

import { updateBusiness } from "../../../lib/business/commands.js";
import { selectBusiness } from "../../../lib/business/selectors.js";
import { issueDocument } from "../../../lib/documents/issue.js";
import { transferPayments } from "../../../lib/documents/paymentTransfer.js";
import { reissueInvoice } from "../../../lib/documents/replacements.js";
import { selectAlerts } from "../../../lib/finance/alerts.js";
import { applyPendingVatSwitch, saveRegime } from "../../../lib/finance/commands.js";
import { correctEntry, reverseEntry } from "../../../lib/payments/commands.js";
import {
  createTestAccount,
  openSecondPhone,
  synchronizeAll,
  VAT_BUSINESS,
} from "../../support/accounts.js";
import {
  buildLine,
  createSentInvoice,
  issueFullCreditNote,
  payInvoice,
} from "../../support/billing.js";
import { addReceipt, createAccountOn, runSelector, setToday } from "../../support/finance.js";

const EXEMPT = { vatExempt: true, vatDueDate: null };

function getVatStatus(context) {
  const { vatExempt, vatDueDate = null } = runSelector(context, selectBusiness);
  return { vatExempt, vatDueDate };
}

/** Returns an exempt account whose one `entry` of 45,000.00 has just crossed the upper threshold. */
async function crossUpperThreshold(business = { vatNumber: "FR44732829320" }) {
  const context = await createTestAccount({ business });
  return { context, entry: await addReceipt(context, 4500000) };
}

test("makes VAT due on the day of the payment that crosses the upper threshold", async () => {
  const context = await createAccountOn("2027-10-20");
  await addReceipt(context, 4100000, { date: "2027-05-03" });

  await payInvoice(context, await createSentInvoice(context), 25001, { date: "2027-10-18" });

  assert.deepEqual(getVatStatus(context), { vatExempt: false, vatDueDate: "2027-10-18" });
});

test("issues the next invoice with VAT, through the server's check", async () => {
  const { context } = await crossUpperThreshold();

  const invoice = await createSentInvoice(context, { lines: [buildLine(100000, { vatRate: 0 })] });

  assert.deepEqual([invoice.number, invoice.vatCents], ["F-2027-0001", 20000]);
});

test("asks for the VAT number before the first invoice with VAT", async () => {
  const { context } = await crossUpperThreshold({});

  await assert.rejects(createSentInvoice(context), {
    code: "missingDetails",
    values: { paths: ["business.vatNumber"] },
  });
});

test("makes VAT due on 1 January after a year above the base threshold", async () => {
  const context = await createTestAccount();
  await addReceipt(context, 3750001);
  assert.deepEqual(getVatStatus(context), EXEMPT);
  setToday(context, "2028-01-01");

  await applyPendingVatSwitch(context);

  assert.deepEqual(getVatStatus(context), { vatExempt: false, vatDueDate: "2028-01-01" });
});

test("restores the exemption when the crossing entry is reversed", async () => {
  const { context, entry } = await crossUpperThreshold();

  await reverseEntry(context, { entryId: entry.id });

  assert.deepEqual(getVatStatus(context), EXEMPT);
});

test("restores the exemption when the crossing entry is corrected", async () => {
  const { context, entry } = await crossUpperThreshold();

  await correctEntry(context, { entryId: entry.id, amountCents: 450000 });

  assert.deepEqual(getVatStatus(context), EXEMPT);
});

test("restores the exemption when another phone reverses the entry", async () => {
  const { context, entry } = await crossUpperThreshold();
  await synchronizeAll(context);
  const secondPhone = await openSecondPhone(context);

  await reverseEntry(secondPhone, { entryId: entry.id });
  await synchronizeAll(secondPhone, context);

  assert.deepEqual(getVatStatus(context), EXEMPT);
});

test("restores the exemption when a mistaken start date is fixed", async () => {
  const context = await createAccountOn("2027-12-10", { startDate: "2027-12-01" });
  await addReceipt(context, 500000);
  assert.equal(getVatStatus(context).vatExempt, false);

  await saveRegime(context, { startDate: "2021-12-01" });

  assert.deepEqual(getVatStatus(context), EXEMPT);
});

test("leaves the return to the exemption to the user once an invoice has charged VAT", async () => {
  const { context, entry } = await crossUpperThreshold();
  await createSentInvoice(context);

  await reverseEntry(context, { entryId: entry.id });

  assert.equal(getVatStatus(context).vatExempt, false);
  assert.equal(runSelector(context, selectAlerts, "2027-01-08")[0].kind, "vatNotDue");
});

test("keeps VAT due after the crossing invoice is reissued with VAT", async () => {
  const context = await createTestAccount({ business: { vatNumber: "FR44732829320" } });
  await addReceipt(context, 3990000);
  const invoice = await createSentInvoice(context);
  await payInvoice(context, invoice, 145000);
  await issueFullCreditNote(context, invoice);
  const replacement = await issueDocument(context, await reissueInvoice(context, invoice.id));

  await transferPayments(context, replacement.id);

  assert.equal(replacement.vatCents, 29000);
  assert.deepEqual(runSelector(context, selectAlerts, "2027-01-08"), [
    { id: "2027/vatDue", kind: "vatDue", values: { date: "2027-01-08", invoiceNumbers: [] } },
  ]);
});

test("never exempts a business that chose to charge VAT", async () => {
  const { context, entry } = await crossUpperThreshold(VAT_BUSINESS);

  await reverseEntry(context, { entryId: entry.id });

  assert.equal(getVatStatus(context).vatExempt, false);
});

test("keeps the exemption that the user turned back on", async () => {
  const { context } = await crossUpperThreshold();
  await updateBusiness(context, { vatExempt: true });

  await addReceipt(context, 10000);

  assert.equal(getVatStatus(context).vatExempt, true);
});

test("keeps the exemption that the user turned back on in a later year", async () => {
  const { context } = await crossUpperThreshold();
  setToday(context, "2028-03-01");
  await updateBusiness(context, { vatExempt: true });

  await applyPendingVatSwitch(context);

  assert.equal(getVatStatus(context).vatExempt, true);
});

test("switches again when a threshold is crossed after a lawful return to the exemption", async () => {
  const { context } = await crossUpperThreshold();
  setToday(context, "2029-03-01");
  await updateBusiness(context, { vatExempt: true });

  await addReceipt(context, 4125001);

  assert.deepEqual(getVatStatus(context), { vatExempt: false, vatDueDate: "2029-03-01" });
});

test("keeps an earlier Business edit of another phone when an offline phone switches", async () => {
  const context = await createTestAccount();
  const secondPhone = await openSecondPhone(context);
  setToday(secondPhone, "2027-02-01");
  await updateBusiness(secondPhone, { tradeName: "Cartes et relevés" });
  await synchronizeAll(secondPhone);
  setToday(context, "2027-03-01");

  await addReceipt(context, 4500000);
  await synchronizeAll(context, secondPhone);
  await Promise.all([context, secondPhone].map(applyPendingVatSwitch));
  await synchronizeAll(context, secondPhone);

  for (const phone of [context, secondPhone]) {
    assert.equal(runSelector(phone, selectBusiness).tradeName, "Cartes et relevés");
    assert.deepEqual(getVatStatus(phone), { vatExempt: false, vatDueDate: "2027-03-01" });
  }
});

test("keeps a switch whose ledger entry has not reached this phone", async () => {
  const switched = { vatExempt: false, vatDueDate: "2027-01-08" };
  const context = await createTestAccount({ business: switched });

  await addReceipt(context, 10000);

  assert.deepEqual(getVatStatus(context), switched);
});

test("does not write the Business for a payment below the thresholds", async () => {
  const context = await createTestAccount();
  const business = runSelector(context, selectBusiness);

  await addReceipt(context, 10000);

  assert.equal(runSelector(context, selectBusiness), business);
});
