import assert from "node:assert/strict";
import { test } from "node:test";

import { buildMessages, resolveLanguage } from "../../../lib/i18n/createI18n.js";

/** Returns each key followed by the placeholders of its message. */
function listSignatures(messages, prefix = "") {
  return Object.entries(messages).flatMap(([name, message]) => {
    if (typeof message !== "string") return listSignatures(message, `${prefix}${name}.`);
    return [`${prefix}${name}`, ...[...new Set(message.match(/{{.*?}}/g))].sort()].join(" ");
  });
}

test("French and English have the same keys and placeholders", () => {
  assert.deepEqual(
    listSignatures(buildMessages("fr")).sort(),
    listSignatures(buildMessages("en")).sort(),
  );
});

test("follows the phone's first supported language", () => {
  assert.equal(resolveLanguage("system", ["br", "fr", "en"]), "fr");
});
