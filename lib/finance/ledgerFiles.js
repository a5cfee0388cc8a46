import { selectBusiness, selectToday } from "../business/selectors.js";
import { buildFileName } from "../export/fileName.js";
import { LEDGER_TITLE } from "../export/ledger/labels.js";
import { PDF_TYPE } from "../export/shareFile.js";
import { selectPeriodEntries } from "./selectors.js";

const CSV_TYPE = { mimeType: "text/csv", uti: "public.comma-separated-values-text" };

function readLedger({ store, services }, period) {
  const state = store.getState();
  return {
    period,
    business: selectBusiness(state),
    entries: selectPeriodEntries(state, period),
    today: selectToday(state, services.clock.getNow()),
  };
}

/** French abbreviates a quarter (trimestre) to "T". */
function buildLedgerFileName(period, extension) {
  return buildFileName(`${LEDGER_TITLE} ${period.replace("Q", "T")}`, extension);
}

/** Returns the ledger of `period` as `{ fileName, content, type }`. It needs no network. */
export async function renderLedgerPdf(context, period) {
  const { buildLedgerHtml } = await import("../export/ledger/ledgerHtml.js");
  const html = buildLedgerHtml(readLedger(context, period));
  const content = await context.services.printer.printToPdf(html);
  return { fileName: buildLedgerFileName(period, "pdf"), content, type: PDF_TYPE };
}

export async function renderLedgerCsv(context, period) {
  const { buildLedgerCsv } = await import("../export/ledger/ledgerCsv.js");
  const { business, entries } = readLedger(context, period);
  const content = buildLedgerCsv(entries, business.timeZone);
  return { fileName: buildLedgerFileName(period, "csv"), content, type: CSV_TYPE };
}
