/** The file system, printer and share sheet. `sharing.sharedFiles` records what left the app. */
export function createFakeFileServices() {
  const contentsByUri = new Map();
  const sharedFiles = [];
  const sharedTexts = [];
  const printedPages = [];

  function saveFile(fileName, content) {
    const uri = `file:///exports/${fileName}`;
    contentsByUri.set(uri, content);
    return uri;
  }

  return {
    fileSystem: {
      contentsByUri,
      clearExports: async () => contentsByUri.clear(),
      writeExportFile: async (fileName, content) => saveFile(fileName, content),
      /** Until the file is closed, its content is the array of the chunks appended so far. */
      async openExportFile(fileName) {
        const chunks = [];
        const uri = saveFile(fileName, chunks);
        return {
          append: (bytes) => void chunks.push(bytes),
          close: () => saveFile(fileName, new Uint8Array(Buffer.concat(chunks))),
          discard: () => void contentsByUri.delete(uri),
        };
      },
    },
    printer: {
      printedPages,
      /** Records `html` and returns a valid, blank PDF. */
      async printToPdf(html) {
        printedPages.push(html);
        const { PDFDocument } = await import("@cantoo/pdf-lib");
        return (await PDFDocument.create()).save();
      },
    },
    sharing: {
      sharedFiles,
      sharedTexts,
      shareText: async (text) => void sharedTexts.push(text),
      async shareFile(uri, { mimeType, title }) {
        sharedFiles.push({ fileName: title, mimeType, content: contentsByUri.get(uri) });
      },
    },
  };
}
