// Runs the node:test files of one suite. Node 20's --test flag accepts no glob pattern.
import { spawnSync } from "node:child_process";

import { globSync } from "tinyglobby";

const EMULATOR_PATTERNS = ["tests/rules/**/*.test.js", "tests/**/*.emulator.test.js"];

const SUITES = {
  unit: () => globSync("tests/**/*.test.js", { ignore: EMULATOR_PATTERNS }),
  // The emulator starts one process per concurrent function call.
  emulator: () => ["--test-concurrency=1", ...globSync(EMULATOR_PATTERNS)],
};

const testArguments = ["--test", "--test-reporter=spec", ...SUITES[process.argv[2]]()];
process.exitCode = spawnSync(process.execPath, testArguments, { stdio: "inherit" }).status ?? 1;
