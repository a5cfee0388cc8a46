import assert from "node:assert/strict";
import { test } from "node:test";

import { enableLock } from "../../../lib/lock/commands.js";
import { pauseTimer, resumeTimer, stopTimer } from "../../../lib/pomodoro/commands.js";
import { saveDeviceValue } from "../../../lib/store/deviceState.js";
import { startSurfaceUpdates, WIDGET_DELAY_MS } from "../../../lib/surfaces/surfaceUpdates.js";
import { saveTask } from "../../../lib/tasks/commands.js";
import { createTestAccount, openSecondPhone, synchronizeAll } from "../../support/accounts.js";
import {
  createPlannedAccount,
  createTimedAccount,
  createTranslator,
  listLines,
} from "../../support/surfaces.js";

const MINUTE_MS = 60_000;
const DUE_TASK = { title: "Order stakes", dueDate: "2027-01-08" };

/** Starts the updates under mocked timers. Returns a function that runs the pending widget update. */
function startUpdates(testContext, context, { language, onError = assert.ifError } = {}) {
  testContext.mock.timers.enable({ apis: ["setTimeout"] });
  testContext.after(startSurfaceUpdates(context, { i18n: createTranslator(language), onError }));
  const flushWidget = () => testContext.mock.timers.tick(WIDGET_DELAY_MS);
  flushWidget();
  return flushWidget;
}

function getLastWidgetLine({ services }) {
  return listLines(services.widgets.getTimeline()[0]).at(-1);
}

function describeCountdown({ services }) {
  const { status, heading, detail } = services.liveActivity.getContent();
  return [status, heading, detail];
}

test("publishes the widget once for a burst of edits", async (testContext) => {
  const context = await createTestAccount();
  const flushWidget = startUpdates(testContext, context);
  const publish = testContext.mock.method(context.services.widgets, "publish");

  const { id } = await saveTask(context, DUE_TASK);
  await saveTask(context, { id, title: "Order paint" });
  flushWidget();

  assert.equal(getLastWidgetLine(context), "Order paint");
  assert.equal(publish.mock.callCount(), 1);
});

test("publishes the widget after a sync", async (testContext) => {
  const context = await createTestAccount();
  const otherPhone = await openSecondPhone(context);
  const flushWidget = startUpdates(testContext, context);

  await saveTask(otherPhone, DUE_TASK);
  await synchronizeAll(otherPhone, context);
  flushWidget();

  assert.equal(getLastWidgetLine(context), "Order stakes");
});

test("removes titles from the widget before the app is left with the lock on", async (testContext) => {
  const context = await createPlannedAccount();
  startUpdates(testContext, context);

  await enableLock(context, {});
  context.services.appState.setState("inactive");

  assert.equal(getLastWidgetLine(context), "2 tasks due");
});

test("publishes a commit that ends in the background without a timer", async (testContext) => {
  const context = await createTestAccount();
  startUpdates(testContext, context);
  context.services.appState.setState("background");

  await saveTask(context, DUE_TASK);

  assert.equal(getLastWidgetLine(context), "Order stakes");
});

test("calls no service for an unrelated commit", async (testContext) => {
  const context = await createTimedAccount();
  const flushWidget = startUpdates(testContext, context);
  const publish = testContext.mock.method(context.services.widgets, "publish");
  const show = testContext.mock.method(context.services.liveActivity, "show");

  await saveDeviceValue(context, "unrelated", 1);
  flushWidget();

  assert.deepEqual([publish.mock.callCount(), show.mock.callCount()], [0, 0]);
});

test("follows the timer through pause, resume and stop", async (testContext) => {
  const context = await createTimedAccount();
  startUpdates(testContext, context);
  assert.deepEqual(describeCountdown(context), ["running", "Draw the map", "Until 10:25"]);

  context.services.clock.advance(10 * MINUTE_MS);
  await pauseTimer(context);
  assert.deepEqual(describeCountdown(context), ["paused", "Draw the map", "Paused, 15:00 left"]);

  context.services.clock.advance(5 * MINUTE_MS);
  await resumeTimer(context);
  assert.deepEqual(describeCountdown(context), ["running", "Draw the map", "Until 10:30"]);

  await stopTimer(context);
  assert.equal(context.services.liveActivity.getContent(), null);
});

test("hides the task's title as soon as the lock is on", async (testContext) => {
  const context = await createTimedAccount();
  startUpdates(testContext, context);

  await enableLock(context, {});

  assert.deepEqual(describeCountdown(context), ["running", "Work", "Until 10:25"]);
});

test("shows the break that began while the app was closed", async (testContext) => {
  const context = await createTimedAccount();
  context.services.clock.advance(27 * MINUTE_MS);

  startUpdates(testContext, context);

  assert.deepEqual(describeCountdown(context), ["running", "Short break", "Until 10:30"]);
});

test("ends a countdown that has no timer at start-up", async (testContext) => {
  const context = await createTestAccount();
  await context.services.liveActivity.show({ status: "running" });

  startUpdates(testContext, context);

  assert.equal(context.services.liveActivity.getContent(), null);
});

test("restores a dismissed countdown on return to the app", async (testContext) => {
  const context = await createTimedAccount();
  startUpdates(testContext, context);
  await context.services.liveActivity.clear();

  context.services.appState.setState("active");

  assert.equal(describeCountdown(context)[0], "running");
});

test("publishes the shortcuts in the app's language", async (testContext) => {
  const context = await createTestAccount();

  startUpdates(testContext, context, { language: "fr" });

  assert.deepEqual(context.services.shortcuts.getItems(), [
    { id: "newTask", title: "Nouvelle tâche", url: "alidade://tasks/new" },
    { id: "newQuote", title: "Nouveau devis", url: "alidade://quotes/new" },
  ]);
});

test("reports a service failure", async (testContext) => {
  const context = await createTestAccount();
  const failure = new Error("disk full");
  context.services.widgets.publish = () => Promise.reject(failure);

  const error = await new Promise((onError) => startUpdates(testContext, context, { onError }));

  assert.equal(error, failure);
});
