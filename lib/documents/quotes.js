import {
  buildDeductions,
  calculateDepositBases,
  findLiveFinalInvoice,
} from "../../functions/domain/deposits.js";
import { getDocumentKind, isIssued } from "../../functions/domain/documentKind.js";
import { assertRule, BusinessRuleError } from "../../functions/domain/errors.js";
import { isReplaced } from "../../functions/domain/status.js";
import { calculateTotals } from "../../functions/domain/totals.js";
import { applyVatTreatment } from "../../functions/domain/vatTreatment.js";
import { getFormatters } from "../i18n/formatters.js";
import { runTransaction } from "../store/transaction.js";
import {
  buildFlatRateLine,
  copyContent,
  copyOrderDetails,
  selectCurrentVatTreatment,
  writeDraft,
} from "./drafts.js";

/** Returns an accepted quote that has no live final invoice, with the invoices made from it. */
function getOpenQuote(state, quoteId) {
  assertRule(state.quoteDecisions.get(quoteId)?.outcome === "accepted", "quoteNotAccepted");
  const quoteInvoices = state.documents.findRows("sourceQuoteId", quoteId);
  assertRule(!findLiveFinalInvoice(quoteInvoices), "quoteAlreadyConverted");
  return { quote: state.documents.get(quoteId), quoteInvoices };
}

function buildInvoiceFields(quote) {
  return {
    ...copyContent(quote),
    ...copyOrderDetails(quote),
    type: "invoice",
    sourceQuoteId: quote.id,
  };
}

/** Both phones derive the same id, so a quote converted on each still has one final invoice. */
export function getNextFinalInvoiceId(quoteId, quoteInvoices) {
  const finalInvoices = quoteInvoices.filter((row) => getDocumentKind(row) === "finalInvoice");
  return `${quoteId}-final-${finalInvoices.filter(isIssued).length + 1}`;
}

/**
 * Records the client's `outcome` ("accepted" or "rejected") and replaces any earlier decision,
 * signature included. Accepting turns a prospect into a client.
 */
export function decideQuote(context, { quoteId, outcome, signerName = null, signature = null }) {
  return runTransaction(context, (transaction) => {
    const { documents, contacts, quoteDecisions } = transaction.state;
    const quote = documents.get(quoteId);
    assertRule(quote?.type === "quote" && isIssued(quote), "quoteNotIssued");
    const revisions = documents.findRows("revisedQuoteId", quoteId);
    assertRule(!isReplaced(quoteDecisions.get(quoteId), revisions), "quoteReplaced");
    if (outcome !== "accepted") {
      assertRule(documents.findRows("sourceQuoteId", quoteId).length === 0, "quoteHasInvoices");
    } else if (contacts.get(quote.contactId)) {
      transaction.save("contacts", { id: quote.contactId, kind: "client" });
    }
    const date = transaction.getToday();
    return transaction.save("quoteDecisions", {
      id: quoteId,
      outcome,
      date,
      signerName,
      signature,
    });
  });
}

/** Returns the lines of a new deposit invoice on `quoteId`: one per VAT rate. */
function buildDepositLines(state, quoteId, depositPct) {
  const { quote, quoteInvoices } = getOpenQuote(state, quoteId);
  const quoteLines = applyVatTreatment(quote.lines, selectCurrentVatTreatment(state, quote));
  const deductions = buildDeductions(quoteInvoices);
  const bases = calculateDepositBases(calculateTotals(quoteLines), deductions, depositPct);
  const percentage = getFormatters("fr").formatPercentage(depositPct);
  const description = `Acompte de ${percentage} sur le devis ${quote.number}`;
  return bases.map((amount) => buildFlatRateLine(description, amount));
}

/** Returns the total of the deposit invoice that `depositPct` would give, or null if refused. */
export function selectDepositCents(state, quoteId, depositPct) {
  try {
    return calculateTotals(buildDepositLines(state, quoteId, depositPct)).totalInclTaxCents;
  } catch (error) {
    if (error instanceof BusinessRuleError) return null;
    throw error;
  }
}

export function createDepositDraft(context, { quoteId, depositPct }) {
  return runTransaction(context, (transaction) => {
    const lines = buildDepositLines(transaction.state, quoteId, depositPct);
    const quote = transaction.state.documents.get(quoteId);
    return writeDraft(transaction, {
      ...buildInvoiceFields(quote),
      isDeposit: true,
      lines,
      notes: "",
    });
  });
}

/** Creates the draft final invoice of an accepted quote. */
export function convertQuote(context, quoteId) {
  return runTransaction(context, (transaction) => {
    const { quote, quoteInvoices } = getOpenQuote(transaction.state, quoteId);
    const id = getNextFinalInvoiceId(quoteId, quoteInvoices);
    return writeDraft(transaction, { ...buildInvoiceFields(quote), id });
  });
}
