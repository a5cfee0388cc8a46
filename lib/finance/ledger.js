import { sumField } from "../../functions/domain/money.js";
import { groupItems, sortAscending } from "../collections.js";
import { getPeriod, getPeriodType } from "./periods.js";

/** Returns `entries` by date, then in recording order, each reversal right after its original. */
export function sortEntries(entries) {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  return sortAscending(entries, (entry) => {
    const original = entriesById.get(entry.reversedEntryId) ?? entry;
    return `${entry.date} ${original.recordedAt} ${original.id} ${entry.id}`;
  });
}

/** Returns the sums of the three amounts of `entries`. */
export function sumEntries(entries) {
  const amountCents = sumField(entries, "amountCents");
  const vatCents = sumField(entries, "vatCents");
  return { amountCents, vatCents, amountExclTaxCents: amountCents - vatCents };
}

function buildRows(entries, [subtotalType, ...nestedTypes]) {
  if (!subtotalType) {
    const entryCount = entries.length;
    return entries.map((entry, index) => ({
      id: entry.id,
      type: "entry",
      entry,
      index,
      entryCount,
    }));
  }
  const groups = groupItems(entries, (entry) => getPeriod(entry.date, subtotalType));
  return [...groups].flatMap(([period, groupEntries]) => [
    ...buildRows(groupEntries, nestedTypes),
    { id: period, type: subtotalType, period, totals: sumEntries(groupEntries) },
  ]);
}

const SUBTOTAL_TYPES = { year: ["quarter", "month"], quarter: ["month"], month: [] };

/**
 * Returns the ledger of `period` in date order. A row of type "entry" has the `entry`, and its
 * `index` among the `entryCount` of its month. A `{ type, period, totals }` row follows each month
 * and each quarter inside `period`.
 */
export function buildLedgerRows(entries, period) {
  return buildRows(sortEntries(entries), SUBTOTAL_TYPES[getPeriodType(period)]);
}
