import { buildDocumentFileName } from "../export/fileName.js";
import { shareFile } from "../export/shareFile.js";

const XML_TYPE = { mimeType: "application/xml", uti: "public.xml" };

/** Shares the XML of `document` without its PDF. `hasFacturX(document)` must be true. */
export async function shareInvoiceXml(services, document) {
  const { buildInvoiceXml } = await import("../export/facturx/invoiceXml.js");
  await shareFile(services, {
    fileName: buildDocumentFileName(document, "xml"),
    content: buildInvoiceXml(document),
    type: XML_TYPE,
  });
}
