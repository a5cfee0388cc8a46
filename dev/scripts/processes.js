import { spawnSync } from "node:child_process";

import { PROJECT_ID } from "../emulators.js";

export const EMULATOR_ARGUMENTS = ["--only", "auth,firestore,functions", "--project", PROJECT_ID];

/** Runs a program with this process's terminal. Throws unless it exits with status 0. */
export function runProgram(program, programArguments, environment) {
  const { error, status } = spawnSync(program, programArguments, {
    stdio: "inherit",
    env: { ...process.env, ...environment },
  });
  if (error) throw error;
  if (status !== 0)
    throw new Error(`${program} ${programArguments.join(" ")} exited with ${status}`);
}

/** Runs the shell `command` while empty emulators are up. */
export function runWithEmulators(command, environment) {
  runProgram(
    "firebase",
    ["emulators:exec", ...EMULATOR_ARGUMENTS, "--log-verbosity", "QUIET", command],
    {
      FUNCTIONS_DISCOVERY_TIMEOUT: "60",
      ...environment,
    },
  );
}
