import { screen } from "@testing-library/react-native";

import { createTestAccount } from "../support/accounts.js";
import { createDraft, getToday } from "../support/billing.js";
import { createEmulatorBackend } from "../support/emulatorBackend.js";
import { expectText, launchApp, tapControl } from "../support/screens.jsx";

test("a quote marked sent takes the next number and becomes read-only", async () => {
  const context = await createTestAccount({
    backend: createEmulatorBackend(),
    business: { lastQuoteSequence: 41 },
  });
  await createDraft(context, "quote");
  await launchApp(context);

  await tapControl("Quotes & Invoices");
  await tapControl(/Atelier Berthaud/);
  await tapControl("Mark sent");
  await tapControl("Number and issue");

  await expectText(`D-${getToday(context).slice(0, 4)}-0042`);
  await expectText("Relevé de terrain");
  expect(screen.queryByLabelText("Description, line 1")).toBeNull();
});
