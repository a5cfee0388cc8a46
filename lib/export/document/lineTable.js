import { calculateLineCents, negateCents } from "../../../functions/domain/money.js";
import { isVatCharged } from "../../../functions/domain/vatTreatment.js";
import { chunkItems } from "../../collections.js";
import { getFormatters } from "../../i18n/formatters.js";
import { markup } from "../html.js";
import { CONTENT_WIDTH_PX } from "../pageGeometry.js";
import { estimateHeightPx, LINE_HEIGHT_PX, wrapText } from "../pagination.js";
import { describeReference } from "./content.js";
import { getUnitLabel } from "./labels.js";

export const TABLE_HEADER_HEIGHT_PX = 30;

const CELL_PADDING_PX = 16;
const ROW_PADDING_PX = 15;

// A longer description continues in a further row, which can start a new page.
const MAX_TEXT_LINES_PER_ROW = 24;

const { formatAmount, formatNumber, formatPercentage } = getFormatters("fr");

function listFigureColumns({ lines, vatTreatment }) {
  const hasDiscount = lines.some((line) => line.discountPct > 0);
  return [
    { key: "qty", label: "Quantité", widthPx: 84 },
    { key: "unitPrice", label: "Prix unit. HT", widthPx: 104 },
    hasDiscount && { key: "discount", label: "Remise", widthPx: 62 },
    isVatCharged(vatTreatment) && { key: "vatRate", label: "TVA", widthPx: 52 },
    { key: "amount", label: "Total HT", widthPx: 108 },
  ].filter(Boolean);
}

function describeLine(line) {
  return {
    description: line.description,
    qty: `${formatNumber(line.qty)} ${getUnitLabel(line.unit, line.qty)}`,
    unitPrice: formatAmount(line.unitPriceCents),
    discount: line.discountPct > 0 ? formatPercentage(line.discountPct) : "",
    vatRate: formatPercentage(line.vatRate),
    amount: formatAmount(calculateLineCents(line)),
  };
}

function describeDeduction(deduction) {
  return deduction.vatBreakdown.map(({ vatRate, baseCents }) => ({
    description: `Acompte déduit : facture ${describeReference(deduction)}`,
    vatRate: formatPercentage(vatRate),
    amount: formatAmount(negateCents(baseCents)),
  }));
}

function buildRowBlocks(cells, columns) {
  const figuresWidthPx = columns.reduce((total, { widthPx }) => total + widthPx, 0);
  const textLines = wrapText(
    cells.description || " ",
    CONTENT_WIDTH_PX - figuresWidthPx - CELL_PADDING_PX,
  );
  const qtyHeightPx = estimateHeightPx([cells.qty ?? ""], columns[0].widthPx - CELL_PADDING_PX);
  return chunkItems(textLines, MAX_TEXT_LINES_PER_ROW).map((chunk, index) => {
    const figures = columns.map(
      ({ key }) => markup`<td class="figure">${index === 0 && cells[key]}</td>`,
    );
    return {
      isTableRow: true,
      heightPx: Math.max(chunk.length * LINE_HEIGHT_PX, qtyHeightPx) + ROW_PADDING_PX,
      html: markup`<tr><td class="text">${chunk.join("")}</td>${figures}</tr>`,
    };
  });
}

/** Returns the table's row blocks, and a function that wraps one page's rows under the header. */
export function buildLineTable(document) {
  const columns = listFigureColumns(document);
  const rows = [
    ...document.lines.map(describeLine),
    ...document.deductions.flatMap(describeDeduction),
  ];
  const headers = columns.map(
    ({ label, widthPx }) => markup`<th class="figure" style="width:${widthPx}px">${label}</th>`,
  );
  return {
    rowBlocks: rows.flatMap((cells) => buildRowBlocks(cells, columns)),
    renderTable: (rowBlocks) => markup`<table class="lines">
      <thead><tr><th>Désignation</th>${headers}</tr></thead>
      <tbody>${rowBlocks.map((block) => block.html)}</tbody></table>`,
  };
}
