const POINT_COUNT = 120;

/** Path data of loops that shrink from left to right, with an underline. */
export const DEMO_SIGNATURE = Array.from({ length: POINT_COUNT }, (_, index) => {
  const fraction = index / POINT_COUNT;
  const angle = fraction * 11 * Math.PI;
  const radius = 12 + 70 * (1 - fraction) ** 2;
  const x = Math.round(130 + 360 * fraction + 0.6 * radius * Math.cos(angle - 0.5));
  const y = Math.round(120 - radius * Math.sin(angle));
  return `${index === 0 ? "M" : "L"}${x} ${y}`;
})
  .concat("M110 220L520 170")
  .join("");
