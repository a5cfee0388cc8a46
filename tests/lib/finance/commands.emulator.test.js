import assert from "node:assert/strict";
import { test } from "node:test";

import { getMonth } from "../../../functions/domain/dates.js";
import {
  applyContributionProfile,
  removeContributionRate,
  saveRegime,
  setContributionRate,
} from "../../../lib/finance/commands.js";
import { DEFAULT_CONTRIBUTION_PROFILE } from "../../../lib/finance/contributionRates.js";
import { markDeclared, unmarkDeclared } from "../../../lib/finance/declarations.js";
import { addMonths, getPeriod, shiftPeriod } from "../../../lib/finance/periods.js";
import { correctEntry, reverseEntry } from "../../../lib/payments/commands.js";
import { createTestAccount, listRows, synchronizeAll } from "../../support/accounts.js";
import { createSentInvoice, getToday, payInvoice } from "../../support/billing.js";
import { createEmulatorBackend } from "../../support/emulatorBackend.js";
import { addReceipt } from "../../support/finance.js";

async function assertQueueDrains(context) {
  await synchronizeAll(context);
  assert.deepEqual(listRows(context, "syncOps"), []);
}

test("the rules accept the rows of every finance command", async () => {
  const context = await createTestAccount({ backend: createEmulatorBackend() });
  const month = getMonth(getToday(context));
  const lastQuarter = shiftPeriod(getPeriod(month, "quarter"), -1);
  const payment = await payInvoice(context, await createSentInvoice(context), 50000);
  const receipt = await addReceipt(context, 4500000);
  const profile = { ...DEFAULT_CONTRIBUTION_PROFILE, activityType: "liberal", hasAcre: true };

  for (const runCommand of [
    () => correctEntry(context, { entryId: payment.id, amountCents: 5000 }),
    () => reverseEntry(context, { entryId: receipt.id, reason: "Doublon" }),
    () =>
      applyContributionProfile(context, {
        ...profile,
        startDate: `${month}-01`,
        startMonth: month,
      }),
    () => setContributionRate(context, { startMonth: addMonths(month, 1), rate: 20 }),
    () => removeContributionRate(context, month),
    () => saveRegime(context, { declarationFrequency: "quarterly", startDate: null }),
    () => markDeclared(context, lastQuarter),
    () => unmarkDeclared(context, lastQuarter),
    () => markDeclared(context, lastQuarter),
  ]) {
    await runCommand();
    await assertQueueDrains(context);
  }
});

test("the server numbers an invoice with VAT right after the threshold is crossed", async () => {
  const business = { vatNumber: "FR44732829320" };
  const context = await createTestAccount({ backend: createEmulatorBackend(), business });
  await addReceipt(context, 4500000);

  assert.equal((await createSentInvoice(context)).vatCents, 29000);
});
