import { sortAscending } from "../collections.js";
import { getFirstMonth, getPeriod, shiftPeriod } from "./periods.js";

export const RATES_VALID_FROM = "2026-01-01";

// A business that starts on or after this date gets `reducedAcre` instead of `acre`.
const REDUCED_ACRE_START_DATE = "2026-07-01";

// ACRE covers the starting quarter and the next three.
const ACRE_QUARTER_COUNT = 4;

// URSSAF rates in % of turnover.
const RATES_BY_CATEGORY = {
  commercial: { standard: 12.3, acre: 6.2, reducedAcre: 9.3, trainingLevy: 0.1, incomeTax: 1 },
  service: { standard: 21.2, acre: 10.6, reducedAcre: 15.9, trainingLevy: 0.1, incomeTax: 1.7 },
  craft: { standard: 21.2, acre: 10.6, reducedAcre: 15.9, trainingLevy: 0.3, incomeTax: 1.7 },
  liberal: { standard: 25.6, acre: 12.8, reducedAcre: 19.2, trainingLevy: 0.2, incomeTax: 2.2 },
  cipav: { standard: 23.2, acre: 13.4, reducedAcre: 17.4, trainingLevy: 0.2, incomeTax: 2.2 },
};

export const DEFAULT_CONTRIBUTION_PROFILE = {
  isCipav: false,
  isCraft: false,
  hasAcre: false,
  hasTrainingLevy: true,
  hasIncomeTaxOption: false,
};

/** Returns the standard rate of `activityType`, without the training levy or any option. */
export function getProposedRate(activityType) {
  return RATES_BY_CATEGORY[activityType].standard;
}

function getCategory({ activityType, isCipav, isCraft }) {
  if (activityType === "liberal" && isCipav) return "cipav";
  return activityType === "service" && isCraft ? "craft" : activityType;
}

/**
 * Returns the `{ startMonth, rate }` schedule from `startMonth`: one rate, or two while ACRE lasts.
 * `profile` is a contribution profile with the business's `activityType` and `startDate`.
 */
export function proposeRates(profile, startMonth) {
  const { startDate, hasAcre, hasTrainingLevy, hasIncomeTaxOption } = profile;
  const rates = RATES_BY_CATEGORY[getCategory(profile)];
  const optionsRate =
    (hasTrainingLevy ? rates.trainingLevy : 0) + (hasIncomeTaxOption ? rates.incomeTax : 0);
  const addOptions = (baseRate) => Number((baseRate + optionsRate).toFixed(2));
  const standardRate = { startMonth, rate: addOptions(rates.standard) };
  if (!hasAcre || !startDate) return [standardRate];

  const startQuarter = getPeriod(startDate, "quarter");
  const monthAfterAcre = getFirstMonth(shiftPeriod(startQuarter, ACRE_QUARTER_COUNT));
  if (monthAfterAcre <= startMonth) return [standardRate];
  const acreRate = startDate < REDUCED_ACRE_START_DATE ? rates.acre : rates.reducedAcre;
  return [
    { startMonth, rate: addOptions(acreRate) },
    { ...standardRate, startMonth: monthAfterAcre },
  ];
}

/**
 * Returns the element of `contributionRates` in force in `month` ("YYYY-MM"). The array is in
 * `startMonth` order, and its first rate also covers earlier months.
 */
export function findRateInForce(contributionRates, month) {
  const started = contributionRates.filter(({ startMonth }) => startMonth <= month);
  return started.pop() ?? contributionRates[0];
}

/** Returns `contributionRates` with `newRate`, which replaces a rate with the same `startMonth`. */
export function insertRate(contributionRates, newRate) {
  const others = contributionRates.filter(({ startMonth }) => startMonth !== newRate.startMonth);
  return sortAscending([...others, newRate], ({ startMonth }) => startMonth);
}
