import { test } from "node:test";

import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { deleteDoc, doc, setDoc } from "firebase/firestore";

import { CREATE_ONLY_TABLES, PUSHED_TABLES } from "../../lib/store/tables.js";
import {
  buildTombstone,
  createRowCase,
  createStoredRowCase,
  deleteRow,
  getRowPath,
  shiftVersion,
  writeRow,
} from "../support/rules.js";

const MUTABLE_TABLES = PUSHED_TABLES.filter((table) => !CREATE_ONLY_TABLES.includes(table));

function writeTombstone(firestore, rowCase, fields) {
  const tombstone = { ...buildTombstone(rowCase), ...fields };
  return writeRow(firestore, getRowPath(rowCase.uid, "tombstones", tombstone.id), tombstone);
}

for (const table of MUTABLE_TABLES) {
  test(`${table} accepts only a newer version`, async () => {
    const { owner, path, row } = await createStoredRowCase(table);

    await assertFails(writeRow(owner, path, shiftVersion(row, -1)));
    await assertFails(writeRow(owner, path, row));
    await assertSucceeds(writeRow(owner, path, shiftVersion(row, 1)));
  });
}

for (const table of MUTABLE_TABLES.filter((name) => name !== "business")) {
  test(`a tombstone is a version of its row in ${table}`, async () => {
    const rowCase = await createStoredRowCase(table);
    const { owner, path, row } = rowCase;

    await assertFails(deleteRow(owner, rowCase, 0));
    await assertSucceeds(deleteRow(owner, rowCase, 1));
    await assertFails(writeRow(owner, path, shiftVersion(row, 1)));
    await assertSucceeds(writeRow(owner, path, shiftVersion(row, 2)));
  });
}

for (const [name, table, serverFields] of [
  ["a payment", "payments"],
  ["a ledger entry", "ledgerEntries"],
  ["a quote signature", "quoteSignatures"],
  ["an issued document", "documents", { status: "sent", number: "F-2027-0001" }],
]) {
  test(`${name} is never changed or deleted`, async () => {
    const rowCase = await createStoredRowCase(table, serverFields);
    const { owner, path, row } = rowCase;

    await assertFails(writeRow(owner, path, shiftVersion(row, 1)));
    await assertFails(deleteRow(owner, rowCase));
    await assertFails(deleteDoc(doc(owner, path)));
  });
}

test("a draft cannot take a status or a snapshot", async () => {
  const { owner, path, row } = createRowCase("documents");

  await assertFails(writeRow(owner, path, { ...row, status: "sent" }));
  await assertFails(writeRow(owner, path, { ...row, snapshot: {} }));
});

test("a second Business Setup cannot replace the first", async () => {
  const { owner, path, row } = await createStoredRowCase("business");
  const newerRow = shiftVersion(row, 1);

  await assertFails(writeRow(owner, path, { ...newerRow, createdAt: newerRow.updatedAt }));
  await assertFails(deleteDoc(doc(owner, path)));
});

test("syncedAt must be the server's time", async () => {
  const { owner, path, row } = createRowCase("contacts");

  await assertFails(setDoc(doc(owner, path), { ...row, syncedAt: new Date(0) }));
});

test("a delete and its tombstone come together", async () => {
  const rowCase = await createStoredRowCase("contacts");

  await assertFails(deleteDoc(doc(rowCase.owner, rowCase.path)));
  await assertFails(writeTombstone(rowCase.owner, rowCase));
});

test("deleting an absent row succeeds", async () => {
  const rowCase = createRowCase("contacts");

  await assertSucceeds(deleteRow(rowCase.owner, rowCase));
});

test("only the owner writes a tombstone, with known fields", async () => {
  const rowCase = createRowCase("contacts");

  await assertFails(writeTombstone(rowCase.otherUser, rowCase));
  await assertFails(writeTombstone(rowCase.signedOut, rowCase));
  await assertFails(writeTombstone(rowCase.owner, rowCase, { role: "admin" }));
  await assertSucceeds(writeTombstone(rowCase.owner, rowCase));
});

test("a payment has no tombstone", async () => {
  const rowCase = createRowCase("payments");

  await assertFails(writeTombstone(rowCase.owner, rowCase));
});
