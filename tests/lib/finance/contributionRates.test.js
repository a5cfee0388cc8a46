import assert from "node:assert/strict";
import { test } from "node:test";

import { applyPercentage } from "../../../functions/domain/money.js";
import {
  applyContributionProfile,
  removeContributionRate,
  setContributionRate,
} from "../../../lib/finance/commands.js";
import { proposeRates } from "../../../lib/finance/contributionRates.js";
import { selectMonthFigures, selectPeriodFigures } from "../../../lib/finance/selectors.js";
import { recordRefund } from "../../../lib/payments/commands.js";
import { createTestAccount, VAT_BUSINESS } from "../../support/accounts.js";
import {
  buildLine,
  createSentInvoice,
  issueCreditNote,
  payInvoice,
} from "../../support/billing.js";
import { addReceipt, createAccountOn, runSelector, setToday } from "../../support/finance.js";

const RATE_TABLE = [
  // Profile; standard, with the training levy, with income tax, ACRE before and from 2026-07-01.
  [{ activityType: "commercial" }, [12.3, 12.4, 13.3, 6.2, 9.3]],
  [{ activityType: "service" }, [21.2, 21.3, 22.9, 10.6, 15.9]],
  [{ activityType: "service", isCraft: true }, [21.2, 21.5, 22.9, 10.6, 15.9]],
  [{ activityType: "liberal" }, [25.6, 25.8, 27.8, 12.8, 19.2]],
  [{ activityType: "liberal", isCipav: true }, [23.2, 23.4, 25.4, 13.4, 17.4]],
];

const OPTION_SETS = [
  {},
  { hasTrainingLevy: true },
  { hasIncomeTaxOption: true },
  { hasAcre: true, startDate: "2026-06-30" },
  { hasAcre: true, startDate: "2026-07-01" },
];

// Euros due on 3,000 € with the training levy, from URSSAF's package modele-social 11.1.0.
const URSSAF_AMOUNTS = [
  [{ activityType: "liberal" }, 774],
  [{ activityType: "liberal", isCipav: true }, 702],
  [{ activityType: "service" }, 640],
  [{ activityType: "commercial" }, 372],
];

function getContributionCents(context, period) {
  return runSelector(context, selectPeriodFigures, period).contributionCents;
}

for (const [profile, expectedRates] of RATE_TABLE) {
  test(`proposes the rates of ${JSON.stringify(profile)}`, () => {
    const getRate = (options) => proposeRates({ ...profile, ...options }, "2027-01")[0].rate;

    assert.deepEqual(OPTION_SETS.map(getRate), expectedRates);
  });
}

for (const [profile, expectedEuros] of URSSAF_AMOUNTS) {
  test(`estimates URSSAF's ${expectedEuros} € on 3,000 € within 1 €`, () => {
    const [{ rate }] = proposeRates({ ...profile, hasTrainingLevy: true }, "2027-01");

    assert.ok(Math.abs(applyPercentage(300000, rate) - expectedEuros * 100) <= 100);
  });
}

for (const [startDate, expectedMonth] of [
  ["2027-01-01", "2028-01"],
  ["2027-03-31", "2028-01"],
  ["2027-04-01", "2028-04"],
  ["2026-12-15", "2027-10"],
]) {
  test(`schedules the full rate for ${expectedMonth} after ACRE from ${startDate}`, () => {
    const rates = proposeRates({ activityType: "liberal", hasAcre: true, startDate }, "2027-04");

    assert.deepEqual(rates[1], { startMonth: expectedMonth, rate: 25.6 });
  });
}

test("proposes the full rate once ACRE has ended", () => {
  const profile = { activityType: "liberal", hasAcre: true, startDate: "2026-02-01" };

  assert.deepEqual(proposeRates(profile, "2027-01"), [{ startMonth: "2027-01", rate: 25.6 }]);
});

test("estimates contributions on the turnover excluding VAT", async () => {
  const context = await createTestAccount({ business: VAT_BUSINESS });
  await payInvoice(
    context,
    await createSentInvoice(context, { lines: [buildLine(100000)] }),
    120000,
  );

  assert.deepEqual(runSelector(context, selectMonthFigures, "2027-01"), {
    revenueCents: 120000,
    turnoverCents: 100000,
    contributionCents: 25600,
    rate: 25.6,
  });
});

test("keeps June's estimate when the rate changes from July", async () => {
  const context = await createAccountOn("2027-06-10", { contributionRate: 19.2 });
  await addReceipt(context, 300000);

  await setContributionRate(context, { startMonth: "2027-07", rate: 25.6 });

  assert.equal(getContributionCents(context, "2027-06"), 57600);
});

test("sums a year's estimate at each month's own rate", async () => {
  const context = await createAccountOn("2027-07-10", { contributionRate: 19.2 });
  await setContributionRate(context, { startMonth: "2027-07", rate: 25.6 });
  await addReceipt(context, 300000, { date: "2027-06-30" });
  await addReceipt(context, 100000, { date: "2027-07-01" });

  assert.equal(getContributionCents(context, "2027"), 83200);
});

test("keeps the estimate of a month before the first rate when that rate is replaced", async () => {
  const context = await createTestAccount();
  await addReceipt(context, 100000, { date: "2026-12-10" });

  await setContributionRate(context, { startMonth: "2027-01", rate: 10 });

  assert.equal(getContributionCents(context, "2026-12"), 25600);
});

test("estimates zero for a month that has only a refund", async () => {
  const context = await createTestAccount();
  const invoice = await createSentInvoice(context);
  await payInvoice(context, invoice, 145000);
  await issueCreditNote(context, invoice, [buildLine(12000)]);
  setToday(context, "2027-02-03");

  await recordRefund(context, {
    documentId: invoice.id,
    amountCents: 12000,
    date: "2027-02-03",
    method: "cash",
  });

  assert.equal(getContributionCents(context, "2027-02"), 0);
});

test("drops the scheduled end of ACRE when a new proposal has none", async () => {
  const context = await createTestAccount();
  const profile = { activityType: "liberal", startDate: "2027-01-04", startMonth: "2027-01" };
  await applyContributionProfile(context, { ...profile, hasAcre: true });

  const business = await applyContributionProfile(context, { ...profile, isCipav: true });

  assert.deepEqual(business.contributionRates, [{ startMonth: "2027-01", rate: 23.2 }]);
});

test("rejects the removal of the only rate", async () => {
  await assert.rejects(removeContributionRate(await createTestAccount(), "2027-01"), {
    code: "contributionRateRequired",
  });
});
