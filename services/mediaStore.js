import { BusinessRuleError } from "../functions/domain/errors.js";
import { buildMediaUrl, parseMediaUrl } from "../functions/domain/media.js";
import { ServiceError } from "../lib/errors.js";

// Long enough for a cold start and a photo on a slow mobile link.
const TIMEOUT_MS = 60_000;

/** Resolves to the status and the complete body: parsed JSON, or bytes. */
async function fetchBody(address, options) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(address, { ...options, signal: controller.signal });
    const isJson = response.headers.get("Content-Type")?.startsWith("application/json");
    const body = isJson ? await response.json() : new Uint8Array(await response.arrayBuffer());
    return { status: response.status, body };
  } catch (cause) {
    throw new ServiceError(controller.signal.aborted ? "timeout" : "unreachable", { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** Returns the `MediaStore` of the signed-in account, served by the `serveMedia` function. */
export function createMediaStore({ auth, functionsUrl, mediaCache }) {
  async function sendRequest(method, url, bytes) {
    const { status, body } = await fetchBody(`${functionsUrl}/serveMedia/${parseMediaUrl(url)}`, {
      method,
      body: bytes,
      headers: {
        Authorization: `Bearer ${await auth.getIdToken()}`,
        ...(bytes && { "Content-Type": "application/octet-stream" }),
      },
    });
    if (status === 200) return body;
    if (body.code) throw new BusinessRuleError(body.code, body.values);
    throw new ServiceError("serverError", { detail: `${method} ${url} answered ${status}` });
  }

  return {
    /** Uploads a file of `mediaCache` and resolves to its URL. Repeating it stores one copy. */
    async put(localUri) {
      const bytes = await mediaCache.readBytes(localUri);
      return (await sendRequest("PUT", buildMediaUrl(localUri), bytes)).url;
    },

    /** Resolves to the image's bytes. */
    get: (url) => sendRequest("GET", url),

    /** Succeeds for an absent image. Rejects with "imageInUse" while a server row refers to it. */
    async remove(url) {
      await sendRequest("DELETE", url);
    },
  };
}
