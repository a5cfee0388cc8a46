import { assertRule } from "../../functions/domain/errors.js";
import { selectBusiness } from "../business/selectors.js";
import { runTransaction } from "../store/transaction.js";
import { insertRate, proposeRates } from "./contributionRates.js";
import { findEarliest } from "./periods.js";
import { selectFirstEntryMonth } from "./selectors.js";
import { deriveVatFields, selectPendingVatDueDate, writeVatFields } from "./vatStatus.js";

// The limit of `contributionRates` in firestore.rules.
const MAX_RATE_COUNT = 240;

/** Starts the first rate at the oldest entry, so that replacing it later spares earlier estimates. */
function selectAnchoredRates(state) {
  const [first, ...others] = selectBusiness(state).contributionRates;
  const startMonth = findEarliest(first.startMonth, selectFirstEntryMonth(state));
  return [{ ...first, startMonth }, ...others];
}

function validateRateCount({ length }) {
  assertRule(length > 0, "contributionRateRequired");
  assertRule(length <= MAX_RATE_COUNT, "tooManyContributionRates", { max: MAX_RATE_COUNT });
}

function updateRates(context, getRates) {
  return runTransaction(context, (transaction) => {
    const contributionRates = getRates(transaction.state);
    validateRateCount(contributionRates);
    return transaction.save("business", { id: context.uid, contributionRates });
  });
}

/** Applies `rate` from `startMonth` until the next scheduled rate. */
export function setContributionRate(context, { startMonth, rate }) {
  return updateRates(context, (state) =>
    insertRate(selectAnchoredRates(state), { startMonth, rate }),
  );
}

export function removeContributionRate(context, startMonth) {
  return updateRates(context, (state) =>
    selectBusiness(state).contributionRates.filter((item) => item.startMonth !== startMonth),
  );
}

/** Saves Business `fields` that the thresholds depend on, with the VAT status that they imply. */
function writeThresholdFields(transaction, fields) {
  const row = { ...selectBusiness(transaction.state), ...fields };
  const vatFields = deriveVatFields(transaction, [{ table: "business", id: row.id, row }]);
  return transaction.save("business", { ...row, ...vatFields });
}

/** Saves the values of `profileSchema`, and replaces every rate from `startMonth` by the proposal. */
export function applyContributionProfile(context, { startMonth, ...profile }) {
  const { activityType, startDate, ...contributionProfile } = profile;
  return runTransaction(context, (transaction) => {
    const contributionRates = [
      ...selectAnchoredRates(transaction.state).filter((item) => item.startMonth < startMonth),
      ...proposeRates(profile, startMonth),
    ];
    validateRateCount(contributionRates);
    const fields = { activityType, startDate, contributionProfile, contributionRates };
    return writeThresholdFields(transaction, fields);
  });
}

/** Saves the values of `regimeSchema`. */
export function saveRegime(context, fields) {
  return runTransaction(context, (transaction) => writeThresholdFields(transaction, fields));
}

/** Applies a switch to VAT that no command on this phone caused, such as a new year's. */
export function applyPendingVatSwitch(context) {
  return runTransaction(context, (transaction) => {
    const vatDueDate = selectPendingVatDueDate(transaction.state, transaction.getToday());
    if (vatDueDate) writeVatFields(transaction, { vatExempt: false, vatDueDate });
  });
}

/** Saves the `vatExempt` and `vatDueDate` that the user chose in answer to an alert. */
export function saveVatStatus(context, vatFields) {
  return runTransaction(context, (transaction) => writeVatFields(transaction, vatFields));
}
