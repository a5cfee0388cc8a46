import { selectIsLockEnabled } from "../lock/selectors.js";
import { selectDeviceValue } from "../store/deviceState.js";
import { selectTargetTitle } from "../timeEntries/links.js";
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

/** Returns what the timer bar and the dial show, or null. `title` can be "". */
export function selectTimerSummary(state) {
  const timer = selectTimer(state);
  if (!timer) return null;
  const { phase, status, durationMs, endsAt, remainingMs, target } = timer;
  const title = selectTargetTitle(state, target.taskId, target.missionId) || target.title;
  return { phase, status, title, durationMs, endsAt, remainingMs };
}

/** Returns the title of an existing timer for display outside the app: "" when the lock is on. */
export function selectPublicTimerTitle(state) {
  return selectIsLockEnabled(state) ? "" : selectTimerSummary(state).title;
}
