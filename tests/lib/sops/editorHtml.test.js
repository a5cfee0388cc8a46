import assert from "node:assert/strict";
import { test } from "node:test";

import fastCheck from "fast-check";

import { buildEditorHtml, parseEditorHtml } from "../../../lib/sops/editorHtml.js";
import { getBlockText, MARKS } from "../../../lib/sops/richText.js";
import { assertProperty } from "../../support/properties.js";

// Android encodes every non-ASCII character and repeats the tags of each span; iOS does neither.
const HTML_BY_PLATFORM = {
  Android:
    "<html>\n<p><b>Relev&#233; </b><b><i>&lt;B&gt;</i></b> &amp;&nbsp; &#128208;</p>\n<br>\n<ul>\n<li><u>Cible</u></li>\n</ul>\n<ol>\n<li>Voler</li>\n</ol>\n</html>",
  iOS: "<html>\n<p><b>Relevé <i>&lt;B&gt;</i></b> &amp;  📐</p>\n<br>\n<ul>\n<li><u>Cible</u></li>\n</ul>\n<ol>\n<li>Voler</li>\n<li></li>\n</ol>\n</html>",
};

for (const [platform, html] of Object.entries(HTML_BY_PLATFORM)) {
  test(`reads the HTML of the ${platform} editor`, () => {
    assert.deepEqual(parseEditorHtml(html), [
      {
        type: "paragraph",
        runs: [
          { text: "Relevé ", marks: ["bold"] },
          { text: "<B>", marks: ["bold", "italic"] },
          { text: " &  📐", marks: [] },
        ],
      },
      { type: "paragraph", runs: [] },
      { type: "bulleted", runs: [{ text: "Cible", marks: ["underline"] }] },
      { type: "numbered", runs: [{ text: "Voler", marks: [] }] },
    ]);
  });
}

test("an empty editor has no block", () => {
  assert.deepEqual(parseEditorHtml("<html>\n<p></p>\n</html>"), []);
});

test("keeps the text of pasted formats that the toolbar lacks", () => {
  const html = `<html><h2>Titre</h2><blockquote><p>Citation</p></blockquote>
    <codeblock><p>a &lt; b</p></codeblock><ul data-type="checkbox"><li checked><p>Case</p></li></ul>
    <p><a href="https://example.com">Lien</a> <span style="color: #f00;">rouge</span><br>Fin</p></html>`;

  assert.deepEqual(parseEditorHtml(html).map(getBlockText), [
    "Titre",
    "Citation",
    "a < b",
    "Case",
    "Lien rouge",
    "Fin",
  ]);
});

test("keeps the no-break space of French punctuation", () => {
  assert.equal(getBlockText(parseEditorHtml("<p>Note&#160;: 3</p>")[0]), "Note\u00a0: 3");
});

test("writes only the entities that the iOS editor decodes", () => {
  const blocks = [{ type: "paragraph", runs: [{ text: `l'axe "X" <b> & é`, marks: [] }] }];

  assert.equal(buildEditorHtml(blocks), `<html>\n<p>l'axe "X" &lt;b&gt; &amp; é</p>\n</html>`);
});

test("rich text is unchanged after a round trip through the editor's HTML", () => {
  const unit = fastCheck.constantFrom("a", "é", " ", "<", "&", "&amp;", "</p>", "<br>", '"', "📐");
  const run = fastCheck.record({
    text: fastCheck.string({ unit, minLength: 1 }),
    marks: fastCheck.subarray(MARKS),
  });
  const block = fastCheck.record({
    type: fastCheck.constantFrom("paragraph", "bulleted", "numbered"),
    runs: fastCheck.uniqueArray(run, { selector: ({ marks }) => marks.join(), maxLength: 4 }),
  });
  const lastBlock = { type: "paragraph", runs: [{ text: "Fin", marks: [] }] };

  assertProperty(
    fastCheck.property(fastCheck.array(block), (firstBlocks) => {
      const blocks = structuredClone([...firstBlocks, lastBlock]);
      assert.deepEqual(parseEditorHtml(buildEditorHtml(blocks)), blocks);
    }),
  );
});
