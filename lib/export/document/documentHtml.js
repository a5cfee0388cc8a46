import { getDocumentKind, isIssued } from "../../../functions/domain/documentKind.js";
import { buildHtmlPage, markup } from "../html.js";
import { CONTENT_HEIGHT_PX, VIEWPORT_WIDTH_PX } from "../pageGeometry.js";
import { paginateBlocks } from "../pagination.js";
import {
  buildPaymentBlock,
  buildSignatureBlock,
  buildTextBlock,
  buildTotalsBlock,
} from "./blocks.js";
import { listFooterParagraphs } from "./content.js";
import { buildHeaderBlocks } from "./headerBlocks.js";
import { KIND_LABELS } from "./labels.js";
import { buildLineTable, TABLE_HEADER_HEIGHT_PX } from "./lineTable.js";
import { buildDocumentCss, PAGE_FOOTER_HEIGHT_PX } from "./styles.js";

const PAGE_CAPACITY_PX = CONTENT_HEIGHT_PX - PAGE_FOOTER_HEIGHT_PX - TABLE_HEADER_HEIGHT_PX;

/** Renders a page's blocks. Its table rows are consecutive and share one table. */
function renderBlocks(blocks, renderTable) {
  const rowBlocks = blocks.filter((block) => block.isTableRow);
  return blocks.map((block) => {
    if (!block.isTableRow) return block.html;
    return block === rowBlocks[0] && renderTable(rowBlocks);
  });
}

/** Returns the paginated HTML of a document that has a `snapshot`. */
export function buildDocumentHtml(document, { logoDataUri, quoteSignature, balance } = {}) {
  const title = KIND_LABELS[getDocumentKind(document)];
  const number = document.number ?? "Brouillon, sans valeur légale";
  const { rowBlocks, renderTable } = buildLineTable(document);
  const blocks = [
    ...buildHeaderBlocks(document, { title, number, logoDataUri }),
    ...rowBlocks,
    buildTotalsBlock(document),
    buildTextBlock([document.notes], { heading: "Notes", className: "block" }),
    buildPaymentBlock(document, balance),
    document.type === "quote" && buildSignatureBlock(quoteSignature),
    buildTextBlock(listFooterParagraphs(document.snapshot), { className: "legal" }),
  ];
  const pages = paginateBlocks(blocks.filter(Boolean), PAGE_CAPACITY_PX);

  return buildHtmlPage({
    title: `${title} ${number}`,
    css: buildDocumentCss(document.snapshot.template),
    viewportWidth: VIEWPORT_WIDTH_PX,
    body: pages.map(
      (pageBlocks, index) => markup`<section class="page">
        ${!isIssued(document) && markup`<div class="watermark">BROUILLON</div>`}
        ${renderBlocks(pageBlocks, renderTable)}
        <div class="page-footer label"><span>${title} · ${number}</span>
        <span>Page ${index + 1}/${pages.length}</span></div></section>`,
    ),
  });
}
