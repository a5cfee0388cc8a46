import { COLORS } from "../../design/tokens.js";
import { serializeRichText } from "../../sops/richText.js";
import { buildHtmlPage, markup } from "../html.js";
import { CONTENT_WIDTH_PX, PAGE_CSS } from "../pageGeometry.js";

const { accent, border, muted } = COLORS.light;

// WebKit ignores `page-break-after: avoid`, so a heading reserves the room of its first lines.
const CSS = `${PAGE_CSS}
body { padding: 0 16px; font-size: 14px; line-height: 21px; overflow-wrap: anywhere; }
header { padding: 12px 0 14px; border-bottom: 2px solid ${accent}; }
header p, figcaption { font-size: 12px; line-height: 17px; color: ${muted}; }
h1 { margin-bottom: 6px; font-size: 28px; line-height: 34px; }
h2 { padding: 22px 0 2px; font-size: 17px; color: ${accent}; page-break-inside: avoid; }
h2::after { content: ""; display: block; height: 56px; margin-bottom: -56px; }
section p, ul, ol { margin-top: 6px; }
ul, ol { padding-left: 32px; }
figure { padding-top: 14px; text-align: center; }
img { display: block; margin: 0 auto 6px; box-sizing: content-box; border: 1px solid ${border}; }
.figure { page-break-inside: avoid; }`;

/** For text that is already escaped, and for megabytes of base64, which need no escaping. */
function skipEscaping(html) {
  return markup([html]);
}

function renderStep({ heading, blocks }) {
  return markup`<section><h2>${heading}</h2>${skipEscaping(serializeRichText(blocks))}</section>`;
}

function renderFigure({ data, size, caption }, heading) {
  return markup`<div class="figure">${heading && markup`<h2>${heading}</h2>`}<figure>
    <img src="${skipEscaping(data)}" width="${size.width}" height="${size.height}" alt="">
    <figcaption>${caption}</figcaption></figure></div>`;
}

function renderGallery({ figures, galleryHeading }) {
  return figures.map((figure) => renderFigure(figure, figure.number === 1 && galleryHeading));
}

function buildPage(title, body) {
  return buildHtmlPage({ title, css: CSS, viewportWidth: CONTENT_WIDTH_PX, body });
}

/** Returns the HTML of `buildSopContent`'s result, whose figures hold data URIs. */
export function buildSopHtml(content) {
  const { title, subtitle, steps } = content;
  return buildPage(title, [
    markup`<header><h1>${title}</h1><p>${subtitle}</p></header>`,
    steps.map(renderStep),
    renderGallery(content),
  ]);
}

/** Like `buildSopHtml`, with the figures only. */
export function buildGalleryHtml(content) {
  return buildPage(content.title, renderGallery(content));
}
