import { isIssued } from "../../functions/domain/documentKind.js";
import { assertRule } from "../../functions/domain/errors.js";
import { readSnapshotSources } from "../../functions/domain/issuing.js";
import { freezeDraft } from "../../functions/domain/snapshot.js";
import { hasLineAmount } from "../../functions/domain/totals.js";
import { buildDocumentFileName } from "../export/fileName.js";
import { PDF_TYPE, shareFile } from "../export/shareFile.js";
import { attachFacturX } from "../facturx/attach.js";
import { readImageDataUri } from "../media/images.js";
import { createStateReader } from "../store/selectors.js";
import { selectLogoSource } from "../templates/selectors.js";
import { selectQuoteSignature } from "./signature.js";

/**
 * Returns the `document` to print and the source of its `logo`. An issued document is printed as
 * it is, and a draft with the snapshot that it would get today.
 */
async function readPrintInput({ store, services }, documentId) {
  const state = store.getState();
  const document = state.documents.get(documentId);
  assertRule(document, "documentNotFound");
  if (isIssued(document)) {
    const { logoUrl } = document.snapshot.template;
    return { document, logo: logoUrl && { url: logoUrl } };
  }
  const sources = await readSnapshotSources(
    createStateReader(state),
    document,
    services.clock.getNow(),
  );
  assertRule(sources.contact, "clientRequired");
  return {
    document: freezeDraft({ ...document, lines: document.lines.filter(hasLineAmount) }, sources),
    logo: selectLogoSource(state, sources.template?.id),
  };
}

/** Returns the HTML of a `document` that has a snapshot. It throws if `logo` cannot be read. */
export async function renderFrozenDocument(context, { document, logo, balance }) {
  const { buildDocumentHtml } = await import("../export/document/documentHtml.js");
  return buildDocumentHtml(document, {
    logoDataUri: logo && (await readImageDataUri(context, logo)),
    balance,
    quoteSignature: selectQuoteSignature(context.store.getState(), document.id),
  });
}

export async function renderDocumentHtml(context, documentId) {
  return renderFrozenDocument(context, await readPrintInput(context, documentId));
}

/**
 * Returns the PDF of `documentId` as `{ fileName, content, type }`. It needs no network. An
 * invoice's `balance`, `{ amountCents, date }`, is printed and goes into its QR code.
 */
export async function renderDocumentPdf(context, documentId, { balance } = {}) {
  const { document, logo } = await readPrintInput(context, documentId);
  const html = await renderFrozenDocument(context, { document, logo, balance });
  const pdfBytes = await context.services.printer.printToPdf(html);
  return {
    fileName: buildDocumentFileName(document, "pdf"),
    content: await attachFacturX(document, pdfBytes),
    type: PDF_TYPE,
  };
}

export async function shareDocumentPdf(context, documentId) {
  await shareFile(context.services, await renderDocumentPdf(context, documentId));
}
