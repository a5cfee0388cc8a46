import { countDaysBetween, getYear } from "../../functions/domain/dates.js";
import { sumField } from "../../functions/domain/money.js";
import { selectBusiness } from "../business/selectors.js";
import { groupItems, sortAscending } from "../collections.js";
import { selectOriginalEntry } from "../payments/selectors.js";
import { createSelector } from "../store/createSelector.js";
import { isMicroEnterprise } from "./regime.js";
import { selectPeriodEntries } from "./selectors.js";

/** The tables that gauges, alerts and the VAT due date depend on. */
export const THRESHOLD_TABLES = ["business", "ledgerEntries", "documents"];

const WARNING_PCT = 80;
const DAYS_PER_YEAR = 365;

// Euros of turnover per calendar year, newest first.
const THRESHOLD_VERSIONS = [
  {
    validFrom: "2026-01-01",
    services: { vatBase: 37_500, vatUpper: 41_250, microCeiling: 83_600 },
    commercial: { vatBase: 85_000, vatUpper: 93_500, microCeiling: 203_100 },
  },
];

function countActiveDays({ startDate }, year) {
  if (!startDate || getYear(startDate) !== year) return DAYS_PER_YEAR;
  return Math.min(DAYS_PER_YEAR, countDaysBetween(startDate, `${year + 1}-01-01`));
}

/** Returns the thresholds of `year`, prorated in the first year, or null before the known years. */
export function getThresholds(business, year) {
  const version = THRESHOLD_VERSIONS.find(({ validFrom }) => getYear(validFrom) <= year);
  if (!version) return null;
  const euros = business.activityType === "commercial" ? version.commercial : version.services;
  const dayCount = countActiveDays(business, year);
  const prorateToCents = (amount) => Math.round((amount * dayCount) / DAYS_PER_YEAR) * 100;
  return {
    validFrom: version.validFrom,
    proratedDayCount: dayCount < DAYS_PER_YEAR ? dayCount : null,
    limitsCents: {
      vatBase: prorateToCents(euros.vatBase),
      vatUpper: prorateToCents(euros.vatUpper),
      microCeiling: prorateToCents(euros.microCeiling),
    },
  };
}

/**
 * CGI 293 D counts the sales located in France (I-A) that would be taxed without the franchise, and
 * goods shipped abroad (I-B). Services taxed abroad and exempt training are neither.
 */
function isOutsideVatThresholds({ vatTreatment, operationType }) {
  const isCrossBorder = vatTreatment === "reverseCharge" || vatTreatment === "outsideEu";
  return vatTreatment === "exemptTraining" || (isCrossBorder && operationType === "services");
}

function selectVatEntries(state, year) {
  return selectPeriodEntries(state, String(year)).filter((entry) => {
    const invoice = state.documents.get(entry.documentId);
    return !(invoice ? isOutsideVatThresholds(invoice) : entry.isOutsideVatThresholds);
  });
}

/**
 * A payment received under the exemption counts in full even after its transfer to an invoice with
 * VAT. Otherwise, reissuing the invoice that crossed a threshold could undo the crossing.
 */
function sumVatTurnoverCents(state, entries) {
  const { vatDueDate } = selectBusiness(state);
  const transferredEntries = entries.filter((entry) => {
    if (!vatDueDate || entry.vatCents === 0 || entry.date > vatDueDate) return false;
    const { documentId } = selectOriginalEntry(state, entry);
    return state.documents.get(documentId)?.vatTreatment === "exempt";
  });
  return sumField(entries, "amountExclTaxCents") + sumField(transferredEntries, "vatCents");
}

function getLevel(turnoverCents, limitCents) {
  if (turnoverCents > limitCents) return "exceeded";
  return turnoverCents * 100 >= limitCents * WARNING_PCT ? "warning" : "normal";
}

/** Returns the turnover of `year` against the threshold `name`, or null if that is unknown. */
export function selectGauge(state, name, year) {
  const limitCents = getThresholds(selectBusiness(state), year)?.limitsCents[name];
  if (!limitCents) return null;
  const turnoverCents =
    name === "microCeiling"
      ? sumField(selectPeriodEntries(state, String(year)), "amountExclTaxCents")
      : sumVatTurnoverCents(state, selectVatEntries(state, year));
  return { name, limitCents, turnoverCents, level: getLevel(turnoverCents, limitCents) };
}

function selectIsVatDueAllYear(state, year) {
  return selectGauge(state, "vatBase", year - 1)?.level === "exceeded";
}

/** Returns the gauges of `year` that concern the business. */
export const selectGauges = createSelector(
  THRESHOLD_TABLES,
  (businessTable, ledgerEntries, documents, year) => {
    const state = { business: businessTable, ledgerEntries, documents };
    const business = selectBusiness(state);
    const hasVatGauges = business.vatExempt || business.vatDueDate;
    const names = [
      hasVatGauges && "vatBase",
      hasVatGauges && !selectIsVatDueAllYear(state, year) && "vatUpper",
      isMicroEnterprise(business) && "microCeiling",
    ].filter(Boolean);
    return names.map((name) => selectGauge(state, name, year)).filter(Boolean);
  },
);

/** Returns the first day of `year` on which the ledger makes VAT due, or null. */
export function selectVatDueDate(state, year) {
  if (selectIsVatDueAllYear(state, year)) return `${year}-01-01`;
  const thresholds = getThresholds(selectBusiness(state), year);
  if (!thresholds) return null;
  // A reversal has its original's date, so daily totals never count a reversed entry.
  const entriesByDate = groupItems(selectVatEntries(state, year), (row) => row.date);
  let turnoverCents = 0;
  for (const [date, entries] of sortAscending([...entriesByDate], ([key]) => key)) {
    turnoverCents += sumVatTurnoverCents(state, entries);
    if (turnoverCents > thresholds.limitsCents.vatUpper) return date;
  }
  return null;
}

/** Returns the date since which VAT has been due without interruption, or null if not in `year`. */
export function selectVatStartDate(state, year) {
  const earlierDate = selectIsVatDueAllYear(state, year) && selectVatStartDate(state, year - 1);
  return earlierDate || selectVatDueDate(state, year);
}
