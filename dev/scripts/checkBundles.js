// Exports the production bundles for iOS and Android, and checks their content and size.
import assert from "node:assert/strict";
import { mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { globSync } from "tinyglobby";

import { PROJECT_ID } from "../emulators.js";
import { DEMO_LOGIN } from "../logins.js";
import { runProgram } from "./processes.js";

const MAX_BUNDLE_BYTES = 9_000_000;
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|tests|bench)\/|@firebase\/(analytics|performance)/;

// React Native ships no Hermes compiler for Linux on Arm.
const hasBytecode = !(process.platform === "linux" && process.arch === "arm64");

function checkBundle(platform, bundlePath) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
  assert.ok(sources.includes("/app/App.jsx"), `${platform}: the source map lacks /app/App.jsx`);
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
    [],
  );

  const bundle = readFileSync(bundlePath);
  for (const text of [PROJECT_ID, DEMO_LOGIN.email]) {
    assert.ok(!bundle.includes(text), `${platform}: the bundle contains "${text}"`);
  }

  const { size } = statSync(bundlePath);
  console.log(`${platform}: ${size} bytes, no development code`);
  assert.ok(size <= MAX_BUNDLE_BYTES, `${platform}: ${size} bytes exceeds ${MAX_BUNDLE_BYTES}`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), "alidade-export-"));
try {
  runProgram("npx", [
    "expo",
    "export",
    "--platform",
    "ios",
    "--platform",
    "android",
    "--source-maps",
    "--output-dir",
    outputDirectory,
    ...(hasBytecode ? [] : ["--no-bytecode"]),
  ]);
  for (const platform of ["ios", "android"]) {
    const [bundlePath] = globSync(`_expo/static/js/${platform}/*.{hbc,js}`, {
      cwd: outputDirectory,
      absolute: true,
    });
    checkBundle(platform, bundlePath);
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
