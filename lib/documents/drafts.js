import { buildDeductions } from "../../functions/domain/deposits.js";
import { getDocumentKind, isIssued } from "../../functions/domain/documentKind.js";
import { assertRule } from "../../functions/domain/errors.js";
import { MAX_AMOUNT_CENTS, MAX_LINE_COUNT } from "../../functions/domain/limits.js";
import { calculateDocumentTotals } from "../../functions/domain/totals.js";
import { applyVatTreatment, resolveVatTreatment } from "../../functions/domain/vatTreatment.js";
import { selectBusiness } from "../business/selectors.js";
import { runTransaction } from "../store/transaction.js";
import { TIME_LINE_ID } from "../timeEntries/billedEntries.js";

/** Returns the fields of an empty draft. A null date or template means the default at issue. */
export function buildEmptyDraft(business) {
  return {
    status: "draft",
    contactId: null,
    templateId: null,
    sourceQuoteId: null,
    creditedInvoiceId: null,
    isDeposit: false,
    depositPct: null,
    chosenVatTreatment: null,
    operationType: business.activityType === "commercial" ? "goods" : "services",
    lines: [],
    deductions: [],
    validUntil: null,
    dueDate: null,
    serviceDate: null,
    serviceEndDate: null,
    purchaseOrder: "",
    deliveryAddress: "",
    notes: "",
  };
}

/** Returns the fields that a new draft takes over from `document`. */
export function copyContent(document) {
  const {
    contactId,
    templateId,
    chosenVatTreatment,
    operationType,
    lines,
    deliveryAddress,
    notes,
  } = document;
  return {
    contactId,
    templateId,
    chosenVatTreatment,
    operationType,
    lines,
    deliveryAddress,
    notes,
  };
}

/** Returns the fields that identify one order, which the documents of that order share. */
export function copyOrderDetails({ purchaseOrder, serviceDate, serviceEndDate }) {
  return { purchaseOrder, serviceDate, serviceEndDate };
}

/** Returns the one line that a deposit or a partial credit note has at `vatRate`. */
export function buildFlatRateLine(description, { vatRate, baseCents }) {
  return {
    id: `rate-${vatRate}`,
    description,
    qty: 1,
    unit: "flatRate",
    unitPriceCents: baseCents,
    vatRate,
    discountPct: 0,
  };
}

/** Returns the VAT treatment that a draft with the content of `document` gets today. */
export function selectCurrentVatTreatment(state, document) {
  if (document.creditedInvoiceId) return document.vatTreatment;
  const contact = state.contacts.get(document.contactId);
  return resolveVatTreatment(selectBusiness(state), contact, document);
}

/** A draft final invoice follows its quote's deposits as they are issued, credited or deleted. */
export function selectCurrentDeductions(state, draft) {
  if (getDocumentKind(draft) !== "finalInvoice") return draft.deductions;
  return buildDeductions(state.documents.findRows("sourceQuoteId", draft.sourceQuoteId));
}

/** Tells whether the document `documentId` is a draft that can change, or does not exist yet. */
export function selectIsEditable(state, documentId) {
  const document = state.documents.get(documentId);
  return !(document && isIssued(document)) && !state.pendingIssues.get(documentId);
}

/** Creates or updates a draft inside `transaction`, recomputing its derived fields. */
export function writeDraft(transaction, fields) {
  const { state } = transaction;
  const id = fields.id ?? transaction.createId();
  assertRule(selectIsEditable(state, id), "documentReadOnly");
  const storedDraft = state.documents.get(id) ?? {
    ...buildEmptyDraft(selectBusiness(state)),
    createdAt: transaction.now,
  };
  const draft = { ...storedDraft, ...fields, id };
  draft.vatTreatment = selectCurrentVatTreatment(state, draft);
  draft.lines = applyVatTreatment(draft.lines, draft.vatTreatment);
  draft.deductions = selectCurrentDeductions(state, draft);
  assertRule(draft.lines.length <= MAX_LINE_COUNT, "tooManyLines", { max: MAX_LINE_COUNT });
  const totals = calculateDocumentTotals(draft);
  assertRule(Math.abs(totals.totalInclTaxCents) <= MAX_AMOUNT_CENTS, "totalTooLarge", {
    maxCents: MAX_AMOUNT_CENTS,
  });
  return transaction.save("documents", { ...draft, ...totals });
}

export function saveDraft(context, fields) {
  return runTransaction(context, (transaction) => writeDraft(transaction, fields));
}

export function deleteDraft(context, documentId) {
  return runTransaction(context, (transaction) => {
    assertRule(selectIsEditable(transaction.state, documentId), "documentReadOnly");
    transaction.remove("documents", documentId);
  });
}

/** The copy of a deposit would be an invoice that no final invoice deducts. */
export function isDuplicable(kind) {
  return kind !== "creditNote" && kind !== "depositInvoice";
}

/** Creates an independent draft with the content of `documentId`, at today's VAT treatment. */
export function duplicateDocument(context, documentId) {
  return runTransaction(context, (transaction) => {
    const document = transaction.state.documents.get(documentId);
    assertRule(document, "documentNotFound");
    const { type, depositPct } = document;
    // Time is billed once, so its line is not copied.
    const lines = document.lines.filter(({ id }) => id !== TIME_LINE_ID);
    return writeDraft(transaction, { ...copyContent(document), type, depositPct, lines });
  });
}
