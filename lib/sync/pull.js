import { sortAscending } from "../collections.js";
import { chunkForCommits } from "../store/storageFormat.js";
import { getShardIndex } from "../store/table.js";
import { PULLED_TABLES } from "../store/tables.js";
import { getLaterPosition, getStartPosition, selectCursor } from "./cursor.js";
import { createCursorSettler } from "./cursorSettler.js";
import { mergeRemoteRow } from "./merge.js";

const MAX_PAGE_SIZE = 500;
const MIN_PAGE_SIZE = 4;
const PAGE_SIZE_DIVISOR = 5;

/**
 * Commits `{ row, position }` changes in shard order, so that each shard is written about once.
 * The cursor moves with the last commit.
 */
async function commitChanges(store, table, changes) {
  const rowsById = new Map(changes.map(({ row }) => [row.id, row]));
  const chunks = chunkForCommits(
    sortAscending([...rowsById.values()], ({ id }) => getShardIndex(id)),
  );
  for (const [chunkIndex, rows] of chunks.entries()) {
    await store.commit((batch) => {
      rows.forEach((row) => mergeRemoteRow(batch, table, row));
      if (chunkIndex < chunks.length - 1) return;
      const cursor = selectCursor(batch.state, table);
      const latest = getLaterPosition(cursor.latest, changes[changes.length - 1].position);
      if (latest !== cursor.latest) batch.put("syncCursors", { ...cursor, latest });
    });
  }
}

/** Returns `pullChanges(onProgress)`, which downloads and merges what changed on the server. */
export function createPuller(context) {
  const { store, services, uid } = context;
  const settler = createCursorSettler(context);
  let pageSize = MAX_PAGE_SIZE;

  function readPage(table, after) {
    return services.remoteDatabase.listChanges(uid, table, { after, limit: pageSize });
  }

  /**
   * A page touches every shard, so committing each one would take quadratic time. Pages are held
   * until they double the table, the table ends or a request fails.
   */
  async function pullTable(table, firstPage, onPage) {
    const changes = [];
    let page = firstPage;
    try {
      while (page.length > 0) {
        changes.push(...page);
        onPage(page);
        if (page.length < pageSize) break;
        if (changes.length >= store.getState()[table].rows.length) {
          await commitChanges(store, table, changes.splice(0));
        }
        page = await readPage(table, page[page.length - 1].position);
      }
    } finally {
      await commitChanges(store, table, changes);
    }
  }

  async function pullTables(onProgress) {
    // Most tables have at most one page, so an ordinary pull takes one round trip.
    const firstPages = await Promise.all(
      PULLED_TABLES.map((table) =>
        readPage(table, getStartPosition(selectCursor(store.getState(), table))),
      ),
    );
    let rowCount = 0;
    for (const [tableIndex, table] of PULLED_TABLES.entries()) {
      await pullTable(table, firstPages[tableIndex], (page) => {
        rowCount += page.length;
        onProgress({ rowCount, fraction: tableIndex / PULLED_TABLES.length });
      });
    }
  }

  return async function pullChanges(onProgress) {
    const pullStart = settler.getPullStart();
    try {
      await pullTables(onProgress);
    } catch (error) {
      // On a slow connection, the same page would time out in every cycle.
      if (error.code === "timeout")
        pageSize = Math.max(MIN_PAGE_SIZE, pageSize / PAGE_SIZE_DIVISOR);
      throw error;
    }
    pageSize = MAX_PAGE_SIZE;
    await settler.settleCursors(pullStart);
  };
}
