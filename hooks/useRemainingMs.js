import { getRemainingMs } from "../lib/pomodoro/timer.js";
import { useClockValue } from "./useNow.js";

const POLL_INTERVAL_MS = 250;

/** Returns the time left on a timer summary, rounded up to the second, and follows the clock. */
export function useRemainingMs(summary) {
  return useClockValue(
    (now) => Math.ceil(getRemainingMs(summary, now.toISOString()) / 1000) * 1000,
    POLL_INTERVAL_MS,
  );
}
