import { execFileSync } from "node:child_process";

import { chromium } from "playwright-core";

/** Launches the browser at CHROMIUM_PATH, or `chromium` from PATH. */
export function launchChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim();
  return chromium.launch({ executablePath, args: ["--disable-gpu", "--disable-quic"] });
}

/** Returns a `printer` service that prints as Android's web view does: Chromium, no scripts. */
export function createChromiumPrinter(browser) {
  return {
    async printToPdf(html) {
      const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
      try {
        await page.setContent(html);
        return new Uint8Array(await page.pdf({ format: "A4", preferCSSPageSize: true }));
      } finally {
        await page.close();
      }
    },
  };
}
