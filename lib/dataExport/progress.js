import { assertRule } from "../../functions/domain/errors.js";

const YIELD_INTERVAL_MS = 100;

/**
 * Reports `{ doneCount, fileCount }` to `onProgress`. Both methods regularly yield to the event loop,
 * so that the screen renders and takes taps, and throw "exportCancelled" once `signal` is aborted.
 */
export function createProgressTracker({ clock, fileCount, onProgress, signal }) {
  let doneCount = 0;
  let lastYieldMs = clock.getMonotonicMs();

  async function checkCancellation() {
    if (clock.getMonotonicMs() - lastYieldMs >= YIELD_INTERVAL_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldMs = clock.getMonotonicMs();
    }
    assertRule(!signal?.aborted, "exportCancelled");
  }

  onProgress?.({ doneCount, fileCount });
  return {
    checkCancellation,
    completeFile() {
      doneCount += 1;
      onProgress?.({ doneCount, fileCount });
      return checkCancellation();
    },
  };
}
