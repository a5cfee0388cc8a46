import assert from "node:assert/strict";
import { test } from "node:test";

import { openAccount } from "../../../lib/account/openAccount.js";
import { selectAccountStage } from "../../../lib/account/selectors.js";
import { synchronizeNow } from "../../../lib/sync/commands.js";
import { OVERLAP_MS } from "../../../lib/sync/cursor.js";
import { createTestAccount, listRows } from "../../support/accounts.js";
import { TEST_NOW } from "../../support/fakes/clock.js";
import { buildTask, countPulledRows, injectFault } from "../../support/sync.js";
import { createTestServices } from "../../support/testServices.js";

function seedTasks({ services, uid }, rowCount, fields) {
  for (let index = 0; index < rowCount; index += 1) {
    const row = { ...buildTask(`task-${index}`), updatedAt: TEST_NOW, ...fields };
    services.backend.database.putRow(uid, "tasks", row);
  }
}

test("pulls several pages with progress", async () => {
  const context = await createTestAccount();
  seedTasks(context, 1100);
  const rowCounts = [];
  context.sync.status.subscribe(({ progress }) => progress && rowCounts.push(progress.rowCount));

  await synchronizeNow(context);

  assert.deepEqual(rowCounts, [1, 501, 1001, 1101]);
  assert.equal(listRows(context, "tasks").length, 1100);
});

test("pulls a page that is larger than one storage value", async () => {
  const context = await createTestAccount();
  seedTasks(context, 30, { title: "é".repeat(90_000) });

  await synchronizeNow(context);

  assert.equal(listRows(context, "tasks").length, 30);
});

test("a long pull writes each row to storage only a few times", async (t) => {
  const context = await createTestAccount();
  seedTasks(context, 10_000);
  const { mock } = t.mock.method(context.services.keyValueStorage, "multiSet");

  await synchronizeNow(context);

  const entries = mock.calls.flatMap((call) => call.arguments[0]);
  const writtenRowCount = entries.flatMap(([, text]) => JSON.parse(text).items).length;
  assert.ok(writtenRowCount < 30_000, `writtenRowCount is ${writtenRowCount}`);
});

test("an interrupted first pull does not open the app", async () => {
  const context = await createTestAccount();
  seedTasks(context, 600);
  const services = createTestServices({ backend: context.services.backend });
  const newPhone = await openAccount(services, await services.auth.signIn(context.credentials));
  const isAffected = (_uid, _table, { after }) => after !== null;
  injectFault(services.remoteDatabase, "listChanges", { code: "unreachable", isAffected });

  await newPhone.sync.synchronize();

  assert.equal(listRows(newPhone, "tasks").length, 500);
  assert.equal(selectAccountStage(newPhone.store.getState()), "firstSync");
});

test("asks for smaller pages after a timeout", async () => {
  const context = await createTestAccount();
  seedTasks(context, 250);
  const isAffected = (_uid, _table, { limit }) => limit > 100;
  injectFault(context.services.remoteDatabase, "listChanges", { code: "timeout", isAffected });

  await context.sync.synchronize();
  await context.sync.synchronize();

  assert.equal(listRows(context, "tasks").length, 250);
});

test("reads the overlap again however far the wall clock jumps", async () => {
  const context = await createTestAccount();

  context.services.clock.setNow("2030-01-01T00:00:00.000Z");
  await synchronizeNow(context);

  assert.equal(await countPulledRows(context), 1);
});

test("an idle sync downloads no row once the overlap has settled", async () => {
  const context = await createTestAccount();
  seedTasks(context, 10);
  await synchronizeNow(context);

  context.services.clock.advance(OVERLAP_MS);
  await synchronizeNow(context);

  assert.equal(await countPulledRows(await openAccount(context.services, context.uid)), 0);
});

test("a later server timestamp settles other tables across a restart", async () => {
  const context = await createTestAccount();
  context.services.clock.advance(2 * OVERLAP_MS);
  seedTasks(context, 3);
  await synchronizeNow(await openAccount(context.services, context.uid));
  const restartedContext = await openAccount(context.services, context.uid);

  await synchronizeNow(restartedContext);

  assert.equal(await countPulledRows(restartedContext), 3);
});

test("pulls a row that commits after a row with a later timestamp", async (t) => {
  const context = await createTestAccount();
  const { remoteDatabase } = context.services;
  const { listChanges } = remoteDatabase;
  seedTasks(context, 2);
  const { mock } = t.mock.method(remoteDatabase, "listChanges", async (...parameters) =>
    (await listChanges(...parameters)).filter(({ row }) => row.id !== "task-0"),
  );
  await synchronizeNow(context);
  context.services.clock.advance(OVERLAP_MS - 1);
  await synchronizeNow(context);
  mock.restore();

  await synchronizeNow(context);

  assert.equal(listRows(context, "tasks").length, 2);
});
