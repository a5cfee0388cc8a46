import { assertRule } from "../../functions/domain/errors.js";

const TIME_SLICE_MS = 40;
const MAX_TOTAL_MS = 30_000;
// A slice during which the system suspends the app must not use up `MAX_TOTAL_MS`.
const MAX_COUNTED_SLICE_MS = 5000;

/**
 * Resolves to the return value of the generator `steps`. It runs in time slices, between which the
 * screen renders and takes taps. Rejects with "calendarTooComplex" after `MAX_TOTAL_MS` of work.
 */
export async function runImportSteps(steps, clock) {
  let totalMs = 0;
  let sliceStartMs = clock.getMonotonicMs();
  let step = steps.next();
  for (; !step.done; step = steps.next()) {
    const sliceMs = clock.getMonotonicMs() - sliceStartMs;
    if (sliceMs < TIME_SLICE_MS) continue;
    totalMs += Math.min(sliceMs, MAX_COUNTED_SLICE_MS);
    assertRule(totalMs <= MAX_TOTAL_MS, "calendarTooComplex");
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartMs = clock.getMonotonicMs();
  }
  return step.value;
}
