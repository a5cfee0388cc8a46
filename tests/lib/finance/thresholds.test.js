import assert from "node:assert/strict";
import { test } from "node:test";

import { dismissAlert, selectVisibleAlerts } from "../../../lib/finance/alerts.js";
import { getThresholds, selectGauges } from "../../../lib/finance/thresholds.js";
import { createTestAccount, VAT_BUSINESS } from "../../support/accounts.js";
import {
  createClient,
  createSentInvoice,
  getToday,
  issueCreditNote,
  payInvoice,
} from "../../support/billing.js";
import { addReceipt, createAccountOn, runSelector, setToday } from "../../support/finance.js";

function listAlertKinds(context) {
  return runSelector(context, selectVisibleAlerts, getToday(context)).map(({ kind }) => kind);
}

function getAlertValues(context) {
  return runSelector(context, selectVisibleAlerts, getToday(context))[0].values;
}

function listGaugeTurnoversCents(context) {
  return runSelector(context, selectGauges, 2027).map(({ turnoverCents }) => turnoverCents);
}

function listGaugeNames(context, year = 2027) {
  return runSelector(context, selectGauges, year).map(({ name }) => name);
}

for (const [activityType, expectedCents] of [
  ["liberal", { vatBase: 3750000, vatUpper: 4125000, microCeiling: 8360000 }],
  ["service", { vatBase: 3750000, vatUpper: 4125000, microCeiling: 8360000 }],
  ["commercial", { vatBase: 8500000, vatUpper: 9350000, microCeiling: 20310000 }],
]) {
  test(`returns the thresholds of a ${activityType} activity`, () => {
    assert.deepEqual(getThresholds({ activityType }, 2027).limitsCents, expectedCents);
  });
}

test("prorates the commercial ceiling to 186,407 for a start on 31 January", () => {
  const thresholds = getThresholds({ activityType: "commercial", startDate: "2027-01-31" }, 2027);

  assert.deepEqual(
    [thresholds.proratedDayCount, thresholds.limitsCents.microCeiling],
    [335, 18640700],
  );
});

for (const startDate of ["2027-07-01", "2028-01-01"]) {
  test(`applies the whole threshold in 2028 for a start on ${startDate}`, () => {
    assert.equal(
      getThresholds({ activityType: "liberal", startDate }, 2028).limitsCents.vatBase,
      3750000,
    );
  });
}

for (const [business, amountCents, expectedKinds] of [
  [{}, 2999999, []],
  [{}, 3000000, ["vatApproaching"]],
  [{}, 3750000, ["vatApproaching"]],
  [{}, 3750001, ["vatNextYear"]],
  [{}, 4125000, ["vatNextYear"]],
  [{}, 4125001, ["vatDue"]],
  [VAT_BUSINESS, 6687999, []],
  [VAT_BUSINESS, 6688000, ["ceilingApproaching"]],
  [VAT_BUSINESS, 8360001, ["ceilingExceeded"]],
  [{ ...VAT_BUSINESS, legalForm: "SASU" }, 9000000, []],
]) {
  test(`raises [${expectedKinds}] at a turnover of ${amountCents} cents`, async () => {
    const context = await createTestAccount({ business });

    await addReceipt(context, amountCents);

    assert.deepEqual(listAlertKinds(context), expectedKinds);
  });
}

test("announces the end of the micro regime after two years above the ceiling", async () => {
  const context = await createTestAccount({ business: VAT_BUSINESS });
  await addReceipt(context, 9000000, { date: "2026-11-02" });

  await addReceipt(context, 9000000);

  assert.deepEqual(listAlertKinds(context), ["microRegimeEnd"]);
});

test("hides a dismissed alert until the next threshold", async () => {
  const context = await createTestAccount();
  await addReceipt(context, 3000000);

  await dismissAlert(context, "2027/vatApproaching");
  assert.deepEqual(listAlertKinds(context), []);

  await addReceipt(context, 800000);
  assert.deepEqual(listAlertKinds(context), ["vatNextYear"]);
});

test("shows an exempt company the VAT gauges and no micro-enterprise ceiling", async () => {
  const context = await createTestAccount({ business: { legalForm: "EURL" } });

  assert.deepEqual(listGaugeNames(context), ["vatBase", "vatUpper"]);
});

test("shows no VAT gauge to a business that chose to charge VAT", async () => {
  assert.deepEqual(listGaugeNames(await createTestAccount({ business: VAT_BUSINESS })), [
    "microCeiling",
  ]);
});

test("counts a service taxed abroad towards the ceiling only", async () => {
  const context = await createTestAccount();
  const address = { street: "1 rue du Rhône", postcode: "1204", city: "Genève", country: "CH" };
  const { id: contactId } = await createClient(context, { address, companyId: "" });

  await payInvoice(context, await createSentInvoice(context, { contactId }), 145000);

  assert.deepEqual(listGaugeTurnoversCents(context), [0, 0, 145000]);
});

test("counts exempt training towards the ceiling only", async () => {
  const context = await createTestAccount({ business: { trainingNumber: "84691234569" } });
  const invoice = await createSentInvoice(context, { chosenVatTreatment: "exemptTraining" });

  await payInvoice(context, invoice, 145000);

  assert.deepEqual(listGaugeTurnoversCents(context), [0, 0, 145000]);
});

test("counts an external receipt outside the VAT thresholds towards the ceiling only", async () => {
  const context = await createTestAccount();

  await addReceipt(context, 4500000, { isOutsideVatThresholds: true });

  assert.deepEqual(listGaugeTurnoversCents(context), [0, 0, 4500000]);
});

test("drops the upper gauge only in a year when VAT is due from 1 January", async () => {
  const context = await createTestAccount();

  await addReceipt(context, 3750001);

  assert.deepEqual(listGaugeNames(context, 2028), ["vatBase", "microCeiling"]);
  assert.deepEqual(listGaugeNames(context, 2029), ["vatBase", "vatUpper", "microCeiling"]);
});

test("dates VAT from a December crossing that is recorded in January", async () => {
  const context = await createAccountOn("2029-01-03");

  await addReceipt(context, 4125001, { date: "2028-12-28" });

  assert.equal(getAlertValues(context).date, "2028-12-28");
});

test("offers the exemption again after a whole year under the base threshold", async () => {
  const context = await createTestAccount();
  await addReceipt(context, 4125001);

  setToday(context, "2029-01-01");

  assert.deepEqual(listAlertKinds(context), ["vatNotDue"]);
});

test("ends the micro regime with the second year of a longer run above the ceiling", async () => {
  const context = await createAccountOn("2030-02-01", VAT_BUSINESS);

  for (const year of [2027, 2028, 2029])
    await addReceipt(context, 9000000, { date: `${year}-06-01` });

  assert.deepEqual(getAlertValues(context), { year: 2028 });
});

test("names the uncancelled invoices issued without VAT since it became due", async () => {
  const context = await createTestAccount();
  await createSentInvoice(context);
  setToday(context, "2027-10-06");
  await createSentInvoice(context);
  const cancelledInvoice = await createSentInvoice(context);
  await issueCreditNote(context, cancelledInvoice, cancelledInvoice.lines);

  await addReceipt(context, 4125001, { date: "2027-10-03" });

  assert.deepEqual(getAlertValues(context).invoiceNumbers, ["F-2027-0002"]);
});
