import { execFileSync } from "node:child_process";

import decodeQrCode from "jsqr";
import { PNG } from "pngjs";

function runPoppler(command, commandArguments, pdfBytes) {
  return execFileSync(command, commandArguments, { input: pdfBytes, maxBuffer: 2 ** 27 });
}

/** Returns the text of each page, with every run of white space as one space. */
export function extractPageTexts(pdfBytes) {
  const text = String(runPoppler("pdftotext", ["-layout", "-", "-"], pdfBytes));
  return text
    .split("\f")
    .slice(0, -1)
    .map((pageText) => pageText.replace(/\s+/g, " "));
}

export function readPdfInfo(pdfBytes) {
  return String(runPoppler("pdfinfo", ["-"], pdfBytes));
}

/** Returns the payload of the QR code on the first page, rasterized at 150 dpi, or null. */
export function readQrPayload(pdfBytes) {
  const pngBytes = runPoppler("pdftoppm", ["-png", "-r", "150", "-singlefile", "-"], pdfBytes);
  const { data, width, height } = PNG.sync.read(pngBytes);
  return decodeQrCode(new Uint8ClampedArray(data), width, height)?.data ?? null;
}
