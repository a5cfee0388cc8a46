import fastCheck from "fast-check";

const SEED = 20270108;

/** Checks a fast-check `property` with a fixed seed, so that a failure repeats. */
export function assertProperty(property, numRuns = 200) {
  return fastCheck.assert(property, { seed: SEED, numRuns });
}
