import { test } from "node:test";

import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { collection, collectionGroup, getDocs } from "firebase/firestore";

import { PUSHED_TABLES } from "../../lib/store/tables.js";
import {
  createCallers,
  createRowCase,
  deleteRow,
  listTable,
  readRow,
  seedRow,
  shiftVersion,
  writeRow,
} from "../support/rules.js";

async function assertNoAccess(firestore, rowCase) {
  const { uid, table, path, row } = rowCase;
  await assertFails(writeRow(firestore, path, row));
  await seedRow(path, row);
  await assertFails(readRow(firestore, path));
  await assertFails(listTable(firestore, uid, table));
  await assertFails(writeRow(firestore, path, shiftVersion(row, 1)));
  await assertFails(deleteRow(firestore, rowCase));
}

for (const table of PUSHED_TABLES) {
  test(`the owner creates, reads and lists ${table}`, async () => {
    const { owner, uid, path, row } = createRowCase(table);

    await assertSucceeds(writeRow(owner, path, row));
    await assertSucceeds(readRow(owner, path));
    await assertSucceeds(listTable(owner, uid, table));
  });

  for (const caller of ["otherUser", "signedOut"]) {
    test(`${caller} has no access to ${table}`, async () => {
      const rowCase = createRowCase(table);

      await assertNoAccess(rowCase[caller], rowCase);
    });
  }

  test(`the owner has no access to ${table} after erasure`, async () => {
    const rowCase = createRowCase(table);
    await seedRow(`erasedAccounts/${rowCase.uid}`, {});

    await assertNoAccess(rowCase.owner, rowCase);
  });

  test(`${table} refuses a role, plan or number field`, async () => {
    const { owner, path, row } = createRowCase(table);

    for (const fields of [{ role: "admin" }, { plan: "pro" }, { number: "F-2027-0001" }]) {
      await assertFails(writeRow(owner, path, { ...row, ...fields }));
    }
  });
}

test("no query spans accounts", async () => {
  const { owner } = createCallers();

  await assertFails(getDocs(collection(owner, "businesses")));
  await assertFails(getDocs(collection(owner, "erasedAccounts")));
  await assertFails(getDocs(collectionGroup(owner, "documents")));
});

test("a Business cannot name another owner", async () => {
  const { owner, path, row } = createRowCase("business");

  await assertFails(writeRow(owner, path, { ...row, ownerId: "another-user" }));
});
