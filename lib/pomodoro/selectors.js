import { selectDeviceValue } from "../store/deviceState.js";
import { DEFAULT_POMODORO_SETTINGS } from "./schemas.js";

export const TIMER_KEY = "pomodoroTimer";
export const POMODORO_SETTINGS_KEY = "pomodoroSettings";

export function selectPomodoroSettings(state) {
  return selectDeviceValue(state, POMODORO_SETTINGS_KEY) ?? DEFAULT_POMODORO_SETTINGS;
}

/** Returns this phone's stored timer, or null. */
export function selectTimer(state) {
  return selectDeviceValue(state, TIMER_KEY) ?? null;
}

/** Returns the title of the task `taskId`, else of the mission `missionId`, else "". */
export function selectTargetTitle({ tasks, missions }, taskId, missionId) {
  return (tasks.get(taskId) ?? missions.get(missionId))?.title ?? "";
}

/** Returns what the timer bar and the lock screen show, or null. `title` can be "". */
export function selectTimerSummary(state) {
  const timer = selectTimer(state);
  if (!timer) return null;
  const { phase, status, durationMs, endsAt, remainingMs, target } = timer;
  const title = selectTargetTitle(state, target.taskId, target.missionId) || target.title;
  return { phase, status, title, durationMs, endsAt, remainingMs };
}
