import { addCalendarDays } from "./dates.js";
import { getDocumentKind } from "./documentKind.js";
import { buildMentions } from "./mentions.js";
import { getContactName } from "./parties.js";

export const QUOTE_VALIDITY_DAYS = 30;

export const DEFAULT_TEMPLATE = {
  accentHex: "#0B6477",
  footerText: "",
  layout: "classic",
  logoUrl: null,
};

const SELLER_FIELDS = [
  "legalName",
  "tradeName",
  "legalForm",
  "shareCapitalCents",
  "companyId",
  "address",
  "email",
  "phone",
  "vatExempt",
  "vatNumber",
  "hasVatOnDebits",
  "rcsCity",
  "insurance",
  "trainingNumber",
  "iban",
  "bic",
];

const CLIENT_FIELDS = [
  "category",
  "name",
  "company",
  "address",
  "email",
  "companyId",
  "vatNumber",
  "serviceCode",
];

function pickFields(row, fields) {
  return Object.fromEntries(fields.map((field) => [field, row[field] ?? null]));
}

function citeDocument(document) {
  return document ? pickFields(document, ["number", "issueDate"]) : null;
}

/** A credit note goes to the party that was invoiced, even if its contact now names another. */
function resolveClient({ contact, creditedInvoice }) {
  const invoicedClient = creditedInvoice?.snapshot.client ?? contact;
  const isSameParty =
    getContactName(invoicedClient) === getContactName(contact) &&
    invoicedClient.address.country === contact.address.country &&
    (!invoicedClient.companyId || invoicedClient.companyId === contact.companyId);
  return isSameParty ? contact : invoicedClient;
}

function resolveDates(draft, business, issueDate) {
  const kind = getDocumentKind(draft);
  if (kind === "quote") {
    return { validUntil: draft.validUntil ?? addCalendarDays(issueDate, QUOTE_VALIDITY_DAYS) };
  }
  if (kind === "creditNote") return { dueDate: null };
  return {
    dueDate: draft.dueDate ?? addCalendarDays(issueDate, business.paymentTermsDays),
    // A deposit precedes the service, whose date may not be known yet.
    serviceDate: draft.serviceDate ?? (kind === "depositInvoice" ? null : issueDate),
  };
}

/** Returns `draft` as it reads on `issueDate`: default dates resolved and `snapshot` attached. */
export function freezeDraft(draft, sources) {
  const { business, template, issueDate } = sources;
  return {
    ...draft,
    ...resolveDates(draft, business, issueDate),
    issueDate,
    snapshot: {
      seller: pickFields(business, SELLER_FIELDS),
      client: pickFields(resolveClient(sources), CLIENT_FIELDS),
      vatTreatment: draft.vatTreatment,
      mentions: buildMentions(draft, sources),
      sourceQuote: citeDocument(sources.sourceQuote),
      creditedInvoice: citeDocument(sources.creditedInvoice),
      revisedQuote: citeDocument(sources.revisedQuote),
      template: pickFields(template ?? DEFAULT_TEMPLATE, Object.keys(DEFAULT_TEMPLATE)),
    },
  };
}
