import { selectFailedUploads, selectUploadCounts } from "../media/selectors.js";
import { createSelector } from "../store/createSelector.js";
import { selectDeviceValue } from "../store/deviceState.js";
import { describeRow } from "./subjects.js";

export const LAST_SYNC_KEY = "lastSyncAt";

/** Returns the instant of the last complete pull, or undefined before the first one. */
export function selectLastSyncAt(state) {
  return selectDeviceValue(state, LAST_SYNC_KEY);
}

const selectOpsByStatus = createSelector(["syncOps"], ({ rows }) => ({
  pendingOps: rows.filter((syncOp) => syncOp.attempts === 0),
  failedOps: rows.filter((syncOp) => syncOp.attempts > 0),
}));

/** Counts the SyncOps, uploads and issue requests that the server has not acknowledged. */
export function selectSyncCounts(state) {
  const { pendingOps, failedOps } = selectOpsByStatus(state);
  const uploads = selectUploadCounts(state);
  return {
    pendingCount: pendingOps.length + uploads.pendingCount + state.pendingIssues.rows.length,
    failedCount: failedOps.length + uploads.failedCount,
  };
}

export function selectUnsentCount(state) {
  const { pendingCount, failedCount } = selectSyncCounts(state);
  return pendingCount + failedCount;
}

function describeOp(state, { id, op, table, payload, attempts, errorCode }) {
  const subject = op === "delete" ? { table } : describeRow(state, table, payload);
  return { id, action: op, subject, attempts, errorCode };
}

function describeUpload(state, { id, op, table, rowId, attempts, errorCode }) {
  const row = state[table].get(rowId);
  const subject = row ? describeRow(state, table, row) : { table };
  return { id, action: op, subject, attempts, errorCode };
}

/** Returns at most `limit` failed requests, as `{ id, action, subject, attempts, errorCode }`. */
export function selectFailedRequests(state, limit) {
  const { failedOps } = selectOpsByStatus(state);
  return [
    ...failedOps.slice(0, limit).map((syncOp) => describeOp(state, syncOp)),
    ...selectFailedUploads(state).map((upload) => describeUpload(state, upload)),
  ].slice(0, limit);
}

/** Returns at most `limit` waiting issue requests and SyncOps, as `{ id, action, subject }`. */
export function selectPendingRequests(state, limit) {
  const { pendingOps } = selectOpsByStatus(state);
  return [
    ...state.pendingIssues.rows.map((draft) => ({
      id: draft.id,
      action: "issue",
      subject: describeRow(state, "documents", draft),
    })),
    ...pendingOps.slice(0, limit).map((syncOp) => describeOp(state, syncOp)),
  ].slice(0, limit);
}

/**
 * Returns `{ id, code, values, documentId, refusedDraft }` messages about edits that the server
 * overrode and drafts that it refused to issue.
 */
export function selectSyncNotices(state) {
  return state.syncNotices.rows;
}
