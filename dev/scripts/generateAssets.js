// Renders the icons and splash images in assets/ from the logo.
import path from "node:path";

import { buildLogoSvg } from "../../lib/design/logo.js";
import { COLORS } from "../../lib/design/tokens.js";
import { launchChromium } from "../chromium.js";

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../../assets");

const { accent, onAccent } = COLORS.light;

// `scale` is the logo's share of the width. Launchers mask an adaptive icon to its central 61 %.
const ASSETS = [
  { name: "icon", size: 1024, scale: 0.72, color: onAccent, background: accent },
  { name: "logo-dark", size: 1024, scale: 0.72, color: COLORS.dark.accent },
  { name: "adaptive-icon", size: 1024, scale: 0.47, color: onAccent },
  { name: "notification-icon", size: 96, scale: 1, color: onAccent },
  { name: "logo-light", size: 1024, scale: 0.72, color: accent },
];

const browser = await launchChromium();
try {
  for (const { name, size, scale, color, background = "transparent" } of ASSETS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    const style = `margin:${(size * (1 - scale)) / 2}px;display:grid;background:${background}`;
    await page.setContent(`<body style="${style}">${buildLogoSvg(color)}</body>`);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
} finally {
  await browser.close();
}
