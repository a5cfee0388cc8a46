import { COLORS } from "../../design/tokens.js";
import { buildLedgerRows, sumEntries } from "../../finance/ledger.js";
import { formatPeriodTitle } from "../../finance/periodLabels.js";
import { findEarliest, getFirstMonth, getLastDate, getPeriodType } from "../../finance/periods.js";
import { listSellerParagraphs } from "../document/content.js";
import { buildHtmlPage, markup } from "../html.js";
import { CONTENT_HEIGHT_PX, PAGE_CSS, VIEWPORT_WIDTH_PX } from "../pageGeometry.js";
import { BOLD_WIDTH_RATIO, estimateHeightPx, paginateBlocks } from "../pagination.js";
import { formatLedgerDate, LEDGER_TITLE } from "./labels.js";
import {
  buildLedgerTable,
  CELL_FONT_SIZE_PX,
  CELL_PADDING_PX,
  SINGLE_ROW_HEIGHT_PX,
} from "./ledgerTable.js";

const PAGE_FOOTER_HEIGHT_PX = 30;
const PAGE_CAPACITY_PX = CONTENT_HEIGHT_PX - PAGE_FOOTER_HEIGHT_PX - SINGLE_ROW_HEIGHT_PX;
const TITLE_HEIGHT_PX = 88;
const HEADER_MARGIN_PX = 24;
const IDENTITY_WIDTH_PX = 360;

const { accent, onAccent, softAccent, card, border, muted } = COLORS.light;

const LEDGER_CSS = `${PAGE_CSS}
header { display: flex; justify-content: space-between; margin-bottom: ${HEADER_MARGIN_PX}px; }
.identity { width: ${IDENTITY_WIDTH_PX}px; overflow-wrap: anywhere; }
.identity p:first-child { font-weight: bold; }
.title { text-align: right; }
h1 { font-size: 28px; line-height: 32px; color: ${accent}; }
h2 { font-size: 15px; line-height: 24px; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: ${CELL_FONT_SIZE_PX}px; }
th, td { padding: ${CELL_PADDING_PX}px; text-align: left; vertical-align: top; overflow-wrap: anywhere; }
td { border-top: 1px solid ${border}; }
th, .year { color: ${onAccent}; background: ${accent}; }
.figure { text-align: right; white-space: nowrap; }
.remark td { padding-top: 0; border-top: 0; font-style: italic; color: ${muted}; }
.total { font-weight: bold; }
.month { background: ${card}; }
.quarter { color: ${accent}; background: ${softAccent}; }
footer { position: absolute; right: 0; bottom: 0; left: 0; display: flex; justify-content: space-between; padding-top: 6px; border-top: 1px solid ${border}; font-size: 10px; color: ${muted}; white-space: nowrap; }
footer span:first-child { max-width: 85%; overflow: hidden; text-overflow: ellipsis; }`;

function buildHeaderBlock({ business, period, today }) {
  const paragraphs = listSellerParagraphs({ seller: business, client: business }).filter(Boolean);
  const identityHeightPx = estimateHeightPx(paragraphs, IDENTITY_WIDTH_PX / BOLD_WIDTH_RATIO);
  const startDate = formatLedgerDate(`${getFirstMonth(period)}-01`);
  const endDate = formatLedgerDate(findEarliest(getLastDate(period), today));
  return {
    heightPx: Math.max(TITLE_HEIGHT_PX, identityHeightPx) + HEADER_MARGIN_PX,
    html: markup`<header><div class="identity">${paragraphs.map((text) => markup`<p>${text}</p>`)}</div>
      <div class="title"><h1>${LEDGER_TITLE}</h1><h2>${formatPeriodTitle(period, "fr")}</h2>
      <p>Encaissements du ${startDate} au ${endDate}</p>
      <p>Édité le ${formatLedgerDate(today)}</p></div></header>`,
  };
}

/** Returns the paginated HTML of the `entries` of `period`, with monthly and quarterly totals. */
export function buildLedgerHtml({ business, entries, period, today }) {
  const title = `${LEDGER_TITLE} · ${formatPeriodTitle(period, "fr")}`;
  const totalRow = { type: getPeriodType(period), period, totals: sumEntries(entries) };
  const rows = [...buildLedgerRows(entries, period), totalRow];
  const { rowBlocks, renderTable } = buildLedgerTable(rows, business.timeZone);
  const header = buildHeaderBlock({ business, period, today });
  const pages = paginateBlocks([header, ...rowBlocks], PAGE_CAPACITY_PX);

  return buildHtmlPage({
    title,
    css: LEDGER_CSS,
    viewportWidth: VIEWPORT_WIDTH_PX,
    body: pages.map(
      (blocks, index) => markup`<section class="page">${index === 0 && header.html}
        ${renderTable(blocks.filter((block) => block !== header))}
        <footer><span>${title} · ${business.legalName}</span>
        <span>Page ${index + 1}/${pages.length}</span></footer></section>`,
    ),
  });
}
