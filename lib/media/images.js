import { assertRule } from "../../functions/domain/errors.js";
import { getMimeType, parseMediaUrl, validateImage } from "../../functions/domain/media.js";
import { memoizeByObject } from "../collections.js";
import { ServiceError } from "../errors.js";

const getDownloadsByUri = memoizeByObject(() => new Map());

/** Returns where the cache keeps the image of `source`, whether or not it is downloaded yet. */
export function getLocalUri(uid, source) {
  return source?.localUri ?? `${uid}/${parseMediaUrl(source?.url)}`;
}

async function downloadImage({ mediaCache, mediaStore, network }, url, localUri) {
  if (!(await network.isOnline())) throw new ServiceError("unreachable");
  const bytes = await mediaStore.get(url);
  validateImage(bytes);
  await mediaCache.write(localUri, bytes);
}

/** Downloads `source` unless it is cached, and resolves to its `localUri`. */
export async function cacheImage({ services, uid }, source) {
  const localUri = getLocalUri(uid, source);
  if (await services.mediaCache.has(localUri)) return localUri;
  assertRule(source.url, "imageUnavailable");
  const downloadsByUri = getDownloadsByUri(services.mediaCache);
  if (!downloadsByUri.has(localUri)) {
    const download = downloadImage(services, source.url, localUri);
    downloadsByUri.set(
      localUri,
      download.finally(() => downloadsByUri.delete(localUri)),
    );
  }
  await downloadsByUri.get(localUri);
  return localUri;
}

async function readImage(context, source, readFile) {
  try {
    return await readFile(context.services.mediaCache, await cacheImage(context, source));
  } catch (cause) {
    throw new ServiceError("imageUnavailable", { cause });
  }
}

// A `source` is `{ url, localUri }` with either or both. Each reader throws "imageUnavailable".

export function readImageBytes(context, source) {
  return readImage(context, source, async (mediaCache, localUri) => ({
    bytes: await mediaCache.readBytes(localUri),
    mimeType: getMimeType(localUri),
  }));
}

export function readImageDataUri(context, source) {
  return readImage(
    context,
    source,
    async (mediaCache, localUri) =>
      `data:${getMimeType(localUri)};base64,${await mediaCache.readBase64(localUri)}`,
  );
}

/** Resolves to the absolute URI that an image view displays. */
export function resolveImageUri(context, source) {
  return readImage(context, source, (mediaCache, localUri) => mediaCache.resolveUri(localUri));
}
