import { screen, waitFor } from "@testing-library/react-native";

import { createTestAccount } from "../support/accounts.js";
import { createSentInvoice, payInvoice } from "../support/billing.js";
import { addReceipt, createAccountOn, setToday } from "../support/finance.js";
import {
  expectLabel,
  expectText,
  fillFields,
  launchApp,
  pickDate,
  tapControl,
} from "../support/screens.jsx";

async function openFinance(context) {
  await launchApp(context);
  await tapControl("Finance");
}

test("names each month of the chart for a screen reader, and opens its entries", async () => {
  const context = await createTestAccount();
  await addReceipt(context, 30000, { date: "2026-01-20" });
  await addReceipt(context, 50000);
  await openFinance(context);

  await tapControl("January 2027, €500.00, against €300.00 a year earlier");

  await expectLabel("Total collected, €500.00");
});

test("opens one client's entries of the previous year", async () => {
  const context = await createTestAccount();
  await addReceipt(context, 30000, { date: "2026-03-02" });
  await addReceipt(context, 70000, { date: "2026-05-02", clientName: "Foncière Belrive" });
  await openFinance(context);

  await tapControl("Previous year");
  await tapControl(/Foncière Belrive/);

  await expectLabel("Total collected, €700.00");
});

test("opens the overdue invoices from their total", async () => {
  const context = await createTestAccount();
  await createSentInvoice(context);
  setToday(context, "2027-03-01");
  await openFinance(context);

  await tapControl(/^Of which overdue, €1,450\.00/);

  expect(await screen.findByRole("radio", { name: "Overdue", checked: true })).toBeOnTheScreen();
});

test("takes several earlier receipts from a user who joins mid-year", async () => {
  await openFinance(await createAccountOn("2027-06-15"));

  await tapControl("Add them");
  await fillFields({ Client: "Atelier Vaulnay", "Invoice number": "FA-7", Amount: "1 200,50 €" });
  await pickDate("Date", "2027-02-10");
  await tapControl("Save and add another");
  await tapControl("Save anyway");
  await expectText("Receipt of €1,200.50 recorded.");
  await fillFields({ Client: "Atelier Vaulnay", "Invoice number": "FA-8", Amount: "300" });
  await tapControl("Save receipt");

  await expectLabel(/^February 2027, €1,500\.50/);
});

test("corrects an entry of the open month", async () => {
  const context = await createTestAccount();
  await payInvoice(context, await createSentInvoice(context), 100000);
  await launchApp(context);

  await tapControl(/^Collected this month/);
  await tapControl(/Atelier Berthaud/);
  await tapControl("Correct");
  await fillFields({ Amount: "100" });
  await tapControl("Save correction");

  await expectLabel("Total collected, €100.00");
});

test("reverses a locked entry only with a reason", async () => {
  const context = await createAccountOn("2027-10-05");
  await addReceipt(context, 100000, { date: "2027-09-20" });
  await openFinance(context);
  await tapControl("Ledger");
  await tapControl(/FA-041/);
  expect(screen.queryByRole("button", { name: "Correct" })).toBeNull();

  await tapControl("Reverse");
  await tapControl("Confirm reversal");
  await expectText("This month is closed: give a reason.");
  await fillFields({ Reason: "Doublon" });
  await tapControl("Confirm reversal");

  await expectLabel("September 2027, Closed month, €0.00");
});

test.each([
  ["CSV", "Livre des recettes 2027-T1.csv"],
  ["PDF", "Livre des recettes 2027-T1.pdf"],
])("shares a quarter's ledger as %s", async (format, fileName) => {
  const context = await createTestAccount();
  await launchApp(context);
  await tapControl(/^Collected this month/);

  await tapControl("Quarter");
  await tapControl("Export the ledger");
  await tapControl(format);

  await waitFor(() => expect(context.services.sharing.sharedFiles).toMatchObject([{ fileName }]));
});
