import { getYear } from "../../functions/domain/dates.js";
import { isIssued } from "../../functions/domain/documentKind.js";
import { isVatCharged } from "../../functions/domain/vatTreatment.js";
import { selectBusiness } from "../business/selectors.js";
import { createSelector } from "../store/createSelector.js";
import { applyChanges } from "../store/table.js";
import { selectVatDueDate, selectVatStartDate, THRESHOLD_TABLES } from "./thresholds.js";

// The phone and the server both take a document's VAT treatment from `business.vatExempt`. When the
// ledger makes VAT due, the app clears that field and stores `vatDueDate`. That date tells the
// automatic switch from the user's own choice, and limits it to one while VAT stays due.

/** Returns the date from which the app must switch the business to VAT, or null. */
export const selectPendingVatDueDate = createSelector(
  THRESHOLD_TABLES,
  (business, ledgerEntries, documents, today) => {
    const state = { business, ledgerEntries, documents };
    const { vatExempt, vatDueDate } = selectBusiness(state);
    const startDate = vatExempt && selectVatStartDate(state, getYear(today));
    if (!startDate) return null;
    const isOverridden = vatDueDate && getYear(vatDueDate) >= getYear(startDate);
    return isOverridden ? null : selectVatDueDate(state, getYear(today));
  },
);

/** Tells whether the cause of an automatic switch is gone before any invoice has charged VAT. */
function selectIsSwitchRevocable(state, today) {
  const { vatDueDate } = selectBusiness(state);
  const hasChargedVat = (invoice) =>
    isIssued(invoice) && invoice.issueDate >= vatDueDate && isVatCharged(invoice.vatTreatment);
  return (
    Boolean(vatDueDate) &&
    [vatDueDate, today].every((date) => !selectVatDueDate(state, getYear(date))) &&
    !state.documents.findRows("type", "invoice").some(hasChargedVat)
  );
}

/**
 * Returns the VAT fields of the Business that the `{ table, id, row }` `changes` of `transaction`
 * alter. An earlier mismatch is left alone: this phone may only lack another phone's entries.
 */
export function deriveVatFields(transaction, changes) {
  const today = transaction.getToday();
  const nextState = applyChanges(transaction.state, changes);
  const selectIfNew = (selector) =>
    !selector(transaction.state, today) && selector(nextState, today);
  const vatDueDate = selectIfNew(selectPendingVatDueDate);
  if (vatDueDate) return { vatExempt: false, vatDueDate };
  return selectIfNew(selectIsSwitchRevocable) ? { vatExempt: true, vatDueDate: null } : {};
}

/**
 * Saves `vatFields` as the version right after the current Business, so that an edit made on another
 * phone wins the conflict. The ledger then yields the same switch, or the same alert, again.
 */
export function writeVatFields(transaction, vatFields) {
  const { id, updatedAt } = selectBusiness(transaction.state);
  return transaction.save("business", { ...vatFields, id }, { editedAt: updatedAt });
}
