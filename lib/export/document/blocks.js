import { SIGNATURE_STROKE_WIDTH, SIGNATURE_VIEW_BOX } from "../../documents/signature.js";
import { getFormatters } from "../../i18n/formatters.js";
import { markup } from "../html.js";
import { CONTENT_WIDTH_PX } from "../pageGeometry.js";
import { buildSplittableBlock, estimateHeightPx, wrapText } from "../pagination.js";
import {
  describeBalance,
  listBankParagraphs,
  listDueParagraphs,
  listPaymentMentions,
  listTotalRows,
} from "./content.js";
import { renderTransferQrCode } from "./transferQrCode.js";

// A block is `{ html, heightPx }`, or null when it has no content. These sizes mirror styles.js.

export const COLUMN_TEXT_WIDTH_PX = 300;

const BLOCK_MARGIN_PX = 16;
const HEADING_HEIGHT_PX = 20;
const PANEL_PADDING_PX = { horizontal: 32, vertical: 24 };
const TOTAL_ROW_HEIGHT_PX = 24;
const GRAND_TOTAL_HEIGHT_PX = 44;
const BANK_MARGIN_PX = 8;
const QR_CODE_PX = { width: 132, height: 132 };
const SIGNATURE_HEIGHT_PX = 106;

const PANEL_HEIGHT_PX = BLOCK_MARGIN_PX + PANEL_PADDING_PX.vertical;

const { formatAmount, formatNumericDate } = getFormatters("fr");

export function renderParagraphs(paragraphs) {
  return paragraphs.map((paragraph) => markup`<p>${paragraph}</p>`);
}

export function buildTotalsBlock(document) {
  const rows = listTotalRows(document).map(
    ([label, cents]) => markup`<div><span>${label}</span><span>${formatAmount(cents)}</span></div>`,
  );
  const mentions = document.snapshot.mentions.vat;
  const rowsHeightPx = (rows.length - 1) * TOTAL_ROW_HEIGHT_PX + GRAND_TOTAL_HEIGHT_PX;
  return {
    heightPx:
      BLOCK_MARGIN_PX + Math.max(rowsHeightPx, estimateHeightPx(mentions, COLUMN_TEXT_WIDTH_PX)),
    html: markup`<div class="block columns">
      <div class="vat-mentions">${renderParagraphs(mentions)}</div>
      <div class="totals">${rows}</div></div>`,
  };
}

/** With a `balance`, the block states it and the QR code pays it instead of the total. */
export function buildPaymentBlock(document, balance) {
  const balanceText = describeBalance(document, balance);
  const dueParagraphs = [...listDueParagraphs(document), balanceText].filter(Boolean);
  const mentions = listPaymentMentions(document.snapshot);
  const terms = [...dueParagraphs, ...mentions];
  if (terms.length === 0) return null;
  const bankDetails = listBankParagraphs(document);
  const qrCode = renderTransferQrCode(document, balance?.amountCents ?? document.totalInclTaxCents);
  const caption = balanceText ? "Payez le solde" : "Scannez pour payer";
  const { width, height } = qrCode ? QR_CODE_PX : { width: 0, height: 0 };
  const textWidthPx = CONTENT_WIDTH_PX - PANEL_PADDING_PX.horizontal - width;
  const textHeightPx =
    HEADING_HEIGHT_PX + BANK_MARGIN_PX + estimateHeightPx([...terms, ...bankDetails], textWidthPx);
  return {
    heightPx: PANEL_HEIGHT_PX + Math.max(textHeightPx, height),
    html: markup`<div class="block panel payment"><div><h2>Règlement</h2>
      ${bankDetails.length > 0 && markup`<div class="bank">${renderParagraphs(bankDetails)}</div>`}
      ${dueParagraphs.map((text) => markup`<p><strong>${text}</strong></p>`)}
      <div class="label">${renderParagraphs(mentions)}</div></div>
      ${qrCode && markup`<figure>${qrCode}<figcaption class="label">${caption}</figcaption></figure>`}
      </div>`,
  };
}

/** Returns a full-width text under an optional `heading`. It can continue on the next page. */
export function buildTextBlock(paragraphs, { heading, className }) {
  const textLines = wrapText(paragraphs.join("\n"), CONTENT_WIDTH_PX);
  if (textLines.length === 0) return null;
  return buildSplittableBlock(textLines, {
    paddingPx: BLOCK_MARGIN_PX,
    leadPx: heading ? HEADING_HEIGHT_PX : 0,
    render: (text, isFirstPart) => markup`<div class="${className}">
      ${isFirstPart && heading && markup`<h2>${heading}</h2>`}<p class="text">${text}</p></div>`,
  });
}

/** The box is left blank for a pen unless the quote has a `quoteSignature` row. */
export function buildSignatureBlock(quoteSignature) {
  const { signerName, date, signature } = quoteSignature ?? {};
  const caption = signature
    ? `Signé par ${signerName} le ${formatNumericDate(date)}`
    : "Nom, date et signature du client";
  const captionHeightPx = estimateHeightPx([caption], COLUMN_TEXT_WIDTH_PX);
  return {
    heightPx: PANEL_HEIGHT_PX + SIGNATURE_HEIGHT_PX + captionHeightPx,
    html: markup`<div class="block signature"><strong>Bon pour accord</strong>
      <p class="label">${caption}</p><svg viewBox="${SIGNATURE_VIEW_BOX}">
      ${signature && markup`<path d="${signature}" stroke-width="${SIGNATURE_STROKE_WIDTH}"/>`}
      </svg></div>`,
  };
}
