import { strFromU8, unzipSync } from "fflate";

import { exportAccount } from "../../lib/dataExport/exportAccount.js";
import { createI18n } from "../../lib/i18n/createI18n.js";

/** Runs the export in English, and returns its result with the archive's `content`. */
export async function runExport(context, options) {
  const archive = await exportAccount(context, { t: createI18n("en").t, ...options });
  return { ...archive, content: context.services.fileSystem.contentsByUri.get(archive.uri) };
}

/** Runs the export and unzips it. */
export async function readExport(context) {
  const archive = await runExport(context);
  const bytesByPath = unzipSync(archive.content);
  const readText = (path) => strFromU8(bytesByPath[path]);
  return {
    ...archive,
    bytesByPath,
    readText,
    readJson: (path) => JSON.parse(readText(path)),
    listPaths: (pattern) => Object.keys(bytesByPath).filter((path) => pattern.test(path)),
  };
}
