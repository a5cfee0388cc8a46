import { randomUUID } from "node:crypto";

import { inMemoryPersistence } from "firebase/auth";

import { createEmulatorClients } from "../../dev/emulators.js";
import { createFirebaseServices } from "../../services/firebase/firebaseServices.js";
import { createFakeClock } from "./fakes/clock.js";

/** The production Firebase adapters on the emulators. The server keeps the real time. */
export function createEmulatorBackend() {
  return {
    clock: createFakeClock(new Date().toISOString()),
    connect: () =>
      createFirebaseServices(
        createEmulatorClients({ persistence: inMemoryPersistence, appName: randomUUID() }),
      ),
  };
}
