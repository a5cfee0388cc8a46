import { screen } from "@testing-library/react-native";

import { createTestAccount } from "../support/accounts.js";
import { createAcceptedQuote, issueDeposit } from "../support/billing.js";
import { createEmulatorBackend } from "../support/emulatorBackend.js";
import { expectLabel, expectText, launchApp, tapControl } from "../support/screens.jsx";

async function convertQuoteWithDeposit() {
  const context = await createTestAccount({ backend: createEmulatorBackend() });
  const quote = await createAcceptedQuote(context);
  await issueDeposit(context, quote, 30);
  await launchApp(context);
  await tapControl(new RegExp(quote.number));
  await tapControl("Convert to invoice");
}

test("the converted invoice has a balance of 1,015.00", async () => {
  await convertQuoteWithDeposit();

  await tapControl("Mark sent");
  await tapControl("Number and issue");

  await expectLabel("Balance due, €1,015.00");
});

test("a second conversion is refused", async () => {
  await convertQuoteWithDeposit();
  await expectText("Draft invoice");

  await tapControl("Back");

  await expectText("This quote has already been converted to an invoice.");
  expect(screen.queryByRole("button", { name: "Convert to invoice" })).toBeNull();
});
