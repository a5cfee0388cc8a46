// Rich text is an array of `{ type, runs }` blocks, one per paragraph or list item. `type` is
// "paragraph", "bulleted" or "numbered". A run is `{ text, marks }`, with marks in MARKS order.

export const MARKS = ["bold", "italic", "underline"];

const TAGS_BY_MARK = { bold: "b", italic: "i", underline: "u" };
const TAGS_BY_LIST_TYPE = { bulleted: "ul", numbered: "ol" };

// The iOS editor decodes no other named entity.
const ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;" };

export function getBlockText({ runs }) {
  return runs.map(({ text }) => text).join("");
}

/** Returns `{ type, blocks }` groups of consecutive blocks. Each list group is numbered from 1. */
export function groupBlocks(blocks) {
  const groups = [];
  for (const block of blocks) {
    if (groups.at(-1)?.type !== block.type) groups.push({ type: block.type, blocks: [] });
    groups.at(-1).blocks.push(block);
  }
  return groups;
}

function wrapInTag(tag, html) {
  return `<${tag}>${html}</${tag}>`;
}

/** Leading and repeated spaces become no-break spaces, since HTML would collapse them. */
function serializeRun({ text, marks }, index) {
  const html = text
    .replace(/[&<>]/g, (character) => ENTITIES[character])
    .replace(index === 0 ? /^ | (?= )/g : / (?= )/g, "&#160;");
  return marks.reduce((inner, mark) => wrapInTag(TAGS_BY_MARK[mark], inner), html);
}

function serializeGroup({ type, blocks }) {
  const contents = blocks.map(({ runs }) => runs.map(serializeRun).join(""));
  const listTag = TAGS_BY_LIST_TYPE[type];
  if (!listTag) return contents.map((html) => (html ? wrapInTag("p", html) : "<br>"));
  return [`<${listTag}>`, ...contents.map((html) => wrapInTag("li", html)), `</${listTag}>`];
}

/** Returns `blocks` as escaped HTML, in the subset that the editor and the printer both read. */
export function serializeRichText(blocks) {
  return groupBlocks(blocks).flatMap(serializeGroup).join("\n");
}
