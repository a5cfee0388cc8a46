import { openStore } from "../store/openStore.js";
import { createSyncEngine } from "../sync/engine.js";

/** Returns the `context` that every command takes: `{ uid, services, store, sync }`. */
export async function openAccount(services, uid) {
  const store = await openStore({ storage: services.keyValueStorage, uid });
  return { uid, services, store, sync: createSyncEngine({ uid, services, store }) };
}

export async function closeAccount({ store, sync }) {
  sync.stop();
  await store.close();
}
