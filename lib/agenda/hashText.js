const OFFSET_BASIS = 0x811c9dc5;
const MULTIPLIERS = [0x01000193, 0x85ebca6b];

/**
 * Returns a non-cryptographic hash of 16 hexadecimal digits. Part of the stored format: the ids of
 * imported events derive from it.
 */
export function hashText(text) {
  return MULTIPLIERS.map((multiplier) => {
    let hash = OFFSET_BASIS;
    for (let index = 0; index < text.length; index += 1) {
      hash = Math.imul(hash ^ text.charCodeAt(index), multiplier);
      hash ^= hash >>> 15;
    }
    return (hash >>> 0).toString(16).padStart(8, "0");
  }).join("");
}
