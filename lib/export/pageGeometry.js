export const A4_POINTS = { width: 595, height: 842 };
export const MARGIN_POINTS = { top: 36, right: 40, bottom: 36, left: 40 };

// Chromium prints 1.33 CSS pixels per point and WebKit 1.25. The height fits both.
export const CONTENT_WIDTH_PX = 686;
export const CONTENT_HEIGHT_PX = 950;
export const VIEWPORT_WIDTH_PX = 818;
export const VIEWPORT_HEIGHT_PX = CONTENT_HEIGHT_PX + VIEWPORT_WIDTH_PX - CONTENT_WIDTH_PX;

const { top, right, bottom, left } = MARGIN_POINTS;

/** Prints each `.page` element on its own A4 sheet, and shows it as a sheet on screen. */
export const PAGE_CSS = `
@page { size: A4; margin: ${top}pt ${right}pt ${bottom}pt ${left}pt; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font: 12px/16px Helvetica, Arial, sans-serif; color: #15202B; font-variant-ligatures: none; tab-size: 4; }
.page { width: ${CONTENT_WIDTH_PX}px; min-height: ${CONTENT_HEIGHT_PX}px; position: relative; }
.page + .page { page-break-before: always; }
@media screen {
  body { background: #D4DCE6; }
  .page { box-sizing: content-box; margin: 12px auto; border: 54px solid #FFFFFF; background: #FFFFFF; }
}`;
