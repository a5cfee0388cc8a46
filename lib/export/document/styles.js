import { DEFAULT_TEMPLATE } from "../../../functions/domain/snapshot.js";
import { PAGE_CSS } from "../pageGeometry.js";

export function buildDocumentCss({ accentHex }) {
  const accent = /^#[0-9a-f]{6}$/i.test(accentHex) ? accentHex : DEFAULT_TEMPLATE.accentHex;
  return `${PAGE_CSS}
h1 { font-size: 28px; line-height: 32px; color: ${accent}; }
h2 { font-size: 10px; margin-bottom: 4px; text-transform: uppercase; color: #5F6C7B; }
.text { white-space: pre-wrap; overflow-wrap: anywhere; }
.columns { display: flex; justify-content: space-between; margin-bottom: 24px; }
.columns > div { width: 332px; }
.party p:first-of-type { font-size: 13px; font-weight: bold; margin-bottom: 2px; }
.title { text-align: right; }
.title p { font-size: 15px; line-height: 22px; font-weight: bold; }
.details { padding: 14px 0; }
.client { padding: 14px 16px; border-radius: 8px; background: #F1F4F8; }
.lines { width: 100%; border-collapse: collapse; table-layout: fixed; }
.lines th { padding: 7px 8px; font-size: 11px; text-align: left; color: #FFFFFF; background: ${accent}; }
.lines td { padding: 7px 8px; vertical-align: top; border-bottom: 1px solid #D4DCE6; }
.lines .figure { text-align: right; }
.totals { width: 332px; margin: 14px 0 0 auto; }
.totals div { display: flex; justify-content: space-between; padding: 4px 8px; }
.totals .grand-total { margin-top: 4px; padding: 10px 8px; font-size: 15px; font-weight: bold; border-top: 2px solid ${accent}; background: #F1F4F8; }
.totals p { padding: 6px 8px 0; text-align: right; }
.section { margin-top: 16px; }
.signature { width: 332px; height: 110px; margin: 16px 0 0 auto; padding: 10px 16px; border: 1px solid #C7D1DD; border-radius: 8px; }
.signature p, .page-footer { font-size: 10px; color: #5F6C7B; }
.page-footer { position: absolute; right: 0; bottom: 0; left: 0; display: flex; justify-content: space-between; padding-top: 6px; border-top: 1px solid #D4DCE6; }
.watermark { position: absolute; top: 400px; width: 100%; font-size: 96px; line-height: 1; font-weight: bold; text-align: center; opacity: 0.07; transform: rotate(-24deg); }`;
}
