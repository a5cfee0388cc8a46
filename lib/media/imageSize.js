/** Returns the size scaled down to fit `maxWidth` by `maxHeight`, with its aspect ratio. */
export function fitSize({ width, height }, maxWidth, maxHeight) {
  const scale = Math.min(1, maxWidth / width, maxHeight / height);
  const scaleLength = (length) => Math.max(1, Math.round(length * scale));
  return { width: scaleLength(width), height: scaleLength(height) };
}
