import assert from "node:assert/strict";
import { createRequire } from "node:module";

import { PROJECT_ID } from "../../dev/emulators.js";
import { createFakeClock } from "./fakes/clock.js";

assert.ok(process.env.FIRESTORE_EMULATOR_HOST, "FIRESTORE_EMULATOR_HOST is not set");
// Otherwise Google's libraries look for credentials on the cloud metadata server.
process.env.METADATA_SERVER_DETECTION = "none";

const requireServerPackage = createRequire(new URL("../../functions/", import.meta.url));
const app = requireServerPackage("firebase-admin/app").initializeApp({ projectId: PROJECT_ID });

export const adminAuth = requireServerPackage("firebase-admin/auth").getAuth(app);
export const adminFirestore = requireServerPackage("firebase-admin/firestore").getFirestore(app);

/** Returns a handler's dependencies on the emulators, `offsetMs` ahead of the real time. */
export function createServerDependencies(offsetMs = 0) {
  const events = [];
  return {
    events,
    auth: adminAuth,
    firestore: adminFirestore,
    clock: createFakeClock(new Date(Date.now() + offsetMs).toISOString()),
    logger: { info: (_message, event) => events.push(event) },
  };
}
