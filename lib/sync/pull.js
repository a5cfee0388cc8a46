import { dequal } from "dequal";

import { chunkItems } from "../collections.js";
import { countJsonBytes, MAX_VALUE_BYTES } from "../store/storageFormat.js";
import { PULLED_TABLES } from "../store/tables.js";
import { getLaterPosition, getStartPosition, OVERLAP_MS, selectCursor } from "./cursor.js";
import { mergeRemoteRow } from "./merge.js";

const PAGE_SIZE = 500;

/** Commits `{ row, position }` changes together with the cursor that covers them. */
async function commitPage(store, table, page) {
  for (const changes of chunkItems(page, MAX_VALUE_BYTES / 2, countJsonBytes)) {
    await store.commit((batch) => {
      changes.forEach(({ row }) => mergeRemoteRow(batch, table, row));
      const cursor = selectCursor(batch.state, table);
      const latest = getLaterPosition(cursor.latest, changes[changes.length - 1].position);
      if (latest !== cursor.latest) batch.put("syncCursors", { ...cursor, latest });
    });
  }
}

/** Returns `pullChanges(onProgress)`, which downloads and merges what changed on the server. */
export function createPuller({ store, services, uid }) {
  const { clock, remoteDatabase } = services;
  // By table: a position that is not settled yet, and the monotonic time at which it was read.
  const observations = new Map();

  function readPage(table, after) {
    return remoteDatabase.listChanges(uid, table, { after, limit: PAGE_SIZE });
  }

  /** A position is settled by a complete pull that starts `OVERLAP_MS` after it was read. */
  async function settleCursor(table, pullStartMs) {
    const observation = observations.get(table);
    if (observation && pullStartMs - observation.observedAtMs < OVERLAP_MS) return;
    if (observation) {
      await store.commit((batch) => {
        const cursor = selectCursor(batch.state, table);
        batch.put("syncCursors", { ...cursor, settled: observation.position });
      });
    }
    const { latest, settled } = selectCursor(store.getState(), table);
    if (dequal(latest, settled)) observations.delete(table);
    else observations.set(table, { position: latest, observedAtMs: clock.getMonotonicMs() });
  }

  return async function pullChanges(onProgress) {
    const pullStartMs = clock.getMonotonicMs();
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
        page = page.length < PAGE_SIZE ? [] : await readPage(table, page[page.length - 1].position);
      }
      await settleCursor(table, pullStartMs);
    }
  };
}
