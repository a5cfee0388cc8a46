import { ServiceError } from "../../../lib/errors.js";
import { CREATE_ONLY_TABLES } from "../../../lib/store/tables.js";
import { getLaterPosition } from "../../../lib/sync/cursor.js";
import { getRowKey } from "../../../lib/sync/syncOps.js";

/** An in-memory Firestore that enforces the version and immutability rules of firestore.rules. */
export function createMemoryDatabase(clock) {
  // Each table is a Map of `{ row, position }` by id, kept in position order.
  const tablesByPath = new Map();
  let lastMicros = 0;

  function getTable(uid, table) {
    const path = `${uid}/${table}`;
    if (!tablesByPath.has(path)) tablesByPath.set(path, new Map());
    return tablesByPath.get(path);
  }

  const getRow = (uid, table, id) => getTable(uid, table).get(id)?.row ?? null;

  /** Writes as the server does, without the rules. */
  function putRow(uid, table, row) {
    lastMicros = Math.max(lastMicros + 1, clock.getNow().getTime() * 1000);
    const position = { syncedAtMicros: lastMicros, id: row.id };
    getTable(uid, table).delete(row.id);
    getTable(uid, table).set(row.id, { row: JSON.parse(JSON.stringify(row)), position });
  }

  function assertWritable(uid, table, id, updatedAt) {
    const row = getRow(uid, table, id);
    const version = row ?? getRow(uid, "tombstones", getRowKey(table, id));
    const isImmutable = row && (CREATE_ONLY_TABLES.includes(table) || row.number);
    if (isImmutable || updatedAt <= (version?.updatedAt ?? ""))
      throw new ServiceError("permissionDenied");
  }

  return {
    getRow,
    putRow,
    listRows: (uid, table) => [...getTable(uid, table).values()].map(({ row }) => row),

    /** The `remoteDatabase` service. */
    client: {
      readRow: async (uid, table, id) => getRow(uid, table, id),
      async writeRows(uid, writes) {
        writes.forEach(({ table, row }) => assertWritable(uid, table, row.id, row.updatedAt));
        writes.forEach(({ table, row }) => putRow(uid, table, row));
      },
      async deleteRow(uid, tombstone) {
        assertWritable(uid, tombstone.table, tombstone.rowId, tombstone.updatedAt);
        getTable(uid, tombstone.table).delete(tombstone.rowId);
        putRow(uid, "tombstones", tombstone);
      },
      listChanges: async (uid, table, { after, limit }) =>
        [...getTable(uid, table).values()]
          .filter(({ position }) => getLaterPosition(after, position) !== after)
          .slice(0, limit),
    },
  };
}
