import { createTestAccount } from "../support/accounts.js";
import { createAcceptedQuote, createClient, createSentInvoice } from "../support/billing.js";
import {
  expectText,
  fillFields,
  getTapCount,
  launchApp,
  readStoredState,
  tapControl,
} from "../support/screens.jsx";

async function saveTwoLines() {
  await fillFields({
    "Description, line 1": "Relevé",
    "Quantity, line 1": "3",
    "Price (€), line 1": "400",
  });
  await tapControl("Add a line");
  await fillFields({ "Description, line 2": "Rapport", "Price (€), line 2": "250" });
  await tapControl("Save draft");
  await expectText("Draft saved.");
}

test("a two-line quote for a recent client takes 4 taps", async () => {
  const context = await createTestAccount();
  await createClient(context);
  await launchApp(context);

  await tapControl("New quote");
  await tapControl("Atelier Berthaud");
  await saveTwoLines();

  expect((await readStoredState(context)).documents.rows).toMatchObject([
    { totalInclTaxCents: 145000 },
  ]);
  expect(getTapCount()).toBe(4);
});

test("a two-line quote for a new client takes 5 taps", async () => {
  await launchApp(await createTestAccount());

  await tapControl("New quote");
  await tapControl("Client");
  await fillFields({ "Client’s name": "Atelier Berthaud" });
  await tapControl("+ Business");
  await saveTwoLines();

  expect(getTapCount()).toBe(5);
});

test("a full payment takes 2 taps", async () => {
  const context = await createTestAccount();
  await createSentInvoice(context);
  await launchApp(context);

  await tapControl("Record payment, F-2027-0001");
  await tapControl("Save payment");

  await expectText("Payment of €1,450.00 recorded.");
  expect(getTapCount()).toBe(2);
});

test("an accepted quote becomes an issued invoice in 4 taps", async () => {
  const context = await createTestAccount();
  await createAcceptedQuote(context);
  await launchApp(context);

  await tapControl(/D-2027-0001/);
  await tapControl("Convert to invoice");
  await tapControl("Mark sent");
  await tapControl("Number and issue");

  await expectText("Number F-2027-0001 assigned.");
  expect(getTapCount()).toBe(4);
});
