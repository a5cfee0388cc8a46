import { getYear } from "../../functions/domain/dates.js";
import { sortAscending } from "../collections.js";
import { renderDocumentPdf } from "../documents/pdf.js";
import { buildDocumentFileName, buildFileName } from "../export/fileName.js";
import { readImageBytes } from "../media/images.js";
import { selectExportImages, selectIssuedDocuments } from "./selectors.js";

const DIRECTORIES_BY_TYPE = { quote: "devis", invoice: "factures" };
const EXTENSIONS_BY_MIME_TYPE = { "image/jpeg": "jpg", "image/png": "png" };

function describeDocumentFile(context, document) {
  return {
    name: buildDocumentFileName(document, "pdf"),
    async readFile() {
      const { fileName, content } = await renderDocumentPdf(context, document.id);
      const directory = `${DIRECTORIES_BY_TYPE[document.type]}/${getYear(document.issueDate)}`;
      return { path: `${directory}/${fileName}`, bytes: content };
    },
  };
}

function describeImageFile(context, { name, source, table, rowId }, index) {
  return {
    name,
    imageReference: { table, rowId, url: source?.url ?? null },
    async readFile() {
      const { bytes, mimeType } = await readImageBytes(context, source);
      // Two procedures or two templates can have the same name.
      const baseName = `${String(index + 1).padStart(4, "0")} ${name}`;
      return {
        path: `images/${buildFileName(baseName, EXTENSIONS_BY_MIME_TYPE[mimeType])}`,
        bytes,
      };
    },
  };
}

/** Returns `{ name, readFile }` for each PDF and image. `readFile` resolves to `{ path, bytes }`. */
export function listBinaryFiles(context, state) {
  const documents = sortAscending(selectIssuedDocuments(state), ({ number }) => number);
  return [
    ...selectExportImages(state).map((image, index) => describeImageFile(context, image, index)),
    ...documents.map((document) => describeDocumentFile(context, document)),
  ];
}
