import { randomUUID } from "node:crypto";

import { selectToday } from "../../lib/business/selectors.js";
import { saveContact } from "../../lib/contacts/commands.js";
import {
  createCreditNoteDraft,
  createItemizedCreditNoteDraft,
} from "../../lib/documents/creditNotes.js";
import { saveDraft } from "../../lib/documents/drafts.js";
import { issueDocument } from "../../lib/documents/issue.js";
import { convertQuote, createDepositDraft, decideQuote } from "../../lib/documents/quotes.js";
import { selectDocumentSummary } from "../../lib/documents/summaries.js";
import { recordPayment } from "../../lib/payments/commands.js";

/** `vatRate` applies only when the business charges VAT. */
export function buildLine(unitPriceCents, fields) {
  return {
    id: randomUUID(),
    description: "Relevé de terrain",
    qty: 1,
    unit: "day",
    unitPriceCents,
    vatRate: 20,
    discountPct: 0,
    ...fields,
  };
}

/** 3 × 400 and 1 × 250: 1,450.00 excluding VAT. */
export const EXAMPLE_LINES = [
  buildLine(40000, { qty: 3 }),
  buildLine(25000, { description: "Rapport de synthèse", unit: "flatRate" }),
];

const LONG_DESCRIPTION =
  "Levé des limites, des bornes et des réseaux apparents, rattaché au système légal et contrôlé sur deux points connus. ".repeat(
    20,
  );

/** 60 lines, named "Parcelle P001" to "Parcelle P060". The 18th has 2,000 characters. */
export const LONG_INVOICE_LINES = Array.from({ length: 60 }, (_, index) => {
  const title = `Parcelle P${String(index + 1).padStart(3, "0")}`;
  const description = index === 17 ? `${title}\n${LONG_DESCRIPTION}`.slice(0, 2000) : title;
  return buildLine(6500, { description, qty: 1 + (index % 4) / 2, unit: "hour" });
});

export const BANK_DETAILS = { iban: "FR7630006000011234567890189", bic: "AGRIFRPP" };

export function getToday({ store, services }) {
  return selectToday(store.getState(), services.clock.getNow());
}

export function getSummary(context, document) {
  return selectDocumentSummary(context.store.getState(), document.id, getToday(context));
}

export function createClient(context, fields) {
  return saveContact(context, {
    name: "Atelier Berthaud",
    address: { street: "4 quai Perrière", postcode: "38000", city: "Grenoble", country: "FR" },
    companyId: "356000000",
    ...fields,
  });
}

/** Creates a draft of `type`, with `EXAMPLE_LINES` and a new client unless `fields` has its own. */
export async function createDraft(context, type, fields = {}) {
  const contactId = fields.contactId ?? (await createClient(context)).id;
  return saveDraft(context, { type, contactId, lines: EXAMPLE_LINES, ...fields });
}

export async function createSentQuote(context, fields) {
  return issueDocument(context, await createDraft(context, "quote", fields));
}

export async function createAcceptedQuote(context, fields) {
  const quote = await createSentQuote(context, fields);
  await decideQuote(context, { quoteId: quote.id, outcome: "accepted" });
  return quote;
}

export async function createSentInvoice(context, fields) {
  return issueDocument(context, await createDraft(context, "invoice", fields));
}

export async function issueDeposit(context, quote, depositPct) {
  return issueDocument(
    context,
    await createDepositDraft(context, { quoteId: quote.id, depositPct }),
  );
}

export async function issueFinalInvoice(context, quote) {
  return issueDocument(context, await convertQuote(context, quote.id));
}

/** Returns the 1,015.00 final invoice of the example quote, after its unpaid 30 % deposit. */
export async function createExampleFinalInvoice(context) {
  const quote = await createAcceptedQuote(context);
  await issueDeposit(context, quote, 30);
  return issueFinalInvoice(context, quote);
}

export async function issueCreditNote(context, invoice, lines) {
  const { id } = await createItemizedCreditNoteDraft(context, { invoiceId: invoice.id });
  return issueDocument(context, await saveDraft(context, { id, lines }));
}

/** Credits `{ vatRate, baseCents }` amounts, as the credit note sheet does. */
export async function issuePartialCreditNote(context, invoice, amounts, reason) {
  const draft = await createCreditNoteDraft(context, { invoiceId: invoice.id, amounts, reason });
  return issueDocument(context, draft);
}

export async function issueFullCreditNote(context, invoice) {
  return issueDocument(context, await createCreditNoteDraft(context, { invoiceId: invoice.id }));
}

export function payInvoice(context, invoice, amountCents, fields) {
  return recordPayment(context, {
    documentId: invoice.id,
    amountCents,
    date: getToday(context),
    method: "transfer",
    ...fields,
  });
}
