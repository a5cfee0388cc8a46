import pLimit from "p-limit";

import { assertRule } from "../../functions/domain/errors.js";
import { buildMediaUrl } from "../../functions/domain/media.js";
import { isConnectionError } from "../errors.js";
import { runTransaction } from "../store/transaction.js";
import { getRowKey } from "../sync/syncOps.js";
import { detachImage, queueRemoval } from "./commands.js";
import { getLocalUri } from "./images.js";
import { selectIsImageInUse } from "./selectors.js";

const MAX_CONCURRENT_REQUESTS = 2;

/** Tells whether `request` is still queued, and not replaced by the upload of another file. */
function isQueued(state, request) {
  const queuedRequest = state.mediaFiles.get(request.id);
  return Boolean(queuedRequest) && queuedRequest.localUri === request.localUri;
}

function completeUpload(transaction, upload, url) {
  if (!isQueued(transaction.state, upload)) return;
  const { table, rowId, field } = upload;
  const row = transaction.state[table].get(rowId);
  if (!row) {
    detachImage(transaction, upload);
    return;
  }
  transaction.remove("mediaFiles", upload.id);
  transaction.save(table, { id: rowId, [field]: url });
  if (row[field] && row[field] !== url) queueRemoval(transaction, upload, row[field]);
}

async function putFile({ services, store }, { table, rowId, field, localUri }) {
  const row = store.getState()[table].get(rowId);
  const url = buildMediaUrl(localUri);
  // Another phone deleted the row.
  if (!row) return url;
  if (await services.mediaCache.has(localUri)) return services.mediaStore.put(localUri);
  // A copied row already has the URL of an image that this phone may never have downloaded.
  assertRule(row[field] === url, "imageFileMissing");
  return url;
}

async function uploadImage(context, upload) {
  const url = await putFile(context, upload);
  await runTransaction(context, (transaction) => completeUpload(transaction, upload, url));
}

async function deleteFiles({ services, uid }, url) {
  try {
    await services.mediaStore.remove(url);
    await services.mediaCache.remove(getLocalUri(uid, { url }));
  } catch (error) {
    // Either a row that this phone has not pulled uses the image, or `url` names no stored image.
    if (error.code !== "imageInUse" && error.code !== "imageUnavailable") throw error;
  }
}

async function removeImage(context, { id, table, rowId, url }) {
  const state = context.store.getState();
  // The server keeps the image until it has received the change of the row that used it.
  if (state.syncOps.get(getRowKey(table, rowId))) return;
  if (!selectIsImageInUse(state, url)) await deleteFiles(context, url);
  await runTransaction(context, (transaction) => transaction.remove("mediaFiles", id));
}

function recordFailure(context, backoff, request, error) {
  return runTransaction(context, (transaction) => {
    if (!isQueued(transaction.state, request)) return;
    const attempts = request.attempts + 1;
    backoff.recordFailure(request.id, attempts);
    const errorCode = error.code ?? "unexpected";
    transaction.save("mediaFiles", { id: request.id, attempts, errorCode });
  });
}

async function sendDueRequests(context, backoff, op, sendRequest) {
  const { store } = context;
  const runLimited = pLimit(MAX_CONCURRENT_REQUESTS);
  let connectionError;

  async function attemptRequest(request) {
    if (connectionError || !isQueued(store.getState(), request)) return;
    try {
      await sendRequest(context, request);
    } catch (error) {
      if (isConnectionError(error)) connectionError = error;
      else await recordFailure(context, backoff, request, error);
    }
  }

  const dueRequests = store
    .getState()
    .mediaFiles.findRows("op", op)
    .filter(({ id, attempts }) => attempts === 0 || backoff.isDue(id));
  try {
    await Promise.all(dueRequests.map((request) => runLimited(attemptRequest, request)));
  } finally {
    // After sign-out closes the store, no file may leave under the next account's token.
    runLimited.clearQueue();
  }
  if (connectionError) throw connectionError;
}

/** Sends the due uploads and removals. A connection error is thrown and counts as no failure. */
export async function syncMedia(context, backoff) {
  await sendDueRequests(context, backoff, "upload", uploadImage);
  await sendDueRequests(context, backoff, "remove", removeImage);
}
