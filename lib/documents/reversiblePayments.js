import { selectInvoicePayments, selectReversal } from "../payments/selectors.js";

/** Returns the receipts and refunds of `invoiceId` that have not been reversed. */
export function selectReversiblePayments(state, invoiceId) {
  return selectInvoicePayments(state, invoiceId).filter(
    ({ id, kind }) => kind !== "reversal" && !selectReversal(state, id),
  );
}
