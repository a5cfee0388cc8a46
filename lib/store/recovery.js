import { isIssued } from "../../functions/domain/documentKind.js";
import { LAST_SYNC_KEY } from "../sync/selectors.js";
import { buildDeleteOp, buildUpsertOp, listOpWrites } from "../sync/syncOps.js";
import { createAccountStorage } from "./accountStorage.js";
import { openStore } from "./openStore.js";
import { createPersistence, getShardKey } from "./persistence.js";
import { chunkForCommits } from "./storageFormat.js";
import { applyChanges, getShardIndex } from "./table.js";
import { DEVICE_TABLES, PUSHED_TABLES } from "./tables.js";

// Each function takes a `location`, `{ storage, uid }`, whose store must not be open.

// Removing keys is not atomic on iOS, so this key names the clean-up in progress: "reset" or "erase".
const CLEANUP_KEY = "cleanup";

const RETAINED_TABLES = DEVICE_TABLES.filter((table) => table !== "syncCursors");

/** Reads the tables that the server cannot restore. The result is that of `readState`. */
export function readRetainedTables(location) {
  return createPersistence(location).readState(RETAINED_TABLES);
}

function buildRowOps(state, table, row) {
  if (table === "documents" && isIssued(row)) return [];
  if (table === "ledgerEntries" && row.paymentId) return [];
  if (table !== "payments") return [buildUpsertOp([{ table, row }])];
  const entryWrite = { table: "ledgerEntries", row: state.ledgerEntries.get(row.id) };
  return entryWrite.row ? [buildUpsertOp([{ table, row }, entryWrite])] : [];
}

/** Queues again every readable row whose SyncOp, if it had one, was in a lost shard. */
async function rebuildLostOps(location) {
  const persistence = createPersistence(location);
  const { state, isShardLost } = await persistence.readState();
  const upsertOps = PUSHED_TABLES.flatMap((table) =>
    state[table].rows.flatMap((row) => buildRowOps(state, table, row)),
  );
  const deleteOps = state.tombstones.rows
    .filter(({ table, rowId }) => !state[table].get(rowId))
    .map(buildDeleteOp);
  const changes = [...upsertOps, ...deleteOps]
    .filter(({ id }) => isShardLost(getShardKey("syncOps", getShardIndex(id))))
    .map((row) => ({ table: "syncOps", id: row.id, row }));
  const entries = persistence.encodeShards(applyChanges(state, changes), changes);
  await createAccountStorage(location.storage, location.uid).writeValues(entries);
}

async function restoreQueuedRows(location) {
  const store = await openStore(location);
  await store.commit((batch) => {
    batch.delete("deviceState", LAST_SYNC_KEY);
    // A replayed journal can hold a cursor.
    batch.state.syncCursors.rows.forEach(({ id }) => batch.delete("syncCursors", id));
  });
  for (const writes of chunkForCommits(store.getState().syncOps.rows.flatMap(listOpWrites))) {
    await store.commit((batch) => writes.forEach(({ table, row }) => batch.put(table, row)));
  }
}

/**
 * Drops what the next pull downloads again, and every unreadable value. Device state and unsent
 * changes stay, with their rows.
 */
export async function resetStore(location) {
  const accountStorage = createAccountStorage(location.storage, location.uid);
  const { errors } = await readRetainedTables(location);
  await accountStorage.writeValue(CLEANUP_KEY, "reset");
  if (errors.length > 0) await rebuildLostOps(location);
  const { readableKeys } = await readRetainedTables(location);
  const retainedKeys = new Set([CLEANUP_KEY, ...readableKeys]);
  const keys = await accountStorage.listKeys();
  await accountStorage.removeValues(keys.filter((key) => !retainedKeys.has(key)));
  await restoreQueuedRows(location);
  await accountStorage.removeValue(CLEANUP_KEY);
}

/** Removes every key of the account. */
export async function eraseStore({ storage, uid }) {
  const accountStorage = createAccountStorage(storage, uid);
  await accountStorage.writeValue(CLEANUP_KEY, "erase");
  const keys = await accountStorage.listKeys();
  await accountStorage.removeValues(keys.filter((key) => key !== CLEANUP_KEY));
  await accountStorage.removeValue(CLEANUP_KEY);
}

/** Finishes a `resetStore` or an `eraseStore` that was interrupted. */
export async function resumeCleanup(location) {
  const cleanup = await createAccountStorage(location.storage, location.uid).readValue(CLEANUP_KEY);
  if (cleanup === "reset") await resetStore(location);
  if (cleanup === "erase") await eraseStore(location);
}
