import { assertRule } from "../../functions/domain/errors.js";
import { MAX_NAME_LENGTH } from "../../functions/domain/limits.js";
import { calculateLineCents } from "../../functions/domain/money.js";
import { selectIsQuoteAccepted } from "../documents/summaries.js";
import { getExistingRow } from "../rowCommands.js";
import { runTransaction } from "../store/transaction.js";
import { BILLING_UNITS, EMPTY_DELIVERABLE, EMPTY_MISSION } from "./schemas.js";
import { selectQuoteMission } from "./selectors.js";

const MAX_MISSION_TITLE_LENGTH = 80;

/** Returns the first line of `description`, cut at a word to at most `maxLength` UTF-16 units. */
export function buildTitle(description, maxLength) {
  const firstLine = description
    .trim()
    .split(/[\r\n]/)[0]
    .trim();
  if (firstLine.length <= maxLength) return firstLine;
  const spaceIndex = firstLine.lastIndexOf(" ", maxLength - 1);
  const endIndex = spaceIndex > maxLength / 2 ? spaceIndex : maxLength - 1;
  // The pattern also removes the first half of a split surrogate pair.
  return `${firstLine.slice(0, endIndex).replace(/[\s,;:.\ud800-\udbff]+$/, "")}…`;
}

/** Returns the rate of the first line that is priced by the day or the hour, after its discount. */
function findQuotedRate(lines) {
  const line = lines.find(({ unit }) => BILLING_UNITS.includes(unit));
  if (!line) return {};
  return { billingUnit: line.unit, rateCents: calculateLineCents({ ...line, qty: 1 }) || null };
}

function writeMission(transaction, quote, createdAt) {
  const missionId = `${quote.id}-mission`;
  quote.lines.forEach(({ description }, position) =>
    transaction.save("deliverables", {
      ...EMPTY_DELIVERABLE,
      id: `${missionId}-${position}`,
      missionId,
      position,
      title: buildTitle(description, MAX_NAME_LENGTH),
      done: false,
      createdAt,
    }),
  );
  return transaction.save("missions", {
    ...EMPTY_MISSION,
    ...findQuotedRate(quote.lines),
    id: missionId,
    quoteId: quote.id,
    contactId: quote.contactId,
    title: buildTitle(quote.lines[0].description, MAX_MISSION_TITLE_LENGTH),
    createdAt,
  });
}

/**
 * Returns the mission of an accepted quote, created with one deliverable per line if there is none.
 * Ids and `updatedAt` derive from the quote, so a phone that repeats this offline writes the same
 * rows, in a version older than any edit that another phone has made to them.
 */
export async function createMissionFromQuote({ store, services }, quoteId) {
  const quote = getExistingRow(store.getState(), "documents", quoteId);
  const createdAt = services.clock.getNow().toISOString();
  const clock = { getNow: () => new Date(quote.updatedAt) };
  return runTransaction({ store, services: { ...services, clock } }, (transaction) => {
    const { state } = transaction;
    assertRule(selectIsQuoteAccepted(state, quoteId), "quoteNotAccepted");
    return selectQuoteMission(state, quoteId) ?? writeMission(transaction, quote, createdAt);
  });
}
