import { encode } from "html-entities";

import { replaceUnprintableCharacters } from "./printableText.js";

class Markup {
  constructor(text) {
    this.text = text;
  }

  toString() {
    return this.text;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(renderValue).join("");
  return value === null || value === undefined || value === false
    ? ""
    : encode(replaceUnprintableCharacters(String(value)));
}

/**
 * Template tag for HTML. It escapes every value except the results of other `markup` templates,
 * joins arrays, and omits null, undefined and false.
 */
export function markup(strings, ...values) {
  return new Markup(
    strings.reduce((text, part, index) => text + renderValue(values[index - 1]) + part),
  );
}

/** Returns a complete French HTML page. `css` is trusted; `body` is the result of `markup`. */
export function buildHtmlPage({ title, css, viewportWidth, body }) {
  return String(markup`<!DOCTYPE html>
<html lang="fr">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=${viewportWidth}">
<title>${title}</title>
<style>${new Markup(css)}</style>
</head>
<body>${body}</body>
</html>`);
}
