import { isIssued } from "../../functions/domain/documentKind.js";
import { prorateCents, sumField } from "../../functions/domain/money.js";
import { sortDocuments } from "../documents/selectors.js";
import { selectIsCancelled } from "../documents/summaries.js";
import { selectUnbilledEntries } from "../timeEntries/billedEntries.js";

/** Returns the invoices of a mission's quote and of its time, with their credit notes. */
function selectMissionInvoices({ documents }, mission) {
  const invoices = [
    ...(mission.quoteId ? documents.findRows("sourceQuoteId", mission.quoteId) : []),
    ...documents.findRows("missionId", mission.id),
  ];
  const creditNotes = invoices.flatMap(({ id }) => documents.findRows("creditedInvoiceId", id));
  return [...new Set([...invoices, ...creditNotes])];
}

/** Returns a mission's quote, invoices and credit notes, in list order. */
export function selectMissionDocuments(state, mission) {
  const quote = state.documents.get(mission.quoteId);
  return sortDocuments([...selectMissionInvoices(state, mission), quote].filter(Boolean));
}

/** Tells whether `invoice` bills work done, unlike a deposit, a credit note or a cancelled invoice. */
function isWorkInvoice(state, invoice) {
  return !invoice.isDeposit && !invoice.creditedInvoiceId && !selectIsCancelled(state, invoice);
}

/**
 * Returns a mission's time and its amounts excluding VAT. The effective day rate divides the amount
 * invoiced by the days spent, or the amount quoted while nothing but deposits is invoiced.
 */
export function selectMissionFigures(state, mission) {
  const quotedCents = state.documents.get(mission.quoteId)?.totalExclTaxCents ?? null;
  const invoices = selectMissionInvoices(state, mission).filter(isIssued);
  const invoicedCents = sumField(invoices, "totalExclTaxCents");
  const receipts = invoices.flatMap(({ id }) => state.ledgerEntries.findRows("documentId", id));
  const minutes = sumField(state.timeEntries.findRows("missionId", mission.id), "minutes");
  const isRateFromQuote =
    quotedCents !== null && !invoices.some((invoice) => isWorkInvoice(state, invoice));
  const earnedCents = isRateFromQuote ? quotedCents : invoicedCents;
  const hasDayRate = minutes > 0 && earnedCents > 0;
  return {
    quotedCents,
    invoicedCents,
    collectedCents: sumField(receipts, "amountExclTaxCents"),
    minutes,
    unbilledMinutes: sumField(selectUnbilledEntries(state, "missionId", mission.id), "minutes"),
    dayRateCents: hasDayRate ? prorateCents(earnedCents * 60, mission.hoursPerDay, minutes) : null,
    isRateFromQuote,
  };
}
