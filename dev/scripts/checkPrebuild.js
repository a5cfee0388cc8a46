// Generates the iOS and Android projects in a temporary copy, and checks what they contain.
import assert from "node:assert/strict";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { globSync } from "tinyglobby";

import { checkAndroidProject } from "../prebuild/androidProject.js";
import { checkIosProject } from "../prebuild/iosProject.js";
import { runProgram } from "./processes.js";

const PROJECT_DIRECTORY = path.join(import.meta.dirname, "../..");
const INPUTS = ["app.json", "package.json", "assets", "locales", "modules", "plugins", "widgets"];

function runPrebuild(...options) {
  runProgram("npx", ["expo", "prebuild", "--no-install", ...options], {
    CI: "1",
    EXPO_OFFLINE: "1",
  });
}

function readGeneratedFiles() {
  const filePaths = globSync(
    "{ios,android}/**/*.{entitlements,pbxproj,plist,properties,swift,xml}",
  );
  return Object.fromEntries(
    filePaths.map((filePath) => [filePath, readFileSync(filePath, "utf8")]),
  );
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), "alidade-prebuild-"));
try {
  process.chdir(outputDirectory);
  for (const input of INPUTS)
    cpSync(path.join(PROJECT_DIRECTORY, input), input, { recursive: true });
  symlinkSync(path.join(PROJECT_DIRECTORY, "node_modules"), "node_modules");

  runPrebuild();
  checkIosProject();
  checkAndroidProject();
  // Without --liftoff-only, V8 runs out of memory while it optimizes the Swift grammar.
  const syntaxScript = path.join(PROJECT_DIRECTORY, "dev/prebuild/checkSyntax.js");
  runProgram(process.execPath, ["--liftoff-only", syntaxScript]);

  const generatedFiles = readGeneratedFiles();
  runPrebuild("--no-clean");
  for (const [filePath, content] of Object.entries(readGeneratedFiles())) {
    assert.ok(content === generatedFiles[filePath], `A second prebuild changed ${filePath}`);
  }
  console.log("The native projects pass their checks, and a second prebuild changes nothing");
} finally {
  process.chdir(PROJECT_DIRECTORY);
  rmSync(outputDirectory, { recursive: true, force: true });
}
