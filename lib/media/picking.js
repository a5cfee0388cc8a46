import { storeImage } from "./cache.js";

const PHOTO_OPTIONS = { maxSizePx: 1600, keepsTransparency: false };
const LOGO_OPTIONS = { maxSizePx: 600, keepsTransparency: true };

function storeImages(context, images) {
  return Promise.all(
    images.map(async ({ bytes, width, height }) => ({
      localUri: await storeImage(context, bytes),
      width,
      height,
    })),
  );
}

/** Resolves to cached `{ localUri, width, height }` images, or to none if the user cancels. */
export async function pickImages(context, { source, limit = 1, isLogo = false }) {
  const options = { source, limit, ...(isLogo ? LOGO_OPTIONS : PHOTO_OPTIONS) };
  return storeImages(context, await context.services.imagePicker.pick(options));
}

/** Like `pickImages`, for the photos that the system kept from an interrupted pick. */
export async function recoverPickedImages(context) {
  return storeImages(context, await context.services.imagePicker.recoverImages(PHOTO_OPTIONS));
}
