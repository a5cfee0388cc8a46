import { assertRule } from "../../functions/domain/errors.js";
import { MINUTE_MS } from "../../functions/domain/wallClock.js";
import { writeRow } from "../rowCommands.js";
import { saveDeviceValue } from "../store/deviceState.js";
import { runTransaction } from "../store/transaction.js";
import { resolveEntryLinks, selectTargetTitle } from "../timeEntries/links.js";
import {
  POMODORO_SETTINGS_KEY,
  selectPomodoroSettings,
  selectTimer,
  TIMER_KEY,
} from "./selectors.js";
import {
  advanceTimer,
  createWorkTimer,
  getRemainingMs,
  toPausedTimer,
  toResumedTimer,
} from "./timer.js";

/** Logs the whole minutes that `workTimer` has run, if there is at least one, and returns them. */
function logWorkInterval(transaction, workTimer) {
  const { state, now } = transaction;
  const { target, startedAt, durationMs } = workTimer;
  const minutes = Math.floor((durationMs - getRemainingMs(workTimer, now)) / MINUTE_MS);
  if (minutes < 1) return 0;
  const links = resolveEntryLinks(state, target);
  // As for stored entries, a deleted task becomes the note, and a deleted mission the project.
  const note = target.taskId && !links.taskId ? target.title : "";
  const project = !target.taskId && !links.missionId ? target.title : links.project;
  writeRow(transaction, "timeEntries", {
    ...links,
    note,
    project,
    start: startedAt,
    minutes,
    source: "pomodoro",
  });
  return minutes;
}

/**
 * Brings the stored timer up to date, then stores `getNextTimer(timer, transaction)`. A work
 * interval is logged in the commit that ends it, hence exactly once. Resolves to `{ loggedMinutes }`.
 */
function updateTimer(context, getNextTimer) {
  return runTransaction(context, (transaction) => {
    const storedTimer = selectTimer(transaction.state);
    const nextTimer = getNextTimer(advanceTimer(storedTimer, transaction.now), transaction);
    const hasWorkEnded =
      storedTimer?.phase === "work" && nextTimer?.startedAt !== storedTimer.startedAt;
    transaction.save("deviceState", { id: TIMER_KEY, value: nextTimer });
    return { loggedMinutes: hasWorkEnded ? logWorkInterval(transaction, storedTimer) : 0 };
  });
}

/** Applies the interval ends that have passed. */
export function settleTimer(context) {
  return updateTimer(context, (timer) => timer);
}

/** Starts a work interval on a task, a mission or nothing. A break in progress is skipped. */
export function startTimer(context, { taskId = null, missionId = null } = {}) {
  return updateTimer(context, (previousTimer, { state, now }) => {
    assertRule(previousTimer?.phase !== "work", "timerAlreadyRunning");
    const target = {
      ...resolveEntryLinks(state, { taskId, missionId }),
      title: selectTargetTitle(state, taskId, missionId),
    };
    return createWorkTimer({ target, settings: selectPomodoroSettings(state), previousTimer, now });
  });
}

export function pauseTimer(context) {
  return updateTimer(context, (timer, { now }) => toPausedTimer(timer, now));
}

export function resumeTimer(context) {
  return updateTimer(context, (timer, { now }) => toResumedTimer(timer, now));
}

/** Ends the series. A work interval in progress is logged if it has run for a minute. */
export function stopTimer(context) {
  return updateTimer(context, () => null);
}

/** The settings apply from the next work interval. */
export function savePomodoroSettings(context, settings) {
  return saveDeviceValue(context, POMODORO_SETTINGS_KEY, settings);
}
