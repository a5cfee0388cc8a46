import { findLiveFinalInvoice } from "../../functions/domain/deposits.js";
import { getDocumentKind, isIssued } from "../../functions/domain/documentKind.js";
import { assertRule } from "../../functions/domain/errors.js";
import { runTransaction } from "../store/transaction.js";
import { selectIsBilledTimeStale } from "../timeEntries/billedEntries.js";
import { copyContent, copyOrderDetails, writeDraft } from "./drafts.js";
import { getNextFinalInvoiceId } from "./quotes.js";
import { selectIsCancelled, selectIsQuoteAccepted } from "./summaries.js";

const REPLACEMENT_SUFFIX = "-r";

/** Both phones derive the same id, so a document has one replacement. */
export function getReplacementId(documentId) {
  return `${documentId}${REPLACEMENT_SUFFIX}`;
}

/** Returns the id of the document that `documentId` replaces, or null. */
export function getReplacedId(documentId) {
  if (!documentId.endsWith(REPLACEMENT_SUFFIX)) return null;
  return documentId.slice(0, -REPLACEMENT_SUFFIX.length);
}

function copyForReplacement(document) {
  const { type, depositPct } = document;
  return { ...copyContent(document), ...copyOrderDetails(document), type, depositPct };
}

/** Returns the revision of `quoteId`, created as a draft if there is none. */
export function reviseQuote(context, quoteId) {
  return runTransaction(context, (transaction) => {
    const { documents } = transaction.state;
    const quote = documents.get(quoteId);
    assertRule(quote?.type === "quote" && isIssued(quote), "quoteNotIssued");
    assertRule(!selectIsQuoteAccepted(transaction.state, quoteId), "revisedQuoteAccepted");
    const id = getReplacementId(quoteId);
    return (
      documents.get(id) ??
      writeDraft(transaction, { ...copyForReplacement(quote), id, revisedQuoteId: quoteId })
    );
  });
}

/** Returns the id that a new copy of the cancelled `invoice` takes, or null if it cannot have one. */
export function selectReissueId(state, invoice) {
  if (!selectIsCancelled(state, invoice) || selectIsBilledTimeStale(state, invoice)) return null;
  const { documents } = state;
  const { sourceQuoteId } = invoice;
  const quoteInvoices = sourceQuoteId ? documents.findRows("sourceQuoteId", sourceQuoteId) : [];
  if (getDocumentKind(invoice) === "finalInvoice") {
    if (findLiveFinalInvoice(quoteInvoices)) return null;
    return getNextFinalInvoiceId(sourceQuoteId, quoteInvoices);
  }
  const id = getReplacementId(invoice.id);
  return documents.get(id) || findLiveFinalInvoice(quoteInvoices.filter(isIssued)) ? null : id;
}

/** Creates the draft that replaces a cancelled invoice, with its quote, mission and billed time. */
export function reissueInvoice(context, invoiceId) {
  return runTransaction(context, (transaction) => {
    const invoice = transaction.state.documents.get(invoiceId);
    const id = invoice && selectReissueId(transaction.state, invoice);
    assertRule(id, "invoiceNotReissuable");
    const { sourceQuoteId, isDeposit, missionId, timeEntryIds } = invoice;
    return writeDraft(transaction, {
      ...copyForReplacement(invoice),
      id,
      sourceQuoteId,
      isDeposit,
      missionId,
      timeEntryIds,
    });
  });
}
