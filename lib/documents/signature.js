import { object, string } from "yup";

import { sortAscending } from "../collections.js";
import { defineText, REQUIRED } from "../forms/fields.js";

// A signature is SVG path data with integer coordinates inside `SIGNATURE_SIZE`.

export const SIGNATURE_SIZE = { width: 600, height: 260 };
export const SIGNATURE_VIEW_BOX = `0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}`;
export const SIGNATURE_STROKE_WIDTH = 4;

const MAX_SIGNATURE_LENGTH = 100_000;
const MIN_SIGNATURE_EXTENT = 20;

function clampCoordinate(value, maximum) {
  return Math.round(Math.min(maximum, Math.max(0, value)));
}

/** Returns the path command for a touch at `x`, `y` on a pad that is `padWidth` wide. */
export function buildPathCommand({ x, y, padWidth, isStrokeStart }) {
  const { width, height } = SIGNATURE_SIZE;
  const scale = width / padWidth;
  const point = `${clampCoordinate(x * scale, width)} ${clampCoordinate(y * scale, height)}`;
  // The zero-length segment makes a tap visible as a dot.
  return isStrokeStart ? `M${point}L${point}` : `L${point}`;
}

/** Tells a drawn signature from an empty pad or an accidental tap. */
function hasMinimumExtent(signature) {
  const points = (signature.match(/\d+ \d+/g) ?? []).map((point) => point.split(" ").map(Number));
  return points.some(
    ([x, y]) => Math.hypot(x - points[0][0], y - points[0][1]) >= MIN_SIGNATURE_EXTENT,
  );
}

export const signatureSchema = object({
  signerName: defineText().required(REQUIRED),
  signature: string()
    .default("")
    .max(MAX_SIGNATURE_LENGTH, { code: "signatureTooLong" })
    .test("drawn", { code: "signatureRequired" }, hasMinimumExtent),
});

/** Returns the signature row of `quoteId`, or undefined. Of two phones' rows, the first counts. */
export function selectQuoteSignature({ quoteSignatures }, quoteId) {
  const rows = quoteSignatures.findRows("quoteId", quoteId);
  return sortAscending(rows, ({ updatedAt, id }) => `${updatedAt} ${id}`)[0];
}
