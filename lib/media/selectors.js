import { buildMediaUrl, MEDIA_REFERENCES } from "../../functions/domain/media.js";
import { createSelector } from "../store/createSelector.js";

// The device table `mediaFiles` is a queue of `{ op, table, rowId, attempts, errorCode }` requests.
// An "upload" also has `field` and `localUri`; a "remove" has `url`.

export function getUploadId({ table, rowId, field }) {
  return `upload_${table}_${rowId}_${field}`;
}

/** Returns the uploads and removals that were refused or failed. They are retried with backoff. */
export const selectFailedUploads = createSelector(["mediaFiles"], (mediaFiles) =>
  mediaFiles.rows.filter(({ attempts }) => attempts > 0),
);

export function selectUploadCounts(state) {
  const failedCount = selectFailedUploads(state).length;
  return { pendingCount: state.mediaFiles.rows.length - failedCount, failedCount };
}

/** Returns `{ url, localUri }`, or null without an image. `localUri` is null once uploaded. */
export function selectImageSource(state, table, rowId, field) {
  const url = state[table].get(rowId)?.[field] ?? null;
  const localUri = state.mediaFiles.get(getUploadId({ table, rowId, field }))?.localUri;
  if (!localUri) return url ? { url, localUri: null } : null;
  // Until the upload succeeds, the row can still hold the URL of the replaced image.
  return { url: url === buildMediaUrl(localUri) ? url : null, localUri };
}

function listFieldValues(table, fieldPath) {
  const names = fieldPath.split(".");
  return table.rows.map((row) => names.reduce((value, name) => value?.[name], row)).filter(Boolean);
}

/** Returns the Set of the image URLs that rows hold, logos first. */
export const selectReferencedUrls = createSelector(
  MEDIA_REFERENCES.map(({ table }) => table),
  (...tables) =>
    new Set(MEDIA_REFERENCES.flatMap(({ field }, index) => listFieldValues(tables[index], field))),
);

const selectQueuedUrls = createSelector(
  ["mediaFiles"],
  (mediaFiles) =>
    new Set(mediaFiles.findRows("op", "upload").map(({ localUri }) => buildMediaUrl(localUri))),
);

export function selectIsImageInUse(state, url) {
  return selectReferencedUrls(state).has(url) || selectQueuedUrls(state).has(url);
}
