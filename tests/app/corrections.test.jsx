import { screen } from "@testing-library/react-native";

import {
  createTestAccount,
  openSecondPhone,
  synchronizeAll,
  VAT_BUSINESS,
} from "../support/accounts.js";
import {
  buildLine,
  createExampleFinalInvoice,
  createSentInvoice,
  createSentQuote,
  payInvoice,
} from "../support/billing.js";
import {
  expectLabel,
  expectText,
  fillFields,
  launchApp,
  openInvoice,
  tapControl,
} from "../support/screens.jsx";

async function openExampleInvoice() {
  const context = await createTestAccount();
  const invoice = await createExampleFinalInvoice(context);
  await launchApp(context);
  await openInvoice(invoice);
  return context;
}

async function openPartialCreditNote(context, invoice) {
  await launchApp(context);
  await openInvoice(invoice);
  await tapControl("Create a credit note");
  await tapControl("Partial");
}

test("credits part of a paid invoice, then refunds it from the credit note", async () => {
  const context = await createTestAccount();
  const invoice = await createSentInvoice(context, { lines: [buildLine(30000)] });
  await payInvoice(context, invoice, 30000);
  await openPartialCreditNote(context, invoice);

  await fillFields({ Amount: "120,00 €" });
  await tapControl("Issue credit note");
  await expectText("Avoir sur la facture F-2027-0001");
  await tapControl("Refund");
  await tapControl("Save refund");

  await expectText("Refund of €120.00 recorded.");
});

test("shows under its field that a VAT rate's amount is too high", async () => {
  const context = await createTestAccount({ business: VAT_BUSINESS });
  const lines = [buildLine(100000), buildLine(50000, { vatRate: 10 })];
  await openPartialCreditNote(context, await createSentInvoice(context, { lines }));

  await fillFields({ "Amount excl. VAT at 10%": "500.01" });

  expect(screen.getByLabelText("Amount excl. VAT at 10%")).toHaveProp(
    "accessibilityHint",
    "The amount exceeds the €500.00 excl. VAT left to credit.",
  );
});

test("credits one line of an invoice", async () => {
  await openExampleInvoice();
  await tapControl("Create a credit note");
  await tapControl("Line by line");
  await tapControl("Choose the lines");

  await tapControl("Delete line 1");
  await tapControl("Delete");
  await tapControl("Mark sent");
  await tapControl("Number and issue");
  await expectText("Number F-2027-0003 assigned.");
  await tapControl("Back");

  await expectLabel("Balance due, €765.00");
});

test("cancels a final invoice and opens a draft with the same deduction", async () => {
  await openExampleInvoice();

  await tapControl("Cancel and reissue");
  await tapControl("Issue credit note");

  await expectText("Draft invoice");
  await expectLabel("Deposit F-2027-0001, -€435.00");
  await expectText("Cancelled");
});

/** Stops on the offer to move the 500.00 paid on the cancelled 1,450.00 invoice. */
async function reissuePartlyPaidInvoice() {
  const context = await createTestAccount();
  const invoice = await createSentInvoice(context);
  await payInvoice(context, invoice, 50000);
  await launchApp(context);
  await openInvoice(invoice);
  await tapControl("Cancel and reissue");
  await tapControl("Issue credit note");
  await tapControl("Mark sent");
  await tapControl("Number and issue");
}

test("moves a cancelled invoice's payment when its replacement is issued", async () => {
  await reissuePartlyPaidInvoice();

  await tapControl("Move to the invoice");

  await expectLabel("Balance due, €950.00");
});

test("keeps offering to move a payment that the user postponed", async () => {
  await reissuePartlyPaidInvoice();
  await tapControl("Not now");

  await tapControl("Move the payment");
  await tapControl("Move to the invoice");

  await expectLabel("Balance due, €950.00");
});

test("says that cancelling needs a connection", async () => {
  const context = await openExampleInvoice();
  context.services.network.setOnline(false);

  await tapControl("Cancel and reissue");

  await expectText(/needs a connection\. The invoice has not changed/);
});

test("reverses one of two payments that overpay an invoice", async () => {
  const context = await createTestAccount();
  const invoice = await createExampleFinalInvoice(context);
  const secondPhone = await openSecondPhone(context);
  await payInvoice(context, invoice, 60000);
  await payInvoice(secondPhone, invoice, 60000);
  await synchronizeAll(context, secondPhone);
  await launchApp(context);
  await openInvoice(invoice);
  await expectText(/^Overpaid by €185\.00/);

  await tapControl("Reverse a payment");
  await tapControl("€600.00");
  await tapControl("Confirm reversal");

  await expectLabel("Balance due, €415.00");
});

test("revises a quote, which replaces the original", async () => {
  const context = await createTestAccount();
  await createSentQuote(context);
  await launchApp(context);
  await tapControl("Quotes & Invoices");
  await tapControl(/D-2027-0001/);

  await tapControl("Revise");
  await tapControl("Mark sent");
  await tapControl("Number and issue");

  await expectText("Replaced");
});
