import { act, screen, waitFor } from "@testing-library/react-native";

import { selectBusiness } from "../../lib/business/selectors.js";
import { dismissAlert } from "../../lib/finance/alerts.js";
import { correctEntry, reverseEntry } from "../../lib/payments/commands.js";
import { createTestAccount, openSecondPhone, synchronizeAll } from "../support/accounts.js";
import { createSentInvoice } from "../support/billing.js";
import { addReceipt, setToday } from "../support/finance.js";
import {
  expectText,
  fillFields,
  launchApp,
  readStoredState,
  tapControl,
} from "../support/screens.jsx";

async function readBusiness(context) {
  return selectBusiness(await readStoredState(context));
}

test("announces VAT at the payment that crosses, and takes the VAT number", async () => {
  const context = await createTestAccount();
  await addReceipt(context, 4100000);
  const invoice = await createSentInvoice(context);
  await launchApp(context);

  await tapControl(`Record payment, ${invoice.number}`);
  await tapControl("Save payment");
  await expectText("Check your thresholds");
  await tapControl("See thresholds");
  await expectText("VAT, upper threshold");
  await tapControl("Enter my VAT number");
  await fillFields({ "VAT number": "fr 44 732829320" });
  await tapControl("Save");

  await expectText("VAT number saved.");
  expect(await readBusiness(context)).toMatchObject({
    vatExempt: false,
    vatNumber: "FR44732829320",
  });
});

test("switches to VAT in January after a year above the base threshold", async () => {
  const context = await createTestAccount();
  await addReceipt(context, 3800000);
  setToday(context, "2028-01-03");

  await launchApp(context);

  await expectText(/^Threshold exceeded: VAT is due from 1 Jan 2028/);
  expect(await readBusiness(context)).toMatchObject({ vatExempt: false });
});

test("offers the January switch on a phone that is offline", async () => {
  const context = await createTestAccount();
  await addReceipt(context, 3800000);
  setToday(context, "2028-01-03");
  context.services.network.setOnline(false);
  await launchApp(context);

  await tapControl("Charge VAT");

  await expectText(/^Threshold exceeded: VAT is due from 1 Jan 2028/);
});

test("announces and keeps the exemption that another phone's reversal restored", async () => {
  const context = await createTestAccount();
  const entry = await addReceipt(context, 4500000);
  await synchronizeAll(context);
  const secondPhone = await openSecondPhone(context);
  await reverseEntry(secondPhone, { entryId: entry.id });
  await synchronizeAll(secondPhone);
  context.services.network.setOnline(false);
  await launchApp(context);

  act(() => context.services.network.setOnline(true));

  await expectText(/^VAT is no longer due/);
  expect(await readBusiness(context)).toMatchObject({ vatExempt: true, vatDueDate: null });
});

test("warns on the Cockpit at 80 % until the warning is dismissed", async () => {
  const context = await createTestAccount();
  await addReceipt(context, 3000000);
  await launchApp(context);
  await expectText(/€30,000\.00 collected out of €37,500\.00/);

  await tapControl("Got it");

  await waitFor(() => expect(screen.queryByText(/nearing the VAT threshold/)).toBeNull());
});

test("warns again when a dismissed threshold is reached anew after a correction", async () => {
  const context = await createTestAccount();
  const entry = await addReceipt(context, 3000000);
  await dismissAlert(context, "2027/vatApproaching");
  await correctEntry(context, { entryId: entry.id, amountCents: 2900000 });
  const invoice = await createSentInvoice(context);
  await launchApp(context);

  await tapControl(`Record payment, ${invoice.number}`);
  await tapControl("Save payment");
  await tapControl("Later");

  await expectText(/€30,450\.00 collected out of €37,500\.00/);
});

test("adds VAT to a new quote once VAT is due", async () => {
  const context = await createTestAccount();
  await addReceipt(context, 4500000);
  await launchApp(context);

  await tapControl("New quote");
  await fillFields({ "Description, line 1": "Relevé", "Price (€), line 1": "1000" });

  await expectText("€1,200.00");
});
