import assert from "node:assert/strict";
import { after, test } from "node:test";

import memoizeOne from "memoize-one";

import { createChromiumPrinter, launchChromium } from "../../../../dev/chromium.js";
import { DEMO_SIGNATURE } from "../../../../dev/demo/signature.js";
import { sendDocumentByEmail, sendPaymentReminder } from "../../../../lib/documents/mail.js";
import { renderDocumentPdf } from "../../../../lib/documents/pdf.js";
import { signQuote } from "../../../../lib/documents/quotes.js";
import { saveTemplate } from "../../../../lib/templates/commands.js";
import { LINE_LAYOUTS } from "../../../../lib/templates/schemas.js";
import { createTestAccount, VAT_BUSINESS } from "../../../support/accounts.js";
import {
  BANK_DETAILS,
  buildLine,
  createClient,
  createExampleFinalInvoice,
  createSentInvoice,
  createSentQuote,
  LONG_INVOICE_LINES,
  payInvoice,
} from "../../../support/billing.js";
import { extractPageTexts, readPdfInfo, readQrPayload } from "../../../support/pdf.js";

const SPECIAL_TEXT = 'Relevé <zone B> & cœur "test"';

const browser = await launchChromium();
after(() => browser.close());

async function printDocument(createDocument, { business, template } = {}) {
  const printer = createChromiumPrinter(browser);
  const context = await createTestAccount({ printer, business: { ...BANK_DETAILS, ...business } });
  await saveTemplate(context, { name: "Test", ...template });
  return (await renderDocumentPdf(context, (await createDocument(context)).id)).content;
}

function countOccurrences(pageTexts, text) {
  return pageTexts.join(" ").split(text).length - 1;
}

for (const layout of LINE_LAYOUTS) {
  const options = { business: VAT_BUSINESS, template: { layout } };
  const createLongInvoice = (context) => createSentInvoice(context, { lines: LONG_INVOICE_LINES });
  const readLongInvoice = memoizeOne(async () =>
    extractPageTexts(await printDocument(createLongInvoice, options)),
  );

  test(`${layout}: a short invoice is one A4 page`, async () => {
    const info = readPdfInfo(await printDocument(createExampleFinalInvoice, options));

    assert.match(info, /^Pages: +1$/m);
    assert.match(info, /^Page size:.*\(A4\)$/m);
  });

  test(`${layout}: each page of a long invoice has its number and n/N`, async () => {
    const pageTexts = await readLongInvoice();

    assert.ok(pageTexts.length > 2);
    pageTexts.forEach((text, index) => {
      assert.match(text, new RegExp(`F-2027-0001 Page ${index + 1}/${pageTexts.length}`));
    });
  });

  test(`${layout}: each page that has lines repeats the table header`, async () => {
    const pageTexts = (await readLongInvoice()).filter((text) => text.includes("Parcelle"));

    assert.ok(pageTexts.length > 1);
    for (const text of pageTexts) assert.match(text, /Désignation .*Total HT/);
  });

  test(`${layout}: a long invoice has each line and the totals once`, async () => {
    const pageTexts = await readLongInvoice();
    const titles = LONG_INVOICE_LINES.map(({ description }) => description.split("\n")[0]);

    assert.deepEqual(pageTexts.join(" ").match(/Parcelle P\d+/g), titles);
    assert.equal(countOccurrences(pageTexts, "apparents"), 17);
    assert.equal(countOccurrences(pageTexts, "Total TTC 8 190,00 €"), 1);
  });
}

test("prints markup characters and ligatures unchanged in every field", async () => {
  const texts = [];
  const createText = () => texts[texts.push(`${SPECIAL_TEXT} ${texts.length}.`) - 1];
  const createFields = (...names) => Object.fromEntries(names.map((name) => [name, createText()]));
  const createAddress = () => ({
    ...createFields("street", "city"),
    postcode: "69002",
    country: "FR",
  });

  async function createSignedQuote(context) {
    const contact = await createClient(context, {
      ...createFields("name", "company", "serviceCode"),
      address: createAddress(),
    });
    const quote = await createSentQuote(context, {
      ...createFields("notes", "purchaseOrder", "deliveryAddress"),
      contactId: contact.id,
      lines: [buildLine(100, createFields("description"))],
    });
    await signQuote(context, {
      quoteId: quote.id,
      signerName: createText(),
      signature: DEMO_SIGNATURE,
    });
    return quote;
  }

  const pageTexts = extractPageTexts(
    await printDocument(createSignedQuote, {
      business: {
        ...createFields(
          "legalName",
          "tradeName",
          "rcsCity",
          "insurance",
          "trainingNumber",
          "phone",
        ),
        address: createAddress(),
      },
      template: createFields("footerText"),
    }),
  );

  assert.deepEqual(
    texts.filter((text) => countOccurrences(pageTexts, text) !== 1),
    [],
  );
});

test("the QR code is a SEPA transfer of the total, with the number as reference", async () => {
  const payload = readQrPayload(await printDocument(createExampleFinalInvoice));

  assert.equal(
    payload,
    "BCD\n002\n1\nSCT\nAGRIFRPP\nCamille Martin\nFR7630006000011234567890189\nEUR1015.00\n\n\nF-2027-0002\n",
  );
});

/** Returns the PDF that `sendMessage` attaches for a 1,450.00 invoice of which `paidCents` is paid. */
async function printAttachment(sendMessage, paidCents) {
  const printer = createChromiumPrinter(browser);
  const context = await createTestAccount({ printer, business: BANK_DETAILS });
  const invoice = await createSentInvoice(context);
  await payInvoice(context, invoice, paidCents);
  await sendMessage(context, invoice.id);
  const { fileSystem, mailComposer } = context.services;
  return fileSystem.contentsByUri.get(mailComposer.composedMails[0].attachments[0]);
}

test("a reminder's PDF asks for the balance, in print and in its QR code", async () => {
  const pdfBytes = await printAttachment(sendPaymentReminder, 50000);

  assert.match(extractPageTexts(pdfBytes)[0], /Reste à payer au 08\/01\/2027 : 950,00 €/);
  assert.equal(readQrPayload(pdfBytes).split("\n")[7], "EUR950.00");
});

test("a paid invoice is e-mailed without a QR code", async () => {
  assert.equal(readQrPayload(await printAttachment(sendDocumentByEmail, 145000)), null);
});

test("the QR code holds without a BIC, with a long accented name and the largest total", async () => {
  const pdfBytes = await printDocument(
    (context) => createSentInvoice(context, { lines: [buildLine(9_999_999_999)] }),
    { business: { bic: "", legalName: "é".repeat(200) } },
  );

  assert.deepEqual(readQrPayload(pdfBytes).split("\n").slice(4, 8), [
    "",
    "é".repeat(70),
    "FR7630006000011234567890189",
    "EUR99999999.99",
  ]);
});
