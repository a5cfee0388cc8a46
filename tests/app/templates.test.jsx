import { screen, waitFor } from "@testing-library/react-native";

import { saveTemplate } from "../../lib/templates/commands.js";
import { createTestAccount } from "../support/accounts.js";
import { createDraft } from "../support/billing.js";
import { RED_IMAGE } from "../support/images.js";
import { expectText, fillFields, launchApp, tapControl } from "../support/screens.jsx";

async function openNewTemplate() {
  const context = await createTestAccount();
  await launchApp(context);
  await tapControl("Templates");
  await tapControl("New template");
  return context;
}

function expectHtml(label, text) {
  return waitFor(() => expect(screen.getByLabelText(label).props.html).toContain(text));
}

test("the preview follows the layout, colour and footer before they are saved", async () => {
  await openNewTemplate();

  await tapControl("Detailed");
  await tapControl("Yellow");
  await fillFields({ "Footer text": "Merci & à bientôt" });

  await expectHtml("Template preview", "3 jours × 400,00");
  await expectHtml("Template preview", "#f2b705");
  await expectHtml("Template preview", "Merci &amp; à bientôt");
});

test("saves a template with its logo", async () => {
  const context = await openNewTemplate();
  context.services.imagePicker.selectImages([RED_IMAGE]);

  await tapControl("Add a logo");
  await expectText("Change the logo");
  await tapControl("Save");
  await tapControl("Template 1");

  await expectHtml("Template preview", Buffer.from(RED_IMAGE.bytes).toString("base64"));
});

test("names an unreadable colour", async () => {
  await openNewTemplate();
  await tapControl("Another colour");

  await fillFields({ "Colour code": "bleu" });

  await expectText("Enter a code like #0B6477.");
});

test("deletes a template that has unsaved changes", async () => {
  await openNewTemplate();
  await tapControl("Save");
  await tapControl("Template 1");
  await tapControl("Compact");

  await tapControl("Delete the template");
  await tapControl("Delete");

  await expectText("Documents in your colours");
});

test("a draft takes the template chosen for it", async () => {
  const context = await createTestAccount();
  await saveTemplate(context, { name: "Standard" });
  await saveTemplate(context, { name: "Marchés", footerText: "Marché 2027-04" });
  await createDraft(context, "quote");
  await launchApp(context);
  await tapControl("Quotes & Invoices");
  await tapControl(/Atelier Berthaud/);

  await tapControl("Template");
  await tapControl("Marchés");
  await tapControl("Preview PDF");

  await expectHtml("Document pages", "Marché 2027-04");
});
