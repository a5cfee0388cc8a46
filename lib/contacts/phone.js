const FRENCH_NUMBER_PATTERN = /^(?:\+33|0)([1-9]\d{8})$/;

/** Removes separators and the trunk prefix: "0033 (0)6 12.34" gives "+3361234". */
export function compactPhoneNumber(text) {
  return text
    .replace(/(\d)\s*\(0\)/, "$1")
    .replace(/[^\d+]/g, "")
    .replace(/^00/, "+")
    .replace(/^\+330/, "+33");
}

/** Returns the compact numbers of a phone field, which can hold labels and several numbers. */
export function listPhoneNumbers(text) {
  return text
    .split(/[a-z,;]|\s\/|\/\s/i)
    .map(compactPhoneNumber)
    .filter(Boolean);
}

/** Returns a compact French number in national and international form, and any other unchanged. */
export function listEquivalentNumbers(compactNumber) {
  const [, digits] = compactNumber.match(FRENCH_NUMBER_PATTERN) ?? [];
  return digits ? [`0${digits}`, `+33${digits}`] : [compactNumber];
}
