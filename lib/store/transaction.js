import { dequal } from "dequal";

import { getNextUpdatedAt } from "../../functions/domain/dates.js";
import { assertRule } from "../../functions/domain/errors.js";
import { MAX_ROW_BYTES } from "../../functions/domain/limits.js";
import { selectToday } from "../business/selectors.js";
import { buildDeleteOp, buildUpsertOp, getRowKey, selectLocalVersion } from "../sync/syncOps.js";
import { countJsonBytes } from "./storageFormat.js";
import { DEVICE_TABLES } from "./tables.js";

const SURROGATE_PATTERN = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF]/g;

function replaceLoneSurrogates(text) {
  return text.replace(SURROGATE_PATTERN, (_match, pair) => pair ?? "\uFFFD");
}

/** Firestore stores neither undefined fields nor lone surrogates, such as half an emoji. */
function normalizeRow(row) {
  return JSON.parse(JSON.stringify(row), (_key, value) =>
    typeof value === "string" ? replaceLoneSurrogates(value) : value,
  );
}

function createTransaction(batch, { clock, random }) {
  const { state } = batch;
  const now = clock.getNow().toISOString();

  function putVersionedRow(table, fields, editedAt = now) {
    const updatedAt = getNextUpdatedAt(editedAt, selectLocalVersion(state, table, fields.id));
    const row = normalizeRow({ ...fields, updatedAt });
    assertRule(countJsonBytes(row) <= MAX_ROW_BYTES, "rowTooLarge", { max: MAX_ROW_BYTES / 1000 });
    batch.put(table, row);
    return row;
  }

  return {
    state,
    now,
    getToday: () => selectToday(state, now),
    createId: random.createId,

    /**
     * Creates a row, or merges `fields` into the row with `fields.id`. Returns the stored row. In a
     * conflict, the write ranks as if it were made at `editedAt`, by default now.
     */
    save(table, fields, { editedAt } = {}) {
      const previousRow = state[table].get(fields.id);
      const mergedRow = { ...previousRow, ...fields };
      if (dequal(mergedRow, previousRow)) return previousRow;
      if (DEVICE_TABLES.includes(table)) {
        batch.put(table, mergedRow);
        return mergedRow;
      }
      const row = putVersionedRow(table, mergedRow, editedAt);
      batch.put("syncOps", buildUpsertOp([{ table, row }]));
      return row;
    },

    /** Creates `{ table, row }` writes that reach the server in one batch. Returns their rows. */
    createTogether(writes) {
      const stored = writes.map(({ table, row }) => ({ table, row: putVersionedRow(table, row) }));
      batch.put("syncOps", buildUpsertOp(stored));
      return stored.map(({ row }) => row);
    },

    remove(table, rowId) {
      const row = state[table].get(rowId);
      if (!row) return;
      batch.delete(table, rowId);
      if (DEVICE_TABLES.includes(table)) return;
      const updatedAt = getNextUpdatedAt(now, row.updatedAt);
      const tombstone = { id: getRowKey(table, rowId), table, rowId, updatedAt };
      batch.put("tombstones", tombstone);
      batch.put("syncOps", buildDeleteOp(tombstone));
    },
  };
}

/**
 * Runs the synchronous `command(transaction)` and commits its rows with their SyncOps atomically.
 * Commands validate against `transaction.state`, which includes every earlier commit and excludes
 * the command's own writes.
 */
export function runTransaction({ store, services }, command) {
  return store.commit((batch) => command(createTransaction(batch, services)));
}
