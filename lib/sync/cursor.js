// A position is `{ syncedAtMicros, id }`, the order in which the server pages a table. A cursor
// holds the `latest` position read and the `settled` position, up to which no row can still appear.

/** `syncedAt` is request time, so a row can commit up to this long after a later one. */
export const OVERLAP_MS = 5 * 60_000;

/** Returns the later of two positions. Null is the start of the table. */
export function getLaterPosition(left, right) {
  if (!left || !right) return left ?? right;
  if (left.syncedAtMicros === right.syncedAtMicros) return left.id >= right.id ? left : right;
  return left.syncedAtMicros > right.syncedAtMicros ? left : right;
}

/** Returns the position after which the next pull reads. An empty `id` precedes every row. */
export function getStartPosition({ latest, settled }) {
  if (!latest) return null;
  const overlapStart = { syncedAtMicros: latest.syncedAtMicros - OVERLAP_MS * 1000, id: "" };
  return getLaterPosition(settled, overlapStart);
}

export function selectCursor(state, table) {
  return state.syncCursors.get(table) ?? { id: table, latest: null, settled: null };
}
