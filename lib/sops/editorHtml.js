import { dequal } from "dequal";
import { Parser } from "htmlparser2";

import { getBlockText, MARKS, serializeRichText } from "./richText.js";

// Pasting can bring in headings, quotes, code and links. Their text is kept; a heading turns bold.
const TAG_PATTERNS_BY_MARK = { bold: /^(b|strong|h[1-6])$/, italic: /^(i|em)$/, underline: /^u$/ };
const BLOCK_TAG_PATTERN = /^(p|li|h[1-6])$/;
const LIST_TYPES_BY_TAG = { ul: "bulleted", ol: "numbered" };

function appendText({ runs }, text, marks) {
  if (dequal(runs.at(-1)?.marks, marks)) runs.at(-1).text += text;
  else runs.push({ text, marks });
}

/** Reverts the no-break spaces that stand for leading or repeated spaces. */
function restoreSpaces(run, index) {
  const pattern = index === 0 ? /^\u00a0+|\u00a0+(?= )/g : /\u00a0+(?= )/g;
  return { ...run, text: run.text.replace(pattern, (spaces) => " ".repeat(spaces.length)) };
}

/** Returns the rich text in the editor's `html`, without its trailing blank blocks. */
export function parseEditorHtml(html) {
  const blocks = [];
  const openTags = [];
  let block = null;

  function startBlock() {
    const listTag = openTags.findLast((tag) => Object.hasOwn(LIST_TYPES_BY_TAG, tag));
    block = { type: LIST_TYPES_BY_TAG[listTag] ?? "paragraph", runs: [] };
    blocks.push(block);
  }

  const isMarkOpen = (mark) => openTags.some((tag) => TAG_PATTERNS_BY_MARK[mark].test(tag));

  new Parser({
    onopentagname(tag) {
      openTags.push(tag);
      // A paragraph directly inside a list item shares the item's block.
      if (BLOCK_TAG_PATTERN.test(tag) && block?.runs.length !== 0) startBlock();
      // Between blocks, a line break is an empty paragraph.
      if (tag === "br" && !block) startBlock();
    },
    onclosetag(tag) {
      openTags.pop();
      if (BLOCK_TAG_PATTERN.test(tag) || tag === "br") block = null;
    },
    ontext(text) {
      if (!block && text.trim() === "") return;
      if (!block) startBlock();
      appendText(block, text, MARKS.filter(isMarkOpen));
    },
  }).end(html);

  const blockCount = blocks.findLastIndex((item) => getBlockText(item).trim() !== "") + 1;
  return blocks
    .slice(0, blockCount)
    .map(({ type, runs }) => ({ type, runs: runs.map(restoreSpaces) }));
}

/** Returns the editor's initial value. The `html` root makes it skip its own normalization. */
export function buildEditorHtml(blocks) {
  return blocks.length > 0 ? `<html>\n${serializeRichText(blocks)}\n</html>` : "";
}
