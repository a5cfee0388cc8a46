import assert from "node:assert/strict";
import { test } from "node:test";

import { MINUTE_MS } from "../../../functions/domain/wallClock.js";
import { createFakeNotifications } from "../../../dev/fakes/notifications.js";
import { createI18n } from "../../../lib/i18n/createI18n.js";
import { LOCK_KEY } from "../../../lib/lock/selectors.js";
import { pauseTimer, resumeTimer, startTimer } from "../../../lib/pomodoro/commands.js";
import { syncTimerNotifications } from "../../../lib/pomodoro/notifications.js";
import { saveDeviceValue } from "../../../lib/store/deviceState.js";
import { saveTask } from "../../../lib/tasks/commands.js";
import { createTestAccount } from "../../support/accounts.js";

const { t } = createI18n("en");

async function createRunningTimer(serviceOptions) {
  const context = await createTestAccount(serviceOptions);
  await startTimer(context, { taskId: (await saveTask(context, { title: "Relire" })).id });
  return context;
}

async function listScheduledValues(context, field) {
  await syncTimerNotifications(context, t);
  return [...context.services.notifications.scheduled.values()].map((item) => item[field]);
}

test("schedules the end of the work interval and of its break", async () => {
  assert.deepEqual(await listScheduledValues(await createRunningTimer(), "date"), [
    "2027-01-08T09:25:00.000Z",
    "2027-01-08T09:30:00.000Z",
  ]);
});

test("a pause cancels both notifications, and resuming postpones them", async () => {
  const context = await createRunningTimer();
  await syncTimerNotifications(context, t);

  await pauseTimer(context);
  assert.deepEqual(await listScheduledValues(context, "date"), []);
  context.services.clock.advance(10 * MINUTE_MS);
  await resumeTimer(context);

  assert.deepEqual(await listScheduledValues(context, "date"), [
    "2027-01-08T09:35:00.000Z",
    "2027-01-08T09:40:00.000Z",
  ]);
});

test("omits the task's title when the lock is on", async () => {
  const context = await createRunningTimer();
  assert.equal((await listScheduledValues(context, "body"))[0], "Relire\nTake a 5 min break.");

  await saveDeviceValue(context, LOCK_KEY, true);

  assert.equal((await listScheduledValues(context, "body"))[0], "Take a 5 min break.");
});

test("schedules nothing when the user refuses notifications", async () => {
  const notifications = createFakeNotifications({ promptAnswer: "denied" });

  assert.deepEqual(
    await listScheduledValues(await createRunningTimer({ notifications }), "id"),
    [],
  );
});

test("does not prompt again after a refusal that Android reports as undetermined", async ({
  mock,
}) => {
  const notifications = createFakeNotifications({ promptAnswer: "undetermined" });
  const requestPermission = mock.method(notifications, "requestPermission");
  const context = await createRunningTimer({ notifications });

  await syncTimerNotifications(context, t);
  await syncTimerNotifications(context, t);

  assert.equal(requestPermission.mock.callCount(), 1);
});
