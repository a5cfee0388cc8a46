import {
  embedFacturX,
  ParseSpeeds,
  PDFDocument,
  PDFHexString,
  PDFName,
  PDFStream,
} from "@cantoo/pdf-lib";

import { getDocumentKind } from "../../../functions/domain/documentKind.js";
import { formatLegalName } from "../document/content.js";
import { KIND_LABELS } from "../document/labels.js";
import { buildInvoiceXml } from "./invoiceXml.js";
import { sanitizeText } from "./values.js";

// The library waits for a timer after this many objects, and a timer costs a frame on a phone.
const OBJECTS_PER_TICK = ParseSpeeds.Fast;

/** PDF/A forbids the image smoothing hint, which a printer may set. */
function removeImageInterpolation({ context }) {
  for (const [, object] of context.enumerateIndirectObjects()) {
    if (object instanceof PDFStream) object.dict.delete(PDFName.of("Interpolate"));
  }
}

function setMetadata(pdf, document) {
  pdf.setTitle(`${KIND_LABELS[getDocumentKind(document)]} ${document.number}`);
  pdf.setAuthor(sanitizeText(formatLegalName(document.snapshot.seller)));
  pdf.setCreator("Alidade");
  // Without a file identifier the library calls crypto.getRandomValues, which Hermes lacks.
  const fileId = PDFHexString.fromText(document.id);
  pdf.context.trailerInfo.ID = pdf.context.obj([fileId, fileId]);
}

/** Converts `pdfBytes`, the printed pages of `document`, to PDF/A-3b with factur-x.xml attached. */
export async function buildInvoicePdf(document, pdfBytes) {
  const pdf = await PDFDocument.load(pdfBytes, { parseSpeed: OBJECTS_PER_TICK });
  removeImageInterpolation(pdf);
  setMetadata(pdf, document);
  await embedFacturX(pdf, new TextEncoder().encode(buildInvoiceXml(document)), {
    conformanceLevel: "EN 16931",
    description: "Factur-X",
    modificationDate: pdf.getModificationDate(),
  });
  return pdf.save({ useObjectStreams: false, objectsPerTick: OBJECTS_PER_TICK });
}
