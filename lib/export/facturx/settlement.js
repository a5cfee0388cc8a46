import { negateTotals } from "../../../functions/domain/totals.js";
import { describeReference, listPaymentParagraphs } from "../document/content.js";
import { buildBreakdownTax } from "./taxes.js";
import { buildDate, buildOptional, formatCents, sanitizeText } from "./values.js";

const CURRENCY_CODE = "EUR";
const CREDIT_TRANSFER_CODE = "30";

/** A transfer needs an account (rule BR-61), but an invoice may name no means of payment. */
function buildPaymentMeans({ seller, creditedInvoice }) {
  if (!seller.iban || creditedInvoice) return undefined;
  return {
    "ram:TypeCode": CREDIT_TRANSFER_CODE,
    "ram:PayeePartyCreditorFinancialAccount": { "ram:IBANID": seller.iban },
    "ram:PayeeSpecifiedCreditorFinancialInstitution": buildOptional(seller.bic, (bic) => ({
      "ram:BICID": bic,
    })),
  };
}

function describePaymentTerms(document) {
  const { creditedInvoice } = document.snapshot;
  if (creditedInvoice) return `À déduire de la facture ${describeReference(creditedInvoice)}`;
  return listPaymentParagraphs(document).join("\n");
}

function buildMonetarySummation({ totalExclTaxCents, vatCents, totalInclTaxCents }) {
  return {
    "ram:LineTotalAmount": formatCents(totalExclTaxCents),
    "ram:TaxBasisTotalAmount": formatCents(totalExclTaxCents),
    "ram:TaxTotalAmount": { "@_currencyID": CURRENCY_CODE, "#text": formatCents(vatCents) },
    "ram:GrandTotalAmount": formatCents(totalInclTaxCents),
    "ram:DuePayableAmount": formatCents(totalInclTaxCents),
  };
}

function buildInvoiceReference({ number, issueDate }) {
  return {
    "ram:IssuerAssignedID": number,
    "ram:FormattedIssueDateTime": buildDate(issueDate, "qdt"),
  };
}

export function buildSettlement(document) {
  const { snapshot, serviceDate, serviceEndDate } = document;
  const { creditedInvoice } = snapshot;
  // A credit note's type code carries its sign, so its amounts are positive.
  const totals = creditedInvoice ? negateTotals(document) : document;
  const precedingInvoices = creditedInvoice ? [creditedInvoice] : document.deductions;
  return {
    "ram:PaymentReference": document.number,
    "ram:InvoiceCurrencyCode": CURRENCY_CODE,
    "ram:SpecifiedTradeSettlementPaymentMeans": buildPaymentMeans(snapshot),
    "ram:ApplicableTradeTax": totals.vatBreakdown.map((entry) =>
      buildBreakdownTax(document, entry),
    ),
    "ram:BillingSpecifiedPeriod": buildOptional(serviceEndDate, () => ({
      "ram:StartDateTime": buildDate(serviceDate),
      "ram:EndDateTime": buildDate(serviceEndDate),
    })),
    "ram:SpecifiedTradePaymentTerms": {
      "ram:Description": sanitizeText(describePaymentTerms(document)),
      "ram:DueDateDateTime": buildOptional(document.dueDate, buildDate),
    },
    "ram:SpecifiedTradeSettlementHeaderMonetarySummation": buildMonetarySummation(totals),
    "ram:InvoiceReferencedDocument": precedingInvoices.map(buildInvoiceReference),
  };
}
