export const PREFIX_PATTERN = /^[A-Za-z0-9]{1,10}$/;

/** `series` is the document's `type`: deposit invoices and credit notes count as invoices. */
export function getCounterId(series, year) {
  return `${series}-${year}`;
}

/**
 * Returns the counter row after one more document. An unused series continues from the last number
 * that the user issued with another tool in the same year.
 */
export function incrementCounter(counter, { business, series, year }) {
  const { previousNumbers } = business;
  const initialSequence = previousNumbers?.year === year ? previousNumbers[series] : 0;
  const lastSequence = (counter?.lastSequence ?? initialSequence) + 1;
  return { id: getCounterId(series, year), series, year, lastSequence };
}

export function formatDocumentNumber(business, { series, year, lastSequence }) {
  const prefix = series === "quote" ? business.quotePrefix : business.invoicePrefix;
  return `${prefix}-${year}-${String(lastSequence).padStart(4, "0")}`;
}
