import { buildMediaUrl } from "../../functions/domain/media.js";
import { getUploadId } from "./selectors.js";

const NO_FAILURE = { attempts: 0, errorCode: null };

/** Queues the removal of the image at `url`, which the row no longer uses. */
export function queueRemoval(transaction, { table, rowId }, url) {
  const id = `remove_${table}_${rowId}_${url}`;
  transaction.save("mediaFiles", { id, op: "remove", table, rowId, url, ...NO_FAILURE });
}

/** A queued upload may be in flight, or may have reached the server without an answer. */
function releaseQueuedFile(transaction, target) {
  const upload = transaction.state.mediaFiles.get(getUploadId(target));
  if (upload) queueRemoval(transaction, target, buildMediaUrl(upload.localUri));
}

/**
 * Queues the upload of the picked file `localUri`. Sync then saves its URL in the row's `field` and
 * removes the image that it replaces.
 */
export function attachImage(transaction, { table, rowId, field, localUri }) {
  const target = { table, rowId, field };
  releaseQueuedFile(transaction, target);
  const id = getUploadId(target);
  transaction.save("mediaFiles", { id, op: "upload", ...target, localUri, ...NO_FAILURE });
}

/**
 * Queues the removal of the image in `{ table, rowId, field }`; sync keeps it if another row uses
 * it. The caller clears `field` or removes the row in the same transaction.
 */
export function detachImage(transaction, target) {
  releaseQueuedFile(transaction, target);
  transaction.remove("mediaFiles", getUploadId(target));
  const url = transaction.state[target.table].get(target.rowId)?.[target.field];
  if (url) queueRemoval(transaction, target, url);
}
