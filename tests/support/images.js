import { randomBytes } from "node:crypto";

import { drawPng } from "../../dev/demo/png.js";
import { storeImage } from "../../lib/media/cache.js";
import { getServerFiles } from "./fakes/media.js";

/** Small PNG images, in the form that `imagePicker.selectImages` takes. */
export const RED_IMAGE = drawPng(40, 30, () => [255, 0, 0]);
export const BLUE_IMAGE = drawPng(30, 40, () => [0, 0, 255]);

/** Returns `byteCount` incompressible bytes that start with the JPEG signature. */
export function createJpegBytes(byteCount) {
  const bytes = new Uint8Array(randomBytes(byteCount));
  bytes.set([0xff, 0xd8, 0xff]);
  return bytes;
}

/** Caches `image` as the picker does, and returns `{ localUri, width, height }`. */
export async function createPickedImage(context, { bytes, width, height } = RED_IMAGE) {
  return { localUri: await storeImage(context, bytes), width, height };
}

/** Returns the number of images that the in-memory backend of `context` stores. */
export function countServerImages(context) {
  return getServerFiles(context.services.backend).bytesByUri.size;
}
