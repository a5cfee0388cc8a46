import { markup } from "../html.js";
import { CONTENT_WIDTH_PX } from "../pageGeometry.js";
import { BOLD_WIDTH_RATIO, estimateHeightPx, FONT_SIZE_PX } from "../pagination.js";
import { COLUMN_TEXT_WIDTH_PX, renderParagraphs } from "./blocks.js";
import {
  listClientParagraphs,
  listKeyFacts,
  listReferenceParagraphs,
  listSellerParagraphs,
} from "./content.js";

// These sizes mirror styles.js.
const NAME_FONT_SIZE_PX = 14;
const NAME_MARGIN_PX = 4;
const LOGO_HEIGHT_PX = 72;
const TITLE_HEIGHT_PX = 72;
const CLIENT_PADDING_PX = 44;
const FACTS_HEIGHT_PX = 84;
const REFERENCES_MARGIN_PX = 14;

const NAME_WIDTH_PX = (COLUMN_TEXT_WIDTH_PX * FONT_SIZE_PX) / NAME_FONT_SIZE_PX / BOLD_WIDTH_RATIO;

function estimatePartyHeightPx([name, ...paragraphs]) {
  const nameHeightPx = estimateHeightPx([name], NAME_WIDTH_PX) + NAME_MARGIN_PX;
  return nameHeightPx + estimateHeightPx(paragraphs, COLUMN_TEXT_WIDTH_PX);
}

export function buildHeaderBlocks(document, { title, number, logoDataUri }) {
  const seller = listSellerParagraphs(document.snapshot);
  const client = listClientParagraphs(document.snapshot);
  const references = listReferenceParagraphs(document);
  const facts = listKeyFacts(document).map(
    ([label, value]) => markup`<div><p class="label">${label}</p><strong>${value}</strong></div>`,
  );
  const partiesHeightPx = Math.max(
    estimatePartyHeightPx(seller) + LOGO_HEIGHT_PX,
    estimatePartyHeightPx(client) + TITLE_HEIGHT_PX + CLIENT_PADDING_PX,
  );
  const referencesHeightPx = estimateHeightPx(references, CONTENT_WIDTH_PX) + REFERENCES_MARGIN_PX;
  const brand = logoDataUri
    ? markup`<img class="logo" alt="" src="${logoDataUri}">`
    : markup`<div class="accent-bar"></div>`;
  return [
    {
      heightPx: partiesHeightPx,
      html: markup`<header class="columns">
        <div>${brand}<div class="party">${renderParagraphs(seller)}</div></div>
        <div><div class="title"><h1>${title}</h1><p>${number}</p></div>
        <div class="party panel"><h2>Client</h2>${renderParagraphs(client)}</div></div></header>`,
    },
    { heightPx: FACTS_HEIGHT_PX, html: markup`<div class="facts">${facts}</div>` },
    references.length > 0 && {
      heightPx: referencesHeightPx,
      html: markup`<div class="references">${renderParagraphs(references)}</div>`,
    },
  ];
}
