import assert from "node:assert/strict";
import { test } from "node:test";

import { updateBusiness } from "../../../lib/business/commands.js";
import { saveContact } from "../../../lib/contacts/commands.js";
import { issueDocument } from "../../../lib/documents/issue.js";
import { renderDocumentHtml } from "../../../lib/documents/pdf.js";
import { ServiceError } from "../../../lib/errors.js";
import { deleteTemplate, saveTemplate } from "../../../lib/templates/commands.js";
import { parseAccentHex } from "../../../lib/templates/schemas.js";
import {
  createTestAccount,
  listRows,
  openSecondPhone,
  synchronizeAll,
  VAT_BUSINESS,
} from "../../support/accounts.js";
import { BANK_DETAILS, createDraft, createSentInvoice } from "../../support/billing.js";
import {
  BLUE_IMAGE,
  countServerImages,
  createPickedImage,
  RED_IMAGE,
} from "../../support/images.js";

async function createAccountWithLogo() {
  const context = await createTestAccount({ business: BANK_DETAILS });
  const logo = await createPickedImage(context, RED_IMAGE);
  return {
    context,
    template: await saveTemplate(context, { name: "Études", layout: "detailed", logo }),
  };
}

async function hasPrintedImage(context, document, { bytes }) {
  return (await renderDocumentHtml(context, document.id)).includes(
    Buffer.from(bytes).toString("base64"),
  );
}

test("the first template applies to a draft that precedes it", async () => {
  const context = await createTestAccount();
  const draft = await createDraft(context, "invoice");
  await saveTemplate(context, { name: "Marchés", layout: "compact" });

  assert.equal((await issueDocument(context, draft)).snapshot.template.layout, "compact");
});

test("a document's own template prevails over the default", async () => {
  const { context } = await createAccountWithLogo();
  const { id: templateId } = await saveTemplate(context, { name: "Marchés", layout: "compact" });

  const invoices = [
    await createSentInvoice(context),
    await createSentInvoice(context, { templateId }),
  ];

  assert.deepEqual(
    invoices.map(({ snapshot }) => snapshot.template.layout),
    ["detailed", "compact"],
  );
});

test("a draft whose default template is deleted takes the next one", async () => {
  const { context, template } = await createAccountWithLogo();
  await saveTemplate(context, { name: "Marchés", layout: "compact" });
  const draft = await createDraft(context, "invoice", { templateId: template.id });

  await deleteTemplate(context, template.id);

  assert.equal((await issueDocument(context, draft)).snapshot.template.layout, "compact");
});

test("a draft prints a logo that is not uploaded yet", async () => {
  const { context } = await createAccountWithLogo();
  context.services.network.setOnline(false);

  assert.ok(await hasPrintedImage(context, await createDraft(context, "quote"), RED_IMAGE));
});

test("issuing uploads a pending logo, which another phone then prints", async () => {
  const { context } = await createAccountWithLogo();

  const invoice = await createSentInvoice(context);

  assert.ok(await hasPrintedImage(await openSecondPhone(context), invoice, RED_IMAGE));
});

test("refuses to issue while the logo that replaces another cannot be uploaded", async () => {
  const { context, template } = await createAccountWithLogo();
  await synchronizeAll(context);
  context.services.mediaStore.setError(new ServiceError("serverError"));
  await saveTemplate(context, {
    id: template.id,
    logo: await createPickedImage(context, BLUE_IMAGE),
  });

  await assert.rejects(createSentInvoice(context), { code: "logoNotUploaded" });
});

test("removes from the server a logo that no document uses", async () => {
  const { context, template } = await createAccountWithLogo();
  await synchronizeAll(context);

  await saveTemplate(context, { id: template.id, logo: null });
  await synchronizeAll(context);

  assert.equal(countServerImages(context), 0);
});

test("reprints identically after the client, business, VAT status and template change", async () => {
  const { context, template } = await createAccountWithLogo();
  const invoice = await createSentInvoice(context);
  const expectedHtml = await renderDocumentHtml(context, invoice.id);

  await saveContact(context, { id: invoice.contactId, name: "Renamed" });
  await updateBusiness(context, { ...VAT_BUSINESS, legalName: "Camille Durand", iban: "" });
  const logo = await createPickedImage(context, BLUE_IMAGE);
  await saveTemplate(context, {
    id: template.id,
    layout: "compact",
    accentHex: "#F2B705",
    footerText: "Merci",
    logo,
  });
  await synchronizeAll(context);

  assert.equal(await renderDocumentHtml(await openSecondPhone(context), invoice.id), expectedHtml);
});

for (const [text, expectedHex] of [
  [" 0b6477 ", "#0B6477"],
  ["#07a", "#0077AA"],
  ["bleu", null],
  ["#0B64", null],
  ["", null],
]) {
  test(`reads the colour "${text}" as ${expectedHex}`, () => {
    assert.equal(parseAccentHex(text), expectedHex);
  });
}

test("a first template made offline keeps the business details entered on another phone", async () => {
  const context = await createTestAccount();
  const secondPhone = await openSecondPhone(context);
  context.services.clock.setNow("2027-01-09T09:00:00Z");
  await updateBusiness(context, { phone: "06 39 98 12 34" });
  secondPhone.services.clock.setNow("2027-01-10T09:00:00Z");

  await saveTemplate(secondPhone, { name: "Études" });
  await synchronizeAll(context, secondPhone);

  assert.equal(listRows(secondPhone, "business")[0].phone, "06 39 98 12 34");
});
