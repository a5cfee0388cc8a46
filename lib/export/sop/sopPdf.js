import { grayscale, ParseSpeeds, PDFDocument, StandardFonts } from "@cantoo/pdf-lib";

import { chunkItems } from "../../collections.js";
import { MARGIN_POINTS } from "../pageGeometry.js";
import { buildGalleryHtml, buildSopHtml } from "./sopHtml.js";

// Android's web view refuses HTML above 20 MiB in base64. Six images of 1.5 MB take 16 MB.
const FIGURES_PER_BATCH = 6;

// The library waits for a timer after this many objects.
const OBJECTS_PER_TICK = ParseSpeeds.Fast;

const PAGE_NUMBER_SIZE = 8;

/** Returns a function per print job, so that only one batch of images is in memory as text. */
function listHtmlBuilders(content, loadFigures) {
  const createBuilder = (buildHtml, figures) => async () =>
    buildHtml({ ...content, figures: await loadFigures(figures) });
  const batches = chunkItems(content.figures, FIGURES_PER_BATCH);
  if (batches.length <= 1) return [createBuilder(buildSopHtml, content.figures)];
  return [
    createBuilder(buildSopHtml, []),
    ...batches.map((figures) => createBuilder(buildGalleryHtml, figures)),
  ];
}

async function appendPages(pdf, pdfBytes) {
  const source = await PDFDocument.load(pdfBytes, { parseSpeed: OBJECTS_PER_TICK });
  for (const page of await pdf.copyPages(source, source.getPageIndices())) pdf.addPage(page);
}

function drawPageNumbers(pdf) {
  const font = pdf.embedStandardFont(StandardFonts.Helvetica);
  pdf.getPages().forEach((page, index, pages) => {
    const text = `${index + 1} / ${pages.length}`;
    page.drawText(text, {
      font,
      size: PAGE_NUMBER_SIZE,
      color: grayscale(0.4),
      x: (page.getWidth() - font.widthOfTextAtSize(text, PAGE_NUMBER_SIZE)) / 2,
      y: MARGIN_POINTS.bottom / 2,
    });
  });
}

/**
 * Resolves to the PDF bytes of `buildSopContent`'s result. `loadFigures(figures)` resolves to those
 * figures with a data URI in `data`.
 */
export async function buildSopPdf(content, { loadFigures, printer }) {
  const pdf = await PDFDocument.create();
  for (const buildHtml of listHtmlBuilders(content, loadFigures))
    await appendPages(pdf, await printer.printToPdf(await buildHtml()));
  drawPageNumbers(pdf);
  pdf.setTitle(content.title);
  pdf.setAuthor(content.author);
  pdf.setCreator("Alidade");
  pdf.setLanguage(content.language);
  return pdf.save({ useObjectStreams: false, objectsPerTick: OBJECTS_PER_TICK });
}
