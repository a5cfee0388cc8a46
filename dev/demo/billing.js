import { addCalendarDays, countDaysBetween, getYear } from "../../functions/domain/dates.js";
import { buildDeductions } from "../../functions/domain/deposits.js";
import { numberDraft } from "../../functions/domain/issuing.js";
import { applyPercentage } from "../../functions/domain/money.js";
import { getCounterId } from "../../functions/domain/numbering.js";
import { getContactName } from "../../functions/domain/parties.js";
import { calculateDocumentTotals } from "../../functions/domain/totals.js";
import { sortAscending } from "../../lib/collections.js";
import { buildEmptyDraft, buildFlatRateLine } from "../../lib/documents/drafts.js";
import { OPERATION_LABELS } from "../../lib/export/document/labels.js";
import { DEMO_SIGNATURE } from "./signature.js";

const DEPOSIT_PCT = 30;

const CATALOG = [
  { description: "Relevé de terrain au GPS différentiel", unit: "day", unitPriceCents: 40000 },
  { description: "Cartographie des zones humides", unit: "day", unitPriceCents: 42000 },
  { description: "Numérisation du réseau d’eau potable", unit: "day", unitPriceCents: 38000 },
  { description: "Rapport de synthèse et atlas", unit: "flatRate", unitPriceCents: 25000 },
  { description: "Formation QGIS sur site", unit: "day", unitPriceCents: 55000 },
  { description: "Réunion de restitution", unit: "hour", unitPriceCents: 6500 },
];

function createBillingWriter(generator) {
  const { addRow, createId, rowsByTable } = generator;
  const [business] = rowsByTable.business;
  const countersById = new Map();

  function buildDraft(contact, date, fields) {
    const createdAt = `${date}T00:00:00.000Z`;
    const draft = {
      ...buildEmptyDraft(business),
      id: createId(),
      contactId: contact.id,
      vatTreatment: "exempt",
      createdAt,
      updatedAt: createdAt,
      ...fields,
    };
    return { ...draft, ...calculateDocumentTotals(draft) };
  }

  return {
    countersById,
    addDraft: (contact, date, fields) => addRow("documents", buildDraft(contact, date, fields)),

    addIssuedDocument(contact, issueDate, { sourceQuote, creditedInvoice, ...fields }) {
      const draft = buildDraft(contact, issueDate, {
        ...fields,
        sourceQuoteId: sourceQuote?.id ?? null,
        creditedInvoiceId: creditedInvoice?.id ?? null,
      });
      const previousCounter = countersById.get(getCounterId(draft.type, getYear(issueDate)));
      const sources = { business, contact, sourceQuote, creditedInvoice, issueDate };
      const { document, counter } = numberDraft(draft, sources, previousCounter, draft.createdAt);
      countersById.set(counter.id, counter);
      return addRow("documents", document);
    },

    addFullPayment(invoice, date) {
      const amountCents = invoice.totalInclTaxCents;
      const recordedAt = `${date}T00:00:00.000Z`;
      const method = invoice.snapshot.client.category === "consumer" ? "cheque" : "transfer";
      const payment = addRow("payments", {
        kind: "receipt",
        documentId: invoice.id,
        amountCents,
        date,
        method,
        recordedAt,
        updatedAt: recordedAt,
      });
      addRow("ledgerEntries", {
        ...payment,
        paymentId: payment.id,
        contactId: invoice.contactId,
        clientName: getContactName(invoice.snapshot.client),
        nature: OPERATION_LABELS.services,
        invoiceNumber: invoice.number,
        amountExclTaxCents: amountCents,
        vatCents: 0,
      });
    },
  };
}

function buildLines({ createId, getInteger }) {
  const firstIndex = getInteger(0, CATALOG.length - 2);
  return CATALOG.slice(firstIndex, firstIndex + 2).map((item) => ({
    ...item,
    id: createId(),
    qty: item.unit === "flatRate" ? 1 : getInteger(2, 5) / 2,
    vatRate: 0,
    discountPct: 0,
  }));
}

/** Returns the `[dayOffset, run(date)]` steps of one job. `recency` is 0 for the latest job. */
function planJob(generator, writer, contact, recency) {
  const lines = buildLines(generator);
  const depositPct = recency % 3 === 0 ? DEPOSIT_PCT : null;
  const invoices = [];
  let quote;

  function issueQuote(date) {
    quote = writer.addIssuedDocument(contact, date, { type: "quote", lines, depositPct });
  }

  function issueInvoice(date, fields) {
    invoices.push(
      writer.addIssuedDocument(contact, date, { type: "invoice", sourceQuote: quote, ...fields }),
    );
  }

  function issueDeposit(date) {
    const description = `Acompte de ${DEPOSIT_PCT} % sur le devis ${quote.number}`;
    const unitPriceCents = applyPercentage(quote.totalExclTaxCents, DEPOSIT_PCT);
    issueInvoice(date, {
      isDeposit: true,
      lines: [{ ...lines[0], description, qty: 1, unit: "flatRate", unitPriceCents }],
    });
  }

  function issueCreditNote(date) {
    const line = buildFlatRateLine("Geste commercial", { vatRate: 0, baseCents: 6000 });
    issueInvoice(date, { creditedInvoice: invoices.at(-1), lines: [line] });
  }

  function addReminder(date) {
    const { id: documentId, contactId, dueDate, totalInclTaxCents } = invoices.at(-1);
    generator.addRow("paymentReminders", {
      documentId,
      contactId,
      date,
      balanceCents: totalInclTaxCents,
      daysLate: countDaysBetween(dueDate, date),
    });
  }

  function addSignature(date) {
    const fields = { signerName: contact.name, signature: DEMO_SIGNATURE };
    generator.addRow("quoteSignatures", {
      ...fields,
      id: `${quote.id}-signature`,
      quoteId: quote.id,
      date,
    });
  }

  const recordDecision = (outcome) => (date) =>
    generator.addRow("quoteDecisions", { id: quote.id, outcome, date });
  const payLastInvoice = (date) => writer.addFullPayment(invoices.at(-1), date);

  const isUnanswered = recency < 2 || recency % 13 === 0;
  if (isUnanswered) return [[0, issueQuote]];
  if (recency % 9 === 0)
    return [
      [0, issueQuote],
      [8, recordDecision("rejected")],
    ];
  const isLate = recency === 7;
  return [
    [0, issueQuote],
    [4, recordDecision("accepted")],
    ...(recency === 2 ? [[4, addSignature]] : []),
    ...(depositPct
      ? [
          [5, issueDeposit],
          [12, payLastInvoice],
        ]
      : []),
    [28, (date) => issueInvoice(date, { lines, deductions: buildDeductions(invoices) })],
    isLate ? [66, addReminder] : [46, payLastInvoice],
    ...(recency % 50 === 5 ? [[55, issueCreditNote]] : []),
  ];
}

/** Adds evenly spaced jobs, each followed from its quote up to today, and one draft. */
export function addBilling(generator) {
  const { today, dayCount, jobCount, pickItem, rowsByTable } = generator;
  const writer = createBillingWriter(generator);
  const clients = rowsByTable.contacts.filter((contact) => contact.kind === "client");
  const steps = Array.from({ length: jobCount }, (_, recency) => {
    const startOffset = -2 - Math.floor((recency * dayCount) / jobCount);
    return planJob(generator, writer, pickItem(clients), recency).map(([dayOffset, run]) => ({
      date: addCalendarDays(today, startOffset + dayOffset),
      run,
    }));
  }).flat();

  for (const { date, run } of sortAscending(steps, (step) => step.date)) {
    if (date <= today) run(date);
  }
  writer.addDraft(pickItem(clients), today, { type: "quote", lines: buildLines(generator) });
  writer.countersById.forEach((counter) => generator.addRow("counters", counter));
}
