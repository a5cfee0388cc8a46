import Big from "big.js";
import { dequal } from "dequal";

import { countDaysBetween, isCalendarDate } from "./dates.js";
import { isDepositPct } from "./deposits.js";
import { assertRule } from "./errors.js";
import {
  MAX_AMOUNT_CENTS,
  MAX_LINE_COUNT,
  MAX_NAME_LENGTH,
  MAX_PAYMENT_TERMS_DAYS,
  MAX_QUANTITY,
  MAX_QUANTITY_DECIMALS,
  MAX_TEXT_LENGTH,
} from "./limits.js";
import { findMissingDetails } from "./missingDetails.js";
import { isProfessional } from "./parties.js";
import { calculateDocumentTotals } from "./totals.js";
import { isVatCharged, listVatTreatments, VAT_RATES } from "./vatTreatment.js";

export const LINE_UNITS = [
  "day",
  "hour",
  "flatRate",
  "item",
  "month",
  "page",
  "km",
  "squareMetre",
  "hectare",
];

function isNumberBetween(value, minimum, maximum) {
  return typeof value === "number" && value >= minimum && value <= maximum;
}

function isQuantity(value) {
  if (!isNumberBetween(value, Number.MIN_VALUE, MAX_QUANTITY)) return false;
  return new Big(value).round(MAX_QUANTITY_DECIMALS).eq(value);
}

function isDescription(value) {
  return typeof value === "string" && value.trim() !== "" && value.length <= MAX_TEXT_LENGTH;
}

function isValidLine(line, vatTreatment) {
  return (
    isDescription(line?.description) &&
    isQuantity(line.qty) &&
    LINE_UNITS.includes(line.unit) &&
    Number.isInteger(line.unitPriceCents) &&
    isNumberBetween(line.unitPriceCents, 0, MAX_AMOUNT_CENTS) &&
    isNumberBetween(line.discountPct, 0, 100) &&
    (isVatCharged(vatTreatment) ? VAT_RATES.includes(line.vatRate) : line.vatRate === 0)
  );
}

function validateLines({ lines, vatTreatment }) {
  assertRule(lines.length > 0, "lineRequired");
  assertRule(lines.length <= MAX_LINE_COUNT, "tooManyLines", { max: MAX_LINE_COUNT });
  lines.forEach((line, index) => {
    assertRule(isValidLine(line, vatTreatment), "invalidLine", { lineNumber: index + 1 });
  });
}

function validateTexts({ notes, purchaseOrder, deliveryAddress }) {
  assertRule(notes.length <= MAX_TEXT_LENGTH, "textTooLong", { max: MAX_TEXT_LENGTH });
  for (const text of [purchaseOrder, deliveryAddress]) {
    assertRule(text.length <= MAX_NAME_LENGTH, "textTooLong", { max: MAX_NAME_LENGTH });
  }
}

function validateTotals(draft) {
  const totals = calculateDocumentTotals(draft);
  assertRule(Math.abs(totals.totalInclTaxCents) <= MAX_AMOUNT_CENTS, "totalTooLarge", {
    maxCents: MAX_AMOUNT_CENTS,
  });
  assertRule(dequal({ ...draft, ...totals }, draft), "totalsMismatch");
  assertRule(
    draft.creditedInvoiceId || (totals.totalExclTaxCents >= 0 && totals.totalInclTaxCents >= 0),
    "deductionsExceedTotal",
  );
}

/** Returns `{ code, values }` by field, for each chosen date that cannot stand on `issueDate`. */
export function findDateErrors(
  { validUntil, dueDate, serviceDate, serviceEndDate },
  contact,
  issueDate,
) {
  const errors = {};
  const max = MAX_PAYMENT_TERMS_DAYS;
  if (validUntil && validUntil < issueDate) errors.validUntil = { code: "validityDatePassed" };
  if (dueDate && dueDate < issueDate) errors.dueDate = { code: "dueDatePassed" };
  if (dueDate && contact && isProfessional(contact) && countDaysBetween(issueDate, dueDate) > max) {
    errors.dueDate = { code: "paymentTermsTooLong", values: { max } };
  }
  if (serviceEndDate && !(serviceDate && serviceDate <= serviceEndDate)) {
    errors.serviceEndDate = { code: "endBeforeStart" };
  }
  return errors;
}

function validateDates(draft, contact, issueDate) {
  const chosenDates = [draft.validUntil, draft.dueDate, draft.serviceDate, draft.serviceEndDate];
  assertRule(chosenDates.filter(Boolean).every(isCalendarDate), "invalidDate");
  const [error] = Object.values(findDateErrors(draft, contact, issueDate));
  assertRule(!error, error?.code, error?.values);
}

/** Throws a `BusinessRuleError` unless the content of `draft` can be issued on `issueDate`. */
export function validateDraft(draft, { business, contact, issueDate }) {
  assertRule(contact, "clientRequired");
  // A credit note follows its invoice's treatment, whatever the business's current VAT status.
  assertRule(
    draft.creditedInvoiceId ||
      listVatTreatments(business, contact, draft.operationType).includes(draft.vatTreatment),
    "vatTreatmentChanged",
  );
  validateLines(draft);
  validateTexts(draft);
  validateTotals(draft);
  assertRule(draft.depositPct === null || isDepositPct(draft.depositPct), "depositPctOutOfRange");
  validateDates(draft, contact, issueDate);
  const paths = findMissingDetails({ document: draft, business, contact, issueDate });
  assertRule(paths.length === 0, "missingDetails", { paths });
}
