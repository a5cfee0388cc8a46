// Control characters other than tabs and line breaks, lone surrogates, private-use characters and
// non-characters. XML forbids most of them, and PDF/A forbids the box that a font prints for them.
const UNPRINTABLE_CHARACTERS =
  /[^\t\n\r\u0020-\u007E\u00A0-\uD7FF\uF900-\uFFFD\u{10000}-\u{EFFFF}]/gu;

function replaceCharacter(character) {
  // Word processors paste line breaks as these two, and bullets as symbol-font characters.
  if (character === "\v" || character === "\f") return "\n";
  return character >= "\uF000" && character <= "\uF0FF" ? "•" : "\uFFFD";
}

/** Replaces the characters of pasted `text` that a page cannot print. */
export function replaceUnprintableCharacters(text) {
  return text.replace(UNPRINTABLE_CHARACTERS, replaceCharacter);
}
