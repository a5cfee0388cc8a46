import { sumField } from "../../../functions/domain/money.js";
import { markup } from "../html.js";
import { CONTENT_WIDTH_PX } from "../pageGeometry.js";
import {
  BOLD_WIDTH_RATIO,
  buildSplittableBlock,
  estimateHeightPx,
  estimateWidthPx,
  wrapText,
} from "../pagination.js";
import { hasVat } from "./content.js";
import { listLineRows } from "./lineRows.js";

// These sizes mirror styles.js.
export const TABLE_HEADER_HEIGHT_PX = 32;
const CELL_PADDING_PX = 20;

const COLUMN_LABELS = {
  position: "N°",
  description: "Désignation",
  qty: "Qté",
  unit: "Unité",
  qtyWithUnit: "Quantité",
  unitPrice: "Prix unit. HT",
  discount: "Remise",
  vatRate: "TVA",
  amount: "Total HT",
};

// A stacked layout prints a bold title, the rest of the description, then the pricing.
const LAYOUTS = {
  classic: {
    columnKeys: ["description", "qtyWithUnit", "unitPrice", "discount", "vatRate", "amount"],
    rowPaddingPx: 17,
  },
  compact: {
    columnKeys: [
      "position",
      "description",
      "qty",
      "unit",
      "unitPrice",
      "discount",
      "vatRate",
      "amount",
    ],
    rowPaddingPx: 6,
  },
  detailed: { columnKeys: ["description", "vatRate", "amount"], rowPaddingPx: 23, isStacked: true },
};

const MAX_TITLE_LENGTH = 160;

/** A figure never wraps, so its column is as wide as its longest text. */
function measureColumnPx(key, rows) {
  const texts = new Set([COLUMN_LABELS[key], ...rows.map((row) => row[key] ?? "")]);
  const textWidthPx = Math.max(...Array.from(texts, estimateWidthPx));
  return Math.ceil(textWidthPx * (key === "amount" ? BOLD_WIDTH_RATIO : 1)) + CELL_PADDING_PX;
}

function listColumns(document, rows, columnKeys) {
  const isHidden = { discount: !rows.some((row) => row.discount), vatRate: !hasVat(document) };
  return columnKeys
    .filter((key) => !isHidden[key])
    .map((key) => ({ key, widthPx: key === "description" ? 0 : measureColumnPx(key, rows) }));
}

/** The first paragraph of a description is its title, unless it is too long for one. */
function splitTitle({ description, pricing }) {
  const [firstParagraph, ...paragraphs] = description.split(/\r\n|[\r\n]/);
  if (firstParagraph.length > MAX_TITLE_LENGTH) return { body: description, pricing };
  return { title: firstParagraph, body: paragraphs.join("\n"), pricing };
}

function buildRowBlock(row, columns, { rowPaddingPx, isStacked }) {
  const textWidthPx = CONTENT_WIDTH_PX - sumField(columns, "widthPx") - CELL_PADDING_PX;
  const {
    title = "",
    body,
    pricing = "",
  } = isStacked ? splitTitle(row) : { body: row.description || " " };

  const titleHtml = title && markup`<p class="text"><strong>${title}</strong></p>`;
  const pricingHtml = pricing && markup`<p class="pricing">${pricing}</p>`;

  function renderCell(key, text, isFirstPart) {
    if (key !== "description") return markup`<td class="figure">${isFirstPart && row[key]}</td>`;
    return markup`<td>${isFirstPart && titleHtml}<p class="text">${text}</p>
      ${isFirstPart && pricingHtml}</td>`;
  }

  return buildSplittableBlock(wrapText(body, textWidthPx), {
    isTableRow: true,
    paddingPx: rowPaddingPx,
    leadPx: estimateHeightPx([title, pricing].filter(Boolean), textWidthPx / BOLD_WIDTH_RATIO),
    render: (text, isFirstPart) =>
      markup`<tr>${columns.map(({ key }) => renderCell(key, text, isFirstPart))}</tr>`,
  });
}

/** Returns the table's row blocks, and a function that wraps one page's rows under the header. */
export function buildLineTable(document) {
  const layoutName = document.snapshot.template.layout;
  const layout = LAYOUTS[layoutName];
  const rows = listLineRows(document);
  const columns = listColumns(document, rows, layout.columnKeys);
  const headers = columns.map(({ key, widthPx }) =>
    key === "description"
      ? markup`<th>${COLUMN_LABELS[key]}</th>`
      : markup`<th class="figure" style="width:${widthPx}px">${COLUMN_LABELS[key]}</th>`,
  );
  return {
    rowBlocks: rows.map((row) => buildRowBlock(row, columns, layout)),
    renderTable: (rowBlocks) => markup`<div class="${layoutName}"><table>
      <thead><tr>${headers}</tr></thead>
      <tbody>${rowBlocks.map((block) => block.html)}</tbody></table></div>`,
  };
}
