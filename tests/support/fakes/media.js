import { createFakeMediaCache } from "../../../dev/fakes/mediaCache.js";
import { createFakeMediaStore } from "../../../dev/fakes/mediaStore.js";
import { memoizeByObject } from "../../../lib/collections.js";
import { ServiceError } from "../../../lib/errors.js";
import { createMediaStore } from "../../../services/mediaStore.js";

/** Returns the files that the phones of an in-memory `backend` have uploaded. */
export const getServerFiles = memoizeByObject(() => createFakeMediaCache());

/** Returns the fake `mediaStore` for an in-memory backend, and the real one for the emulators. */
export function createTestMediaServices(services) {
  const { backend, network } = services;
  const mediaStore = backend.database
    ? createFakeMediaStore(services, getServerFiles(backend))
    : createMediaStore(services);

  const requireNetwork = (method) => async (parameter) => {
    if (!(await network.isOnline())) throw new ServiceError("unreachable");
    return method(parameter);
  };

  return {
    mediaStore: {
      ...mediaStore,
      put: requireNetwork(mediaStore.put),
      get: requireNetwork(mediaStore.get),
      remove: requireNetwork(mediaStore.remove),
    },
  };
}
