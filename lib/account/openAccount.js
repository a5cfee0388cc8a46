import { openStore } from "../store/openStore.js";
import { resumeCleanup } from "../store/recovery.js";
import { createSyncEngine } from "../sync/engine.js";
import { queueLifecycleTask } from "./lifecycleQueue.js";

/** Returns the `context` that every command takes: `{ uid, services, store, sync }`. */
export function openAccount(services, uid) {
  const location = { storage: services.keyValueStorage, uid };
  return queueLifecycleTask(services, async () => {
    await resumeCleanup(location);
    const store = await openStore(location);
    return { uid, services, store, sync: createSyncEngine({ uid, services, store }) };
  });
}

export function closeAccount({ services, store, sync }) {
  sync.stop();
  return queueLifecycleTask(services, store.close);
}
