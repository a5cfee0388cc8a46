// Usage: npm run dev [-- --host ADDRESS]
// Starts the emulators on their saved data, then Metro. ADDRESS is this computer's LAN address.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdirSync, writeFileSync } from "node:fs";
import { createInterface } from "node:readline";
import { parseArgs } from "node:util";

import firebaseConfig from "../../firebase.json" with { type: "json" };
import { seedEmulators } from "../demo/seedEmulators.js";
import { EMULATORS } from "../emulators.js";
import { DEMO_LOGIN } from "../logins.js";
import { EMULATOR_ARGUMENTS } from "./processes.js";

const DATA_DIRECTORY = "dev/.emulator-data";

// The CLI resolves the rules and functions relative to its configuration file.
const CONFIG_PATH = "firebase.dev.json";

function startEmulators(host) {
  const emulators = { ...EMULATORS };
  for (const name of ["auth", "firestore", "functions"])
    emulators[name] = { ...EMULATORS[name], host };
  writeFileSync(CONFIG_PATH, JSON.stringify({ ...firebaseConfig, emulators }));
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  const dataArguments = ["--import", DATA_DIRECTORY, "--export-on-exit", DATA_DIRECTORY];
  // Detached, because a second SIGINT from the terminal would abort the export.
  return spawn(
    "firebase",
    ["emulators:start", "--config", CONFIG_PATH, ...EMULATOR_ARGUMENTS, ...dataArguments],
    {
      detached: true,
      stdio: ["ignore", "pipe", "inherit"],
    },
  );
}

function waitUntilReady(emulatorProcess) {
  return new Promise((resolve, reject) => {
    createInterface({ input: emulatorProcess.stdout }).on("line", (line) => {
      console.log(line);
      if (line.includes("All emulators ready")) resolve();
    });
    emulatorProcess.on("error", reject);
    emulatorProcess.on("exit", (status) => reject(new Error(`firebase exited with ${status}`)));
  });
}

const { host } = parseArgs({
  options: { host: { type: "string", default: EMULATORS.auth.host } },
}).values;
const interruption = new AbortController();
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"])
  process.on(signal, () => interruption.abort());

const emulatorProcess = startEmulators(host);
await waitUntilReady(emulatorProcess);
const emulatorExit = once(emulatorProcess, "exit");
try {
  await seedEmulators(host);
  console.log(`Demo login: ${DEMO_LOGIN.email} / ${DEMO_LOGIN.password}`);
  const metroProcess = spawn("expo", ["start", "dev", "--dev-client"], {
    stdio: "inherit",
    // Metro cannot serve a lazy bundle from outside dev/, so `import()` targets go in the main one.
    env: { ...process.env, EXPO_PUBLIC_EMULATOR_HOST: host, EXPO_NO_METRO_LAZY: "1" },
    signal: interruption.signal,
  });
  [process.exitCode] = await once(metroProcess, "exit");
} catch (error) {
  if (error.name !== "AbortError") throw error;
} finally {
  emulatorProcess.kill("SIGINT");
  await emulatorExit;
}
