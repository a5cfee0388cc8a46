import assert from "node:assert/strict";
import { test } from "node:test";

import fastCheck from "fast-check";

import { buildSplittableBlock, paginateBlocks, wrapText } from "../../../lib/export/pagination.js";
import { assertProperty } from "../../support/properties.js";

function paginateAfterHeader(text) {
  const block = buildSplittableBlock([...text], { paddingPx: 0, render: (part) => part });
  return paginateBlocks([{ html: "header", heightPx: 96 }, block], 160).map((page) =>
    page.map(({ html }) => html),
  );
}

test("wrapped lines join to the original text", () => {
  const texts = fastCheck.string({
    unit: fastCheck.constantFrom(..."aW📐 \n\r\t"),
    maxLength: 80,
    size: "max",
  });
  assertProperty(
    fastCheck.property(
      texts,
      fastCheck.integer({ min: 20, max: 300 }),
      (text, widthPx) => wrapText(text, widthPx).join("") === text,
    ),
  );
});

test("moves a word that does not fit to the next line", () => {
  assert.deepEqual(wrapText("nnnnnnnn nnnnnnnn", 100), ["nnnnnnnn ", "nnnnnnnn"]);
});

test("continues a long text on the next pages, with at least three lines on each", () => {
  assert.deepEqual(paginateAfterHeader("abcdefghijklmno"), [
    ["header", "abcd"],
    ["efghijkl"],
    ["mno"],
  ]);
});

test("moves a short text whole to the next page", () => {
  assert.deepEqual(paginateAfterHeader("abcde"), [["header"], ["abcde"]]);
});
