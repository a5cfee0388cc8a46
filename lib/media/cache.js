import { buildMediaUrl, validateImage } from "../../functions/domain/media.js";
import { memoizeByObject } from "../collections.js";
import { cacheImage } from "./images.js";
import { selectIsImageInUse, selectReferencedUrls } from "./selectors.js";

// An open form can hold a picked image that no row uses yet. It is pruned after the next launch.
const getPickedUris = memoizeByObject(() => new Set());

// Prefetching asks only once per launch for an image that the server does not have.
const getAbsentUrls = memoizeByObject(() => new Set());

/** Writes the JPEG or PNG `bytes` to a new file of the cache, and resolves to its `localUri`. */
export async function storeImage({ services, store, uid }, bytes) {
  const localUri = `${uid}/${services.random.createId()}.${validateImage(bytes).extension}`;
  getPickedUris(store).add(localUri);
  await services.mediaCache.write(localUri, bytes);
  return localUri;
}

async function pruneFiles({ services, store }, localUris) {
  for (const localUri of localUris) {
    const isInUse = selectIsImageInUse(store.getState(), buildMediaUrl(localUri));
    if (!isInUse && !getPickedUris(store).has(localUri)) await services.mediaCache.remove(localUri);
  }
}

async function prefetchImages(context, urls, signal) {
  const absentUrls = getAbsentUrls(context.store);
  for (const url of urls.filter((candidate) => !absentUrls.has(candidate))) {
    if (signal?.aborted) return;
    try {
      const localUri = await cacheImage(context, { url });
      // Sign-out may have cleared the cache during the download.
      if (signal?.aborted) await context.services.mediaCache.remove(localUri);
    } catch (error) {
      // The next pull tries again. A view or an export that needs the image reports its absence.
      if (error.code !== "imageUnavailable") return;
      absentUrls.add(url);
    }
  }
}

/**
 * Makes the cache match the rows: deletes unused files and downloads missing ones, so that exports
 * work offline. It stops without a connection, or when the AbortSignal `signal` aborts.
 */
export async function refreshImageCache(context, signal) {
  const localUris = await context.services.mediaCache.list(context.uid);
  await pruneFiles(context, localUris);
  const cachedUrls = new Set(localUris.map(buildMediaUrl));
  const referencedUrls = [...selectReferencedUrls(context.store.getState())];
  const missingUrls = referencedUrls.filter((url) => !cachedUrls.has(url));
  await prefetchImages(context, missingUrls, signal);
}
