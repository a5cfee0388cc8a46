import { createSelector } from "../store/createSelector.js";
import { isPayable, selectBalanceCents } from "./summaries.js";

/** Returns the invoices that await the reversal of a payment, or a refund. */
export const selectOverpaidInvoices = createSelector(
  ["documents", "payments"],
  (documents, payments) =>
    documents
      .findRows("type", "invoice")
      .filter(
        (invoice) => isPayable(invoice) && selectBalanceCents({ documents, payments }, invoice) < 0,
      ),
);
