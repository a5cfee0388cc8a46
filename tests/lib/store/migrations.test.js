import assert from "node:assert/strict";
import { test } from "node:test";

import { openStore } from "../../../lib/store/openStore.js";
import { buildDeleteOp, buildUpsertOp } from "../../../lib/sync/syncOps.js";
import { createMemoryStorage } from "../../support/fakes/memoryStorage.js";

const uid = "user-1";

/** Each migration appends its version and the row's table to `steps`. */
const MIGRATIONS = [2, 3].map((version) => (table, row) => ({
  ...row,
  steps: [...(row.steps ?? []), `${table} ${version}`],
}));

async function writeRow(storage, table, row, migrations = []) {
  const store = await openStore({ storage, uid, migrations });
  await store.commit((batch) => batch.put(table, row));
}

async function readUpgraded(storage) {
  return (await openStore({ storage, uid, migrations: MIGRATIONS })).getState();
}

async function upgradeRow(table, row) {
  const storage = createMemoryStorage();
  await writeRow(storage, table, row);
  return (await readUpgraded(storage))[table].get(row.id);
}

test("applies migrations in order and keeps unknown fields", async () => {
  const row = await upgradeRow("tasks", { id: "a", futureField: 1 });

  assert.deepEqual(row, { id: "a", futureField: 1, steps: ["tasks 2", "tasks 3"] });
});

test("migrates each shard from its own version", async () => {
  const storage = createMemoryStorage();
  await writeRow(storage, "tasks", { id: "a" });
  await writeRow(storage, "tasks", { id: "b" }, MIGRATIONS.slice(0, 1));

  const { tasks } = await readUpgraded(storage);

  assert.deepEqual(tasks.get("a").steps, ["tasks 2", "tasks 3"]);
  assert.deepEqual(tasks.get("b").steps, ["tasks 3"]);
});

test("does not migrate a row again after its shard is rewritten", async () => {
  const storage = createMemoryStorage();
  await writeRow(storage, "tasks", { id: "p" });
  // "0" and "p" share a shard.
  await writeRow(storage, "tasks", { id: "0" }, MIGRATIONS);

  assert.deepEqual((await readUpgraded(storage)).tasks.get("p").steps, ["tasks 2", "tasks 3"]);
});

test("migrates the rows inside a queued upsert", async () => {
  const writes = ["payments", "ledgerEntries"].map((table) => ({ table, row: { id: "a" } }));

  const { payload, linkedWrites } = await upgradeRow("syncOps", buildUpsertOp(writes));

  assert.deepEqual(payload.steps, ["payments 2", "payments 3"]);
  assert.deepEqual(linkedWrites[0].row.steps, ["ledgerEntries 2", "ledgerEntries 3"]);
});

test("migrates the payload of a queued delete as a tombstone", async () => {
  const { payload } = await upgradeRow("syncOps", buildDeleteOp({ table: "tasks", rowId: "a" }));

  assert.deepEqual(payload.steps, ["tombstones 2", "tombstones 3"]);
});

test("migrates an unanswered issue request as a document", async () => {
  const { steps } = await upgradeRow("pendingIssues", { id: "a" });

  assert.deepEqual(steps, ["documents 2", "documents 3"]);
});

test("migrates the journal that an earlier version left", async () => {
  const storage = createMemoryStorage();
  const multiSet = () => Promise.reject(new Error("disk is full"));
  await writeRow({ ...storage, multiSet }, "tasks", { id: "a" });

  assert.deepEqual((await readUpgraded(storage)).tasks.get("a").steps, ["tasks 2", "tasks 3"]);
});

test("refuses data from a newer version", async () => {
  const storage = createMemoryStorage();
  await writeRow(storage, "tasks", { id: "a" }, MIGRATIONS);

  await assert.rejects(openStore({ storage, uid, migrations: [] }), {
    code: "storageVersionTooNew",
  });
});
