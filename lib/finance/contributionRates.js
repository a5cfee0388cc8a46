// URSSAF rates in % of turnover, valid from 2026-01-01, without the training levy.
const RATES_BY_ACTIVITY = { commercial: 12.3, service: 21.2, liberal: 25.6 };

export function getProposedRate(activityType) {
  return RATES_BY_ACTIVITY[activityType];
}

/**
 * Returns the rate in force in `month` ("YYYY-MM"). `contributionRates` is in `startMonth` order,
 * and its first rate also covers earlier months.
 */
export function getContributionRate(contributionRates, month) {
  const started = contributionRates.filter(({ startMonth }) => startMonth <= month);
  return (started.pop() ?? contributionRates[0]).rate;
}
