import { dequal } from "dequal";

import { OVERLAP_MS } from "./cursor.js";

/**
 * A position is settled by a complete pull that starts at least `OVERLAP_MS` after it was written.
 * The phone's wall clock can be wrong, so the proof is either monotonic time since the position
 * was read, or a later server timestamp in any table.
 */
export function createCursorSettler({ store, services: { clock } }) {
  // By table: a position that is not settled yet, and the monotonic time at which it was read.
  const observations = new Map();

  function findSettledPosition({ id: table, latest }, pullStart) {
    if (pullStart.serverMicros - latest.syncedAtMicros > OVERLAP_MS * 1000) return latest;
    const observation = observations.get(table);
    const hasElapsed = observation && pullStart.monotonicMs - observation.readAtMs >= OVERLAP_MS;
    return hasElapsed ? observation.position : null;
  }

  function settleCursor(batch, cursor, pullStart) {
    const settled = findSettledPosition(cursor, pullStart);
    if (settled) {
      batch.put("syncCursors", { ...cursor, settled });
      observations.delete(cursor.id);
    }
    if (!observations.has(cursor.id) && !dequal(settled, cursor.latest)) {
      observations.set(cursor.id, { position: cursor.latest, readAtMs: clock.getMonotonicMs() });
    }
  }

  return {
    /** Returns the `pullStart` of a pull that has sent no request yet. */
    getPullStart() {
      const timestamps = store
        .getState()
        .syncCursors.rows.map(({ latest }) => latest.syncedAtMicros);
      return { monotonicMs: clock.getMonotonicMs(), serverMicros: Math.max(0, ...timestamps) };
    },

    /** Settles what the complete pull that began at `pullStart` allows. */
    settleCursors: (pullStart) =>
      store.commit((batch) => {
        batch.state.syncCursors.rows
          .filter(({ latest, settled }) => !dequal(latest, settled))
          .forEach((cursor) => settleCursor(batch, cursor, pullStart));
      }),
  };
}
