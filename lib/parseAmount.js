// Each pattern captures the integer part, then the decimals. A lone "," or "." is always a decimal
// separator, so "1,234" has three decimals and is refused as an amount instead of being guessed.
const NUMBER_PATTERNS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
];

// A double represents every decimal of up to 15 digits without loss.
const MAX_DIGIT_COUNT = 15;

/** Reads a number typed the French or the English way. Returns null for unreadable text. */
export function parseDecimal(text, maxDecimalCount) {
  const [, sign, unsignedText] = text
    .replace(/\s+/g, " ")
    .trim()
    .match(/^([-−]?) ?(.*)$/);
  const match = NUMBER_PATTERNS.map((pattern) => unsignedText.match(pattern)).find(Boolean);
  if (!match) return null;

  const integerDigits = match[1].replace(/\D/g, "");
  const decimalDigits = match[2] ?? "";
  const digitCount = integerDigits.length + decimalDigits.length;
  if (digitCount === 0 || digitCount > MAX_DIGIT_COUNT) return null;
  if (decimalDigits.length > maxDecimalCount) return null;

  const value = Number(`${integerDigits || 0}.${decimalDigits || 0}`);
  return sign ? 0 - value : value;
}

/** "1 234,50 €" and "1234€50" give 123450. Unreadable or ambiguous text gives null. */
export function parseAmountCents(text) {
  const numberText = text
    .trim()
    .replace(/(\d)\s?€\s?(\d{2})$/, "$1,$2")
    .replace(/^(€|eur)|(€|eur|euros?)$/i, "");
  const euros = parseDecimal(numberText, 2);
  return euros === null ? null : Math.round(euros * 100);
}

/** "25,6 %" gives 25.6. Unreadable text gives null. */
export function parsePercentage(text) {
  return parseDecimal(text.trim().replace(/%$/, ""), 2);
}
