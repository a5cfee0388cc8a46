import { isCalendarDate } from "../../functions/domain/dates.js";
import { assertRule } from "../../functions/domain/errors.js";
import { getInstant } from "../../functions/domain/wallClock.js";
import { selectTimeZone } from "../business/selectors.js";
import { getExistingRow, writeRow } from "../rowCommands.js";
import { runTransaction } from "../store/transaction.js";
import { selectEntryInvoice } from "./billedEntries.js";
import { resolveEntryLinks } from "./links.js";
import { EMPTY_TIME_ENTRY } from "./schemas.js";

/** A manual entry has no time of day: it starts now if `date` is today, otherwise at noon. */
function getEntryStart(transaction, date) {
  const today = transaction.getToday();
  assertRule(isCalendarDate(date), "invalidDate");
  assertRule(date <= today, "timeEntryInFuture");
  if (date === today) return transaction.now;
  return getInstant({ date, time: "12:00" }, selectTimeZone(transaction.state));
}

function assertUnbilled(state, entryId) {
  assertRule(!selectEntryInvoice(state, entryId), "timeEntryBilled");
}

/** Updates the entry `fields.id`, or creates a manual one. `date` is a calendar date. */
export function saveTimeEntry(context, { date, ...fields }) {
  return runTransaction(context, (transaction) => {
    const { state } = transaction;
    assertUnbilled(state, fields.id);
    const storedEntry = fields.id && getExistingRow(state, "timeEntries", fields.id);
    const links = resolveEntryLinks(state, { ...storedEntry, ...fields });
    const start = storedEntry && !date ? storedEntry.start : getEntryStart(transaction, date);
    const defaults = { ...EMPTY_TIME_ENTRY, source: "manual" };
    return writeRow(transaction, "timeEntries", { ...fields, ...links, start }, defaults);
  });
}

export function deleteTimeEntry(context, entryId) {
  return runTransaction(context, (transaction) => {
    assertUnbilled(transaction.state, entryId);
    transaction.remove("timeEntries", entryId);
  });
}
