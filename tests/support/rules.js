import { randomUUID } from "node:crypto";
import { after } from "node:test";

import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import {
  collection,
  doc,
  getDoc,
  getDocs,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  setLogLevel,
  where,
  writeBatch,
} from "firebase/firestore";

import { generateBusiness } from "../../dev/demo/generateBusiness.js";
import { PROJECT_ID } from "../../dev/emulators.js";

const DEMO_ROWS = generateBusiness({ uid: "demo", today: "2027-01-08", size: "demo" });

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

export function getRowPath(uid, table, id) {
  return table === "business" ? `businesses/${uid}` : `businesses/${uid}/${table}/${id}`;
}

/** Returns the callers of a new account, with the `path` and a valid, unwritten `row` of `table`. */
export function createRowCase(table) {
  const callers = createCallers();
  const { uid } = callers;
  const demoRow = DEMO_ROWS[table].find(({ number }) => !number);
  const row = table === "business" ? { ...demoRow, id: uid, ownerId: uid } : demoRow;
  return { ...callers, table, row, path: getRowPath(uid, table, row.id) };
}

/** Like `createRowCase`, with the row stored. `fields` are added as the server would. */
export async function createStoredRowCase(table, fields) {
  const rowCase = createRowCase(table);
  await seedRow(rowCase.path, { ...rowCase.row, ...fields });
  return rowCase;
}

export function shiftVersion(row, offsetMs) {
  return { ...row, updatedAt: new Date(Date.parse(row.updatedAt) + offsetMs).toISOString() };
}

export function buildTombstone({ table, row }, offsetMs = 1) {
  const { updatedAt } = shiftVersion(row, offsetMs);
  return { id: `${table}_${row.id}`, table, rowId: row.id, updatedAt };
}

/** Deletes the row of `rowCase` in one batch with a tombstone that is `offsetMs` newer. */
export function deleteRow(firestore, rowCase, offsetMs) {
  const tombstone = { ...buildTombstone(rowCase, offsetMs), syncedAt: serverTimestamp() };
  return writeBatch(firestore)
    .delete(doc(firestore, rowCase.path))
    .set(doc(firestore, getRowPath(rowCase.uid, "tombstones", tombstone.id)), tombstone)
    .commit();
}

export function readRow(firestore, path) {
  return getDoc(doc(firestore, path));
}

/** Runs the query of a pull. */
export function listTable(firestore, uid, table) {
  const source =
    table === "business"
      ? query(collection(firestore, "businesses"), where("ownerId", "==", uid))
      : collection(firestore, "businesses", uid, table);
  return getDocs(query(source, orderBy("syncedAt")));
}
