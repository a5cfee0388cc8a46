const BASE_DELAY_MS = 2000;
const MAX_DELAY_MS = 15 * 60_000;

/** Tracks when each failed request may run again, in monotonic time. A restart retries at once. */
export function createBackoff({ clock, random }) {
  const retryTimesById = new Map();
  return {
    isDue: (id) => (retryTimesById.get(id) ?? -Infinity) <= clock.getMonotonicMs(),

    /** Delays `id` exponentially in `attemptCount`, with up to 50 % jitter. */
    recordFailure(id, attemptCount) {
      const delayMs = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** (attemptCount - 1));
      retryTimesById.set(id, clock.getMonotonicMs() + delayMs * (1 - random.getFraction() / 2));
    },

    reset: () => retryTimesById.clear(),
  };
}
