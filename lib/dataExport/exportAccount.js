import { selectBusiness, selectToday } from "../business/selectors.js";
import { buildLedgerCsv } from "../export/ledger/ledgerCsv.js";
import { createZipWriter } from "../export/zipWriter.js";
import { listBinaryFiles } from "./binaryFiles.js";
import { createProgressTracker } from "./progress.js";
import { listSummaryFiles } from "./summaryFiles.js";
import { listTableFiles } from "./tableFiles.js";

/** A file that cannot be read joins `missingFiles`; a failure to write stops the export. */
async function addBinaryFiles(zip, binaryFiles, progress) {
  const images = [];
  const missingFiles = [];
  for (const { name, imageReference, readFile } of binaryFiles) {
    const { path, bytes, error } = await readFile().catch((cause) => ({ error: cause }));
    if (error) {
      missingFiles.push({ name, error });
    } else {
      zip.addBinaryFile(path, bytes);
      if (imageReference) images.push({ ...imageReference, path });
    }
    await progress.completeFile();
  }
  return { images, missingFiles };
}

async function writeArchive(context, zip, { t, now, date, onProgress, signal }) {
  const state = context.store.getState();
  const ledgerCsv = buildLedgerCsv(state.ledgerEntries.rows, selectBusiness(state).timeZone);
  const textFiles = [
    { path: "livre-des-recettes.csv", textChunks: [ledgerCsv] },
    ...listTableFiles(state),
  ];
  const binaryFiles = listBinaryFiles(context, state);
  const progress = createProgressTracker({
    clock: context.services.clock,
    fileCount: textFiles.length + binaryFiles.length,
    onProgress,
    signal,
  });

  for (const { path, textChunks } of textFiles) {
    await zip.addTextFile(path, textChunks, progress.checkCancellation);
    await progress.completeFile();
  }
  const { images, missingFiles } = await addBinaryFiles(zip, binaryFiles, progress);
  const summary = { date, exportedAt: now.toISOString(), images, missingFiles };
  for (const { path, textChunks } of listSummaryFiles(t, summary)) {
    await zip.addTextFile(path, textChunks, progress.checkCancellation);
  }
  zip.end();
  return missingFiles;
}

/**
 * Writes the account's data to a ZIP file, and resolves to `{ uri, fileName, byteCount,
 * missingFiles }`. `options` holds `t`, and optionally `onProgress` and an abort `signal`. A failed
 * or cancelled export leaves no file.
 */
export async function exportAccount(context, options) {
  const { clock, fileSystem } = context.services;
  const now = clock.getNow();
  const date = selectToday(context.store.getState(), now);
  const fileName = `Alidade-${date}.zip`;
  // An earlier archive can take as much space as this one.
  await fileSystem.clearExports();
  const file = await fileSystem.openExportFile(fileName);
  let byteCount = 0;
  const zip = createZipWriter((bytes) => {
    file.append(bytes);
    byteCount += bytes.length;
  }, now);
  try {
    const missingFiles = await writeArchive(context, zip, { ...options, now, date });
    return { uri: file.close(), fileName, byteCount, missingFiles };
  } catch (error) {
    file.discard();
    throw error;
  }
}
