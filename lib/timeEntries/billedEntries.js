import { isIssued } from "../../functions/domain/documentKind.js";
import { isCancelled } from "../../functions/domain/status.js";
import { createSelector } from "../store/createSelector.js";
import { selectLocalVersion } from "../sync/syncOps.js";

/** The id of the invoice line that bills the entries in `timeEntryIds`. */
export const TIME_LINE_ID = "time";

/**
 * Returns a Map from the id of each billed time entry to its draft or issued invoice. Entries store
 * no billing state, so deleting a draft or crediting an invoice in full frees them on every phone.
 */
const selectInvoicesByEntryId = createSelector(["documents"], (documents) => {
  const invoicesByEntryId = new Map();
  for (const invoice of documents.rows) {
    if (!invoice.timeEntryIds) continue;
    if (isCancelled(invoice, documents.findRows("creditedInvoiceId", invoice.id))) continue;
    for (const entryId of invoice.timeEntryIds) {
      // An offline phone can put an entry on a draft while another phone issues it.
      if (isIssued(invoice) || !invoicesByEntryId.has(entryId)) {
        invoicesByEntryId.set(entryId, invoice);
      }
    }
  }
  return invoicesByEntryId;
});

/** Returns the invoice that bills the entry `entryId`, or undefined. */
export function selectEntryInvoice(state, entryId) {
  return selectInvoicesByEntryId(state).get(entryId);
}

/** Returns the unbilled entries whose `field` ("missionId" or "taskId") equals `id`. */
export function selectUnbilledEntries(state, field, id) {
  const invoicesByEntryId = selectInvoicesByEntryId(state);
  return state.timeEntries.findRows(field, id).filter((entry) => !invoicesByEntryId.has(entry.id));
}

/**
 * Tells whether an entry of the cancelled `invoice` was edited, deleted or billed again after the
 * cancellation, in which case the invoice's time line no longer matches its entries.
 */
export function selectIsBilledTimeStale(state, invoice) {
  const creditNotes = state.documents.findRows("creditedInvoiceId", invoice.id).filter(isIssued);
  const isStale = (entryId) => {
    const entryVersion = selectLocalVersion(state, "timeEntries", entryId);
    return (
      selectInvoicesByEntryId(state).has(entryId) ||
      creditNotes.every(({ updatedAt }) => entryVersion > updatedAt)
    );
  };
  return (invoice.timeEntryIds ?? []).some(isStale);
}
