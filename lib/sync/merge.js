import { dequal } from "dequal";

import { isIssued } from "../../functions/domain/documentKind.js";
import { CREATE_ONLY_TABLES, PUSHED_TABLES } from "../store/tables.js";
import { getRowKey, selectLocalVersion } from "./syncOps.js";

function isIssuedDocument(table, row) {
  return table === "documents" && row !== undefined && isIssued(row);
}

/** The server's version wins a tie, so that every phone ends with the same copy. */
function isLocalVersionNewer(state, table, rowId, remoteUpdatedAt) {
  return (selectLocalVersion(state, table, rowId) ?? "") > remoteUpdatedAt;
}

function deleteIfPresent(batch, table, id) {
  if (batch.state[table].get(id)) batch.delete(table, id);
}

function mergeTombstone(batch, tombstone) {
  const { state } = batch;
  const { table, rowId } = tombstone;
  // A later release may delete from a table that this one does not have.
  if (!PUSHED_TABLES.includes(table)) return false;
  if (isIssuedDocument(table, state[table].get(rowId))) return false;
  if (isLocalVersionNewer(state, table, rowId, tombstone.updatedAt)) return false;
  deleteIfPresent(batch, table, rowId);
  deleteIfPresent(batch, "syncOps", tombstone.id);
  if (!dequal(state.tombstones.get(tombstone.id), tombstone)) batch.put("tombstones", tombstone);
  return true;
}

/**
 * Returns the notice for a pending edit that the server's `row` overrides whatever their versions,
 * or null when the last write wins.
 */
function buildOverrideNotice(table, row, localRow) {
  if (isIssuedDocument(table, row)) {
    const values = { number: row.number };
    return { id: row.id, documentId: row.id, code: "issuedOnAnotherDevice", values };
  }
  if (table === "business" && localRow && localRow.createdAt !== row.createdAt) {
    return { id: row.id, code: "setUpOnAnotherDevice" };
  }
  return null;
}

function mergeRow(batch, table, row) {
  const { state } = batch;
  const localRow = state[table].get(row.id);
  const opId = getRowKey(table, row.id);
  const notice = buildOverrideNotice(table, row, localRow);
  if (notice) {
    deleteIfPresent(batch, "pendingIssues", row.id);
    if (state.syncNotices.get(row.id)?.refusedDraft) batch.delete("syncNotices", row.id);
    if (state.syncOps.get(opId)) batch.put("syncNotices", notice);
  } else if (!CREATE_ONLY_TABLES.includes(table)) {
    if (isIssuedDocument(table, localRow)) return false;
    if (isLocalVersionNewer(state, table, row.id, row.updatedAt)) return false;
  }
  deleteIfPresent(batch, "syncOps", opId);
  if (!dequal(localRow, row)) batch.put(table, row);
  return true;
}

/**
 * Adopts the server's `row` of `table` (possibly "tombstones") and drops the SyncOp that it
 * supersedes, unless the phone has a newer version. Returns whether the row was adopted.
 */
export function mergeRemoteRow(batch, table, row) {
  return table === "tombstones" ? mergeTombstone(batch, row) : mergeRow(batch, table, row);
}
