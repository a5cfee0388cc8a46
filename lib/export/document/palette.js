const WHITE = [255, 255, 255];
const BLACK = [0, 0, 0];

const MIN_TEXT_CONTRAST = 4.5;
const TINT_FRACTION = 0.07;
const DARKENING_STEP = 0.05;

function parseHex(hex) {
  return hex.match(/[0-9a-f]{2}/gi).map((pair) => parseInt(pair, 16));
}

function formatHex(channels) {
  return `#${channels.map((channel) => channel.toString(16).padStart(2, "0")).join("")}`;
}

function mixColors(from, to, fraction) {
  return from.map((channel, index) => Math.floor(channel + (to[index] - channel) * fraction));
}

/** Relative luminance, as WCAG 2 defines it. */
function calculateLuminance(channels) {
  const [red, green, blue] = channels
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function hasTextContrast(light, dark) {
  return (
    (calculateLuminance(light) + 0.05) / (calculateLuminance(dark) + 0.05) >= MIN_TEXT_CONTRAST
  );
}

/**
 * Returns the colours of a document. Whatever `accentHex` is, `onFill` is legible on `fill`, and
 * `text` is legible on `tint` and on white.
 */
export function buildPalette(accentHex) {
  const fill = parseHex(accentHex);
  const tint = mixColors(WHITE, fill, TINT_FRACTION);
  let text = fill;
  while (!hasTextContrast(tint, text)) text = mixColors(text, BLACK, DARKENING_STEP);
  return {
    fill: formatHex(fill),
    onFill: formatHex(hasTextContrast(WHITE, fill) ? WHITE : BLACK),
    tint: formatHex(tint),
    text: formatHex(text),
  };
}
