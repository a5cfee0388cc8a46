import { chunkForCommits } from "../store/storageFormat.js";
import { PULLED_TABLES } from "../store/tables.js";
import { getLaterPosition, getStartPosition, selectCursor } from "./cursor.js";
import { createCursorSettler } from "./cursorSettler.js";
import { mergeRemoteRow } from "./merge.js";

const MAX_PAGE_SIZE = 500;
const MIN_PAGE_SIZE = 4;
const PAGE_SIZE_DIVISOR = 5;

/** Commits `{ row, position }` changes together with the cursor that covers them. */
async function commitPage(store, table, page) {
  for (const changes of chunkForCommits(page)) {
    await store.commit((batch) => {
      changes.forEach(({ row }) => mergeRemoteRow(batch, table, row));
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

  async function pullTables(onProgress) {
    // Most tables have at most one page, so an ordinary pull takes one round trip.
    const firstPages = await Promise.all(
      PULLED_TABLES.map((table) =>
        readPage(table, getStartPosition(selectCursor(store.getState(), table))),
      ),
    );
    let rowCount = 0;
    for (const [tableIndex, table] of PULLED_TABLES.entries()) {
      let page = firstPages[tableIndex];
      while (page.length > 0) {
        await commitPage(store, table, page);
        rowCount += page.length;
        onProgress({ rowCount, fraction: tableIndex / PULLED_TABLES.length });
        page = page.length < pageSize ? [] : await readPage(table, page[page.length - 1].position);
      }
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
