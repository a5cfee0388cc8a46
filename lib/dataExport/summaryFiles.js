import { describeError } from "../i18n/createI18n.js";

const FORMAT_VERSION = 1;

function buildReadme(t, { date, missingFiles }) {
  const missingLines = missingFiles.map(({ name, error }) =>
    t("dataExport.readme.missingFile", { name, cause: describeError(t, error) }),
  );
  const status =
    missingFiles.length > 0
      ? t("dataExport.incomplete", { count: missingFiles.length })
      : t("dataExport.readme.complete");
  return [t("dataExport.readme.contents", { date }), "", status, ...missingLines, ""].join("\n");
}

function buildManifest({ exportedAt, images, missingFiles }) {
  const manifest = {
    formatVersion: FORMAT_VERSION,
    exportedAt,
    images,
    missingFiles: missingFiles.map(({ name, error }) => ({
      name,
      errorCode: error.code ?? "unexpected",
    })),
  };
  return JSON.stringify(manifest, null, 2);
}

/** Returns the files that describe the archive: one for people, in the language of `t`, and JSON. */
export function listSummaryFiles(t, summary) {
  return [
    { path: t("dataExport.readme.fileName"), textChunks: [buildReadme(t, summary)] },
    { path: "manifest.json", textChunks: [buildManifest(summary)] },
  ];
}
