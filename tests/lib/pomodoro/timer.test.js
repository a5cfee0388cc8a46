import assert from "node:assert/strict";
import { test } from "node:test";

import fastCheck from "fast-check";

import { sumField } from "../../../functions/domain/money.js";
import { MINUTE_MS } from "../../../functions/domain/wallClock.js";
import { openAccount } from "../../../lib/account/openAccount.js";
import { deleteMission } from "../../../lib/missions/commands.js";
import {
  pauseTimer,
  resumeTimer,
  savePomodoroSettings,
  settleTimer,
  startTimer,
  stopTimer,
} from "../../../lib/pomodoro/commands.js";
import { DEFAULT_POMODORO_SETTINGS } from "../../../lib/pomodoro/schemas.js";
import { selectTimer, selectTimerSummary } from "../../../lib/pomodoro/selectors.js";
import { formatCountdown, getRemainingMs } from "../../../lib/pomodoro/timer.js";
import { deleteTask, saveTask } from "../../../lib/tasks/commands.js";
import { createTestAccount, listRows } from "../../support/accounts.js";
import { runSelector } from "../../support/finance.js";
import { assertProperty } from "../../support/properties.js";
import { createMission, listValues } from "../../support/work.js";

// The test clock starts at 10:00 in Paris.

async function createRunningTimer() {
  const context = await createTestAccount();
  await startTimer(context);
  return context;
}

function advanceMinutes({ services }, minutes) {
  services.clock.advance(minutes * MINUTE_MS);
}

/** Opens the stored data again, as a launch after a kill does. */
async function relaunchAccount({ services, uid }) {
  const context = await openAccount(services, uid);
  await settleTimer(context);
  return context;
}

function getCountdown(context) {
  const now = context.services.clock.getNow().toISOString();
  return formatCountdown(getRemainingMs(runSelector(context, selectTimerSummary), now));
}

function listLoggedMinutes(context) {
  return listValues(context, "timeEntries", "minutes");
}

test("25 minutes started at 10:00 and killed show 13:00 at 10:12", async () => {
  const context = await createRunningTimer();
  advanceMinutes(context, 12);

  assert.equal(getCountdown(await relaunchAccount(context)), "13:00");
});

test("two launches at 10:40 log one 25-minute entry that starts at 10:00", async () => {
  const killedContext = await createRunningTimer();
  advanceMinutes(killedContext, 40);

  const context = await relaunchAccount(await relaunchAccount(killedContext));

  assert.deepEqual(listLoggedMinutes(context), [25]);
  assert.deepEqual(listValues(context, "timeEntries", "start"), ["2027-01-08T09:00:00.000Z"]);
});

test("the break starts when the work ends", async () => {
  const context = await createRunningTimer();
  advanceMinutes(context, 27);

  await settleTimer(context);

  assert.equal(runSelector(context, selectTimer).phase, "shortBreak");
  assert.equal(getCountdown(context), "03:00");
});

test("a work interval never starts by itself", async () => {
  const context = await createRunningTimer();
  advanceMinutes(context, 600);

  await settleTimer(context);

  assert.equal(runSelector(context, selectTimer).status, "finished");
  assert.deepEqual(listLoggedMinutes(context), [25]);
});

test("paused time is not logged", async () => {
  const context = await createRunningTimer();
  advanceMinutes(context, 10);
  await pauseTimer(context);
  advanceMinutes(context, 45);
  await resumeTimer(context);
  advanceMinutes(context, 2);

  await stopTimer(context);

  assert.deepEqual(listLoggedMinutes(context), [12]);
});

for (const [seconds, expectedMinutes] of [
  [59, []],
  [60, [1]],
  [119, [1]],
  [-3600, []],
  [3600, [25]],
]) {
  test(`a stop at ${seconds} seconds logs ${JSON.stringify(expectedMinutes)}`, async () => {
    const context = await createRunningTimer();
    context.services.clock.advance(seconds * 1000);

    await Promise.all([stopTimer(context), stopTimer(context), settleTimer(context)]);

    assert.deepEqual(listLoggedMinutes(context), expectedMinutes);
  });
}

test("the fourth break is long, and a new series follows it", async () => {
  const context = await createTestAccount();
  const breakCountdowns = [];
  for (let index = 0; index < 5; index += 1) {
    await startTimer(context);
    advanceMinutes(context, 25);
    await settleTimer(context);
    breakCountdowns.push(getCountdown(context));
  }

  assert.deepEqual(breakCountdowns, ["05:00", "05:00", "05:00", "15:00", "05:00"]);
});

test("the next morning starts a new series", async () => {
  const context = await createRunningTimer();
  advanceMinutes(context, 23 * 60);

  await startTimer(context);

  assert.equal(runSelector(context, selectTimer).cycleNumber, 1);
});

test("new durations apply from the next work interval", async () => {
  const context = await createRunningTimer();
  await savePomodoroSettings(context, { ...DEFAULT_POMODORO_SETTINGS, workMinutes: 50 });
  advanceMinutes(context, 30);

  await startTimer(context);

  assert.deepEqual(listLoggedMinutes(context), [25]);
  assert.equal(getCountdown(context), "50:00");
});

test("refuses to start over a work interval", async () => {
  await assert.rejects(startTimer(await createRunningTimer()), { code: "timerAlreadyRunning" });
});

test("time on a task that is deleted meanwhile goes to its mission", async () => {
  const context = await createTestAccount();
  const mission = await createMission(context);
  const task = await saveTask(context, { title: "Relire", missionId: mission.id });
  await startTimer(context, { taskId: task.id });
  await deleteTask(context, task.id);
  advanceMinutes(context, 25);

  await settleTimer(context);

  const [{ taskId, missionId, note }] = listRows(context, "timeEntries");
  assert.deepEqual(
    { taskId, missionId, note },
    { taskId: null, missionId: mission.id, note: "Relire" },
  );
});

test("time on a mission that is deleted meanwhile goes to a project named after it", async () => {
  const context = await createTestAccount();
  const { id: missionId } = await createMission(context);
  await startTimer(context, { missionId });
  await deleteMission(context, missionId);
  advanceMinutes(context, 25);

  await settleTimer(context);

  const [entry] = listRows(context, "timeEntries");
  assert.deepEqual([entry.missionId, entry.project], [null, "Atlas des sentiers"]);
});

test("any sequence of pauses logs the running time once, up to the interval's length", async () => {
  const steps = fastCheck.array(
    fastCheck.record({ runningSeconds: fastCheck.nat(700), pausedSeconds: fastCheck.nat(5000) }),
    { maxLength: 5 },
  );
  const property = fastCheck.asyncProperty(steps, async (sequence) => {
    const context = await createRunningTimer();
    for (const { runningSeconds, pausedSeconds } of sequence) {
      context.services.clock.advance(runningSeconds * 1000);
      await pauseTimer(context);
      context.services.clock.advance(pausedSeconds * 1000);
      await resumeTimer(context);
    }
    await stopTimer(context);

    const minutes = Math.min(25, Math.floor(sumField(sequence, "runningSeconds") / 60));
    assert.deepEqual(listLoggedMinutes(context), minutes > 0 ? [minutes] : []);
  });
  await assertProperty(property, 50);
});
