import { STORAGE_NAMESPACE } from "../store/storageFormat.js";

// Firebase reports a restored user only after a network request settles, which can take a minute
// on a poor connection. This copy opens the last session at once.
const SESSION_KEY = `${STORAGE_NAMESPACE}session`;

/** Returns the last signed-in `{ uid, email }`, or null. */
export async function readCachedUser(storage) {
  return JSON.parse(await storage.getItem(SESSION_KEY));
}

export function writeCachedUser(storage, user) {
  return user
    ? storage.setItem(SESSION_KEY, JSON.stringify(user))
    : storage.removeItem(SESSION_KEY);
}
