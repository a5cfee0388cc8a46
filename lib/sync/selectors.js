import { createSelector } from "../store/createSelector.js";
import { selectDeviceValue } from "../store/deviceState.js";

export const LAST_SYNC_KEY = "lastSyncAt";

/** Returns the instant of the last complete pull, or undefined before the first one. */
export function selectLastSyncAt(state) {
  return selectDeviceValue(state, LAST_SYNC_KEY);
}

export const selectSyncCounts = createSelector(["syncOps"], (syncOps) => {
  const failedCount = syncOps.rows.filter((syncOp) => syncOp.attempts > 0).length;
  return { pendingCount: syncOps.rows.length - failedCount, failedCount };
});

/** Returns `{ id, code, values }` messages about documents that sync changed or could not issue. */
export function selectSyncNotices(state) {
  return state.syncNotices.rows;
}
