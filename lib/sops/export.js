import { assertRule } from "../../functions/domain/errors.js";
import { selectBusiness } from "../business/selectors.js";
import { buildFileName } from "../export/fileName.js";
import { PDF_TYPE, shareFile } from "../export/shareFile.js";
import { buildSopContent } from "../export/sop/content.js";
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
    importBuilder: async () => (await import("../export/sop/sopPdf.js")).buildSopPdf,
  },
  docx: {
    type: DOCX_TYPE,
    readImage: readImageBytes,
    importBuilder: async () => (await import("../export/sop/sopDocx.js")).buildSopDocx,
  },
};

// The share of the progress bar that reading the images fills; rendering takes the rest.
const READING_FRACTION = 0.8;

async function loadFigure(context, figure, readImage) {
  try {
    return { ...figure, data: await readImage(context, figure.source) };
  } catch (error) {
    assertRule(error.code !== "imageUnavailable", "sopImageUnavailable", { number: figure.number });
    throw error;
  }
}

/**
 * Returns the SOP as `{ fileName, content, type }` in `format` ("pdf" or "docx"), with the labels
 * of `i18n` (`{ t, language }`). It needs no network once the images are cached.
 */
export async function renderSopFile(context, { sopId, format, i18n, onProgress }) {
  const state = context.store.getState();
  const sop = state.sops.get(sopId);
  assertRule(sop, "sopNotFound");
  const { type, readImage, importBuilder } = FORMATS[format];
  const images = selectSopImages(state, sopId).map((image) => ({
    ...image,
    source: selectSopImageSource(state, image.id),
  }));
  const content = buildSopContent({ sop, images, business: selectBusiness(state), i18n });

  async function loadFigures(figures) {
    const loadedFigures = [];
    for (const figure of figures) {
      loadedFigures.push(await loadFigure(context, figure, readImage));
      onProgress?.((READING_FRACTION * figure.number) / images.length);
    }
    return loadedFigures;
  }

  const buildFile = await importBuilder();
  return {
    fileName: buildFileName(content.title, format),
    content: await buildFile(content, { loadFigures, printer: context.services.printer }),
    type,
  };
}

export async function shareSopFile(context, options) {
  await shareFile(context.services, await renderSopFile(context, options));
}
