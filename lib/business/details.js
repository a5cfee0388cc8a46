import { friendlyFormatIBAN } from "ibantools";
import { boolean, string } from "yup";

import { getYear } from "../../functions/domain/dates.js";
import { assertRule } from "../../functions/domain/errors.js";
import { getCounterId } from "../../functions/domain/numbering.js";
import { defineEmail, defineText } from "../forms/fields.js";
import { defineBic, defineIban } from "../forms/identifiers.js";
import { runTransaction } from "../store/transaction.js";
import { identitySchema, numberingSchema, taxSchema } from "./schemas.js";
import { selectBusiness } from "./selectors.js";

const MAX_INSURANCE_LENGTH = 500;

/** Mainland France, then the overseas departments. */
export const TIME_ZONES = [
  "Europe/Paris",
  "America/Guadeloupe",
  "America/Martinique",
  "America/Cayenne",
  "Indian/Reunion",
  "Indian/Mayotte",
];

export const detailsSchema = identitySchema
  .concat(taxSchema)
  .concat(numberingSchema)
  .shape({
    iban: defineIban(),
    bic: defineBic(),
    email: defineEmail(),
    phone: defineText(),
    hasVatOnDebits: boolean(),
    rcsCity: defineText(),
    insurance: defineText(MAX_INSURANCE_LENGTH),
    trainingNumber: defineText(),
    timeZone: string(),
  });

function getPreviousNumbers({ previousNumbers }, year) {
  return previousNumbers.year === year ? previousNumbers : { year, quote: 0, invoice: 0 };
}

/** Returns the series ("quote", "invoice") in which a document has been numbered in `year`. */
export function selectUsedSeries(state, year) {
  return ["quote", "invoice"].filter((series) => state.counters.get(getCounterId(series, year)));
}

/** Returns the form values of `detailsSchema` for `business`. */
export function buildDetailsValues(business, year, { formatAmountInput, formatNumberInput }) {
  const previousNumbers = getPreviousNumbers(business, year);
  return {
    ...Object.fromEntries(
      Object.keys(detailsSchema.fields).map((name) => [name, business[name] ?? ""]),
    ),
    iban: friendlyFormatIBAN(business.iban ?? ""),
    hasVatOnDebits: business.hasVatOnDebits ?? false,
    shareCapitalCents: formatAmountInput(business.shareCapitalCents),
    paymentTermsDays: formatNumberInput(business.paymentTermsDays),
    lastQuoteSequence: formatNumberInput(previousNumbers.quote || null),
    lastInvoiceSequence: formatNumberInput(previousNumbers.invoice || null),
  };
}

/** Saves any subset of the values of `detailsSchema`. */
export function saveBusinessDetails(
  context,
  { lastQuoteSequence, lastInvoiceSequence, ...fields },
) {
  return runTransaction(context, (transaction) => {
    const { state } = transaction;
    const year = getYear(transaction.getToday());
    const previousNumbers = { ...getPreviousNumbers(selectBusiness(state), year) };
    for (const [series, sequence] of [
      ["quote", lastQuoteSequence],
      ["invoice", lastInvoiceSequence],
    ]) {
      if (sequence === undefined) continue;
      assertRule(!selectUsedSeries(state, year).includes(series), "seriesAlreadyUsed");
      previousNumbers[series] = sequence ?? 0;
    }
    return transaction.save("business", { ...fields, previousNumbers, id: context.uid });
  });
}
