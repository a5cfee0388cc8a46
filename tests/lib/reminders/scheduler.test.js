import assert from "node:assert/strict";
import { test } from "node:test";
import { setImmediate as flushPromises } from "node:timers/promises";

import { createFakeNotifications } from "../../../dev/fakes/notifications.js";
import { deleteEvent } from "../../../lib/agenda/commands.js";
import { saveContact } from "../../../lib/contacts/commands.js";
import { createI18n } from "../../../lib/i18n/createI18n.js";
import { getFormatters } from "../../../lib/i18n/formatters.js";
import { resolveLink } from "../../../lib/links/links.js";
import { LOCK_KEY } from "../../../lib/lock/selectors.js";
import { dismissReminder, selectInAppReminders } from "../../../lib/reminders/inApp.js";
import { scheduleReminders, startReminderScheduler } from "../../../lib/reminders/scheduler.js";
import { ALL_DAY_REMINDERS, updateReminderSettings } from "../../../lib/reminders/settings.js";
import { saveDeviceValue } from "../../../lib/store/deviceState.js";
import { runTransaction } from "../../../lib/store/transaction.js";
import {
  createTestAccount,
  listRows,
  openSecondPhone,
  synchronizeAll,
} from "../../support/accounts.js";
import { createTestEvent } from "../../support/agenda.js";

const i18n = { t: createI18n("en").t, ...getFormatters("en") };

/** Returns an account whose `events` have been scheduled, by default 15 minutes before. */
async function createScheduledAccount(events, notificationOptions) {
  const context = await createTestAccount({
    notifications: createFakeNotifications(notificationOptions),
  });
  for (const fields of events) await createTestEvent(context, { reminderMinutes: 15, ...fields });
  await scheduleReminders(context, i18n);
  return context;
}

function listScheduled({ services }, urlPattern = /event|agenda|contact/) {
  return [...services.notifications.scheduled.values()].filter(({ url }) => urlPattern.test(url));
}

function listDates(context, urlPattern) {
  return listScheduled(context, urlPattern).map(({ date }) => date);
}

/** Starts the scheduler on mocked timers, and returns a function that runs its pending work. */
async function startScheduler(testContext, context) {
  testContext.mock.timers.enable({ apis: ["setTimeout"] });
  testContext.after(startReminderScheduler(context, { i18n, onError: assert.ifError }));
  async function runPendingWork() {
    testContext.mock.timers.tick(1000);
    for (let turn = 0; turn < 20; turn += 1) await flushPromises();
  }
  await runPendingWork();
  return runPendingWork;
}

test("a reminder 15 minutes before 14:00 in Paris fires at 12:45Z", async () => {
  const [{ date, title, body }] = listScheduled(
    await createScheduledAccount([{ location: "Lyon" }]),
  );
  assert.deepEqual(
    [date, title, body],
    ["2027-01-12T12:45:00.000Z", "Meeting", "Today, 14:00 – 15:00 · Lyon"],
  );
});

test("a notification links to its occurrence", async () => {
  const context = await createScheduledAccount([{ repeat: { frequency: "daily" } }]);
  const { params } = resolveLink(context.store.getState(), listScheduled(context)[1].url);
  assert.deepEqual(params, {
    eventId: listRows(context, "events")[0].id,
    start: "2027-01-13T13:00:00.000Z",
  });
});

test("day-based reminders keep their hour across a clock change", async () => {
  const context = await createScheduledAccount([
    { start: "2027-03-28 14:00", reminderMinutes: 1440 },
    { start: "2027-03-28 14:00", isAllDay: true, reminderMinutes: ALL_DAY_REMINDERS[0] },
  ]);
  assert.deepEqual(listDates(context), ["2027-03-27T13:00:00.000Z", "2027-03-28T07:00:00.000Z"]);
});

test("reminders within five minutes become one notification at the earliest time", async () => {
  const context = await createScheduledAccount(
    ["14:00", "14:05", "14:06"].map((time) => ({ start: `2027-01-12 ${time}` })),
  );
  assert.deepEqual(
    listScheduled(context).map(({ date, title }) => `${date} ${title}`),
    ["2027-01-12T12:45:00.000Z 2 reminders", "2027-01-12T12:51:00.000Z Meeting"],
  );
});

test("a reminder that was delivered with its group is not scheduled again", async () => {
  const context = await createScheduledAccount([{}, { start: "2027-01-12 14:04" }]);
  // The system no longer lists a notification that it has delivered.
  context.services.notifications.scheduled.clear();
  for (const now of ["2027-01-12T12:46:00Z", "2027-01-12T12:47:00Z"]) {
    context.services.clock.setNow(now);
    await scheduleReminders(context, i18n);
  }
  assert.deepEqual(listDates(context), []);
});

test("schedules the soonest 62 and leaves the timer's notifications alone", async () => {
  const context = await createScheduledAccount([{ repeat: { frequency: "daily" } }]);
  const { notifications } = context.services;
  for (const id of ["pomodoro-work", "pomodoro-break"]) await notifications.schedule({ id });
  await createTestEvent(context, { start: "2027-01-09 10:00", reminderMinutes: 0 });
  await scheduleReminders(context, i18n);

  assert.equal(notifications.scheduled.size, 64);
  assert.equal(listDates(context).sort()[0], "2027-01-09T09:00:00.000Z");
});

test("deleting an event cancels its reminder", async () => {
  const context = await createScheduledAccount([{}]);
  await deleteEvent(context, { eventId: listRows(context, "events")[0].id, scope: "all" });
  await scheduleReminders(context, i18n);
  assert.deepEqual(listDates(context), []);
});

test("turning reminders off cancels them all", async () => {
  const context = await createScheduledAccount([{}]);
  await updateReminderSettings(context, { isEnabled: false });
  await scheduleReminders(context, i18n);
  assert.equal(context.services.notifications.scheduled.size, 0);
});

test("with the lock on, a notification has no title and no location", async () => {
  const context = await createScheduledAccount([{ location: "Lyon" }]);
  await saveDeviceValue(context, LOCK_KEY, true);
  await scheduleReminders(context, i18n);
  assert.deepEqual(
    listScheduled(context).map(({ title, body }) => [title, body]),
    [["Appointment", "Today, 14:00 – 15:00"]],
  );
});

test("a follow-up is announced at 09:00 on its day", async () => {
  const context = await createScheduledAccount([]);
  const { id: contactId } = await saveContact(context, { name: "Hélène" });
  await runTransaction(context, ({ save }) =>
    save("followUps", { id: "call", contactId, dueDate: "2027-01-15" }),
  );
  await scheduleReminders(context, i18n);

  const [{ date, title }] = listScheduled(context);
  assert.deepEqual([date, title], ["2027-01-15T08:00:00.000Z", "Follow-up: Hélène"]);
});

test("a declaration is announced a week before its deadline and on the day", async () => {
  const context = await createScheduledAccount([], { permission: "granted" });
  assert.deepEqual(listDates(context, /declarations/), [
    "2027-02-21T08:00:00.000Z",
    "2027-02-28T08:00:00.000Z",
  ]);
});

test("does not ask for permission before the user has a reminder", async () => {
  const { services } = await createScheduledAccount([{ reminderMinutes: null }]);
  assert.equal(await services.notifications.getPermission(), "undetermined");
});

test("with permission denied, a reminder shows in the app from its time to the event's end", async () => {
  const context = await createScheduledAccount([{}], { promptAnswer: "denied" });
  const countAt = (time) =>
    selectInAppReminders(context.store.getState(), Date.parse(`2027-01-12T${time}Z`)).length;

  assert.deepEqual(["12:44", "12:45", "13:59", "14:00"].map(countAt), [0, 1, 1, 0]);
  assert.deepEqual(listDates(context), []);
});

test("a dismissed in-app reminder stays hidden", async () => {
  const context = await createScheduledAccount([{}], { permission: "denied" });
  const nowMs = Date.parse("2027-01-12T12:50Z");
  await dismissReminder(context, selectInAppReminders(context.store.getState(), nowMs)[0]);
  assert.deepEqual(selectInAppReminders(context.store.getState(), nowMs), []);
});

test("reschedules after a sync brings an event from another phone", async (testContext) => {
  const context = await createScheduledAccount([], { permission: "granted" });
  const runPendingWork = await startScheduler(testContext, context);
  const secondPhone = await openSecondPhone(context);

  await createTestEvent(secondPhone, { reminderMinutes: 15 });
  await synchronizeAll(secondPhone, context);
  await runPendingWork();

  assert.deepEqual(listDates(context), ["2027-01-12T12:45:00.000Z"]);
});

test("a commit to an unrelated table does not run the scheduler", async (testContext) => {
  const context = await createScheduledAccount([{}]);
  const runPendingWork = await startScheduler(testContext, context);
  const { mock } = testContext.mock.method(context.services.notifications, "getPermission");

  await runTransaction(context, ({ save }) => save("tasks", { id: "task", title: "Call" }));
  await runPendingWork();

  assert.equal(mock.callCount(), 0);
});

test("keeps a due notification that the system has not delivered yet", async () => {
  const context = await createScheduledAccount([{}]);
  context.services.clock.setNow("2027-01-12T12:50:00Z");
  await scheduleReminders(context, i18n);
  assert.deepEqual(listDates(context), ["2027-01-12T12:45:00.000Z"]);
});

test("schedules listed notifications again at start-up only", async (testContext) => {
  const context = await createScheduledAccount([{}]);
  const { notifications, appState } = context.services;
  const { mock } = testContext.mock.method(notifications, "schedule");

  const runPendingWork = await startScheduler(testContext, context);
  appState.setState("active");
  await runPendingWork();

  assert.equal(mock.callCount(), notifications.scheduled.size);
});
