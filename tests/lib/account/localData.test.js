import assert from "node:assert/strict";
import { test } from "node:test";

import { cleanUpEndedSessions, restoreFromServer } from "../../../lib/account/localData.js";
import { openAccount } from "../../../lib/account/openAccount.js";
import { LOCK_KEY, selectIsLockEnabled } from "../../../lib/lock/selectors.js";
import { saveDeviceValue } from "../../../lib/store/deviceState.js";
import { runTransaction } from "../../../lib/store/transaction.js";
import { synchronizeNow } from "../../../lib/sync/commands.js";
import { createTestAccount, listRows, openSecondPhone } from "../../support/accounts.js";
import { createSentInvoice, payInvoice } from "../../support/billing.js";
import { createFaultInjector, STORAGE_FACTORIES } from "../../support/fakes/nativeStorage.js";
import { createPickedImage } from "../../support/images.js";
import {
  corruptShard,
  getTaskTitles,
  injectFault,
  listAccountKeys,
  putTask,
  removeTask,
} from "../../support/sync.js";

const EXPECTED_TITLES = { synced: "Synced", unsent: "Unsent" };

async function createAccountWithUnsentChanges(options) {
  const context = await createTestAccount(options);
  await putTask(context, "synced", "Synced");
  await putTask(context, "deleted");
  await synchronizeNow(context);
  await putTask(context, "unsent", "Unsent");
  await removeTask(context, "deleted");
  return context;
}

async function reopenAndSynchronize({ services, uid }) {
  const context = await openAccount(services, uid);
  await synchronizeNow(context);
  return context;
}

async function restoreAndSynchronize(context) {
  await restoreFromServer(context.services, context.uid);
  return reopenAndSynchronize(context);
}

for (const [table, id] of [
  ["tasks", "synced"],
  ["tasks", "unsent"],
  ["syncOps", "tasks_unsent"],
  ["syncOps", "tasks_deleted"],
  ["tombstones", "tasks_deleted"],
  ["syncCursors", "tasks"],
]) {
  test(`a restore loses nothing when the shard of ${table}/${id} is corrupt`, async () => {
    const context = await createAccountWithUnsentChanges();
    await corruptShard(context, table, id);

    assert.deepEqual(getTaskTitles(await restoreAndSynchronize(context)), EXPECTED_TITLES);
    assert.deepEqual(getTaskTitles(await openSecondPhone(context)), EXPECTED_TITLES);
  });
}

test("a restore sends a payment whose op was lost together with its ledger entry", async () => {
  const context = await createTestAccount();
  const entry = await payInvoice(context, await createSentInvoice(context), 50000);
  await corruptShard(context, "syncOps", `payments_${entry.id}`);

  await restoreAndSynchronize(context);

  const otherPhone = await openSecondPhone(context);
  assert.equal(listRows(otherPhone, "payments")[0].amountCents, 50000);
  assert.deepEqual(listRows(otherPhone, "ledgerEntries"), [entry]);
});

test("a restore keeps the lock on", async () => {
  const context = await createAccountWithUnsentChanges();
  await saveDeviceValue(context, LOCK_KEY, true);
  await corruptShard(context, "tasks", "synced");

  const { store } = await restoreAndSynchronize(context);

  assert.equal(selectIsLockEnabled(store.getState()), true);
});

test("a restore signs out when the lock setting is unreadable", async () => {
  const context = await createTestAccount();
  await corruptShard(context, "deviceState", LOCK_KEY);

  await assert.rejects(restoreAndSynchronize(context), { code: "signInRequired" });
});

for (const [code, breakService] of Object.entries({
  unreachable: ({ network }) => network.setOnline(false),
  storageReadFailed: ({ keyValueStorage }) =>
    injectFault(keyValueStorage, "multiGet", { code: "io" }),
})) {
  test(`a restore that fails with ${code} changes nothing`, async () => {
    const { services, uid } = await createAccountWithUnsentChanges();
    const expectedValues = new Map(services.keyValueStorage.values);
    breakService(services);

    await assert.rejects(restoreFromServer(services, uid), { code });
    assert.deepEqual(services.keyValueStorage.values, expectedValues);
  });
}

test("an ended session leaves no key when everything was sent", async () => {
  const context = await createTestAccount();

  await cleanUpEndedSessions(context.services);

  assert.deepEqual(await listAccountKeys(context), []);
});

test("an ended session leaves only its unsent changes", async () => {
  const { services, uid } = await createAccountWithUnsentChanges();

  await cleanUpEndedSessions(services);

  assert.deepEqual(getTaskTitles(await openAccount(services, uid)), { unsent: "Unsent" });
});

for (const [table, expectedImageCount] of [
  ["tasks", 0],
  ["mediaFiles", 1],
]) {
  test(`an ended session with unsent ${table} keeps ${expectedImageCount} of 1 images`, async () => {
    const context = await createTestAccount();
    await createPickedImage(context);
    await runTransaction(context, ({ save }) => save(table, { id: "a" }));

    await cleanUpEndedSessions(context.services);

    assert.equal((await context.services.mediaCache.list(context.uid)).length, expectedImageCount);
  });
}

test("an ended session keeps a store whose queue is corrupt", async () => {
  const context = await createAccountWithUnsentChanges();
  await corruptShard(context, "syncOps", "tasks_unsent");
  await corruptShard(context, "syncOps", "tasks_deleted");

  await cleanUpEndedSessions(context.services);

  assert.deepEqual(getTaskTitles(await restoreAndSynchronize(context)), EXPECTED_TITLES);
});

test("a widget failure is reported and does not stop the clean-up", async () => {
  const context = await createTestAccount();
  injectFault(context.services.widgets, "clear", { code: "unexpected" });

  await assert.rejects(cleanUpEndedSessions(context.services), { code: "unexpected" });
  assert.deepEqual(await listAccountKeys(context), []);
});

for (const [platform, createStorage] of Object.entries(STORAGE_FACTORIES)) {
  for (const hasUnsentChanges of [true, false]) {
    const cleanup = hasUnsentChanges ? "a reset" : "a removal";
    test(`${platform}: ${cleanup} killed at any step loses nothing`, async () => {
      for (let killStep = 0, isKilled = true; isKilled; killStep += 1) {
        const disk = new Map();
        const context = await createAccountWithUnsentChanges({
          keyValueStorage: createStorage(disk),
        });
        if (!hasUnsentChanges) await synchronizeNow(context);
        const injector = createFaultInjector({ [killStep]: "kill" });

        context.services.keyValueStorage = createStorage(disk, injector);
        await Promise.allSettled([cleanUpEndedSessions(context.services)]);
        isKilled = injector.getStepCount() > killStep;
        context.services.keyValueStorage = createStorage(disk);

        assert.deepEqual(getTaskTitles(await reopenAndSynchronize(context)), EXPECTED_TITLES);
      }
    });
  }
}
