import { isVatCharged } from "../../../functions/domain/vatTreatment.js";
import { chunkItems } from "../../collections.js";
import { getFormatters } from "../../i18n/formatters.js";
import { markup } from "../html.js";
import { CONTENT_WIDTH_PX } from "../pageGeometry.js";
import { estimateHeightPx, LINE_HEIGHT_PX, wrapText } from "../pagination.js";
import { listClientParagraphs, listDetailParagraphs, listSellerParagraphs } from "./content.js";

// A block is `{ html, heightPx }` and is never split across pages. Heights mirror styles.js.

const COLUMN_TEXT_WIDTH_PX = 300;
const HEADER_SPACING_PX = 104;
const TOTAL_ROW_HEIGHT_PX = 24;
const BLOCK_SPACING_PX = 36;
const SIGNATURE_HEIGHT_PX = 126;
const MAX_TEXT_LINES_PER_BLOCK = 20;

const { formatAmount, formatPercentage } = getFormatters("fr");

function renderParagraphs(paragraphs) {
  return paragraphs.map((paragraph) => markup`<p class="text">${paragraph}</p>`);
}

function listTotalRows({ vatTreatment, vatBreakdown, vatCents, totalExclTaxCents }) {
  if (!isVatCharged(vatTreatment) && vatCents === 0) return [["Total HT", totalExclTaxCents]];
  const vatRows = vatBreakdown
    .filter(({ vatRate }) => vatRate > 0)
    .map((entry) => [
      `TVA ${formatPercentage(entry.vatRate)} sur ${formatAmount(entry.baseCents)}`,
      entry.vatCents,
    ]);
  return [["Total HT", totalExclTaxCents], ...vatRows];
}

function getGrandTotalLabel({ vatTreatment, type, creditedInvoiceId }) {
  if (isVatCharged(vatTreatment)) return "Total TTC";
  return type === "quote" || creditedInvoiceId ? "Total net" : "Net à payer";
}

export function buildHeaderBlock(document, { title, number }) {
  const seller = listSellerParagraphs(document.snapshot);
  const client = listClientParagraphs(document.snapshot);
  const details = listDetailParagraphs(document);
  const [sellerPx, clientPx, detailsPx] = [seller, client, details].map((paragraphs) =>
    estimateHeightPx(paragraphs, COLUMN_TEXT_WIDTH_PX),
  );
  return {
    heightPx: sellerPx + Math.max(clientPx, detailsPx) + HEADER_SPACING_PX,
    html: markup`<div class="columns">
      <div class="party">${renderParagraphs(seller)}</div>
      <div class="title"><h1>${title}</h1><p>${number}</p></div></div>
      <div class="columns">
      <div class="details"><h2>Détails</h2>${renderParagraphs(details)}</div>
      <div class="party client"><h2>Client</h2>${renderParagraphs(client)}</div></div>`,
  };
}

export function buildTotalsBlock(document) {
  const rows = listTotalRows(document);
  const { vat } = document.snapshot.mentions;
  return {
    heightPx: (rows.length + vat.length + 1) * TOTAL_ROW_HEIGHT_PX + BLOCK_SPACING_PX,
    html: markup`<div class="totals">
      ${rows.map(([label, cents]) => markup`<div><span>${label}</span><span>${formatAmount(cents)}</span></div>`)}
      <div class="grand-total"><span>${getGrandTotalLabel(document)}</span>
      <span>${formatAmount(document.totalInclTaxCents)}</span></div>
      ${renderParagraphs(vat)}</div>`,
  };
}

/** Returns the blocks of a full-width section, or none when it has no text. */
export function buildTextBlocks(heading, paragraphs) {
  const textLines = wrapText(paragraphs.join("\n"), CONTENT_WIDTH_PX);
  return chunkItems(textLines, MAX_TEXT_LINES_PER_BLOCK).map((chunk, index) => ({
    heightPx: chunk.length * LINE_HEIGHT_PX + BLOCK_SPACING_PX,
    html: markup`<div class="section">${index === 0 && heading && markup`<h2>${heading}</h2>`}
      <p class="text">${chunk.join("")}</p></div>`,
  }));
}

export function buildSignatureBlock() {
  return {
    heightPx: SIGNATURE_HEIGHT_PX,
    html: markup`<div class="signature"><strong>Bon pour accord</strong>
      <p>Nom, date et signature du client</p></div>`,
  };
}
