const STEP_MULTIPLIERS = [1, 2, 2.5, 5, 10];
const MIN_STEP_EUROS = 100;
const MAX_SECTION_COUNT = 5;

/** Returns a round `stepEuros`, and the `sectionCount` at which an axis reaches `maxEuros`. */
export function calculateAxisScale(maxEuros) {
  const minStepEuros = Math.max(MIN_STEP_EUROS, maxEuros / MAX_SECTION_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStepEuros));
  const stepEuros = magnitude * STEP_MULTIPLIERS.find((value) => value * magnitude >= minStepEuros);
  return { stepEuros, sectionCount: Math.max(1, Math.ceil(maxEuros / stepEuros)) };
}

/** Translucent, so that the two years differ in lightness and not only in hue. */
export function getPreviousYearColor(colors) {
  return `${colors.muted}B3`;
}
