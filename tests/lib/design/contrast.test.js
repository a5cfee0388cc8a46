import assert from "node:assert/strict";
import { test } from "node:test";

import Color from "color";

import { COLORS, TONES } from "../../../lib/design/tokens.js";

const TEXT_ROLES = ["text", "muted", "accent", "danger", "warning", "success"];
const BACKGROUND_ROLES = ["page", "surface", "raisedSurface", "card"];

for (const [scheme, colors] of Object.entries(COLORS)) {
  test(`every ${scheme} text colour has a contrast of at least 4.5`, () => {
    const pairs = [
      ...TEXT_ROLES.flatMap((text) => BACKGROUND_ROLES.map((fill) => [colors[text], colors[fill]])),
      ...Object.values(TONES[scheme]).map(({ text, fill }) => [text, fill]),
      [colors.onAccent, colors.accent],
    ];

    assert.deepEqual(
      pairs.filter(([text, fill]) => Color(text).contrast(Color(fill)) < 4.5),
      [],
    );
  });
}
