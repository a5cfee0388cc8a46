export const TEST_NOW = "2027-01-08T09:00:00.000Z";

/** A clock that moves only when the test moves it. */
export function createFakeClock(now = TEST_NOW) {
  let nowMs = Date.parse(now);
  let monotonicMs = 0;
  return {
    getNow: () => new Date(nowMs),
    getMonotonicMs: () => monotonicMs,
    /** Changes the wall clock only, as a user does in the phone's settings. */
    setNow(instant) {
      nowMs = Date.parse(instant);
    },
    advance(durationMs) {
      nowMs += durationMs;
      monotonicMs += durationMs;
    },
  };
}
