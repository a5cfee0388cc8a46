import { isIssued } from "../../functions/domain/documentKind.js";
import { assertRule } from "../../functions/domain/errors.js";
import { readSnapshotSources } from "../../functions/domain/issuing.js";
import { getContactName } from "../../functions/domain/parties.js";
import { freezeDraft } from "../../functions/domain/snapshot.js";
import { hasLineAmount } from "../../functions/domain/totals.js";
import { buildDocumentHtml } from "../export/document/documentHtml.js";
import { buildFileName } from "../export/fileName.js";
import { PDF_TYPE, shareFile } from "../export/shareFile.js";
import { attachFacturX } from "../facturx/attach.js";
import { createStateReader } from "../store/selectors.js";

/** Returns an issued document as it is, or a draft with the snapshot that it would get today. */
async function readPrintableDocument({ store, services }, documentId) {
  const state = store.getState();
  const document = state.documents.get(documentId);
  assertRule(document, "documentNotFound");
  if (isIssued(document)) return document;
  const sources = await readSnapshotSources(
    createStateReader(state),
    document,
    services.clock.getNow(),
  );
  assertRule(sources.contact, "clientRequired");
  return freezeDraft({ ...document, lines: document.lines.filter(hasLineAmount) }, sources);
}

export async function renderDocumentHtml(context, documentId) {
  return buildDocumentHtml(await readPrintableDocument(context, documentId));
}

/** Returns the PDF of `documentId` as `{ fileName, content, type }`. It needs no network. */
export async function renderDocumentPdf(context, documentId) {
  const document = await readPrintableDocument(context, documentId);
  const clientName = getContactName(document.snapshot.client);
  const pdfBytes = await context.services.printer.printToPdf(buildDocumentHtml(document));
  return {
    fileName: buildFileName(`${document.number ?? "Brouillon"} ${clientName}`, "pdf"),
    content: await attachFacturX(document, pdfBytes),
    type: PDF_TYPE,
  };
}

export async function shareDocumentPdf(context, documentId) {
  await shareFile(context.services, await renderDocumentPdf(context, documentId));
}
