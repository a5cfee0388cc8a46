import { initializeApp } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import { getFirestore, setLogLevel } from "firebase/firestore/lite";
import { getFunctions } from "firebase/functions";

import { FUNCTIONS_REGION } from "../../functions/domain/regions.js";
import { createAuth } from "./auth.js";
import { createCallables } from "./callables.js";
import { createRemoteDatabase } from "./remoteDatabase.js";

/** Returns the SDK clients of a Firebase project, and the base URL of its HTTP functions. */
export function createFirebaseClients({ config, persistence, appName }) {
  // Firestore would print each failed request, rows included, to the device log. Callers get the error.
  setLogLevel("silent");
  const app = initializeApp(config, {
    name: appName ?? "alidade",
    automaticDataCollectionEnabled: false,
  });
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
    functionsUrl: `https://${FUNCTIONS_REGION}-${config.projectId}.cloudfunctions.net`,
  };
}

export function createFirebaseServices({ auth, firestore, functions, functionsUrl }) {
  return {
    auth: createAuth(auth),
    remoteDatabase: createRemoteDatabase(firestore),
    callables: createCallables(functions),
    functionsUrl,
  };
}
