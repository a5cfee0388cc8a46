import { getDocumentKind, isIssued } from "../../../functions/domain/documentKind.js";
import { chunkItems } from "../../collections.js";
import { buildHtmlPage, markup } from "../html.js";
import { CONTENT_HEIGHT_PX, VIEWPORT_WIDTH_PX } from "../pageGeometry.js";
import {
  buildHeaderBlock,
  buildSignatureBlock,
  buildTextBlocks,
  buildTotalsBlock,
} from "./blocks.js";
import { listFooterParagraphs, listPaymentParagraphs } from "./content.js";
import { KIND_LABELS } from "./labels.js";
import { buildLineTable, TABLE_HEADER_HEIGHT_PX } from "./lineTable.js";
import { buildDocumentCss } from "./styles.js";

const PAGE_FOOTER_HEIGHT_PX = 30;
const PAGE_CAPACITY_PX = CONTENT_HEIGHT_PX - PAGE_FOOTER_HEIGHT_PX - TABLE_HEADER_HEIGHT_PX;

/** Renders a page's blocks. Its table rows are consecutive and share one table. */
function renderBlocks(blocks, renderTable) {
  const rowBlocks = blocks.filter((block) => block.isTableRow);
  return blocks.map((block) => {
    if (!block.isTableRow) return block.html;
    return block === rowBlocks[0] && renderTable(rowBlocks);
  });
}

/** Returns the paginated HTML of a document that has a `snapshot`. It reads no other row. */
export function buildDocumentHtml(document) {
  const title = KIND_LABELS[getDocumentKind(document)];
  const number = document.number ?? "Brouillon, sans valeur légale";
  const { rowBlocks, renderTable } = buildLineTable(document);
  const blocks = [
    buildHeaderBlock(document, { title, number }),
    ...rowBlocks,
    buildTotalsBlock(document),
    ...buildTextBlocks("Notes", [document.notes]),
    ...buildTextBlocks("Règlement", listPaymentParagraphs(document)),
    ...(document.type === "quote" ? [buildSignatureBlock()] : []),
    ...buildTextBlocks(null, listFooterParagraphs(document.snapshot)),
  ];
  const pages = chunkItems(blocks, PAGE_CAPACITY_PX, (block) => block.heightPx);

  return buildHtmlPage({
    title: `${title} ${number}`,
    css: buildDocumentCss(document.snapshot.template),
    viewportWidth: VIEWPORT_WIDTH_PX,
    body: pages.map(
      (pageBlocks, index) => markup`<section class="page">
        ${!isIssued(document) && markup`<div class="watermark">BROUILLON</div>`}
        ${renderBlocks(pageBlocks, renderTable)}
        <div class="page-footer"><span>${title} · ${number}</span>
        <span>Page ${index + 1}/${pages.length}</span></div></section>`,
    ),
  });
}
