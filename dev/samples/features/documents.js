import { renderDocumentPdf } from "../../../lib/documents/pdf.js";
import { signQuote } from "../../../lib/documents/quotes.js";
import { storeImage } from "../../../lib/media/cache.js";
import { saveTemplate } from "../../../lib/templates/commands.js";
import { ACCENT_PRESETS } from "../../../lib/templates/schemas.js";
import { createTestAccount, VAT_BUSINESS } from "../../../tests/support/accounts.js";
import {
  BANK_DETAILS,
  buildLine,
  createClient,
  createSentInvoice,
  createSentQuote,
  issueDeposit,
  issueFinalInvoice,
  issuePartialCreditNote,
  LONG_INVOICE_LINES,
} from "../../../tests/support/billing.js";
import { drawPng } from "../../demo/png.js";
import { DEMO_SIGNATURE } from "../../demo/signature.js";

const BUSINESS = {
  ...BANK_DETAILS,
  tradeName: "Méridienne Cartographie",
  email: "camille@meridienne.example",
  phone: "06 39 98 12 34",
};

const VAT_LINES = [
  buildLine(50000, {
    qty: 2,
    description:
      "Cartographie des zones humides\nInventaire de terrain, sondages pédologiques et livraison des couches au format GeoPackage.",
  }),
  buildLine(2500, {
    qty: 25,
    unit: "item",
    vatRate: 10,
    discountPct: 20,
    description: "Tirage de l’atlas",
  }),
];

function drawLogo() {
  return drawPng(240, 240, (x, y) => {
    const radius = Math.hypot(x - 120, y - 120);
    const isNeedle = Math.abs(x + y - 240) < (80 - radius) / 2.5;
    return isNeedle || (radius > 96 && radius < 118) ? [11, 100, 119] : [255, 255, 255];
  });
}

async function createAccount(printer, business) {
  const context = await createTestAccount({ printer, business: { ...BUSINESS, ...business } });
  const contact = await createClient(context, {
    name: "Hélène Roussel",
    company: "Atelier Berthaud",
  });
  return { context, contactId: contact.id };
}

async function printDocuments(context, documentsByFileName) {
  const samples = {};
  for (const [fileName, { id }] of Object.entries(documentsByFileName)) {
    samples[fileName] = (await renderDocumentPdf(context, id)).content;
  }
  return samples;
}

async function buildExemptSamples(printer) {
  const { context, contactId } = await createAccount(printer);
  await saveTemplate(context, {
    name: "Méridienne",
    footerText: "Merci de votre confiance · meridienne.example",
    logo: { localUri: await storeImage(context, drawLogo().bytes) },
  });
  const quote = await createSentQuote(context, { contactId, depositPct: 30 });
  const unsignedSamples = await printDocuments(context, { "quote.pdf": quote });
  await signQuote(context, {
    quoteId: quote.id,
    signerName: "Hélène Roussel",
    signature: DEMO_SIGNATURE,
  });
  const deposit = await issueDeposit(context, quote, 30);
  const invoice = await issueFinalInvoice(context, quote);
  const amounts = [{ vatRate: 0, baseCents: 25000 }];
  return {
    ...unsignedSamples,
    ...(await printDocuments(context, {
      "signed-quote.pdf": quote,
      "deposit-invoice.pdf": deposit,
      "final-invoice.pdf": invoice,
      "credit-note.pdf": await issuePartialCreditNote(
        context,
        invoice,
        amounts,
        "Rapport de synthèse annulé",
      ),
    })),
  };
}

async function buildVatSamples(printer) {
  const { context, contactId } = await createAccount(printer, VAT_BUSINESS);

  async function issueInvoice(layout, accentHex, lines) {
    const { id: templateId } = await saveTemplate(context, { name: layout, layout, accentHex });
    return createSentInvoice(context, { contactId, templateId, lines, purchaseOrder: "BC-2041" });
  }

  return printDocuments(context, {
    "vat-invoice.pdf": await issueInvoice("detailed", ACCENT_PRESETS.yellow, VAT_LINES),
    "long-invoice.pdf": await issueInvoice("compact", ACCENT_PRESETS.blue, LONG_INVOICE_LINES),
  });
}

export async function buildSamples({ printer }) {
  return { ...(await buildExemptSamples(printer)), ...(await buildVatSamples(printer)) };
}
