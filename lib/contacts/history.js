import { isIssued } from "../../functions/domain/documentKind.js";
import { sumField } from "../../functions/domain/money.js";
import { sortDescending } from "../collections.js";
import { isPayable, selectBalanceCents } from "../documents/summaries.js";

/** Returns a contact's amounts including VAT. An overpaid invoice does not offset an unpaid one. */
export function selectContactTotals(state, contactId, today) {
  const invoices = state.documents
    .findRows("contactId", contactId)
    .filter((document) => document.type === "invoice" && isIssued(document));
  let unpaidCents = 0;
  let overdueCents = 0;
  for (const invoice of invoices.filter(isPayable)) {
    const balanceCents = Math.max(0, selectBalanceCents(state, invoice));
    unpaidCents += balanceCents;
    if (invoice.dueDate < today) overdueCents += balanceCents;
  }
  return { invoicedCents: sumField(invoices, "totalInclTaxCents"), unpaidCents, overdueCents };
}

export function isPaymentReminder(historyRow) {
  return "daysLate" in historyRow;
}

function getHistorySortKey(row) {
  const date = isPaymentReminder(row) ? row.date : row.issueDate;
  return `${date ?? "draft"} ${row.updatedAt}`;
}

/** Returns a contact's documents and payment reminders: drafts, then the most recent first. */
export function selectContactHistory({ documents, paymentReminders }, contactId) {
  const rows = [documents, paymentReminders].flatMap((table) =>
    table.findRows("contactId", contactId),
  );
  return sortDescending(rows, getHistorySortKey);
}
