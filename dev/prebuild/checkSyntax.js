// Parses the Swift and Kotlin sources of a prebuilt project. This checks syntax, not API use.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";

import { globSync } from "tinyglobby";
import { Language, Parser } from "web-tree-sitter";

import { buildLink, LINK_SCHEME } from "../../lib/links/links.js";

const GRAMMARS = [
  {
    name: "swift",
    pattern: "{modules,ios/ExpoWidgetsTarget}/**/*.swift",
    stringType: "line_string_literal",
  },
  { name: "kotlin", pattern: "modules/**/*.kt", stringType: "string_literal" },
];

await Parser.init();

for (const { name, pattern, stringType } of GRAMMARS) {
  const grammarUrl = import.meta.resolve(`tree-sitter-wasms/out/tree-sitter-${name}.wasm`);
  const parser = new Parser().setLanguage(await Language.load(fileURLToPath(grammarUrl)));
  const filePaths = globSync(pattern);

  const strings = filePaths.flatMap((filePath) => {
    const { rootNode } = parser.parse(readFileSync(filePath, "utf8"));
    assert.ok(!rootNode.hasError, `${filePath} has a syntax error`);
    return rootNode.descendantsOfType(stringType).map(({ text }) => text.slice(1, -1));
  });
  // The control and the tile run without JavaScript, so each holds a copy of the quick-add link.
  assert.deepEqual(
    strings.filter((text) => text.startsWith(`${LINK_SCHEME}:`)),
    [buildLink("Tasks", { quickAdd: true })],
  );
  console.log(`${name}: ${filePaths.length} files parsed`);
}
