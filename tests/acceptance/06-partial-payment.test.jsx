import { createTestAccount, listRows, openSecondPhone } from "../support/accounts.js";
import { createExampleFinalInvoice } from "../support/billing.js";
import { createEmulatorBackend } from "../support/emulatorBackend.js";
import {
  expectLabel,
  expectText,
  fillFields,
  launchApp,
  openInvoice,
  tapControl,
} from "../support/screens.jsx";

test("a payment of 500 updates the invoice, the ledger and the Cockpit", async () => {
  const context = await createTestAccount({ backend: createEmulatorBackend() });
  const invoice = await createExampleFinalInvoice(context);
  await launchApp(context);

  await openInvoice(invoice);
  await tapControl("Record payment");
  await fillFields({ Amount: "500" });
  await tapControl("Save payment");

  await expectText("Partially paid");
  await tapControl("Back");
  await tapControl("Cockpit");
  await expectLabel(/^Collected this month, €500\.00/);
  await expectText("Up to date");
  expect(listRows(await openSecondPhone(context), "ledgerEntries")).toMatchObject([
    { amountCents: 50000, invoiceNumber: invoice.number },
  ]);
});
