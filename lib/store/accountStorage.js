import { chunkItems } from "../collections.js";
import { ServiceError } from "../errors.js";
import { STORAGE_NAMESPACE } from "./storageFormat.js";

// AsyncStorage's multiGet is quadratic in its key count.
const KEYS_PER_READ = 250;

async function translateFailure(code, request) {
  try {
    return await request;
  } catch (cause) {
    throw new ServiceError(code, { cause });
  }
}

const awaitRead = (request) => translateFailure("storageReadFailed", request);
const awaitWrite = (request) => translateFailure("storageWriteFailed", request);

async function listRelativeKeys(storage, prefix) {
  const keys = await awaitRead(storage.getAllKeys());
  return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
}

/** Returns the uid of each account that has a key in `storage`. */
export async function listStoredUids(storage) {
  const keys = await listRelativeKeys(storage, STORAGE_NAMESPACE);
  return [...new Set(keys.filter((key) => key.includes("/")).map((key) => key.split("/")[0]))];
}

/** Returns the part of `storage` (AsyncStorage's API) that belongs to `uid`, with relative keys. */
export function createAccountStorage(storage, uid) {
  const prefix = `${STORAGE_NAMESPACE}${uid}/`;
  const addPrefix = (key) => prefix + key;
  return {
    listKeys: () => listRelativeKeys(storage, prefix),
    readValue: (key) => awaitRead(storage.getItem(addPrefix(key))),

    /** Calls `onValue(key, text)` for each of `keys`, so that few texts are in memory at once. */
    async readValues(keys, onValue) {
      for (const chunk of chunkItems(keys, KEYS_PER_READ)) {
        const entries = await awaitRead(storage.multiGet(chunk.map(addPrefix)));
        entries.forEach(([key, text]) => onValue(key.slice(prefix.length), text));
      }
    },

    writeValue: (key, text) => awaitWrite(storage.setItem(addPrefix(key), text)),
    removeValue: (key) => awaitWrite(storage.removeItem(addPrefix(key))),

    // AsyncStorage rejects an empty array.
    async writeValues(entries) {
      if (entries.length === 0) return;
      await awaitWrite(storage.multiSet(entries.map(([key, text]) => [addPrefix(key), text])));
    },

    async removeValues(keys) {
      if (keys.length > 0) await awaitWrite(storage.multiRemove(keys.map(addPrefix)));
    },
  };
}
