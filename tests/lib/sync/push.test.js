import assert from "node:assert/strict";
import { test } from "node:test";

import { synchronizeNow } from "../../../lib/sync/commands.js";
import { selectSyncCounts } from "../../../lib/sync/selectors.js";
import {
  createCredentials,
  createTestAccount,
  listRows,
  openSecondPhone,
} from "../../support/accounts.js";
import { getTaskTitles, injectFault, putTask } from "../../support/sync.js";

const getCounts = ({ store }) => selectSyncCounts(store.getState());

function failTaskWrites({ services }, code, idPrefix) {
  const isAffected = (_uid, [{ row }]) => row.id.startsWith(idPrefix);
  return injectFault(services.remoteDatabase, "writeRows", { code, isAffected });
}

test("a later edit replaces the queued op", async () => {
  const context = await createTestAccount();

  await putTask(context, "a", "First");
  await putTask(context, "a", "Second");

  assert.deepEqual(
    listRows(context, "syncOps").map(({ payload }) => payload.title),
    ["Second"],
  );
});

test("an edit made while its row is in flight reaches the server", async (t) => {
  const context = await createTestAccount();
  const { remoteDatabase } = context.services;
  const { writeRows } = remoteDatabase;
  await putTask(context, "a", "Sent");
  const writeAndEdit = (...parameters) =>
    writeRows(...parameters).then(() => putTask(context, "a", "Edited"));
  t.mock.method(remoteDatabase, "writeRows", writeAndEdit, { times: 1 });

  await synchronizeNow(context);

  assert.deepEqual(getTaskTitles(await openSecondPhone(context)), { a: "Edited" });
});

for (const code of ["unreachable", "timeout", "signInRequired", "permissionDenied"]) {
  test(`${code} on every request fails the cycle and no op`, async () => {
    const context = await createTestAccount();
    await putTask(context, "a");
    injectFault(context.services.remoteDatabase, "writeRows", { code });
    injectFault(context.services.remoteDatabase, "readRow", { code });

    const { error } = await context.sync.push();

    assert.equal(error.code, code);
    assert.deepEqual(getCounts(context), { pendingCount: 1, failedCount: 0 });
  });
}

for (const code of ["timeout", "permissionDenied", "serverError"]) {
  test(`ops that always get ${code} block neither the others nor the pull`, async () => {
    const context = await createTestAccount();
    const otherPhone = await openSecondPhone(context);
    await putTask(otherPhone, "remote", "Pulled");
    await otherPhone.sync.push();
    for (let index = 0; index < 30; index += 1) {
      await putTask(context, `failing-${index}`);
      await putTask(context, `valid-${index}`);
    }
    failTaskWrites(context, code, "failing");

    await synchronizeNow(context);

    assert.deepEqual(getCounts(context), { pendingCount: 0, failedCount: 30 });
    assert.equal(getTaskTitles(context).remote, "Pulled");
  });
}

test("a failed op waits twice as long after each attempt", async () => {
  const context = await createTestAccount();
  await putTask(context, "a");
  failTaskWrites(context, "serverError", "a");
  const attemptCounts = [];

  for (const elapsedMs of [0, 1999, 1, 3999, 1]) {
    context.services.clock.advance(elapsedMs);
    await context.sync.push();
    attemptCounts.push(listRows(context, "syncOps")[0].attempts);
  }

  assert.deepEqual(attemptCounts, [1, 1, 2, 2, 3]);
});

test("a manual sync retries a failed op at once", async () => {
  const context = await createTestAccount();
  await putTask(context, "a");
  const removeFault = failTaskWrites(context, "serverError", "a");
  await context.sync.push();
  removeFault();

  await synchronizeNow(context);

  assert.deepEqual(getCounts(context), { pendingCount: 0, failedCount: 0 });
});

test("sends nothing under another account's session", async () => {
  const context = await createTestAccount();
  await putTask(context, "a");
  await context.services.auth.signUp(createCredentials());

  const { error } = await context.sync.push();

  assert.equal(error.code, "signInRequired");
  assert.deepEqual(getCounts(context), { pendingCount: 1, failedCount: 0 });
});

test("a successful push keeps the error of a failed pull", async () => {
  const context = await createTestAccount();
  injectFault(context.services.remoteDatabase, "listChanges", { code: "serverError" });
  await context.sync.synchronize();

  assert.deepEqual(await context.sync.push(), { error: null });
  assert.equal(context.sync.status.getState().error.code, "serverError");
});
