import { ServiceError } from "../../../lib/errors.js";
import { CREATE_ONLY_TABLES } from "../../../lib/store/tables.js";
import { getLaterPosition } from "../../../lib/sync/cursor.js";
import { getRowKey } from "../../../lib/sync/syncOps.js";

/** An in-memory Firestore that enforces the version and immutability rules of firestore.rules. */
export function createMemoryDatabase(clock) {
  // Each table is a Map of `{ row, position }` by id, kept in position order.
  const tablesByPath = new Map();
  const erasedUids = new Set();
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

  function assertAllowed(condition) {
    if (!condition) throw new ServiceError("permissionDenied");
  }

  function assertWritable(uid, table, id, { updatedAt, createdAt }) {
    const row = getRow(uid, table, id);
    const version = row ?? getRow(uid, "tombstones", getRowKey(table, id));
    assertAllowed(!erasedUids.has(uid) && updatedAt > (version?.updatedAt ?? ""));
    if (!row) return;
    assertAllowed(!CREATE_ONLY_TABLES.includes(table) && !row.number);
    assertAllowed(table !== "business" || createdAt === row.createdAt);
  }

  return {
    getRow,
    putRow,
    listRows: (uid, table) => [...getTable(uid, table).values()].map(({ row }) => row),

    eraseAccount(uid) {
      erasedUids.add(uid);
      for (const path of tablesByPath.keys()) {
        if (path.startsWith(`${uid}/`)) tablesByPath.delete(path);
      }
    },

    /** The `remoteDatabase` service. */
    client: {
      isAccountErased: async (uid) => erasedUids.has(uid),
      async readRow(uid, table, id) {
        assertAllowed(!erasedUids.has(uid));
        return getRow(uid, table, id);
      },
      async writeRows(uid, writes) {
        writes.forEach(({ table, row }) => assertWritable(uid, table, row.id, row));
        writes.forEach(({ table, row }) => putRow(uid, table, row));
      },
      async deleteRow(uid, tombstone) {
        assertWritable(uid, tombstone.table, tombstone.rowId, tombstone);
        getTable(uid, tombstone.table).delete(tombstone.rowId);
        putRow(uid, "tombstones", tombstone);
      },
      async listChanges(uid, table, { after, limit }) {
        assertAllowed(!erasedUids.has(uid));
        const changes = [...getTable(uid, table).values()];
        const startIndex = changes.findIndex(
          ({ position }) => getLaterPosition(after, position) !== after,
        );
        return startIndex < 0 ? [] : changes.slice(startIndex, startIndex + limit);
      },
    },
  };
}
