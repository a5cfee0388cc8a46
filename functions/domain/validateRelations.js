import { dequal } from "dequal";

import {
  assertCreditable,
  assertCreditWithinInvoice,
  calculateUncreditedTotals,
} from "./creditNotes.js";
import { buildDeductions, calculateRemainingTotals, findLiveFinalInvoice } from "./deposits.js";
import { getDocumentKind, isIssued } from "./documentKind.js";
import { assertRule } from "./errors.js";
import { isAccepted, isCancelled } from "./status.js";

/** Returns `[quote, decision, quoteInvoices]`. */
function readQuote(reader, quoteId) {
  return Promise.all([
    reader.getRow("documents", quoteId),
    reader.getRow("quoteDecisions", quoteId),
    reader.findRows("documents", "sourceQuoteId", quoteId),
  ]);
}

/** Returns the accepted, not yet converted quote of `draft`, with its issued invoices. */
async function readOpenQuote(reader, draft) {
  const [quote, decision, quoteInvoices] = await readQuote(reader, draft.sourceQuoteId);
  assertRule(quote && isIssued(quote) && isAccepted(decision, quoteInvoices), "quoteNotAccepted");
  assertRule(quote.contactId === draft.contactId, "clientMismatch");
  const issuedInvoices = quoteInvoices.filter(isIssued);
  assertRule(!findLiveFinalInvoice(issuedInvoices), "quoteAlreadyConverted");
  return { quote, quoteInvoices, issuedDeductions: buildDeductions(issuedInvoices) };
}

async function validateDepositInvoice(reader, draft) {
  assertRule(draft.sourceQuoteId, "quoteNotAccepted");
  assertRule(draft.deductions.length === 0, "deductionsChanged");
  const { quote, issuedDeductions } = await readOpenQuote(reader, draft);
  const remaining = calculateRemainingTotals(quote, issuedDeductions);
  // Amounts excluding VAT stay comparable after the business starts charging VAT.
  assertRule(draft.totalExclTaxCents <= remaining.totalExclTaxCents, "depositExceedsQuote", {
    remainingCents: remaining.totalInclTaxCents,
  });
}

async function validateFinalInvoice(reader, draft) {
  const { quoteInvoices, issuedDeductions } = await readOpenQuote(reader, draft);
  assertRule(
    buildDeductions(quoteInvoices).every((deduction) => deduction.number),
    "depositStillDraft",
  );
  assertRule(dequal(draft.deductions, issuedDeductions), "deductionsChanged");
}

async function validateCreditNote(reader, draft) {
  const [invoice, creditNotes, quoteInvoices] = await Promise.all([
    reader.getRow("documents", draft.creditedInvoiceId),
    reader.findRows("documents", "creditedInvoiceId", draft.creditedInvoiceId),
    draft.sourceQuoteId ? reader.findRows("documents", "sourceQuoteId", draft.sourceQuoteId) : [],
  ]);
  assertCreditable(invoice, creditNotes, quoteInvoices);
  assertRule(
    invoice.contactId === draft.contactId && invoice.sourceQuoteId === draft.sourceQuoteId,
    "clientMismatch",
  );
  assertRule(invoice.vatTreatment === draft.vatTreatment, "vatTreatmentChanged");
  assertCreditWithinInvoice(draft, calculateUncreditedTotals(invoice, creditNotes));
}

async function validateRevision(reader, draft) {
  const [quote, decision, quoteInvoices] = await readQuote(reader, draft.revisedQuoteId);
  assertRule(
    draft.type === "quote" && quote?.type === "quote" && isIssued(quote),
    "quoteNotIssued",
  );
  assertRule(quote.contactId === draft.contactId, "clientMismatch");
  assertRule(!isAccepted(decision, quoteInvoices), "revisedQuoteAccepted");
}

/** A time entry is on at most one issued invoice that is not cancelled. */
async function validateBilledTime(reader, { timeEntryIds }) {
  const invoices = await reader.findRowsContaining("documents", "timeEntryIds", timeEntryIds);
  for (const invoice of invoices.filter(isIssued)) {
    const creditNotes = await reader.findRows("documents", "creditedInvoiceId", invoice.id);
    assertRule(isCancelled(invoice, creditNotes), "timeAlreadyInvoiced", {
      number: invoice.number,
    });
  }
}

/** Throws a `BusinessRuleError` when `draft` conflicts with the documents that it refers to. */
export async function validateRelations(reader, draft) {
  const kind = getDocumentKind(draft);
  if (kind === "depositInvoice") await validateDepositInvoice(reader, draft);
  else if (kind === "finalInvoice") await validateFinalInvoice(reader, draft);
  else if (kind === "creditNote") await validateCreditNote(reader, draft);
  else assertRule(draft.deductions.length === 0, "deductionsChanged");
  if (draft.revisedQuoteId) await validateRevision(reader, draft);
  if (draft.timeEntryIds) await validateBilledTime(reader, draft);
}
