import { assertRule } from "../functions/domain/errors.js";
import { runTransaction } from "./store/transaction.js";

// Keeps each commit's journal far below the storage limit for one value.
const MAX_CHANGES_PER_COMMIT = 400;

/** Returns the row `id`, which another phone may have deleted while a form was open. */
export function getExistingRow(state, table, id) {
  const row = state[table].get(id);
  assertRule(row, "rowDeleted");
  return row;
}

/** Merges `fields` into the row `fields.id`. Without an id, creates a row over `defaults`. */
export function writeRow(transaction, table, fields, defaults) {
  if (fields.id) {
    getExistingRow(transaction.state, table, fields.id);
    return transaction.save(table, fields);
  }
  const identity = { id: transaction.createId(), createdAt: transaction.now };
  return transaction.save(table, { ...defaults, ...fields, ...identity });
}

/**
 * Removes the row `id` after applying `listLinkChanges(state, row)`, which returns a
 * `{ table, id, fields }` for each row that still refers to it; null `fields` remove that row.
 * Many changes take several commits, and an interruption between two leaves no dangling reference.
 */
export async function removeRow(context, table, id, listLinkChanges = () => []) {
  const isRemoved = await runTransaction(context, (transaction) => {
    const row = transaction.state[table].get(id);
    const changes = row ? listLinkChanges(transaction.state, row) : [];
    for (const change of changes.slice(0, MAX_CHANGES_PER_COMMIT)) {
      if (change.fields) transaction.save(change.table, { ...change.fields, id: change.id });
      else transaction.remove(change.table, change.id);
    }
    if (changes.length > MAX_CHANGES_PER_COMMIT) return false;
    transaction.remove(table, id);
    return true;
  });
  if (!isRemoved) await removeRow(context, table, id, listLinkChanges);
}

/** Returns the link changes that apply `getFields(row)` to each of the `rows` of `table`. */
export function buildLinkChanges(table, rows, getFields) {
  return rows.map((row) => ({ table, id: row.id, fields: getFields(row) }));
}
