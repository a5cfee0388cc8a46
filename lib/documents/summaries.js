import { getDocumentKind, isIssued } from "../../functions/domain/documentKind.js";
import { sumField } from "../../functions/domain/money.js";
import { getContactName, isFrenchPublicBody } from "../../functions/domain/parties.js";
import {
  calculateBalanceCents,
  getDocumentStatus,
  isAccepted,
  isCancelled,
} from "../../functions/domain/status.js";
import { calculateDocumentTotals } from "../../functions/domain/totals.js";
import { selectCurrentDeductions } from "./drafts.js";

/** The tables that a document's status depends on. */
export const STATUS_TABLES = ["documents", "quoteDecisions", "payments"];

export function selectDocumentStatus({ documents, quoteDecisions, payments }, document, today) {
  if (document.type === "quote") {
    return getDocumentStatus(document, {
      decision: quoteDecisions.get(document.id),
      quoteInvoices: documents.findRows("sourceQuoteId", document.id),
      revisions: documents.findRows("revisedQuoteId", document.id),
      today,
    });
  }
  return getDocumentStatus(document, {
    payments: payments.findRows("documentId", document.id),
    creditNotes: documents.findRows("creditedInvoiceId", document.id),
    today,
  });
}

export function selectIsQuoteAccepted({ documents, quoteDecisions }, quoteId) {
  return isAccepted(quoteDecisions.get(quoteId), documents.findRows("sourceQuoteId", quoteId));
}

export function selectIsCancelled({ documents }, invoice) {
  return isCancelled(invoice, documents.findRows("creditedInvoiceId", invoice.id));
}

export function selectBalanceCents({ documents, payments }, invoice) {
  return calculateBalanceCents(
    invoice,
    payments.findRows("documentId", invoice.id),
    documents.findRows("creditedInvoiceId", invoice.id),
  );
}

/** Tells whether `document` is an issued invoice that can receive payments. */
export function isPayable(document) {
  return document.type === "invoice" && isIssued(document) && !document.creditedInvoiceId;
}

/** A French public body receives issued invoices and credit notes only through Chorus Pro. */
export function requiresChorusPro({ type, snapshot }) {
  return type === "invoice" && Boolean(snapshot) && isFrenchPublicBody(snapshot.client);
}

/** The stored total of a draft final invoice lags when one of its deposits changes. */
function selectTotalCents(state, document) {
  if (isIssued(document) || !document.sourceQuoteId) return document.totalInclTaxCents;
  const deductions = selectCurrentDeductions(state, document);
  return calculateDocumentTotals({ ...document, deductions }).totalInclTaxCents;
}

/** Returns a document with what lists and headers show about it, or undefined. */
export function selectDocumentSummary(state, documentId, today) {
  const document = state.documents.get(documentId);
  if (!document) return undefined;
  const client = document.snapshot?.client ?? state.contacts.get(document.contactId);
  return {
    document,
    kind: getDocumentKind(document),
    status: selectDocumentStatus(state, document, today),
    clientName: client ? getContactName(client) : "",
    totalCents: selectTotalCents(state, document),
    paidCents: sumField(state.payments.findRows("documentId", documentId), "amountCents"),
    balanceCents: isPayable(document) ? selectBalanceCents(state, document) : 0,
  };
}
