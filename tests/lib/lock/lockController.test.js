import assert from "node:assert/strict";
import { test } from "node:test";

import { enableLock } from "../../../lib/lock/commands.js";
import { createLockController, SYSTEM_UI_GRACE_MS } from "../../../lib/lock/lockController.js";
import { selectIsLockEnabled } from "../../../lib/lock/selectors.js";
import { createTestAccount } from "../../support/accounts.js";

async function createLockedController() {
  const context = await createTestAccount();
  await enableLock(context, {});
  return { controller: createLockController(context), ...context.services };
}

/** Returns whether an unlocked app is locked after `durationMs` behind its own picker. */
async function isLockedAfterPicker(durationMs) {
  const { controller, systemUi, clock } = await createLockedController();
  await controller.requestUnlock({});
  const picker = systemUi.trackService({
    pickImage: async () => controller.handleAppState("background"),
  });
  await picker.pickImage();
  clock.advance(durationMs);
  controller.handleAppState("active");
  return controller.state.getState().isLocked;
}

test("stays unlocked after a short visit to a picker", async () => {
  assert.equal(await isLockedAfterPicker(SYSTEM_UI_GRACE_MS), false);
});

test("locks when a picker stays open past the grace period", async () => {
  assert.equal(await isLockedAfterPicker(SYSTEM_UI_GRACE_MS + 1), true);
});

test("locks when the clock was set back behind a picker", async () => {
  assert.equal(await isLockedAfterPicker(-1000), true);
});

test("does not prompt again after a cancelled prompt backgrounded the app", async () => {
  const { controller, biometrics } = await createLockedController();
  biometrics.queuedOutcomes.push(false);

  const prompt = controller.requestUnlock({});
  controller.handleAppState("background");
  await prompt;

  assert.equal(controller.handleAppState("active"), false);
});

/** Returns whether the app is locked `durationMs` after a prompt succeeded in the background. */
async function isLockedAfterBackgroundUnlock(durationMs) {
  const { controller, clock } = await createLockedController();
  const prompt = controller.requestUnlock({});
  controller.handleAppState("background");
  await prompt;
  clock.advance(durationMs);
  controller.handleAppState("active");
  return controller.state.getState().isLocked;
}

test("stays unlocked on return from the passcode screen", async () => {
  assert.equal(await isLockedAfterBackgroundUnlock(500), false);
});

test("locks again when the user left as the prompt succeeded", async () => {
  assert.equal(await isLockedAfterBackgroundUnlock(SYSTEM_UI_GRACE_MS + 1), true);
});

test("stays off when the enabling prompt fails", async () => {
  const context = await createTestAccount();
  context.services.biometrics.queuedOutcomes.push(false);

  await enableLock(context, {});

  assert.equal(selectIsLockEnabled(context.store.getState()), false);
});
