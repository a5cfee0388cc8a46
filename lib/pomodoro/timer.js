import { MINUTE_MS } from "../../functions/domain/wallClock.js";

// A timer is an immutable value made of timestamps, so nothing has to run while the app is closed.
// `now` is an ISO instant. `endsAt` is null while paused, and `remainingMs` is null otherwise.

// After this much idle time, the next work interval is the first of a new series.
const SERIES_TIMEOUT_MS = 120 * MINUTE_MS;

function addMilliseconds(instant, durationMs) {
  return new Date(Date.parse(instant) + durationMs).toISOString();
}

/** Accepts a timer or its summary. The result is bounded, because the clock can be set back. */
export function getRemainingMs({ status, durationMs, endsAt, remainingMs }, now) {
  if (status === "finished") return 0;
  if (status === "paused") return remainingMs;
  return Math.min(durationMs, Math.max(0, Date.parse(endsAt) - Date.parse(now)));
}

function getNextCycleNumber(previousTimer, now) {
  if (!previousTimer || previousTimer.phase === "longBreak") return 1;
  const { status, endsAt, cycleNumber } = previousTimer;
  const hasTimedOut = status === "finished" && now > addMilliseconds(endsAt, SERIES_TIMEOUT_MS);
  return hasTimedOut ? 1 : cycleNumber + 1;
}

/** Returns a running work interval. `target` is what its time is logged to. */
export function createWorkTimer({ target, settings, previousTimer, now }) {
  const cycleNumber = Math.min(getNextCycleNumber(previousTimer, now), settings.cycleCount);
  const breakPhase = cycleNumber === settings.cycleCount ? "longBreak" : "shortBreak";
  const durationMs = settings.workMinutes * MINUTE_MS;
  return {
    phase: "work",
    status: "running",
    target,
    cycleNumber,
    cycleCount: settings.cycleCount,
    startedAt: now,
    durationMs,
    endsAt: addMilliseconds(now, durationMs),
    remainingMs: null,
    breakPhase,
    breakDurationMs: settings[`${breakPhase}Minutes`] * MINUTE_MS,
  };
}

/** Returns the break that starts when the running `workTimer` ends. */
export function createBreakTimer(workTimer) {
  return {
    ...workTimer,
    phase: workTimer.breakPhase,
    startedAt: workTimer.endsAt,
    durationMs: workTimer.breakDurationMs,
    endsAt: addMilliseconds(workTimer.endsAt, workTimer.breakDurationMs),
  };
}

/** Returns the state of `timer` at `now`: work leads to its break, and a break to "finished". */
export function advanceTimer(timer, now) {
  if (timer?.status !== "running" || now < timer.endsAt) return timer;
  if (timer.phase === "work") return advanceTimer(createBreakTimer(timer), now);
  return { ...timer, status: "finished" };
}

export function toPausedTimer(timer, now) {
  if (timer?.status !== "running") return timer;
  return { ...timer, status: "paused", endsAt: null, remainingMs: getRemainingMs(timer, now) };
}

export function toResumedTimer(timer, now) {
  if (timer?.status !== "paused") return timer;
  const endsAt = addMilliseconds(now, timer.remainingMs);
  return { ...timer, status: "running", endsAt, remainingMs: null };
}

/** Returns "MM:SS", rounded up so that "00:00" appears only at the end. */
export function formatCountdown(remainingMs) {
  const seconds = Math.ceil(remainingMs / 1000);
  return [Math.floor(seconds / 60), seconds % 60]
    .map((value) => String(value).padStart(2, "0"))
    .join(":");
}
