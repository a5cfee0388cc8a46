import { assertRule } from "./errors.js";

const MAX_MEDIA_BYTES = 5_000_000;

/** The fields that keep a stored image in use. `field` is a Firestore field path. */
export const MEDIA_REFERENCES = [
  { table: "templates", field: "logoUrl" },
  { table: "documents", field: "snapshot.template.logoUrl" },
  { table: "sopImages", field: "url" },
];

// A media URL has no host, so a row can never direct an authenticated request to another server.
const URL_PREFIX = "media:";

const FILE_NAME_PATTERN = /^[A-Za-z0-9][\w-]{0,99}\.(jpg|png)$/;

const IMAGE_TYPES = [
  { mimeType: "image/jpeg", extension: "jpg", signature: [0xff, 0xd8, 0xff] },
  {
    mimeType: "image/png",
    extension: "png",
    signature: [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a],
  },
];

export function isMediaFileName(fileName) {
  return FILE_NAME_PATTERN.test(fileName);
}

/** Returns the URL under which the file at `path` is stored. Only its last segment counts. */
export function buildMediaUrl(path) {
  return `${URL_PREFIX}${path.split("/").pop()}`;
}

/** Returns the file name in `url`. Throws "imageUnavailable" unless `url` is a media URL. */
export function parseMediaUrl(url) {
  const fileName = url?.startsWith(URL_PREFIX) ? url.slice(URL_PREFIX.length) : "";
  assertRule(isMediaFileName(fileName), "imageUnavailable");
  return fileName;
}

export function getMimeType(path) {
  return IMAGE_TYPES.find(({ extension }) => path.endsWith(`.${extension}`))?.mimeType;
}

/** Returns the `{ mimeType, extension }` of `bytes`. Throws unless they are a storable image. */
export function validateImage(bytes) {
  assertRule(bytes.length <= MAX_MEDIA_BYTES, "imageTooLarge", { max: MAX_MEDIA_BYTES / 1e6 });
  const type = IMAGE_TYPES.find(({ signature }) =>
    signature.every((byte, index) => bytes[index] === byte),
  );
  assertRule(type, "imageTypeUnsupported");
  return type;
}
