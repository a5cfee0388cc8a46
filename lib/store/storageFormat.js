import { chunkItems } from "../collections.js";
import { ServiceError } from "../errors.js";

export const STORAGE_NAMESPACE = "alidade/v1/";

// Android cannot read back a value above about 2 MB.
const MAX_VALUE_BYTES = 1_500_000;

// iOS inlines shorter values in a manifest, and can lose a value that shrinks below this length.
const MIN_VALUE_LENGTH = 1025;

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

const encoder = new TextEncoder();

export function countJsonBytes(value) {
  return encoder.encode(JSON.stringify(value)).length;
}

/** Splits `items` into runs small enough for one commit's journal. */
export function chunkForCommits(items) {
  return chunkItems(items, MAX_VALUE_BYTES / 2, countJsonBytes);
}

/** Serializes a shard's rows or the journal's changes. Throws when the value is too large. */
export function encodeValue(key, version, items) {
  const text = JSON.stringify({ version, items });
  const mayExceedLimit = text.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_VALUE_BYTES;
  if (mayExceedLimit && encoder.encode(text).length > MAX_VALUE_BYTES) {
    const detail = `${key} exceeds ${MAX_VALUE_BYTES} bytes`;
    throw new ServiceError("storageValueTooLarge", { detail });
  }
  return text.padEnd(MIN_VALUE_LENGTH);
}

/** Returns `{ version, items }`. An unreadable value is an error, never an empty table. */
export function decodeValue(key, text) {
  let value;
  try {
    value = JSON.parse(text);
  } catch (cause) {
    throw new ServiceError("storageCorrupt", { detail: `${key} is not JSON`, cause });
  }
  const hasItems =
    Array.isArray(value?.items) && value.items.every((item) => typeof item?.id === "string");
  if (!hasItems || !Number.isInteger(value.version)) {
    throw new ServiceError("storageCorrupt", {
      detail: `${key} lacks a version or items with ids`,
    });
  }
  return value;
}
