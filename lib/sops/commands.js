import { assertRule } from "../../functions/domain/errors.js";
import { getLocalUri } from "../media/images.js";
import { runTransaction } from "../store/transaction.js";
import { createImageRow, removeImageRow } from "./imageCommands.js";
import { findTitleError } from "./schemas.js";
import { selectSopImages, selectSopImageSource } from "./selectors.js";

/** Creates or updates an SOP. `body` is `{ steps }`, and a step `{ id, title, blocks }`. */
export function saveSop(context, { id, title, body }) {
  return runTransaction(context, (transaction) => {
    const titles = [title, ...body.steps.map((step) => step.title)];
    const titleError = titles.map(findTitleError).find(Boolean);
    if (titleError) throw titleError;
    return transaction.save("sops", { id: id ?? transaction.createId(), title, body });
  });
}

/** Returns a copy named `title`, or like the original if that is too long. Both share the media. */
export function duplicateSop(context, { sopId, title }) {
  return runTransaction(context, (transaction) => {
    const { state } = transaction;
    const sop = state.sops.get(sopId);
    assertRule(sop, "sopNotFound");
    const copy = transaction.save("sops", {
      ...sop,
      id: transaction.createId(),
      title: findTitleError(title) ? sop.title : title,
    });
    for (const image of selectSopImages(state, sopId)) {
      const source = selectSopImageSource(state, image.id);
      assertRule(source, "sopImageNotUploaded");
      // Uploading again restores an image that another phone has removed with the original.
      createImageRow(transaction, { ...image, sopId: copy.id }, getLocalUri(context.uid, source));
    }
    return copy;
  });
}

export function deleteSop(context, sopId) {
  return runTransaction(context, (transaction) => {
    selectSopImages(transaction.state, sopId).forEach(({ id }) => removeImageRow(transaction, id));
    transaction.remove("sops", sopId);
  });
}
