import { assertRule } from "../../functions/domain/errors.js";
import { selectBusiness } from "../business/selectors.js";
import { buildFileName } from "../export/fileName.js";
import { PDF_TYPE, shareFile } from "../export/shareFile.js";
import { buildSopContent } from "../export/sop/content.js";
import { buildSopHtml } from "../export/sop/sopHtml.js";
import { readImageBytes, readImageDataUri } from "../media/images.js";
import { selectSopImages, selectSopImageSource } from "./selectors.js";

const DOCX_TYPE = {
  mimeType: "application/vnd.openxmlformats-officedocument.wordprocessingml.document",
  uti: "org.openxmlformats.wordprocessingml.document",
};

const FORMATS = {
  pdf: {
    type: PDF_TYPE,
    readImage: readImageDataUri,
    render: (content, { printer }) => printer.printToPdf(buildSopHtml(content)),
  },
  docx: {
    type: DOCX_TYPE,
    readImage: readImageBytes,
    render: async (content) => (await import("../export/sop/sopDocx.js")).buildSopDocx(content),
  },
};

// The share of the progress bar that reading the images fills; rendering takes the rest.
const READING_FRACTION = 0.8;

async function readGallery(context, sopId, readImage, onProgress) {
  const state = context.store.getState();
  const rows = selectSopImages(state, sopId);
  const images = [];
  for (const row of rows) {
    try {
      images.push({ ...row, data: await readImage(context, selectSopImageSource(state, row.id)) });
    } catch (error) {
      const number = images.length + 1;
      assertRule(error.code !== "imageUnavailable", "sopImageUnavailable", { number });
      throw error;
    }
    onProgress?.((READING_FRACTION * images.length) / rows.length);
  }
  return images;
}

/**
 * Returns the SOP as `{ fileName, content, type }` in `format` ("pdf" or "docx"), with the labels
 * of `i18n` (`{ t, language }`). It needs no network once the images are cached.
 */
export async function renderSopFile(context, { sopId, format, i18n, onProgress }) {
  const state = context.store.getState();
  const sop = state.sops.get(sopId);
  assertRule(sop, "sopNotFound");
  const { type, readImage, render } = FORMATS[format];
  const images = await readGallery(context, sopId, readImage, onProgress);
  const content = buildSopContent({ sop, images, business: selectBusiness(state), i18n });
  return {
    fileName: buildFileName(content.title, format),
    content: await render(content, context.services),
    type,
  };
}

export async function shareSopFile(context, options) {
  await shareFile(context.services, await renderSopFile(context, options));
}
