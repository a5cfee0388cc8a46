import { assertRule } from "../../functions/domain/errors.js";
import { moveItem } from "../collections.js";
import { attachImage, detachImage } from "../media/commands.js";
import { runTransaction } from "../store/transaction.js";
import { MAX_IMAGE_COUNT } from "./schemas.js";
import { selectSopImages, selectSopImageSource } from "./selectors.js";

const URL_FIELD = { table: "sopImages", field: "url" };

export function createImageRow(transaction, fields, localUri) {
  const image = transaction.save("sopImages", { ...fields, id: transaction.createId() });
  attachImage(transaction, { ...URL_FIELD, rowId: image.id, localUri });
  return image;
}

export function removeImageRow(transaction, imageId) {
  detachImage(transaction, { ...URL_FIELD, rowId: imageId });
  transaction.remove("sopImages", imageId);
}

/** The last write wins, so editing a row that another phone is uploading would erase its `url`. */
function getEditableImage(state, imageId) {
  const image = state.sopImages.get(imageId);
  assertRule(image, "sopImageNotFound");
  assertRule(selectSopImageSource(state, imageId), "sopImageNotUploaded");
  return image;
}

export function assertImageCount(imageCount) {
  assertRule(imageCount <= MAX_IMAGE_COUNT, "sopImageLimit", { max: MAX_IMAGE_COUNT });
}

/** Appends picked `{ localUri, width, height }` images to the gallery, and returns their rows. */
export function addSopImages(context, { sopId, images }) {
  return runTransaction(context, (transaction) => {
    assertRule(transaction.state.sops.get(sopId), "sopNotFound");
    const existingImages = selectSopImages(transaction.state, sopId);
    assertImageCount(existingImages.length + images.length);
    const firstPosition = (existingImages.at(-1)?.position ?? -1) + 1;
    return images.map(({ localUri, width, height }, index) => {
      const position = firstPosition + index;
      const fields = { sopId, position, url: null, caption: "", width, height };
      return createImageRow(transaction, fields, localUri);
    });
  });
}

export function setSopImageCaption(context, { imageId, caption }) {
  return runTransaction(context, (transaction) =>
    transaction.save("sopImages", { ...getEditableImage(transaction.state, imageId), caption }),
  );
}

export function moveSopImage(context, { imageId, toIndex }) {
  return runTransaction(context, (transaction) => {
    const { state } = transaction;
    const image = getEditableImage(state, imageId);
    const images = selectSopImages(state, image.sopId);
    moveItem(images, images.indexOf(image), toIndex).forEach(({ id }, position) => {
      if (selectSopImageSource(state, id)) transaction.save("sopImages", { id, position });
    });
  });
}

export function deleteSopImage(context, imageId) {
  return runTransaction(context, (transaction) => removeImageRow(transaction, imageId));
}
