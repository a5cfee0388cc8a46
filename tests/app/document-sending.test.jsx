import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createTestAccount } from "../support/accounts.js";
import { createClient, createSentInvoice, createSentQuote } from "../support/billing.js";
import { expectText, launchApp, openInvoice, tapControl } from "../support/screens.jsx";

async function openQuote(now) {
  const context = await createTestAccount();
  await createSentQuote(context);
  if (now) context.services.clock.setNow(now);
  context.services.network.setOnline(false);
  await launchApp(context);
  await tapControl("Quotes & Invoices");
  await tapControl(/D-2027-0001/);
}

async function openInvoiceFor(clientFields) {
  const context = await createTestAccount();
  const { id: contactId } = await createClient(context, clientFields);
  const invoice = await createSentInvoice(context, { contactId });
  await launchApp(context);
  await openInvoice(invoice);
  return context.services;
}

/** Draws on a pad that is 300 wide at page position (20, 500), and leaves it by the right edge. */
async function drawStroke() {
  const pad = await screen.findByLabelText("Signature area");
  fireEvent(pad, "layout", { nativeEvent: { layout: { width: 300 } } });
  await act(async () => {
    pad.props.onResponderGrant({
      nativeEvent: { pageX: 30, pageY: 540, locationX: 10, locationY: 40 },
    });
    pad.props.onResponderMove({ nativeEvent: { pageX: 350, pageY: 560 } });
    pad.props.onResponderRelease();
  });
}

test("a signature accepts the quote offline and prints with its name and date", async () => {
  await openQuote();
  await tapControl("Sign on the spot");

  await drawStroke();
  await tapControl("Sign and accept");
  await expectText("Accepted");
  await tapControl("Preview PDF");

  const { html } = (await screen.findByLabelText("Document pages")).props;
  expect(html).toContain("Signé par Atelier Berthaud le 08/01/2027");
  expect(html).toContain('d="M20 80L20 80L600 120"');
});

test("refuses a signature that has been cleared", async () => {
  await openQuote();
  await tapControl("Sign on the spot");
  await drawStroke();

  await tapControl("Clear");
  await tapControl("Sign and accept");

  await expectText("Sign in the box.");
});

test("accepts an expired quote after a confirmation", async () => {
  await openQuote("2027-03-01T09:00:00Z");

  await tapControl("Mark accepted");
  await tapControl("Accept anyway");

  await expectText("Accepted");
});

test("tells the user about Chorus Pro before sharing a public body's invoice", async () => {
  const { sharing } = await openInvoiceFor({
    category: "publicBody",
    companyId: "35600000049837",
    serviceCode: "URBA",
  });

  await tapControl("Share PDF");
  await expectText(/only through Chorus Pro.*SIRET: 35600000049837\sService code: URBA/s);
  await tapControl("Continue");

  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
});

test("asks whether a reminder was sent when the phone does not say", async () => {
  const { mailComposer } = await openInvoiceFor();
  mailComposer.outcome = "unknown";

  await tapControl("Remind");
  await tapControl("Yes, sent");

  await expectText("1 reminder, on 8 Jan 2027");
});

test("opens the client's card from an invoice", async () => {
  await openInvoiceFor({ notes: "Digicode 4521" });

  await tapControl("Card of Atelier Berthaud");

  await expectText("Digicode 4521");
});
