import { DEFAULT_TIME_ZONE, getYear } from "../../functions/domain/dates.js";
import { runTransaction } from "../store/transaction.js";

/** Creates the Business from the values of `setupSchema`. */
export function createBusiness(context, values) {
  const { contributionRate, lastQuoteSequence, lastInvoiceSequence, ...fields } = values;
  return runTransaction(context, (transaction) => {
    const year = getYear(transaction.getToday());
    return transaction.save("business", {
      id: context.uid,
      ownerId: context.uid,
      timeZone: DEFAULT_TIME_ZONE,
      createdAt: transaction.now,
      contributionRates: [{ startMonth: `${year}-01`, rate: contributionRate }],
      previousNumbers: { year, quote: lastQuoteSequence ?? 0, invoice: lastInvoiceSequence ?? 0 },
      ...fields,
    });
  });
}

export function updateBusiness(context, fields) {
  return runTransaction(context, (transaction) =>
    transaction.save("business", { ...fields, id: context.uid }),
  );
}
