import { fitSize } from "../../media/imageSize.js";
import { getSopTitle, getUpdateLabel } from "../../sops/labels.js";
import { listWrittenSteps } from "../../sops/selectors.js";
import { replaceUnprintableCharacters } from "../printableText.js";

// Two figures with their captions fit on an A4 page, in both formats.
const MAX_FIGURE_WIDTH_PX = 600;
const MAX_FIGURE_HEIGHT_PX = 380;

/** One character that XML forbids makes Word refuse the whole file. A run holds no line break. */
function sanitizeText(text) {
  return replaceUnprintableCharacters(text).replace(/[\r\n]+/g, " ");
}

function buildStep(t, step, index) {
  const title = sanitizeText(step.title).trim();
  const number = index + 1;
  return {
    heading: title ? `${number}. ${title}` : t("sops.step.name", { number }),
    blocks: step.blocks.map(({ type, runs }) => ({
      type,
      runs: runs.map(({ text, marks }) => ({ text: sanitizeText(text), marks })),
    })),
  };
}

function buildFigure(t, image, index) {
  const number = index + 1;
  const name = t("sops.export.figure", { number });
  return {
    number,
    source: image.source,
    size: fitSize(image, MAX_FIGURE_WIDTH_PX, MAX_FIGURE_HEIGHT_PX),
    caption: image.caption ? `${name} – ${sanitizeText(image.caption)}` : name,
  };
}

/** Returns what the PDF and the DOCX both print. Each of `images` is a row with its `source`. */
export function buildSopContent({ sop, images, business, i18n: { t, language } }) {
  const author = sanitizeText(business.tradeName || business.legalName);
  return {
    language,
    author,
    title: sanitizeText(getSopTitle(t, sop)),
    subtitle: `${author} · ${getUpdateLabel(t, sop, business)}`,
    steps: listWrittenSteps(sop).map((step, index) => buildStep(t, step, index)),
    galleryHeading: t("sops.export.galleryHeading"),
    figures: images.map((image, index) => buildFigure(t, image, index)),
  };
}
