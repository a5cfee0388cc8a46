import { createTestAccount } from "../support/accounts.js";
import { createExampleFinalInvoice, payInvoice } from "../support/billing.js";
import { createEmulatorBackend } from "../support/emulatorBackend.js";
import { expectText, fillFields, launchApp, openInvoice, tapControl } from "../support/screens.jsx";

test("a payment of 600 is refused when 515.00 remain", async () => {
  const context = await createTestAccount({ backend: createEmulatorBackend() });
  const invoice = await createExampleFinalInvoice(context);
  await payInvoice(context, invoice, 50000);
  await launchApp(context);

  await openInvoice(invoice);
  await tapControl("Record payment");
  await fillFields({ Amount: "600" });
  await tapControl("Save payment");

  await expectText("The amount exceeds the €515.00 remaining.");
});
