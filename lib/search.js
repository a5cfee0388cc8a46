/** Returns `text` in lower case, without accents, ligatures or typographic apostrophes. */
export function normalizeText(text) {
  return text
    .toLowerCase()
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/œ/g, "oe")
    .replace(/æ/g, "ae")
    .replace(/’/g, "'");
}

/** Returns a predicate that accepts a normalized text containing every word of `query`. */
export function createMatcher(query) {
  const terms = normalizeText(query).split(/\s+/).filter(Boolean);
  return (normalizedText) => terms.every((term) => normalizedText.includes(term));
}
