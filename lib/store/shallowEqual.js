function isArrayOrPlainObject(value) {
  return Array.isArray(value) || value?.constructor === Object;
}

/** Compares arrays and plain objects by the identity of their members, the rest by identity. */
export function isShallowEqual(left, right) {
  if (Object.is(left, right)) return true;
  if (!isArrayOrPlainObject(left) || !isArrayOrPlainObject(right)) return false;
  if (Array.isArray(left)) {
    return (
      left.length === right.length && left.every((item, index) => Object.is(item, right[index]))
    );
  }
  const keys = Object.keys(left);
  return (
    keys.length === Object.keys(right).length &&
    keys.every((key) => Object.is(left[key], right[key]))
  );
}
