// WebKit neither repeats table headers nor numbers printed pages, and Android prints without
// JavaScript. Pages are therefore cut here, from text widths that err on the wide side.

export const LINE_HEIGHT_PX = 16;
export const FONT_SIZE_PX = 12;

/** Bold text is at most this much wider than the estimate. */
export const BOLD_WIDTH_RATIO = 1.12;

// The larger advance of Helvetica (iOS) and Roboto (Android).
const WIDTHS_EM = new Map(
  [
    [" \u00a0\u202fijlIîï.,:;'’!|", 0.28],
    ['ftr()-"·', 0.36],
    ["/°²", 0.42],
    ["cksvxyzç", 0.53],
    ["abdeghnopquJLàâéèêëôùûü0123456789€?«»_", 0.57],
    ["ABEFKPSTVXYZÀÉÈ&+=<>#–", 0.67],
    ["CDGHNOQRUÇw", 0.78],
    ["mM%", 0.89],
    ["Wœ@—…", 1.02],
  ].flatMap(([characters, width]) => Array.from(characters, (character) => [character, width])),
);

// Covers other scripts, symbols, emoji and tabs.
const FALLBACK_WIDTH_EM = 1.4;

// A word, its trailing spaces, and an optional line break.
const TOKEN_PATTERN = /([^ \n\r\v\f\u2028\u2029]*)( *)(\r\n|[\n\r\v\f\u2028\u2029])?/g;

// A split leaves at least this many lines on each page.
const MIN_SPLIT_LINE_COUNT = 3;

export function estimateWidthPx(text) {
  let widthEm = 0;
  for (const character of text) widthEm += WIDTHS_EM.get(character) ?? FALLBACK_WIDTH_EM;
  return widthEm * FONT_SIZE_PX;
}

/**
 * Returns the lines that `text` may take in a column `widthPx` wide, with `white-space: pre-wrap`
 * and `overflow-wrap: anywhere`. Joined, they equal `text`.
 */
export function wrapText(text, widthPx) {
  const lines = [];
  let lineWidthPx = Infinity;

  function appendRun(run, runWidthPx) {
    if (lineWidthPx + runWidthPx > widthPx) {
      lines.push("");
      lineWidthPx = 0;
    }
    lines[lines.length - 1] += run;
    lineWidthPx += runWidthPx;
  }

  for (const [token, word, spaces, lineBreak = ""] of text.matchAll(TOKEN_PATTERN)) {
    if (token === "") break;
    const wordWidthPx = estimateWidthPx(word);
    if (wordWidthPx <= widthPx) {
      appendRun(word, wordWidthPx);
    } else {
      // A browser moves an oversized word to a new line before it breaks it.
      lineWidthPx = Infinity;
      for (const character of word) appendRun(character, estimateWidthPx(character));
    }
    lines[lines.length - 1] += spaces + lineBreak;
    lineWidthPx += lineBreak ? Infinity : estimateWidthPx(spaces);
  }
  return lines;
}

/** Returns the height of `paragraphs` stacked in a column `widthPx` wide. */
export function estimateHeightPx(paragraphs, widthPx) {
  return wrapText(paragraphs.join("\n"), widthPx).length * LINE_HEIGHT_PX;
}

/**
 * Returns a block whose `textLines` can continue on the next page. Each part is `paddingPx` taller
 * than its text, and the first another `leadPx`. `render(text, isFirstPart)` returns its HTML.
 */
export function buildSplittableBlock(textLines, options, isFirstPart = true) {
  const { paddingPx, leadPx = 0, render, ...fields } = options;
  const fixedHeightPx = paddingPx + (isFirstPart ? leadPx : 0);
  return {
    ...fields,
    heightPx: fixedHeightPx + textLines.length * LINE_HEIGHT_PX,
    html: render(textLines.join(""), isFirstPart),
    split(availablePx) {
      const lineCount = Math.min(
        Math.floor((availablePx - fixedHeightPx) / LINE_HEIGHT_PX),
        textLines.length - MIN_SPLIT_LINE_COUNT,
      );
      if (lineCount < MIN_SPLIT_LINE_COUNT) return null;
      return [
        buildSplittableBlock(textLines.slice(0, lineCount), options, isFirstPart),
        buildSplittableBlock(textLines.slice(lineCount), options, false),
      ];
    },
  };
}

/** Returns `{ html, heightPx, split }` blocks by page. A block without `split` stays whole. */
export function paginateBlocks(blocks, capacityPx) {
  const pages = [[]];
  let availablePx = capacityPx;

  function placeBlock(block) {
    const page = pages[pages.length - 1];
    const isOverflowing = block.heightPx > availablePx;
    const [head, tail = block] = (isOverflowing && block.split?.(availablePx)) || [];
    if (head) page.push(head);
    if (isOverflowing && page.length > 0) {
      pages.push([]);
      availablePx = capacityPx;
      placeBlock(tail);
    } else {
      page.push(block);
      availablePx -= block.heightPx;
    }
  }

  blocks.forEach(placeBlock);
  return pages;
}
