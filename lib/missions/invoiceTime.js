import { getCalendarDate } from "../../functions/domain/dates.js";
import { findLiveFinalInvoice } from "../../functions/domain/deposits.js";
import { assertRule } from "../../functions/domain/errors.js";
import { selectTimeZone } from "../business/selectors.js";
import { sortAscending } from "../collections.js";
import { writeDraft } from "../documents/drafts.js";
import { selectProposedVatTreatment } from "../documents/proposedVatTreatment.js";
import { writeRow } from "../rowCommands.js";
import { runTransaction } from "../store/transaction.js";
import { selectUnbilledEntries } from "../timeEntries/billedEntries.js";
import { filterEntriesByPeriod } from "../timeEntries/periods.js";
import { BILLING_UNITS } from "./schemas.js";
import { buildTimeLine } from "./timeLine.js";

// The ids of more entries would not fit in a stored row.
const MAX_ENTRY_COUNT = 4000;

/** Returns the dates of the first and last of `entries`, or null if there are none. */
function getEntriesPeriod(entries, timeZone) {
  if (entries.length === 0) return null;
  const starts = entries.map(({ start }) => start).sort();
  return {
    startDate: getCalendarDate(starts[0], timeZone),
    endDate: getCalendarDate(starts[starts.length - 1], timeZone),
  };
}

/** Returns the period that covers a mission's unbilled entries, or null if there are none. */
export function selectUnbilledPeriod(state, missionId) {
  const entries = selectUnbilledEntries(state, "missionId", missionId);
  return getEntriesPeriod(entries, selectTimeZone(state));
}

/** Returns a mission's unbilled entries between two calendar dates, the earliest first. */
export function selectBillableEntries(state, missionId, startDate, endDate) {
  const entries = selectUnbilledEntries(state, "missionId", missionId);
  return sortAscending(
    filterEntriesByPeriod(entries, { startDate, endDate }, selectTimeZone(state)),
    (entry) => entry.start,
  );
}

/** Tells whether the quote of `mission` has a final invoice, which may already cover its time. */
export function selectIsQuoteInvoiced({ documents }, { quoteId }) {
  return Boolean(quoteId && findLiveFinalInvoice(documents.findRows("sourceQuoteId", quoteId)));
}

/** Both phones derive the same id, so time invoiced on each while offline gives one draft. */
function getNextInvoiceId({ documents }, missionId) {
  let sequence = 1;
  while (documents.get(`${missionId}-time-${sequence}`)) sequence += 1;
  return `${missionId}-time-${sequence}`;
}

/** Creates a draft invoice for a period's unbilled entries, and saves the rate on the mission. */
export function invoiceTime(context, { missionId, startDate, endDate, ...rateFields }) {
  return runTransaction(context, (transaction) => {
    const { state } = transaction;
    const mission = writeRow(transaction, "missions", { ...rateFields, id: missionId });
    const entries = selectBillableEntries(state, missionId, startDate, endDate);
    assertRule(mission.rateCents > 0, "missionRateMissing");
    assertRule(entries.length > 0, "noUnbilledTime");
    assertRule(entries.length <= MAX_ENTRY_COUNT, "tooManyTimeEntries", { max: MAX_ENTRY_COUNT });

    const period = getEntriesPeriod(entries, selectTimeZone(state));
    const quote = state.documents.get(mission.quoteId);
    const quotedLine = quote?.lines.find(({ unit }) => BILLING_UNITS.includes(unit));
    return writeDraft(transaction, {
      id: getNextInvoiceId(state, missionId),
      type: "invoice",
      operationType: "services",
      contactId: mission.contactId,
      missionId,
      timeEntryIds: entries.map(({ id }) => id),
      lines: [{ ...buildTimeLine(state, mission, entries), vatRate: quotedLine?.vatRate }],
      serviceDate: period.startDate,
      serviceEndDate: period.endDate > period.startDate ? period.endDate : null,
      templateId: quote?.templateId ?? null,
      chosenVatTreatment: quote
        ? quote.chosenVatTreatment
        : selectProposedVatTreatment(state, mission.contactId),
      purchaseOrder: quote?.purchaseOrder ?? "",
    });
  });
}
