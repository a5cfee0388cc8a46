import { isSEPACountry } from "ibantools";
import buildTransferPayload from "sepa-payment-qr-code";
import { encode } from "uqr";

import { isPayable } from "../../documents/summaries.js";
import { markup } from "../html.js";

// EPC069-12 sets the name's length and the error correction level.
const MAX_BENEFICIARY_LENGTH = 70;
const QR_OPTIONS = { ecc: "M", border: 4 };

function formatBeneficiary(legalName) {
  // The payload has one field per line, and a cut can leave half of a surrogate pair.
  return legalName
    .replace(/\s+/g, " ")
    .slice(0, MAX_BENEFICIARY_LENGTH)
    .replace(/[\ud800-\udbff]$/, "");
}

/** Returns the SVG of a SEPA transfer of `amountCents` for `document`, or null if none applies. */
export function renderTransferQrCode(document, amountCents) {
  const { legalName, iban, bic } = document.snapshot.seller;
  const isDue = isPayable(document) && amountCents > 0;
  if (!isDue || !iban || !isSEPACountry(iban.slice(0, 2))) return null;
  const payload = buildTransferPayload({
    name: formatBeneficiary(legalName),
    iban,
    ...(bic && { bic }),
    amount: amountCents / 100,
    unstructuredReference: document.number,
  });
  const { data, size } = encode(payload, QR_OPTIONS);
  const path = data
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : "")))
    .join("");
  return markup`<svg viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges">
    <rect width="${size}" height="${size}" fill="#FFFFFF"/><path d="${path}"/></svg>`;
}
