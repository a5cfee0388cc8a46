import { assertRule } from "../../functions/domain/errors.js";
import {
  getOverrideId,
  getSeriesId,
  listMissingExclusions,
} from "../../functions/domain/eventOverrides.js";
import { runTransaction } from "../store/transaction.js";
import { findOccurrence } from "./recurrence.js";
import { selectOccurrence } from "./selectors.js";
import {
  buildAlignedFields,
  deductPastCount,
  findMovedStart,
  getMovedFirstDate,
  hasOccurrenceBefore,
  truncateSeries,
} from "./series.js";

/** The part of a series that an edit or a deletion applies to. */
export const SCOPES = ["occurrence", "following", "all"];

/** Returns `event` with the start of each of its overrides in `excludedStarts`. */
function restoreExclusions(state, event) {
  const missingStarts = event.rrule ? listMissingExclusions(event, state.events.rows) : [];
  const restoredStarts = missingStarts.filter((start) => findOccurrence(event, start));
  return { ...event, excludedStarts: [...(event.excludedStarts ?? []), ...restoredStarts] };
}

/** Returns the event, or undefined if another phone has removed it or its occurrence at `start`. */
function findEditableEvent(state, eventId, start) {
  const event = state.events.get(eventId);
  if (!event || !selectOccurrence(state, eventId, start)) return undefined;
  assertRule(!event.externalId, "eventReadOnly");
  return restoreExclusions(state, event);
}

function excludeOccurrence(transaction, { id, excludedStarts }, start) {
  transaction.save("events", { id, excludedStarts: [...excludedStarts, start] });
}

/** Saves `edit.target` with the `excludedStarts` of `edit.series`, and relinks their overrides. */
function saveWithExceptions(transaction, edit, excludedStarts) {
  const { series, target } = edit;
  const movedStarts = [];
  for (const excludedStart of excludedStarts) {
    const movedStart = findMovedStart(edit, excludedStart);
    if (!movedStart || movedStarts.includes(movedStart)) continue;
    movedStarts.push(movedStart);

    const override = transaction.state.events.get(getOverrideId(series, excludedStart));
    const overrideId = getOverrideId(target, movedStart);
    if (override && !transaction.state.events.get(overrideId)) {
      transaction.remove("events", override.id);
      transaction.save("events", { ...override, id: overrideId });
    }
  }
  return transaction.save("events", { ...target, excludedStarts: movedStarts });
}

function writeEvent(transaction, values, id = transaction.createId()) {
  return transaction.save("events", { ...buildAlignedFields(values), id });
}

/** Creates an event from the cast values of `eventSchema`. */
export function createEvent(context, values) {
  return runTransaction(context, (transaction) => writeEvent(transaction, values));
}

/** Applies `values` to the occurrence at `start` and, in a series, to the rest of `scope`. */
export function updateEvent(context, { eventId, start, scope, values }) {
  return runTransaction(context, (transaction) => {
    const series = findEditableEvent(transaction.state, eventId, start);
    assertRule(series, "eventMissing");
    if (!series.rrule) return writeEvent(transaction, values, eventId);

    if (scope === "occurrence") {
      excludeOccurrence(transaction, series, start);
      const overrideId = getOverrideId(series, start);
      const id = transaction.state.events.get(overrideId) ? undefined : overrideId;
      return writeEvent(transaction, { ...values, repeat: { frequency: "none" } }, id);
    }

    const edit = { series, start, values };
    if (scope === "following" && hasOccurrenceBefore(series, start)) {
      transaction.save("events", truncateSeries(series, start));
      const fields = buildAlignedFields(deductPastCount(edit), getMovedFirstDate(edit, start));
      const target = { ...fields, id: transaction.createId() };
      const laterStarts = series.excludedStarts.filter((excludedStart) => excludedStart > start);
      return saveWithExceptions(transaction, { ...edit, target }, laterStarts);
    }

    const fields = buildAlignedFields(values, getMovedFirstDate(edit, series.start));
    const target = { ...fields, id: eventId };
    return saveWithExceptions(transaction, { ...edit, target }, series.excludedStarts);
  });
}

/** Deletes the occurrence at `start` and, in a series, the rest of `scope` with its overrides. */
export function deleteEvent(context, { eventId, start, scope }) {
  return runTransaction(context, (transaction) => {
    const event = findEditableEvent(transaction.state, eventId, start);
    assertRule(event, "eventMissing");
    if (event.rrule && scope === "occurrence") {
      excludeOccurrence(transaction, event, start);
      return;
    }

    // Without its exclusion, the original of a deleted override would reappear.
    const series = transaction.state.events.get(getSeriesId(event));
    if (series) transaction.save("events", restoreExclusions(transaction.state, series));

    const isPartial = event.rrule && scope === "following" && hasOccurrenceBefore(event, start);
    if (isPartial) transaction.save("events", truncateSeries(event, start));
    else transaction.remove("events", eventId);
    event.excludedStarts
      .filter((excludedStart) => !isPartial || excludedStart > start)
      .forEach((excludedStart) =>
        transaction.remove("events", getOverrideId(event, excludedStart)),
      );
  });
}
