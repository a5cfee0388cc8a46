import { randomUUID } from "node:crypto";

import { createFakeDeviceServices } from "../../dev/fakes/fakeDeviceServices.js";
import { ServiceError } from "../../lib/errors.js";
import { createObservable } from "../../lib/observable.js";
import { createFakeFileServices } from "./fakes/files.js";
import { createTestMediaServices } from "./fakes/media.js";
import { createMemoryBackend } from "./fakes/memoryBackend.js";
import { createMemoryStorage } from "./fakes/memoryStorage.js";

function createFakeNetwork() {
  const connection = createObservable(true);
  return {
    isOnline: async () => connection.getState(),
    subscribe: connection.subscribe,
    setOnline: connection.setState,
  };
}

/** Makes every method of the remote `service` fail while `network` is offline. */
function requireNetwork(service, network) {
  const entries = Object.entries(service).map(([name, method]) => [
    name,
    async (...parameters) => {
      if (!(await network.isOnline())) throw new ServiceError("unreachable");
      return method(...parameters);
    },
  ]);
  return Object.fromEntries(entries);
}

/** Returns the services of one phone connected to `backend`. Other options replace a service. */
export function createTestServices({ backend = createMemoryBackend(), ...overrides } = {}) {
  const remoteServices = backend.connect();
  const network = createFakeNetwork();
  const services = {
    ...remoteServices,
    ...createFakeDeviceServices(),
    ...createFakeFileServices(),
    backend,
    network,
    remoteDatabase: requireNetwork(remoteServices.remoteDatabase, network),
    callables: requireNetwork(remoteServices.callables, network),
    appState: createObservable("active"),
    clock: backend.clock,
    keyValueStorage: createMemoryStorage(),
    locale: { getLanguages: () => ["en"], getTimeZone: () => "Europe/Paris" },
    random: { createId: randomUUID, getFraction: () => 0 },
    ...overrides,
  };
  return { ...services, ...createTestMediaServices(services), ...overrides };
}
