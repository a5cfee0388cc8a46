import assert from "node:assert/strict";
import { test } from "node:test";

import { startSyncTriggers } from "../../../lib/sync/triggers.js";
import { createTestAccount } from "../../support/accounts.js";
import { putTask } from "../../support/sync.js";

/** Returns the context, with the `cycles` that were requested after the start-up one. */
async function startTriggers(t) {
  const context = await createTestAccount();
  const cycles = [];
  const sync = { push: () => cycles.push("push"), synchronize: () => cycles.push("full") };
  t.mock.timers.enable({ apis: ["setInterval"] });
  const stopTriggers = startSyncTriggers({ ...context, sync });
  assert.deepEqual(cycles.splice(0), ["full"]);
  return { ...context, cycles, stopTriggers };
}

test("pushes after a commit", async (t) => {
  const context = await startTriggers(t);

  await putTask(context, "a");

  assert.deepEqual(context.cycles, ["push"]);
});

test("pushes when an upload is queued", async (t) => {
  const { store, cycles } = await startTriggers(t);

  await store.commit((batch) => batch.put("mediaFiles", { id: "a", op: "upload", attempts: 0 }));

  assert.deepEqual(cycles, ["push"]);
});

test("retries a failed op without waiting for the next full cycle", async (t) => {
  const { store, cycles } = await startTriggers(t);
  await store.commit((batch) => batch.put("syncOps", { id: "a", attempts: 1 }));

  t.mock.timers.tick(10_000);

  assert.deepEqual(cycles, ["push"]);
});

test("synchronizes every two minutes while active", async (t) => {
  const { cycles } = await startTriggers(t);

  t.mock.timers.tick(120_000);

  assert.deepEqual(cycles, ["full"]);
});

test("waits in the background and synchronizes on return", async (t) => {
  const { services, cycles } = await startTriggers(t);

  services.appState.setState("background");
  t.mock.timers.tick(600_000);
  services.appState.setState("active");

  assert.deepEqual(cycles, ["full"]);
});

test("requests nothing once stopped", async (t) => {
  const context = await startTriggers(t);

  context.stopTriggers();
  await putTask(context, "a");
  context.services.network.setOnline(true);
  t.mock.timers.tick(120_000);

  assert.deepEqual(context.cycles, []);
});
