import pLimit from "p-limit";

import { chunkItems, sortAscending } from "../collections.js";
import { isConnectionError } from "../errors.js";
import { chunkForCommits } from "../store/storageFormat.js";
import { applyTimeout } from "../timeout.js";
import { mergeRemoteRow } from "./merge.js";
import { isOpQueued, listOpWrites } from "./syncOps.js";

const MAX_CONCURRENT_REQUESTS = 10;

// Acknowledging ops in groups keeps the storage writes proportional to the queue's length.
const OPS_PER_GROUP = 100;

const PROBE_TIMEOUT_MS = 5000;

/** Returns the server's `{ table, row }` versions of what `syncOp` writes, or its tombstone. */
async function readRemoteVersions({ services, uid }, syncOp) {
  const readVersion = async (table, id) => ({
    table,
    row: await services.remoteDatabase.readRow(uid, table, id),
  });
  const versions = await Promise.all([
    readVersion(syncOp.table, syncOp.rowId),
    ...syncOp.linkedWrites.map(({ table, row }) => readVersion(table, row.id)),
  ]);
  const candidates = versions[0].row ? versions : [await readVersion("tombstones", syncOp.id)];
  return candidates.filter(({ row }) => row);
}

function writeOp({ services, uid }, syncOp) {
  if (syncOp.op === "delete") return services.remoteDatabase.deleteRow(uid, syncOp.payload);
  return services.remoteDatabase.writeRows(uid, listOpWrites(syncOp));
}

/** Sends `syncOp`. A stale write is denied like a forbidden one; the server's copy tells which. */
async function sendOp(context, syncOp) {
  try {
    await writeOp(context, syncOp);
    return { syncOp };
  } catch (error) {
    if (error.code !== "permissionDenied") throw error;
    const remoteVersions = await readRemoteVersions(context, syncOp);
    return { syncOp, errorCode: error.code, remoteVersions };
  }
}

/**
 * Returns the outcome of `syncOp`. An error is the op's own failure only if a small read succeeds
 * just after it. Otherwise the connection or the session is at fault, and that read rejects.
 */
async function resolveOutcome(context, syncOp) {
  try {
    return await sendOp(context, syncOp);
  } catch (error) {
    const { services, uid } = context;
    await applyTimeout(services.remoteDatabase.readRow(uid, "business", uid), PROBE_TIMEOUT_MS);
    const errorCode = isConnectionError(error) ? "timeout" : (error.code ?? "unexpected");
    return { syncOp, errorCode };
  }
}

function applyOutcome(batch, backoff, { syncOp, errorCode, remoteVersions = [] }) {
  if (!isOpQueued(batch.state, syncOp)) return;
  if (!errorCode) {
    batch.delete("syncOps", syncOp.id);
    return;
  }
  const adopted = remoteVersions.filter(({ table, row }) => mergeRemoteRow(batch, table, row));
  if (adopted.length > 0) return;
  const attempts = syncOp.attempts + 1;
  backoff.recordFailure(syncOp.id, attempts);
  batch.put("syncOps", { ...syncOp, attempts, errorCode });
}

async function pushGroup(context, backoff, syncOps) {
  const runLimited = pLimit(MAX_CONCURRENT_REQUESTS);
  const outcomes = [];
  let cycleError;

  async function collectOutcome(syncOp) {
    if (cycleError) return;
    try {
      outcomes.push(await resolveOutcome(context, syncOp));
    } catch (error) {
      cycleError = error;
    }
  }

  await Promise.all(syncOps.map((syncOp) => runLimited(collectOutcome, syncOp)));
  for (const chunk of chunkForCommits(outcomes)) {
    await context.store.commit((batch) => {
      chunk.forEach((outcome) => applyOutcome(batch, backoff, outcome));
    });
  }
  if (cycleError) throw cycleError;
}

/**
 * Sends the SyncOps that are due, those that failed least first. An error of the connection or of
 * the session is thrown, and counts as no op's failure.
 */
export async function pushChanges(context, backoff) {
  const dueOps = context.store
    .getState()
    .syncOps.rows.filter((syncOp) => syncOp.attempts === 0 || backoff.isDue(syncOp.id));
  const sortedOps = sortAscending(dueOps, (syncOp) => syncOp.attempts);
  for (const syncOps of chunkItems(sortedOps, OPS_PER_GROUP)) {
    await pushGroup(context, backoff, syncOps);
  }
}
