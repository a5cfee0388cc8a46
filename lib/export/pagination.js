// WebKit neither repeats table headers nor numbers printed pages, and Android prints without
// JavaScript. Pages are therefore cut here, from text widths that err on the wide side.

export const LINE_HEIGHT_PX = 16;

const FONT_SIZE_PX = 12;

const WIDTHS_EM = new Map(
  [
    [" ijlftI.,:;'!|/", 0.3],
    ["r()-", 0.36],
    ["abcdeghknopqsuvxyzàâçéèêëîïôùû0123456789", 0.57],
    ["ABCDEFGHJKLNOPQRSTUVXYZÀÇÉÈw", 0.78],
  ].flatMap(([characters, width]) => Array.from(characters, (character) => [character, width])),
);

// Covers m, M, W, symbols, ideographs and emoji.
const FALLBACK_WIDTH_EM = 1.25;

function estimateWidthPx(text) {
  let widthEm = 0;
  for (const character of text) widthEm += WIDTHS_EM.get(character) ?? FALLBACK_WIDTH_EM;
  return widthEm * FONT_SIZE_PX;
}

/** Returns the lines that `text` may take in a column `widthPx` wide. Joined, they equal `text`. */
export function wrapText(text, widthPx) {
  const maxWordLength = Math.floor(widthPx / (FALLBACK_WIDTH_EM * FONT_SIZE_PX));
  const tokens = text.match(new RegExp(`[^ \\n]{1,${maxWordLength}} *\\n?| *\\n| +`, "gu")) ?? [];
  const lines = [];
  let lineWidthPx = Infinity;
  for (const token of tokens) {
    const tokenWidthPx = estimateWidthPx(token.replace("\n", ""));
    if (lineWidthPx + tokenWidthPx > widthPx) {
      lines.push("");
      lineWidthPx = 0;
    }
    lines[lines.length - 1] += token;
    lineWidthPx = token.endsWith("\n") ? Infinity : lineWidthPx + tokenWidthPx;
  }
  return lines;
}

/** Returns the height of `paragraphs` stacked in a column `widthPx` wide. */
export function estimateHeightPx(paragraphs, widthPx) {
  return wrapText(paragraphs.join("\n"), widthPx).length * LINE_HEIGHT_PX;
}
