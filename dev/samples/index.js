// Usage: npm run samples -- DIR [--only REGEXP]
// Each module in features/ exports `buildSamples({ printer })`, which resolves to file contents by
// name. They use the app's own export code, with Chromium as the printer.
import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";
import { parseArgs } from "node:util";

import { globSync } from "tinyglobby";

import { createChromiumPrinter, launchChromium } from "../chromium.js";

const {
  values: options,
  positionals: [outputDirectory],
} = parseArgs({ allowPositionals: true, options: { only: { type: "string", default: "" } } });
if (!outputDirectory) throw new Error("Missing argument: npm run samples -- DIR");

mkdirSync(outputDirectory, { recursive: true });
const modulePaths = globSync("features/*.js", { cwd: import.meta.dirname }).filter((modulePath) =>
  new RegExp(options.only).test(modulePath),
);
const browser = await launchChromium();
try {
  for (const modulePath of modulePaths) {
    const { buildSamples } = await import(`./${modulePath}`);
    const samples = await buildSamples({ printer: createChromiumPrinter(browser) });
    for (const [fileName, content] of Object.entries(samples)) {
      writeFileSync(path.join(outputDirectory, fileName), content);
      console.log(path.join(outputDirectory, fileName));
    }
  }
} finally {
  await browser.close();
}
