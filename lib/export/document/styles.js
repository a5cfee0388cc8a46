import { PAGE_CSS } from "../pageGeometry.js";
import { buildPalette } from "./palette.js";

const MUTED = "#525E6C";
const HAIRLINE = "1px solid #D4DCE6";

export const PAGE_FOOTER_HEIGHT_PX = 30;

export function buildDocumentCss({ accentHex }) {
  const { fill, onFill, tint, text } = buildPalette(accentHex);
  return `${PAGE_CSS}
.page { display: flex; flex-direction: column; }
.page-footer { display: flex; justify-content: space-between; align-items: flex-end; height: ${PAGE_FOOTER_HEIGHT_PX}px; margin-top: auto; }
.legal { margin-top: auto; padding-top: 16px; font-size: 10px; text-align: center; color: ${MUTED}; }
.legal + .page-footer { margin-top: 0; }
.watermark { position: absolute; top: 400px; width: 100%; font-size: 96px; line-height: 1; font-weight: bold; text-align: center; opacity: 0.07; transform: rotate(-24deg); }

h1 { font-size: 30px; line-height: 34px; color: ${text}; }
h2 { margin-bottom: 4px; font-size: 10px; text-transform: uppercase; color: ${text}; }
.label { font-size: 10px; color: ${MUTED}; }
p { overflow-wrap: anywhere; }
.text { white-space: pre-wrap; }
.block { margin-top: 16px; }
.panel { padding: 12px 16px; border-radius: 8px; background: ${tint}; }
.columns { display: flex; justify-content: space-between; }
.columns > div { width: 332px; }

.logo { display: block; width: 220px; height: 60px; margin-bottom: 12px; object-fit: contain; object-position: left center; }
.accent-bar { width: 48px; height: 6px; margin: 6px 0 14px; border-radius: 3px; background: ${fill}; }
.title { height: 72px; text-align: right; }
.title p { font-size: 15px; line-height: 24px; font-weight: bold; }
.party p:first-of-type { margin-bottom: 4px; font-size: 14px; font-weight: bold; }
.facts { display: flex; justify-content: space-between; margin: 20px 0 14px; padding: 8px 0; border-top: ${HAIRLINE}; border-bottom: ${HAIRLINE}; white-space: nowrap; }
.references { margin-bottom: 14px; }

table { width: 100%; border-spacing: 0; table-layout: fixed; }
th { padding: 7px 10px; font-size: 11px; text-align: left; white-space: nowrap; }
td { vertical-align: top; }
.figure { text-align: right; white-space: nowrap; }
.classic::before { content: ""; display: block; height: 30px; margin-bottom: -30px; border-radius: 6px; background: ${fill}; }
.classic th { color: ${onFill}; }
.classic td { padding: 8px 10px; border-bottom: ${HAIRLINE}; }
.compact th { padding: 4px 10px; border-bottom: 1px solid #15202B; }
.compact td { padding: 3px 10px; font-size: 11px; }
.compact tr:nth-child(even) td { background: ${tint}; }
.detailed th { color: ${text}; border-bottom: 2px solid ${text}; }
.detailed td { padding: 11px 10px; border-bottom: ${HAIRLINE}; }
.detailed td:last-child { font-weight: bold; }
.detailed th:first-child, .detailed td:first-child { padding-left: 0; }
.pricing { font-size: 11px; color: ${MUTED}; }

.vat-mentions { align-self: flex-end; font-size: 11px; }
.totals div { display: flex; justify-content: space-between; padding: 4px 10px; white-space: nowrap; }
.totals div:last-child { margin-top: 4px; padding: 12px 10px; border-radius: 6px; font-size: 16px; font-weight: bold; color: ${onFill}; background: ${fill}; }

.payment { display: flex; justify-content: space-between; align-items: center; }
.payment figure { flex: none; width: 116px; margin-left: 16px; text-align: center; }
.payment svg { display: block; width: 116px; height: 116px; }
.bank { margin-bottom: 8px; }
.signature { width: 332px; margin-left: auto; padding: 12px 16px; border: ${HAIRLINE}; border-radius: 8px; }
.signature svg { display: block; width: 100%; height: 88px; fill: none; stroke: #15202B; stroke-linecap: round; stroke-linejoin: round; }`;
}
