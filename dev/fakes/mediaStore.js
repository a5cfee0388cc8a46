import { assertRule } from "../../functions/domain/errors.js";
import { buildMediaUrl, parseMediaUrl, validateImage } from "../../functions/domain/media.js";
import { DEMO_IMAGES, drawDemoImage } from "../demo/images.js";

async function getSignedInUid(auth) {
  let unsubscribe;
  const user = await new Promise((resolve) => {
    unsubscribe = auth.subscribe(resolve);
  });
  unsubscribe();
  assertRule(user, "signInRequired");
  return user.uid;
}

/**
 * A `MediaStore` that keeps its files in `storage`, by default the phone's document directory.
 * `setDelay(ms)` slows every call; `setError(error)` makes every call throw until it is set to null.
 */
export function createFakeMediaStore({ auth, mediaCache }, storage = mediaCache) {
  const behavior = { delayMs: 0, error: null };

  /** Applies the delay and the error, then returns the path of `url` in `storage`. */
  async function startRequest(url) {
    if (behavior.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, behavior.delayMs));
    if (behavior.error) throw behavior.error;
    return `store-${await getSignedInUid(auth)}/${parseMediaUrl(url)}`;
  }

  return {
    setDelay: (delayMs) => void Object.assign(behavior, { delayMs }),
    setError: (error) => void Object.assign(behavior, { error }),

    async put(localUri) {
      const url = buildMediaUrl(localUri);
      const bytes = await mediaCache.readBytes(localUri);
      const path = await startRequest(url);
      validateImage(bytes);
      await storage.write(path, bytes);
      return url;
    },

    async get(url) {
      const demoImage = Object.values(DEMO_IMAGES).find((image) => image.url === url);
      if (demoImage) return drawDemoImage(demoImage).bytes;
      const path = await startRequest(url);
      assertRule(await storage.has(path), "imageUnavailable");
      return storage.readBytes(path);
    },

    remove: async (url) => storage.remove(await startRequest(url)),
  };
}
