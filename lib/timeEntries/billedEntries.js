import { isCancelled } from "../../functions/domain/status.js";
import { createSelector } from "../store/createSelector.js";

/**
 * Returns a Map from the id of each billed time entry to its draft or issued invoice. Entries store
 * no billing state, so deleting a draft or crediting an invoice in full frees them on every phone.
 */
export const selectInvoicesByEntryId = createSelector(["documents"], (documents) => {
  const invoicesByEntryId = new Map();
  for (const invoice of documents.rows) {
    if (!invoice.timeEntryIds || invoice.creditedInvoiceId) continue;
    if (isCancelled(invoice, documents.findRows("creditedInvoiceId", invoice.id))) continue;
    for (const entryId of invoice.timeEntryIds) invoicesByEntryId.set(entryId, invoice);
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
