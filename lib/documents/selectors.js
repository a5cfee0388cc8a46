import { findLiveFinalInvoice } from "../../functions/domain/deposits.js";
import { sumField } from "../../functions/domain/money.js";
import { groupItems, sortAscending, sortDescending } from "../collections.js";
import { getContactSearchText } from "../contacts/selectors.js";
import { createMatcher } from "../search.js";
import { createSelector } from "../store/createSelector.js";
import { getReplacedId, getReplacementId } from "./replacements.js";
import { selectBalanceCents, selectDocumentStatus, STATUS_TABLES } from "./summaries.js";

const UNPAID_STATUSES = ["overdue", "partially_paid", "sent"];
const RECENT_CONTACT_COUNT = 3;

/** The status filters of each list. "unpaid" has a balance; "toInvoice" is not converted yet. */
export const STATUS_FILTERS = {
  quote: ["all", "sent", "toInvoice", "draft", "accepted", "rejected", "expired", "replaced"],
  invoice: ["all", "unpaid", "overdue", "draft", "sent", "partially_paid", "paid", "cancelled"],
};

/** Returns a Map from keys such as "invoice/overdue" to documents. */
const selectStatusGroups = createSelector(
  STATUS_TABLES,
  (documents, quoteDecisions, payments, today) => {
    const tables = { documents, quoteDecisions, payments };
    return groupItems(
      documents.rows,
      (document) => `${document.type}/${selectDocumentStatus(tables, document, today)}`,
    );
  },
);

function selectByStatus(state, type, status, today) {
  if (status === "all") return state.documents.findRows("type", type);
  if (status === "toInvoice") {
    return selectByStatus(state, type, "accepted", today).filter(
      (quote) => !selectFinalInvoice(state, quote.id),
    );
  }
  if (status !== "unpaid") return selectStatusGroups(state, today).get(`${type}/${status}`) ?? [];
  return UNPAID_STATUSES.flatMap((name) => selectByStatus(state, type, name, today)).filter(
    (document) => !document.creditedInvoiceId,
  );
}

/** Drafts sort first. An issued document's `updatedAt` is the instant at which it was numbered. */
function getListSortKey(document) {
  return document.number ? document.updatedAt : `draft ${document.updatedAt}`;
}

/** Returns `documents` in list order: drafts, then the most recently issued. */
export function sortDocuments(documents) {
  return sortDescending(documents, getListSortKey);
}

/** Returns the documents of `type` that pass the `status` filter and match `query`. */
export function selectDocumentList(state, type, status, query, today) {
  const documents = selectByStatus(state, type, status, today);
  if (query.trim() === "") return sortDocuments(documents);
  const isMatch = createMatcher(query);
  return sortDocuments(
    documents.filter(({ number = "", contactId }) => {
      const contact = state.contacts.get(contactId);
      return isMatch(`${number.toLowerCase()} ${contact ? getContactSearchText(contact) : ""}`);
    }),
  );
}

/** Returns the count and total of the quotes that await the client's decision. */
export function selectPendingQuoteTotals(state, today) {
  const quotes = selectByStatus(state, "quote", "sent", today);
  return { count: quotes.length, totalCents: sumField(quotes, "totalInclTaxCents") };
}

/** Returns the invoices with a balance, the earliest due first. */
export function selectUnpaidInvoices(state, today) {
  return sortAscending(selectByStatus(state, "invoice", "unpaid", today), (row) => row.dueDate);
}

export function selectUnpaidTotals(state, today) {
  const totals = { count: 0, totalCents: 0, overdueCount: 0, overdueCents: 0 };
  for (const invoice of selectByStatus(state, "invoice", "unpaid", today)) {
    const balanceCents = selectBalanceCents(state, invoice);
    totals.count += 1;
    totals.totalCents += balanceCents;
    if (selectDocumentStatus(state, invoice, today) === "overdue") {
      totals.overdueCount += 1;
      totals.overdueCents += balanceCents;
    }
  }
  return totals;
}

/** Returns the draft or issued final invoice of `quoteId` that is not cancelled, or undefined. */
export function selectFinalInvoice(state, quoteId) {
  return findLiveFinalInvoice(state.documents.findRows("sourceQuoteId", quoteId));
}

/** Returns the accepted quotes that are not converted yet, the most recent first. */
export function selectQuotesToInvoice(state, today) {
  return sortDocuments(selectByStatus(state, "quote", "toInvoice", today));
}

/** Returns the quote, invoices, credit notes and replacement that belong with `document`. */
export function selectRelatedDocuments({ documents }, document) {
  const quoteId = document.sourceQuoteId ?? document.id;
  const related = new Set([
    documents.get(quoteId),
    documents.get(document.creditedInvoiceId),
    documents.get(getReplacedId(document.id)),
    documents.get(getReplacementId(document.id)),
    ...documents.findRows("sourceQuoteId", quoteId),
    ...documents.findRows("creditedInvoiceId", document.id),
  ]);
  return sortDocuments([...related].filter((row) => row && row.id !== document.id));
}

/** Returns the contacts most recently created, edited or used in a document. */
export const selectRecentContacts = createSelector(
  ["contacts", "documents"],
  (contacts, documents) => {
    const getLastUse = (contact) =>
      documents
        .findRows("contactId", contact.id)
        .reduce(
          (latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest),
          contact.updatedAt,
        );
    const liveContacts = contacts.rows.filter((contact) => !contact.deletedAt);
    return sortDescending(liveContacts, getLastUse).slice(0, RECENT_CONTACT_COUNT);
  },
);
