import { getMimeType } from "../../functions/domain/media.js";

/** Keeps the files in `bytesByUri`. Reading as text needs Node; the browser has its own cache. */
export function createFakeMediaCache() {
  const bytesByUri = new Map();

  async function readBytes(localUri) {
    if (!bytesByUri.has(localUri)) throw new Error(`No file at localUri ${localUri}`);
    return bytesByUri.get(localUri);
  }

  const readBase64 = async (localUri) => Buffer.from(await readBytes(localUri)).toString("base64");
  const list = async (uid) => [...bytesByUri.keys()].filter((uri) => uri.startsWith(`${uid}/`));

  return {
    bytesByUri,
    readBytes,
    readBase64,
    list,
    has: async (localUri) => bytesByUri.has(localUri),
    resolveUri: async (localUri) =>
      `data:${getMimeType(localUri)};base64,${await readBase64(localUri)}`,
    write: async (localUri, bytes) => void bytesByUri.set(localUri, bytes),
    remove: async (localUri) => void bytesByUri.delete(localUri),
    clear: async (uid) => (await list(uid)).forEach((localUri) => bytesByUri.delete(localUri)),
  };
}
