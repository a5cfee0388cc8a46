import { randomUUID } from "node:crypto";
import { after } from "node:test";

import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { doc, serverTimestamp, setDoc, setLogLevel } from "firebase/firestore";

import { PROJECT_ID } from "../../dev/emulators.js";

// The SDK logs every denied write, and these tests cause them on purpose.
setLogLevel("silent");

const environment = await initializeTestEnvironment({ projectId: PROJECT_ID });
after(() => environment.cleanup());

/** Returns a new account's uid with a Firestore client for each kind of caller. */
export function createCallers() {
  const uid = randomUUID();
  return {
    uid,
    owner: environment.authenticatedContext(uid).firestore(),
    otherUser: environment.authenticatedContext(randomUUID()).firestore(),
    signedOut: environment.unauthenticatedContext().firestore(),
  };
}

export function writeRow(firestore, path, row) {
  return setDoc(doc(firestore, path), { ...row, syncedAt: serverTimestamp() });
}

/** Writes as the server does, without the rules. */
export function seedRow(path, row) {
  return environment.withSecurityRulesDisabled((context) =>
    writeRow(context.firestore(), path, row),
  );
}
