import { act, screen } from "@testing-library/react-native";

import { saveContact } from "../../lib/contacts/commands.js";
import { saveDraft } from "../../lib/documents/drafts.js";
import {
  createTestAccount,
  openSecondPhone,
  synchronizeAll,
  VAT_BUSINESS,
} from "../support/accounts.js";
import {
  buildLine,
  createAcceptedQuote,
  createClient,
  createDraft,
  createSentQuote,
} from "../support/billing.js";
import { expectLabel, expectText, fillFields, launchApp, tapControl } from "../support/screens.jsx";

async function openStoredDraft(context, segment) {
  await launchApp(context);
  await tapControl("Quotes & Invoices");
  await tapControl(segment);
  await tapControl(/Atelier Berthaud/);
}

async function openQuoteDraft() {
  const context = await createTestAccount();
  const draft = await createDraft(context, "quote");
  await openStoredDraft(context, "Quotes");
  return { context, draft };
}

test("keeps an unreadable price and its message after the editor is closed", async () => {
  await openQuoteDraft();
  await fillFields({ "Price (€), line 1": "12abc" });

  await tapControl("Back");
  await tapControl(/€250\.00/);

  await expectText("Enter an amount like 1234.50.");
  expect(screen.getByLabelText("Price (€), line 1")).toHaveDisplayValue("12abc");
});

test("says that numbering needs a connection", async () => {
  const { context } = await openQuoteDraft();
  context.services.network.setOnline(false);

  await tapControl("Mark sent");

  await expectText("Numbering needs a connection. The document stays a draft.");
});

test("asks before leaving a draft that could not be saved", async () => {
  const { context } = await openQuoteDraft();
  jest.spyOn(context.services.keyValueStorage, "setItem").mockRejectedValue(new Error("ENOSPC"));
  await fillFields({ Notes: "Merci" });
  await expectText(/^Draft not saved/);

  await tapControl("Back");

  await expectText("Discard your changes?");
});

test("shows an edit that another phone made to the open draft", async () => {
  const { context, draft } = await openQuoteDraft();
  const secondPhone = await openSecondPhone(context);
  await saveDraft(secondPhone, { id: draft.id, lines: [buildLine(9900)] });
  await synchronizeAll(secondPhone);

  act(() => context.services.network.setOnline(true));

  await expectLabel("Total, €99.00");
});

test("deletes a draft that has unsaved changes", async () => {
  await openQuoteDraft();
  await fillFields({ Notes: "Merci" });

  await tapControl("Delete draft");
  await tapControl("Delete");

  await expectText("No quotes yet");
});

test("fills a line from an earlier one", async () => {
  const context = await createTestAccount();
  await createSentQuote(context);
  await launchApp(context);
  await tapControl("New quote");

  await fillFields({ "Description, line 1": "synthese" });
  await tapControl("Rapport de synthèse");

  await expectLabel("Total, €250.00");
});

test("asks for the client's address on the spot, then issues the invoice", async () => {
  const context = await createTestAccount();
  const { id: contactId } = await saveContact(context, { name: "Atelier Berthaud" });
  await createDraft(context, "invoice", { contactId });
  await openStoredDraft(context, "Invoices");

  await tapControl("Mark sent");
  await fillFields({ "Street address": "4 quai Perrière", Postcode: "38 000", City: "Grenoble" });
  await tapControl("Save and continue");
  await tapControl("Number and issue");

  await expectText("F-2027-0001");
});

test("issues a draft invoice before recording its payment", async () => {
  const context = await createTestAccount();
  await createDraft(context, "invoice", { depositPct: 30 });
  await openStoredDraft(context, "Invoices");

  await tapControl("Record payment");
  await tapControl("Number and issue");

  expect(await screen.findByLabelText("Amount")).toHaveDisplayValue("435");
});

test("keeps a deposit requested offline as a draft", async () => {
  const context = await createTestAccount();
  await createAcceptedQuote(context);
  context.services.network.setOnline(false);
  await launchApp(context);
  await tapControl(/D-2027-0001/);

  await tapControl("Request deposit");
  await tapControl("Issue deposit invoice");
  await expectText(/Numbering needs a connection/);
  await tapControl("OK");

  await expectText("Draft deposit invoice");
});

test("changes the VAT treatment when a sale abroad is one of goods", async () => {
  const context = await createTestAccount({ business: VAT_BUSINESS });
  const address = { street: "Rue du Lac 3", postcode: "1207", city: "Genève", country: "CH" };
  const { id: contactId } = await saveContact(context, { name: "Atelier Berthaud", address });
  await createDraft(context, "invoice", { contactId });
  await openStoredDraft(context, "Invoices");

  await tapControl("More options");
  await tapControl("Goods");

  await expectText("No VAT (goods exported outside the EU)");
});

test("gives a trainer's new quote the VAT treatment of its client's last document", async () => {
  const context = await createTestAccount({
    business: { ...VAT_BUSINESS, trainingNumber: "84691234569" },
  });
  const school = await createClient(context, { name: "École des Cimes" });
  await createSentQuote(context, { contactId: school.id, chosenVatTreatment: "exemptTraining" });
  context.services.clock.setNow("2027-01-09T09:00:00Z");
  await createSentQuote(context);
  await launchApp(context);
  await tapControl("New quote");

  await tapControl("École des Cimes");
  await fillFields({ "Description, line 1": "Formation QGIS", "Price (€), line 1": "800" });

  await expectLabel("Total, €800.00");
});

test("opens the business details from an invoice that has no IBAN", async () => {
  const context = await createTestAccount();
  await createDraft(context, "invoice");
  await openStoredDraft(context, "Invoices");

  await tapControl("Add your IBAN");

  await expectLabel("IBAN");
});
