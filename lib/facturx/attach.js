import { hasFacturX } from "./availability.js";

/** Returns the printed `pdfBytes` of `document` as a Factur-X file, or unchanged if it has none. */
export async function attachFacturX(document, pdfBytes) {
  if (!hasFacturX(document)) return pdfBytes;
  const { buildInvoicePdf } = await import("../export/facturx/invoicePdf.js");
  return buildInvoicePdf(document, pdfBytes);
}
