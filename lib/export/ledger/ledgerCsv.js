import Papa from "papaparse";

import { DEFAULT_TIME_ZONE } from "../../../functions/domain/dates.js";
import { sortEntries } from "../../finance/ledger.js";
import { buildRemark, formatLedgerDate, getMethodLabel } from "./labels.js";

const HEADER_ROW = [
  "Date",
  "Facture",
  "Client",
  "Nature",
  "Mode de règlement",
  "Montant HT",
  "TVA",
  "Montant TTC",
  "Observation",
];

// Matches a cell that a spreadsheet would evaluate, except a negative amount.
const FORMULA_PATTERN = /^(?!-\d+,\d{2}$)[=+\-@\t\r]/;

function formatCsvAmount(amountCents) {
  return (amountCents / 100).toFixed(2).replace(".", ",");
}

/** Returns `entries` in date order as CSV text for French Excel, byte order mark included. */
export function buildLedgerCsv(entries, timeZone = DEFAULT_TIME_ZONE) {
  const rows = sortEntries(entries).map((entry) => [
    formatLedgerDate(entry.date),
    entry.invoiceNumber,
    entry.clientName,
    entry.nature,
    getMethodLabel(entry),
    formatCsvAmount(entry.amountExclTaxCents),
    formatCsvAmount(entry.vatCents),
    formatCsvAmount(entry.amountCents),
    buildRemark(entry, timeZone),
  ]);
  const options = { delimiter: ";", escapeFormulae: FORMULA_PATTERN };
  return Papa.BYTE_ORDER_MARK + Papa.unparse([HEADER_ROW, ...rows], options);
}
