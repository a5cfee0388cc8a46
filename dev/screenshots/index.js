// Usage: npm run screenshots -- DIR [--only REGEXP] [--language fr|en] [--size 390x844]
import { mkdirSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { parseArgs } from "node:util";

import { runProgram, runWithEmulators } from "../scripts/processes.js";

const {
  values: options,
  positionals: [outputDirectory],
} = parseArgs({
  allowPositionals: true,
  options: {
    only: { type: "string", default: "" },
    language: { type: "string" },
    size: { type: "string", default: "390x844" },
  },
});
if (!outputDirectory) throw new Error("Missing argument: npm run screenshots -- DIR");

const bundleDirectory = mkdtempSync(path.join(tmpdir(), "alidade-web-"));
try {
  mkdirSync(outputDirectory, { recursive: true });
  runProgram("npx", [
    "expo",
    "export",
    "--platform",
    "web",
    "--no-minify",
    "--output-dir",
    bundleDirectory,
    "dev",
  ]);
  runWithEmulators("node dev/screenshots/capture.js", {
    SCREENSHOT_OPTIONS: JSON.stringify({ ...options, outputDirectory, bundleDirectory }),
  });
} finally {
  rmSync(bundleDirectory, { recursive: true, force: true });
}
