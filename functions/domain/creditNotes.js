import { findLiveFinalInvoice } from "./deposits.js";
import { isIssued } from "./documentKind.js";
import { assertRule } from "./errors.js";
import { isCancelled } from "./status.js";
import { negateTotals, sumTotals } from "./totals.js";

const NO_AMOUNTS = { baseCents: 0, vatCents: 0 };

/** `limitCents` is negative at a rate that only a deducted deposit has. */
function isWithinLimit(amountCents, limitCents) {
  return amountCents >= Math.min(0, limitCents) && amountCents <= Math.max(0, limitCents);
}

/** Returns the totals of `invoice` net of its issued `creditNotes`. */
export function calculateUncreditedTotals(invoice, creditNotes) {
  return sumTotals([invoice, ...creditNotes.filter(isIssued)]);
}

/** Throws unless `invoice` can take a credit note. `quoteInvoices` share its `sourceQuoteId`. */
export function assertCreditable(invoice, creditNotes, quoteInvoices) {
  assertRule(
    invoice?.type === "invoice" && isIssued(invoice) && !invoice.creditedInvoiceId,
    "invoiceNotIssued",
  );
  assertRule(!isCancelled(invoice, creditNotes), "invoiceAlreadyCancelled");
  // The final invoice's frozen deduction would cite an amount that is no longer invoiced.
  const finalInvoice = invoice.isDeposit && findLiveFinalInvoice(quoteInvoices.filter(isIssued));
  assertRule(!finalInvoice, "depositAlreadyDeducted", { number: finalInvoice?.number });
}

/** Throws when `creditNote` exceeds the `uncredited` totals, overall or at one VAT rate. */
export function assertCreditWithinInvoice(creditNote, uncredited) {
  const credited = negateTotals(creditNote);
  const remainingCents = uncredited.totalInclTaxCents;
  assertRule(credited.totalInclTaxCents >= 0, "deductionsExceedTotal");
  assertRule(credited.totalInclTaxCents > 0 || remainingCents === 0, "amountNotPositive");
  assertRule(credited.totalInclTaxCents <= remainingCents, "creditExceedsInvoice", {
    remainingCents,
  });
  for (const { vatRate, baseCents, vatCents } of credited.vatBreakdown) {
    const limit = uncredited.vatBreakdown.find((entry) => entry.vatRate === vatRate) ?? NO_AMOUNTS;
    assertRule(
      isWithinLimit(baseCents, limit.baseCents) && isWithinLimit(vatCents, limit.vatCents),
      "creditExceedsVatRate",
      { vatRate, baseCents: limit.baseCents, vatCents: limit.vatCents },
    );
  }
  assertRule(credited.totalExclTaxCents <= uncredited.totalExclTaxCents, "creditExceedsBase", {
    baseCents: uncredited.totalExclTaxCents,
  });
}
