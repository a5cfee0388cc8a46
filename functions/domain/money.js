import Big from "big.js";

/** Rounds half away from zero. Adding 0 turns -0 into 0, which JSON and Firestore treat apart. */
function roundCents(value) {
  return value.round(0, Big.roundHalfUp).toNumber() + 0;
}

/** Returns `amountCents × numerator ÷ denominator`, rounded once. */
export function prorateCents(amountCents, numerator, denominator) {
  return roundCents(new Big(amountCents).times(numerator).div(denominator));
}

/** Returns `percentage` % of `amountCents`, rounded once. */
export function applyPercentage(amountCents, percentage) {
  return prorateCents(amountCents, percentage, 100);
}

/** Returns the amount of a document line excluding VAT, rounded once. */
export function calculateLineCents({ qty, unitPriceCents, discountPct }) {
  const chargedPct = new Big(100).minus(discountPct ?? 0);
  return roundCents(new Big(unitPriceCents).times(qty).times(chargedPct).times("0.01"));
}

export function negateCents(amountCents) {
  return 0 - amountCents;
}

/** Returns the sum of `field` over `rows`. */
export function sumField(rows, field) {
  let total = 0;
  for (const row of rows) total += row[field];
  return total;
}
