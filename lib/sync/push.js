import pLimit from "p-limit";

import { chunkItems } from "../collections.js";
import { isConnectionError } from "../errors.js";
import { countJsonBytes, MAX_VALUE_BYTES } from "../store/storageFormat.js";
import { mergeRemoteRow } from "./merge.js";
import { isOpQueued } from "./syncOps.js";

const MAX_CONCURRENT_REQUESTS = 10;

// Acknowledging ops in groups keeps the storage writes proportional to the queue's length.
const OPS_PER_GROUP = 100;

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

function writeOp({ services, uid }, { op, table, payload, linkedWrites }) {
  if (op === "delete") return services.remoteDatabase.deleteRow(uid, payload);
  return services.remoteDatabase.writeRows(uid, [{ table, row: payload }, ...linkedWrites]);
}

/** Sends `syncOp`. A stale write is denied like a forbidden one; the server's copy tells which. */
async function sendOp(context, syncOp) {
  try {
    await writeOp(context, syncOp);
    return { syncOp };
  } catch (error) {
    if (error.code !== "permissionDenied") throw error;
    return { syncOp, error, remoteVersions: await readRemoteVersions(context, syncOp) };
  }
}

function applyOutcome(batch, backoff, { syncOp, error, remoteVersions = [] }) {
  if (!isOpQueued(batch.state, syncOp)) return;
  if (!error) {
    batch.delete("syncOps", syncOp.id);
    return;
  }
  const adopted = remoteVersions.filter(({ table, row }) => mergeRemoteRow(batch, table, row));
  if (adopted.length > 0) return;
  const attempts = syncOp.attempts + 1;
  backoff.recordFailure(syncOp.id, attempts);
  batch.put("syncOps", { ...syncOp, attempts, errorCode: error.code ?? "unexpected" });
}

async function pushGroup(context, backoff, syncOps) {
  const runLimited = pLimit(MAX_CONCURRENT_REQUESTS);
  const outcomes = [];
  let connectionError;

  async function collectOutcome(syncOp) {
    if (connectionError) return;
    try {
      outcomes.push(await sendOp(context, syncOp));
    } catch (error) {
      if (isConnectionError(error)) connectionError = error;
      else outcomes.push({ syncOp, error });
    }
  }

  await Promise.all(syncOps.map((syncOp) => runLimited(collectOutcome, syncOp)));
  for (const chunk of chunkItems(outcomes, MAX_VALUE_BYTES / 2, countJsonBytes)) {
    await context.store.commit((batch) => {
      chunk.forEach((outcome) => applyOutcome(batch, backoff, outcome));
    });
  }
  if (connectionError) throw connectionError;
}

/** Sends the SyncOps that are due. A connection error is thrown and counts as no op's failure. */
export async function pushChanges(context, backoff) {
  const dueOps = context.store
    .getState()
    .syncOps.rows.filter((syncOp) => syncOp.attempts === 0 || backoff.isDue(syncOp.id));
  for (const syncOps of chunkItems(dueOps, OPS_PER_GROUP)) {
    await pushGroup(context, backoff, syncOps);
  }
}
