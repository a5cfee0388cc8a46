export const PDF_TYPE = { mimeType: "application/pdf", uti: "com.adobe.pdf" };

/** Writes `content` (text or bytes) to an export file and opens the share sheet on it. */
export async function shareFile({ fileSystem, sharing }, { fileName, content, type }) {
  const uri = await fileSystem.writeExportFile(fileName, content);
  await sharing.shareFile(uri, { ...type, title: fileName });
}
