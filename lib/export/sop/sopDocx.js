import {
  Document,
  Footer,
  HeadingLevel,
  ImageRun,
  Packer,
  PageNumber,
  Paragraph,
  TextRun,
} from "docx";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import { validateImage } from "../../../functions/domain/media.js";
import { groupBlocks } from "../../sops/richText.js";
import { buildStyles, NUMBERING } from "./docxStyles.js";

const RUN_OPTIONS_BY_MARK = {
  bold: { bold: true },
  italic: { italics: true },
  underline: { underline: {} },
};

const MEDIA_PATH_PATTERN = /^word\/media\/./;

function buildHeading(text) {
  return new Paragraph({ text, heading: HeadingLevel.HEADING_1 });
}

function buildRun({ text, marks }) {
  return new TextRun(Object.assign({ text }, ...marks.map((mark) => RUN_OPTIONS_BY_MARK[mark])));
}

function buildSteps(steps) {
  let listCount = 0;

  function buildGroup({ type, blocks }) {
    const isList = type !== "paragraph";
    if (isList) listCount += 1;
    // Each instance restarts its numbering at 1.
    const numbering = isList ? { reference: type, level: 0, instance: listCount } : undefined;
    return blocks.map(({ runs }) => new Paragraph({ numbering, children: runs.map(buildRun) }));
  }

  return steps.flatMap(({ heading, blocks }) => [
    buildHeading(heading),
    ...groupBlocks(blocks).flatMap(buildGroup),
  ]);
}

/** The image's content is its `index`, which `insertImages` replaces with its bytes. */
function buildFigure({ data, size, caption }, index) {
  const image = new ImageRun({
    type: validateImage(data.bytes).extension,
    data: strToU8(String(index)),
    transformation: size,
    altText: { name: `Image ${index + 1}`, description: caption },
  });
  return [
    new Paragraph({ style: "Picture", children: [image] }),
    new Paragraph({ style: "Caption", text: caption }),
  ];
}

/** Stores the images as they are. docx would hash and deflate each, for seconds and for no gain. */
function insertImages(packageBytes, figures) {
  const entries = Object.entries(unzipSync(packageBytes)).map(([path, content]) => {
    if (!MEDIA_PATH_PATTERN.test(path)) return [path, content];
    return [path, [figures[Number(strFromU8(content))].data.bytes, { level: 0 }]];
  });
  return zipSync(Object.fromEntries(entries));
}

function buildFooter() {
  const pageNumber = new TextRun({ children: [PageNumber.CURRENT, " / ", PageNumber.TOTAL_PAGES] });
  return new Footer({ children: [new Paragraph({ style: "Footer", children: [pageNumber] })] });
}

/**
 * Resolves to the DOCX bytes of `buildSopContent`'s result. `loadFigures(figures)` resolves to
 * those figures with `{ bytes }` in `data`.
 */
export async function buildSopDocx(content, { loadFigures }) {
  const { title, subtitle, author, language, steps, galleryHeading } = content;
  const figures = await loadFigures(content.figures);
  const children = [
    new Paragraph({ text: title, heading: HeadingLevel.TITLE }),
    new Paragraph({ text: subtitle, style: "Subtitle" }),
    ...buildSteps(steps),
    ...(figures.length > 0 ? [buildHeading(galleryHeading)] : []),
    ...figures.flatMap(buildFigure),
  ];
  const document = new Document({
    title,
    creator: author,
    lastModifiedBy: author,
    styles: buildStyles(language),
    numbering: NUMBERING,
    sections: [{ footers: { default: buildFooter() }, children }],
  });
  return insertImages(await Packer.pack(document, "uint8array"), figures);
}
