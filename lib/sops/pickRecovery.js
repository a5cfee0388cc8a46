// Android can stop the app while the camera is open, so the phone stores which SOP awaits images.
import { recoverPickedImages } from "../media/picking.js";
import { saveDeviceValue, selectDeviceValue } from "../store/deviceState.js";
import { saveSop } from "./commands.js";
import { addSopImages } from "./imageCommands.js";

const TARGET_KEY = "imagePickSopId";

/** Resolves to the result of `pickImages()`, with `sopId` stored as its target meanwhile. */
export async function trackImagePick(context, sopId, pickImages) {
  await saveDeviceValue(context, TARGET_KEY, sopId);
  try {
    return await pickImages();
  } finally {
    await saveDeviceValue(context, TARGET_KEY, null);
  }
}

/**
 * Adds the images of an interrupted pick to their SOP, or to a new SOP if it is not stored.
 * Resolves to `{ sopId, imageCount }`, or to null if no pick was interrupted.
 */
export async function recoverImagePick(context) {
  const state = context.store.getState();
  const targetId = selectDeviceValue(state, TARGET_KEY);
  if (!targetId) return null;
  await saveDeviceValue(context, TARGET_KEY, null);
  const images = await recoverPickedImages(context);
  let sop = state.sops.get(targetId);
  if (images.length > 0) {
    sop ??= await saveSop(context, { title: "", body: { steps: [] } });
    await addSopImages(context, { sopId: sop.id, images });
  }
  return { sopId: sop?.id, imageCount: images.length };
}
