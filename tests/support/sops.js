import { randomUUID } from "node:crypto";

import { createI18n } from "../../lib/i18n/createI18n.js";
import { saveSop } from "../../lib/sops/commands.js";
import { parseEditorHtml } from "../../lib/sops/editorHtml.js";
import { renderSopFile } from "../../lib/sops/export.js";
import { addSopImages } from "../../lib/sops/imageCommands.js";
import { createPickedImage } from "./images.js";

export function buildStep(title, html = "") {
  return { id: randomUUID(), title, blocks: parseEditorHtml(html) };
}

/** Stores an SOP with `{ bytes, width, height }` images. Returns it with their rows as `images`. */
export async function createSop(context, { title = "Relevé", steps = [], images = [] } = {}) {
  const sop = await saveSop(context, { title, body: { steps } });
  const pickedImages = await Promise.all(images.map((image) => createPickedImage(context, image)));
  return { ...sop, images: await addSopImages(context, { sopId: sop.id, images: pickedImages }) };
}

/** Resolves to the bytes of `sop` exported in French. */
export async function exportSop(context, sop, format, onProgress) {
  const options = { sopId: sop.id, format, i18n: createI18n("fr"), onProgress };
  return (await renderSopFile(context, options)).content;
}
