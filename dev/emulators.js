import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore/lite";
import { connectFunctionsEmulator } from "firebase/functions";

import firebaseConfig from "../firebase.json" with { type: "json" };
import { FUNCTIONS_REGION } from "../functions/domain/regions.js";
import { createFirebaseClients } from "../services/firebase/firebaseServices.js";

// The "demo-" prefix keeps the Firebase CLI and SDKs away from any real project.
export const PROJECT_ID = "demo-alidade";

export const EMULATORS = firebaseConfig.emulators;

/** Returns Firebase clients connected to the emulators. `isAdmin` bypasses the security rules. */
export function createEmulatorClients({ host = EMULATORS.auth.host, isAdmin, ...options }) {
  const clients = createFirebaseClients({
    config: { apiKey: "emulator", projectId: PROJECT_ID },
    ...options,
  });
  const { auth, firestore, functions } = EMULATORS;
  connectAuthEmulator(clients.auth, `http://${host}:${auth.port}`, { disableWarnings: true });
  connectFirestoreEmulator(
    clients.firestore,
    host,
    firestore.port,
    isAdmin ? { mockUserToken: "owner" } : {},
  );
  connectFunctionsEmulator(clients.functions, host, functions.port);
  return {
    ...clients,
    functionsUrl: `http://${host}:${functions.port}/${PROJECT_ID}/${FUNCTIONS_REGION}`,
  };
}
