import { replaceUnprintableCharacters } from "../printableText.js";

// The builder omits an element whose value is undefined, and the rule sets refuse empty ones.

/** Returns `build(value)`, or undefined when `value` is empty. */
export function buildOptional(value, build) {
  return value ? build(value) : undefined;
}

/** Returns `text` as the page prints it, or undefined when it is blank. */
export function sanitizeText(text) {
  return replaceUnprintableCharacters(text ?? "").trim() || undefined;
}

export function formatCents(amountCents) {
  return (amountCents / 100).toFixed(2);
}

/** Format 102 is YYYYMMDD. A referenced document's date is in the `qdt` namespace. */
export function buildDate(calendarDate, namespace = "udt") {
  return {
    [`${namespace}:DateTimeString`]: {
      "@_format": "102",
      "#text": calendarDate.replaceAll("-", ""),
    },
  };
}

export function buildIdentifier(schemeId, value) {
  return { "@_schemeID": schemeId, "#text": sanitizeText(value) };
}
