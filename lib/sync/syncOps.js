/** Returns the id shared by a row's SyncOp and its tombstone. */
export function getRowKey(table, rowId) {
  return `${table}_${rowId}`;
}

function buildOp(op, table, rowId, payload, linkedWrites) {
  return { id: getRowKey(table, rowId), table, rowId, op, payload, linkedWrites, attempts: 0 };
}

/** Returns one SyncOp for `{ table, row }` writes. It replaces the first row's queued op. */
export function buildUpsertOp([{ table, row }, ...linkedWrites]) {
  return buildOp("upsert", table, row.id, row, linkedWrites);
}

export function buildDeleteOp(tombstone) {
  return buildOp("delete", tombstone.table, tombstone.rowId, tombstone, []);
}

/** Returns the `updatedAt` of a row, or of its tombstone once it is deleted. */
export function selectLocalVersion(state, table, rowId) {
  return (state[table].get(rowId) ?? state.tombstones.get(getRowKey(table, rowId)))?.updatedAt;
}

/** Tells whether `syncOp` is still queued, and not replaced by a later edit of its row. */
export function isOpQueued(state, syncOp) {
  return state.syncOps.get(syncOp.id)?.payload.updatedAt === syncOp.payload.updatedAt;
}

/** Returns the `{ table, row }` pairs that `syncOp` stores. A delete stores its tombstone. */
export function listOpWrites({ op, table, payload, linkedWrites }) {
  return [{ table: op === "delete" ? "tombstones" : table, row: payload }, ...linkedWrites];
}
