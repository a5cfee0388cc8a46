import { getYear } from "../../functions/domain/dates.js";
import { isIssued } from "../../functions/domain/documentKind.js";
import { isVatCharged } from "../../functions/domain/vatTreatment.js";
import { selectBusiness } from "../business/selectors.js";
import { createSelector } from "../store/createSelector.js";
import { applyChanges } from "../store/table.js";
import { selectVatDueDate, THRESHOLD_TABLES } from "./thresholds.js";

// The phone and the server both take a document's VAT treatment from `business.vatExempt`. When the
// ledger makes VAT due, the app clears that field and stores `vatDueDate`. That date tells the
// automatic switch from the user's own choice, and limits the switch to one per year.

/** Returns the date from which the app must switch the business to VAT, or null. */
export const selectPendingVatDueDate = createSelector(
  THRESHOLD_TABLES,
  (business, ledgerEntries, documents, today) => {
    const state = { business, ledgerEntries, documents };
    const { vatExempt, vatDueDate } = selectBusiness(state);
    const isOverridden = vatDueDate && getYear(vatDueDate) === getYear(today);
    return vatExempt && !isOverridden ? selectVatDueDate(state, getYear(today)) : null;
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

function selectVatFields(state, today) {
  const vatDueDate = selectPendingVatDueDate(state, today);
  if (vatDueDate) return { vatExempt: false, vatDueDate };
  return selectIsSwitchRevocable(state, today) ? { vatExempt: true, vatDueDate: null } : {};
}

/** Saves the Business with `fields` and with the VAT status that `transaction.state` then implies. */
export function writeVatStatus(transaction, fields = {}) {
  const row = { ...selectBusiness(transaction.state), ...fields };
  const state = applyChanges(transaction.state, [{ table: "business", id: row.id, row }]);
  return transaction.save("business", {
    ...row,
    ...selectVatFields(state, transaction.getToday()),
  });
}
