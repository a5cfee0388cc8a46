/** Runs every async function of `steps` in order, even after a failure. Throws the first error. */
export async function runSteps(steps) {
  const errors = [];
  for (const runStep of steps) await runStep().catch((error) => errors.push(error));
  if (errors.length > 0) throw errors[0];
}
