import { test } from "node:test";

import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { deleteDoc, doc } from "firebase/firestore";

import {
  createCallers,
  getRowPath,
  listTable,
  readRow,
  seedRow,
  shiftVersion,
  writeRow,
} from "../support/rules.js";

const ROW = {
  id: "invoice-2027",
  series: "invoice",
  year: 2027,
  lastSequence: 1,
  updatedAt: "2027-01-08T09:00:00.000Z",
};

async function assertNobodyWrites(firestores, path) {
  for (const firestore of firestores) await assertFails(writeRow(firestore, path, ROW));
  await seedRow(path, ROW);
  for (const firestore of firestores) {
    await assertFails(writeRow(firestore, path, shiftVersion(ROW, 1)));
    await assertFails(deleteDoc(doc(firestore, path)));
  }
}

async function assertNobodyReads(firestores, uid, table) {
  for (const firestore of firestores) {
    await assertFails(readRow(firestore, getRowPath(uid, table, ROW.id)));
    await assertFails(listTable(firestore, uid, table));
  }
}

for (const table of ["counters", "calendarFeed", "media", "roles"]) {
  test(`no client writes ${table}`, async () => {
    const { uid, ...callers } = createCallers();

    await assertNobodyWrites(Object.values(callers), getRowPath(uid, table, ROW.id));
  });
}

for (const table of ["counters", "calendarFeed", "tombstones"]) {
  test(`only the owner reads ${table}, until erasure`, async () => {
    const { uid, owner, otherUser, signedOut } = createCallers();
    await seedRow(getRowPath(uid, table, ROW.id), ROW);

    await assertSucceeds(readRow(owner, getRowPath(uid, table, ROW.id)));
    await assertSucceeds(listTable(owner, uid, table));
    await assertNobodyReads([otherUser, signedOut], uid, table);
    await seedRow(`erasedAccounts/${uid}`, {});
    await assertNobodyReads([owner], uid, table);
  });
}

test("no client reads media", async () => {
  const { uid, ...callers } = createCallers();

  await assertNobodyReads(Object.values(callers), uid, "media");
});

test("no client writes an erasure marker", async () => {
  const { uid, ...callers } = createCallers();

  await assertNobodyWrites(Object.values(callers), `erasedAccounts/${uid}`);
});

test("only its owner reads an erasure marker", async () => {
  const { uid, owner, otherUser, signedOut } = createCallers();
  const path = `erasedAccounts/${uid}`;
  await seedRow(path, {});

  await assertSucceeds(readRow(owner, path));
  await assertFails(readRow(otherUser, path));
  await assertFails(readRow(signedOut, path));
});
