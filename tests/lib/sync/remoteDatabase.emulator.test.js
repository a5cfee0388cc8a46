import assert from "node:assert/strict";
import { test } from "node:test";

import { createAdminServices, uploadRows } from "../../../dev/demo/seedEmulators.js";
import { synchronizeNow } from "../../../lib/sync/commands.js";
import { createTestAccount, listRows, openSecondPhone } from "../../support/accounts.js";
import { createEmulatorBackend } from "../../support/emulatorBackend.js";
import { TEST_NOW } from "../../support/fakes/clock.js";
import { buildTask, getTaskTitles, putTask } from "../../support/sync.js";

test("a page boundary inside one server batch skips no row", async () => {
  const context = await createTestAccount({ backend: createEmulatorBackend() });
  const tasks = Array.from({ length: 800 }, (_, index) => ({
    ...buildTask(`task-${index}`),
    updatedAt: TEST_NOW,
  }));
  await uploadRows(createAdminServices().remoteDatabase, context.uid, { tasks });

  await synchronizeNow(context);

  assert.equal(listRows(context, "tasks").length, 800);
});

test("a row that the rules forbid stays queued as failed and blocks no other", async () => {
  const context = await createTestAccount({ backend: createEmulatorBackend() });
  await putTask(context, "invalid", "");
  await putTask(context, "valid", "Sent");

  await synchronizeNow(context);

  assert.deepEqual(
    listRows(context, "syncOps").map(({ errorCode }) => errorCode),
    ["permissionDenied"],
  );
  assert.deepEqual(getTaskTitles(await openSecondPhone(context)), { valid: "Sent" });
});

test("half an emoji becomes the same replacement character on every phone", async () => {
  const context = await createTestAccount({ backend: createEmulatorBackend() });
  await putTask(context, "a", "Relevé\uDE00 😀\uD83D");

  await synchronizeNow(context);

  for (const phone of [context, await openSecondPhone(context)]) {
    assert.deepEqual(getTaskTitles(phone), { a: "Relevé\uFFFD 😀\uFFFD" });
  }
});
