import { getContactName } from "../../functions/domain/parties.js";

// File systems allow 255 bytes, and a character takes up to 4.
const MAX_BASE_NAME_LENGTH = 60;

/** Returns `baseName.extension` without the characters that file systems and file URIs reserve. */
export function buildFileName(baseName, extension) {
  const safeName = baseName.replace(/[\p{Cc}\s/\\:*?"<>|%#[\]^`{}]+/gu, " ");
  const shortName = Array.from(safeName).slice(0, MAX_BASE_NAME_LENGTH).join("");
  return `${shortName.replace(/^[. ]+|[. ]+$/g, "") || "Alidade"}.${extension}`;
}

/** Returns the file name of a frozen `document`: its number, then its client. */
export function buildDocumentFileName({ number, snapshot }, extension) {
  return buildFileName(`${number ?? "Brouillon"} ${getContactName(snapshot.client)}`, extension);
}
