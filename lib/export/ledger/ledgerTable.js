import { formatPeriod } from "../../finance/periodLabels.js";
import { getFormatters } from "../../i18n/formatters.js";
import { markup } from "../html.js";
import { estimateHeightPx, FONT_SIZE_PX, LINE_HEIGHT_PX } from "../pagination.js";
import { CONTENT_WIDTH_PX } from "../pageGeometry.js";
import { buildRemark, formatLedgerDate, getMethodLabel } from "./labels.js";

export const CELL_PADDING_PX = 4;
export const CELL_FONT_SIZE_PX = 11;

const FONT_SCALE = CELL_FONT_SIZE_PX / FONT_SIZE_PX;
const ROW_SPACING_PX = 2 * CELL_PADDING_PX + 1;

export const SINGLE_ROW_HEIGHT_PX = LINE_HEIGHT_PX + ROW_SPACING_PX;

const WIDTHS_PX = { date: 68, invoice: 90, method: 64, amount: 88 };

const EXEMPT_AMOUNT_COLUMNS = [{ label: "Montant", field: "amountCents" }];
const VAT_AMOUNT_COLUMNS = [
  { label: "Montant HT", field: "amountExclTaxCents" },
  { label: "TVA", field: "vatCents" },
  { label: "Montant TTC", field: "amountCents" },
];

const { formatAmount } = getFormatters("fr");

function listTextColumns(amountColumnCount) {
  const { date, invoice, method, amount } = WIDTHS_PX;
  const widthPx = (CONTENT_WIDTH_PX - date - invoice - method - amount * amountColumnCount) / 2;
  return [
    { label: "Date", widthPx: date, getText: (entry) => formatLedgerDate(entry.date) },
    { label: "Facture", widthPx: invoice, getText: (entry) => entry.invoiceNumber },
    { label: "Client", widthPx, getText: (entry) => entry.clientName },
    { label: "Nature", widthPx, getText: (entry) => entry.nature },
    { label: "Mode", widthPx: method, getText: getMethodLabel },
  ];
}

function estimateCellHeightPx(text, widthPx) {
  return estimateHeightPx([text], (widthPx - 2 * CELL_PADDING_PX) / FONT_SCALE);
}

/** Returns a `{ heightPx, html }` block for each ledger row, and the function that tabulates blocks. */
export function buildLedgerTable(rows, timeZone) {
  const hasVat = rows.some(({ entry }) => entry && entry.vatCents !== 0);
  const amountColumns = hasVat ? VAT_AMOUNT_COLUMNS : EXEMPT_AMOUNT_COLUMNS;
  const textColumns = listTextColumns(amountColumns.length);
  const columnCount = textColumns.length + amountColumns.length;
  const renderAmounts = (amounts) =>
    amountColumns.map(
      ({ field }) => markup`<td class="figure">${formatAmount(amounts[field])}</td>`,
    );

  function buildEntryBlock({ entry }) {
    const cells = textColumns.map(({ getText, widthPx }) => ({ text: getText(entry), widthPx }));
    const heightsPx = cells.map(({ text, widthPx }) => estimateCellHeightPx(text, widthPx));
    const remark = buildRemark(entry, timeZone);
    const remarkHeightPx = remark
      ? estimateCellHeightPx(remark, CONTENT_WIDTH_PX - WIDTHS_PX.date) + CELL_PADDING_PX
      : 0;
    return {
      heightPx: Math.max(...heightsPx) + ROW_SPACING_PX + remarkHeightPx,
      html: markup`<tr>${cells.map(({ text }) => markup`<td>${text}</td>`)}${renderAmounts(entry)}</tr>
        ${remark && markup`<tr class="remark"><td></td><td colspan="${columnCount - 1}">${remark}</td></tr>`}`,
    };
  }

  function buildTotalBlock({ type, period, totals }) {
    return {
      heightPx: SINGLE_ROW_HEIGHT_PX,
      html: markup`<tr class="total ${type}">
        <td colspan="${textColumns.length}">Total ${formatPeriod(period, "fr")}</td>${renderAmounts(totals)}</tr>`,
    };
  }

  return {
    rowBlocks: rows.map((row) => (row.entry ? buildEntryBlock(row) : buildTotalBlock(row))),
    renderTable: (blocks) => markup`<table><thead><tr>
      ${textColumns.map(({ label, widthPx }) => markup`<th style="width: ${widthPx}px">${label}</th>`)}
      ${amountColumns.map(({ label }) => markup`<th class="figure">${label}</th>`)}
      </tr></thead><tbody>${blocks.map(({ html }) => html)}</tbody></table>`,
  };
}
