/** Returns a Map from each key to its items, in input order. */
export function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Splits `items` into runs whose total size is at most `maxSize`. An item's default size is 1. */
export function chunkItems(items, maxSize, getSize = () => 1) {
  const chunks = [];
  let chunkSize = Infinity;
  for (const item of items) {
    const itemSize = getSize(item);
    if (chunkSize + itemSize > maxSize) {
      chunks.push([]);
      chunkSize = 0;
    }
    chunks[chunks.length - 1].push(item);
    chunkSize += itemSize;
  }
  return chunks;
}

function sortByKey(items, getKey, direction) {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort((left, right) => {
      if (left.key === right.key) return 0;
      return left.key < right.key ? -direction : direction;
    })
    .map(({ item }) => item);
}

/** Returns a stably sorted copy of `items`. `getKey` returns a number or a string. */
export function sortAscending(items, getKey) {
  return sortByKey(items, getKey, 1);
}

export function sortDescending(items, getKey) {
  return sortByKey(items, getKey, -1);
}

/** Returns a copy of `items` with the item at `fromIndex` moved to `toIndex`. */
export function moveItem(items, fromIndex, toIndex) {
  const result = [...items];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}

/** Caches `compute(object)` for as long as the immutable `object` is referenced. */
export function memoizeByObject(compute) {
  const results = new WeakMap();
  return (object) => {
    if (!results.has(object)) results.set(object, compute(object));
    return results.get(object);
  };
}
