import { STORAGE_NAMESPACE } from "./store/storageFormat.js";

const PREFERENCES_KEY = `${STORAGE_NAMESPACE}preferences`;

/** These settings belong to the phone, not to an account, and apply before sign-in. */
export const DEFAULT_PREFERENCES = { language: "system", theme: "system" };

export async function readPreferences(storage) {
  return { ...DEFAULT_PREFERENCES, ...JSON.parse(await storage.getItem(PREFERENCES_KEY)) };
}

export function writePreferences(storage, preferences) {
  return storage.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
}
