import { getDocumentKind } from "../../functions/domain/documentKind.js";
import { getContactName } from "../../functions/domain/parties.js";

function getRowName(state, table, row) {
  if (table === "contacts") return getContactName(row);
  const ownName = row.title ?? row.name ?? row.legalName ?? row.invoiceNumber ?? row.period;
  const documentId = table === "quoteDecisions" ? row.id : (row.documentId ?? row.quoteId);
  const document = state.documents.get(documentId);
  const contact = state.contacts.get(row.contactId);
  return ownName ?? document?.number ?? (contact && getContactName(contact));
}

/** Returns what tells the user which row is meant: `{ table, documentKind, name, amountCents }`. */
export function describeRow(state, table, row) {
  return {
    table,
    documentKind: table === "documents" ? getDocumentKind(row) : null,
    name: getRowName(state, table, row) ?? null,
    amountCents: row.totalInclTaxCents ?? row.amountCents ?? null,
  };
}

/** Formats a result of `describeRow`, such as "Invoice · Atelier Berthaud · €1,450.00". */
export function formatSubject({ t, formatAmount }, { table, documentKind, name, amountCents }) {
  const kind = t(documentKind ? `documents.kinds.${documentKind}` : `sync.tables.${table}`);
  return [kind, name, amountCents && formatAmount(amountCents)].filter(Boolean).join(" · ");
}
