import {
  buildDeductions,
  calculateDepositBases,
  findLiveFinalInvoice,
  hasLiveInvoice,
} from "../../functions/domain/deposits.js";
import { getDocumentKind, isIssued } from "../../functions/domain/documentKind.js";
import { assertRule, BusinessRuleError } from "../../functions/domain/errors.js";
import { calculateTotals } from "../../functions/domain/totals.js";
import { applyVatTreatment } from "../../functions/domain/vatTreatment.js";
import { sortDescending } from "../collections.js";
import { getFormatters } from "../i18n/formatters.js";
import { runTransaction } from "../store/transaction.js";
import {
  buildFlatRateLine,
  copyContent,
  copyOrderDetails,
  selectCurrentVatTreatment,
  writeDraft,
} from "./drafts.js";
import { selectDocumentStatus, selectIsQuoteAccepted } from "./summaries.js";

/** Returns an accepted quote that has no live final invoice, with the invoices made from it. */
function getOpenQuote(state, quoteId) {
  assertRule(selectIsQuoteAccepted(state, quoteId), "quoteNotAccepted");
  const quoteInvoices = state.documents.findRows("sourceQuoteId", quoteId);
  assertRule(!findLiveFinalInvoice(quoteInvoices), "quoteAlreadyConverted");
  return { quote: state.documents.get(quoteId), quoteInvoices };
}

/** An order usually follows the quote, so its number comes from the quote's latest invoice. */
export function selectPurchaseOrder({ documents }, quote) {
  const invoices = documents.findRows("sourceQuoteId", quote.id).filter((row) => row.purchaseOrder);
  return (sortDescending(invoices, (row) => row.updatedAt)[0] ?? quote).purchaseOrder;
}

function buildInvoiceFields(state, quote) {
  return {
    ...copyContent(quote),
    ...copyOrderDetails(quote),
    purchaseOrder: selectPurchaseOrder(state, quote),
    type: "invoice",
    sourceQuoteId: quote.id,
  };
}

/** Both phones derive the same id, so a quote converted on each still has one final invoice. */
export function getNextFinalInvoiceId(quoteId, quoteInvoices) {
  const finalInvoices = quoteInvoices.filter((row) => getDocumentKind(row) === "finalInvoice");
  return `${quoteId}-final-${finalInvoices.filter(isIssued).length + 1}`;
}

function writeDecision(transaction, quoteId, outcome) {
  const { state } = transaction;
  const date = transaction.getToday();
  const quote = state.documents.get(quoteId);
  assertRule(quote?.type === "quote" && isIssued(quote), "quoteNotIssued");
  assertRule(selectDocumentStatus(state, quote, date) !== "replaced", "quoteReplaced");
  const contact = state.contacts.get(quote.contactId);
  if (outcome === "rejected") {
    const quoteInvoices = state.documents.findRows("sourceQuoteId", quoteId);
    assertRule(!hasLiveInvoice(quoteInvoices), "quoteHasInvoices");
  } else if (contact) {
    // This automatic change must lose to an edit of the contact on another phone.
    transaction.save(
      "contacts",
      { id: contact.id, kind: "client" },
      { editedAt: contact.updatedAt },
    );
  }
  return transaction.save("quoteDecisions", { id: quoteId, outcome, date });
}

/** Records the client's `outcome`, "accepted" or "rejected". Accepting makes a prospect a client. */
export function decideQuote(context, { quoteId, outcome }) {
  return runTransaction(context, (transaction) => writeDecision(transaction, quoteId, outcome));
}

/** Accepts the quote. The signature is a create-only row, which no later decision can replace. */
export function signQuote(context, { quoteId, signerName, signature }) {
  return runTransaction(context, (transaction) => {
    const { date } = writeDecision(transaction, quoteId, "accepted");
    const id = transaction.createId();
    return transaction.save("quoteSignatures", { id, quoteId, date, signerName, signature });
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

export function createDepositDraft(context, { quoteId, depositPct, purchaseOrder }) {
  return runTransaction(context, (transaction) => {
    const lines = buildDepositLines(transaction.state, quoteId, depositPct);
    const quote = transaction.state.documents.get(quoteId);
    return writeDraft(transaction, {
      ...buildInvoiceFields(transaction.state, quote),
      ...(purchaseOrder !== undefined && { purchaseOrder }),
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
    return writeDraft(transaction, { ...buildInvoiceFields(transaction.state, quote), id });
  });
}
