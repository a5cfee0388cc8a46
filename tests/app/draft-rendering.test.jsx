import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import Text from "../../components/ui/Text.jsx";
import { createTestAccount } from "../support/accounts.js";
import { buildLine, createDraft } from "../support/billing.js";
import { launchApp, readStoredState, tapControl } from "../support/screens.jsx";

// Every label and amount goes through Text, so its calls show which parts of the screen rendered.
jest.mock("../../components/ui/Text.jsx", () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual("../../components/ui/Text.jsx").default),
}));

test("a keystroke in a 100-line quote, and its save, render only that line and the totals", async () => {
  const context = await createTestAccount();
  const lines = Array.from({ length: 100 }, () => buildLine(100));
  const draft = await createDraft(context, "quote", { lines });
  await launchApp(context);
  await tapControl("Quotes & Invoices");
  await tapControl(/Atelier Berthaud/);
  const priceField = await screen.findByLabelText("Price (€), line 50");
  Text.mockClear();

  await act(async () => fireEvent.changeText(priceField, "12"));
  await waitFor(async () => {
    expect((await readStoredState(context)).documents.get(draft.id).totalInclTaxCents).toBe(11100);
  });

  expect(Text.mock.calls.map(([{ children }]) => children)).toEqual([
    ...["Description", "Quantity", "Unit", "day", "Price (€)", "Discount, options", "€12.00"],
    ...["Total", "€111.00", "No VAT (franchise en base)"],
  ]);
});
