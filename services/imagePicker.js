import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";

import { ServiceError } from "../lib/errors.js";
import { fitSize } from "../lib/media/imageSize.js";

const JPEG_QUALITY = 0.8;

// A larger PNG is a photograph, which JPEG stores in a fraction of the bytes.
const MAX_PNG_BYTES = 1_500_000;

function launchPicker(source, limit) {
  if (source === "camera") return launchCameraAsync({ mediaTypes: ["images"] });
  return launchImageLibraryAsync({
    mediaTypes: ["images"],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
}

async function encodeImage(image, format) {
  const file = new File((await image.saveAsync({ format, compress: JPEG_QUALITY })).uri);
  const bytes = await file.bytes();
  file.delete();
  const isOversizedPng = format === SaveFormat.PNG && bytes.length > MAX_PNG_BYTES;
  return isOversizedPng ? encodeImage(image, SaveFormat.JPEG) : bytes;
}

/** Encoding again applies the EXIF orientation and drops the metadata, GPS position included. */
async function shrinkAsset(asset, { maxSizePx, keepsTransparency }) {
  const manipulator = ImageManipulator.manipulate(asset.uri);
  let original;
  let image;
  try {
    original = await manipulator.renderAsync();
    image = await manipulator.resize(fitSize(original, maxSizePx, maxSizePx)).renderAsync();
    const isPng = keepsTransparency || asset.mimeType === "image/png";
    const bytes = await encodeImage(image, isPng ? SaveFormat.PNG : SaveFormat.JPEG);
    return { bytes, width: image.width, height: image.height };
  } catch (cause) {
    throw new ServiceError("imageUnreadable", { cause });
  } finally {
    // A decoded photo takes about 50 MB of native memory.
    [image, original, manipulator].forEach((sharedObject) => sharedObject?.release());
  }
}

async function shrinkAssets(assets, options) {
  try {
    const images = [];
    for (const asset of assets) images.push(await shrinkAsset(asset, options));
    return images;
  } finally {
    // These are the picker's own full-size copies, in the app's cache.
    const files = assets.map(({ uri }) => new File(uri));
    files.filter(({ exists }) => exists).forEach((file) => file.delete());
  }
}

export const imagePicker = {
  /** Resolves to whether `source` may be used. The system's photo picker needs no permission. */
  requestAccess: async (source) =>
    source === "library" || (await requestCameraPermissionsAsync()).granted,

  /** Resolves to upright `{ bytes, width, height }` images, or to none if the user cancels. */
  async pick({ source, limit, ...options }) {
    const { assets } = await launchPicker(source, limit);
    return shrinkAssets(assets ?? [], options);
  },

  /** Resolves to the images of a `pick` during which Android destroyed the app's activity. */
  async recoverImages(options) {
    const result = await getPendingResultAsync();
    return shrinkAssets(result?.assets ?? [], options);
  },
};
