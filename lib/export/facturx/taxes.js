import { getVatWording } from "../../../functions/domain/mentions.js";
import { isVatCharged, requiresClientVatNumber } from "../../../functions/domain/vatTreatment.js";
import { formatCents } from "./values.js";

const CATEGORIES_BY_TREATMENT = {
  standard: { categoryCode: "S" },
  exempt: { categoryCode: "E", reasonCode: "VATEX-FR-FRANCHISE" },
  exemptTraining: { categoryCode: "E", reasonCode: "VATEX-FR-CGI261-4" },
  reverseCharge: { categoryCode: "AE", reasonCode: "VATEX-EU-AE" },
  outsideEu: { categoryCode: "O", reasonCode: "VATEX-EU-O" },
  intraEuGoods: { categoryCode: "K", reasonCode: "VATEX-EU-IC" },
  exportGoods: { categoryCode: "G", reasonCode: "VATEX-EU-G" },
};

const DUE_ON_INVOICE_DATE_CODE = "5";

/** A client who changes country between a deposit and its final invoice can rule a category out. */
function isCategoryAllowed({ vatBreakdown, snapshot }, treatment) {
  // Rule BR-O-11 forbids category O beside any other.
  if (treatment === "outsideEu") return vatBreakdown.length === 1;
  return !requiresClientVatNumber(treatment) || Boolean(snapshot.client.vatNumber);
}

/** The stored totals have one entry at 0 %. A taxed invoice gets it from an untaxed deposit. */
function getUntaxedCategory(document) {
  const source = [document, ...document.deductions].find((row) => !isVatCharged(row.vatTreatment));
  const { vatTreatment, issueDate } = source;
  const reason =
    source === document
      ? document.snapshot.mentions.vat.join(". ")
      : getVatWording(vatTreatment, issueDate);
  if (!isCategoryAllowed(document, vatTreatment)) return { categoryCode: "E", reason };
  return { ...CATEGORIES_BY_TREATMENT[vatTreatment], reason };
}

function getCategory(document, vatRate) {
  return vatRate > 0 ? CATEGORIES_BY_TREATMENT.standard : getUntaxedCategory(document);
}

function getRate(categoryCode, vatRate) {
  return categoryCode === "O" ? undefined : vatRate;
}

export function hasVatCategory(document, categoryCode) {
  return document.vatBreakdown.some(
    ({ vatRate }) => getCategory(document, vatRate).categoryCode === categoryCode,
  );
}

export function buildLineTax(document, vatRate) {
  const { categoryCode } = getCategory(document, vatRate);
  return {
    "ram:TypeCode": "VAT",
    "ram:CategoryCode": categoryCode,
    "ram:RateApplicablePercent": getRate(categoryCode, vatRate),
  };
}

export function buildBreakdownTax(document, { vatRate, baseCents, vatCents }) {
  const { categoryCode, reasonCode, reason } = getCategory(document, vatRate);
  const isDueOnDebits = vatRate > 0 && document.snapshot.seller.hasVatOnDebits;
  return {
    "ram:CalculatedAmount": formatCents(vatCents),
    "ram:TypeCode": "VAT",
    "ram:ExemptionReason": reason,
    "ram:BasisAmount": formatCents(baseCents),
    "ram:CategoryCode": categoryCode,
    "ram:ExemptionReasonCode": reasonCode,
    "ram:DueDateTypeCode": isDueOnDebits ? DUE_ON_INVOICE_DATE_CODE : undefined,
    "ram:RateApplicablePercent": getRate(categoryCode, vatRate),
  };
}
