import { createTestAccount } from "../support/accounts.js";
import { createSentQuote } from "../support/billing.js";
import { createEmulatorBackend } from "../support/emulatorBackend.js";
import { expectLabel, expectText, fillFields, launchApp, tapControl } from "../support/screens.jsx";

test("a 30 % deposit on the accepted 1,450.00 quote issues an invoice of 435.00", async () => {
  const context = await createTestAccount({ backend: createEmulatorBackend() });
  await createSentQuote(context);
  await launchApp(context);

  await tapControl(/^Pending quotes/);
  await tapControl(/Atelier Berthaud/);
  await tapControl("Mark accepted");
  await tapControl("Request deposit");
  await fillFields({ Deposit: "30" });
  await tapControl("Issue deposit invoice");

  await expectLabel("Balance due, €435.00");
  await expectText("Deposit invoice");
});
