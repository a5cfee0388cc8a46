/** Returns "quote", "creditNote", "depositInvoice", "finalInvoice" or "invoice". */
export function getDocumentKind(document) {
  if (document.type === "quote") return "quote";
  if (document.creditedInvoiceId) return "creditNote";
  if (document.isDeposit) return "depositInvoice";
  return document.sourceQuoteId ? "finalInvoice" : "invoice";
}

/** An issued document has a number and a snapshot, and its content never changes. */
export function isIssued(document) {
  return Boolean(document.number);
}
