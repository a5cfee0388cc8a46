import assert from "node:assert/strict";
import { test } from "node:test";

import fastCheck from "fast-check";

import { buildPalette } from "../../../../lib/export/document/palette.js";
import { assertProperty } from "../../../support/properties.js";

function measureContrast(...hexColors) {
  const levels = hexColors.map((hex) =>
    [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
      const value = Buffer.from(hex.slice(1), "hex")[index] / 255;
      return sum + weight * (value > 0.04045 ? ((value + 0.055) / 1.055) ** 2.4 : value / 12.92);
    }, 0.05),
  );
  return Math.max(...levels) / Math.min(...levels);
}

test("keeps a dark accent as the text colour", () => {
  assert.equal(buildPalette("#0B6477").text, "#0b6477");
});

test("prints black on a yellow fill", () => {
  assert.equal(buildPalette("#FFFF00").onFill, "#000000");
});

test("every accent gives text a contrast of at least 4.5", () => {
  assertProperty(
    fastCheck.property(fastCheck.nat(0xffffff), (value) => {
      const { fill, onFill, tint, text } = buildPalette(`#${value.toString(16).padStart(6, "0")}`);
      return [
        [fill, onFill],
        [tint, text],
        ["#ffffff", text],
      ].every((pair) => measureContrast(...pair) >= 4.5);
    }),
  );
});
