import { assertRule } from "../../functions/domain/errors.js";
import { selectBusiness } from "../business/selectors.js";
import { runTransaction } from "../store/transaction.js";
import { insertRate, proposeRates } from "./contributionRates.js";
import { findEarliest } from "./periods.js";
import { selectFirstEntryMonth } from "./selectors.js";
import { writeVatStatus } from "./vatStatus.js";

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
    return writeVatStatus(transaction, fields);
  });
}

/** Saves the values of `regimeSchema`. The start date prorates the thresholds, hence the VAT check. */
export function saveRegime(context, fields) {
  return runTransaction(context, (transaction) => writeVatStatus(transaction, fields));
}

/** Applies a change of VAT status that no command on this phone caused, such as a new year's. */
export function refreshVatStatus(context) {
  return runTransaction(context, (transaction) => writeVatStatus(transaction));
}
