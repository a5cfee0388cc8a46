import { friendlyFormatIBAN } from "ibantools";

import { getDocumentKind } from "../../../functions/domain/documentKind.js";
import { negateCents, sumField } from "../../../functions/domain/money.js";
import { getContactName, isSiret } from "../../../functions/domain/parties.js";
import { isVatCharged } from "../../../functions/domain/vatTreatment.js";
import { calculateAdvanceCents } from "../../documents/advance.js";
import { getCountryName } from "../../i18n/countries.js";
import { getFormatters } from "../../i18n/formatters.js";
import { OPERATION_LABELS } from "./labels.js";

// Each function returns plain-text paragraphs of a frozen document, independent of the layout.

const { formatAmount, formatNumericDate, formatPercentage } = getFormatters("fr");

function listAddressParagraphs({ street, postcode, city, country }, isCrossBorder) {
  return [street, `${postcode} ${city}`.trim(), isCrossBorder && getCountryName(country, "fr")];
}

function describeCompanyId(companyId) {
  return companyId && `${isSiret(companyId) ? "SIRET" : "SIREN"} ${companyId}`;
}

function buildServiceDateFact({ serviceDate, serviceEndDate, operationType }) {
  const start = formatNumericDate(serviceDate);
  if (serviceEndDate && serviceEndDate !== serviceDate) {
    return ["Période", `du ${start} au ${formatNumericDate(serviceEndDate)}`];
  }
  return [operationType === "goods" ? "Date de livraison" : "Date d’exécution", start];
}

function describeAdvance(document) {
  if (!document.depositPct) return null;
  const dueEvent = document.type === "quote" ? "à la commande" : "à réception";
  const amount = formatAmount(calculateAdvanceCents(document));
  return `Acompte de ${formatPercentage(document.depositPct)} à régler ${dueEvent} : ${amount}`;
}

export function describeReference({ number, issueDate }) {
  return number ? `${number} du ${formatNumericDate(issueDate)}` : "(brouillon)";
}

export function describeDeduction(deduction) {
  const label = deduction.isCreditNote ? "Déjà crédité : avoir" : "Acompte déduit : facture";
  return `${label} ${describeReference(deduction)}`;
}

/** A sole proprietor's name is followed by "EI". */
export function formatLegalName({ legalForm, legalName }) {
  return legalForm === "EI" ? `${legalName.replace(/^EI | EI$/, "")} EI` : legalName;
}

export function describeShareCapital({ legalForm, shareCapitalCents }) {
  return legalForm === "EI"
    ? null
    : `${legalForm} au capital de ${formatAmount(shareCapitalCents)}`;
}

/** The first paragraph is the name that heads the document. */
export function listSellerParagraphs({ seller, client }) {
  return [
    seller.tradeName,
    formatLegalName(seller),
    describeShareCapital(seller),
    ...listAddressParagraphs(seller.address, client.address.country !== seller.address.country),
    describeCompanyId(seller.companyId) || "SIRET en cours d'attribution",
    seller.rcsCity && `RCS ${seller.rcsCity}`,
    seller.vatNumber && `N° TVA ${seller.vatNumber}`,
    [seller.email, seller.phone].filter(Boolean).join(" · "),
  ].filter(Boolean);
}

/** The first paragraph is the client's name. */
export function listClientParagraphs({ seller, client }) {
  return [
    getContactName(client),
    client.company && client.company !== client.name && `À l’attention de ${client.name}`,
    ...listAddressParagraphs(client.address, client.address.country !== seller.address.country),
    describeCompanyId(client.companyId),
    client.vatNumber && `N° TVA ${client.vatNumber}`,
    client.serviceCode && `Code service : ${client.serviceCode}`,
  ].filter(Boolean);
}

/** Returns the `[label, value]` pairs of the dates and of the nature of the sale. */
export function listKeyFacts(document) {
  const { issueDate, validUntil, dueDate, serviceDate, operationType } = document;
  return [
    ["Date d’émission", formatNumericDate(issueDate)],
    validUntil && ["Valable jusqu’au", formatNumericDate(validUntil)],
    dueDate && ["Échéance", formatNumericDate(dueDate)],
    serviceDate && buildServiceDateFact(document),
    ["Nature", OPERATION_LABELS[operationType]],
  ].filter(Boolean);
}

export function listReferenceParagraphs({ snapshot, purchaseOrder, deliveryAddress }) {
  const { sourceQuote, creditedInvoice, revisedQuote, client } = snapshot;
  const orderLabel = client.category === "publicBody" ? "N° d’engagement" : "Bon de commande";
  return [
    creditedInvoice && `Avoir sur la facture ${describeReference(creditedInvoice)}`,
    revisedQuote && `Annule et remplace le devis ${describeReference(revisedQuote)}`,
    sourceQuote && `Devis ${describeReference(sourceQuote)}`,
    purchaseOrder && `${orderLabel} : ${purchaseOrder}`,
    deliveryAddress && `Livraison : ${deliveryAddress}`,
  ].filter(Boolean);
}

export function listDueParagraphs(document) {
  return [
    document.dueDate && `Date d’échéance : ${formatNumericDate(document.dueDate)}`,
    getDocumentKind(document) !== "creditNote" && describeAdvance(document),
  ].filter(Boolean);
}

/** Returns null while the invoice's `balance`, `{ amountCents, date }`, equals its total. */
export function describeBalance({ totalInclTaxCents }, balance) {
  if (!balance || balance.amountCents === totalInclTaxCents) return null;
  const amount = formatAmount(Math.max(0, balance.amountCents));
  return `Reste à payer au ${formatNumericDate(balance.date)} : ${amount}`;
}

export function listPaymentMentions({ mentions }) {
  return [mentions.earlyPayment, mentions.latePenalty, mentions.recoveryIndemnity].filter(Boolean);
}

export function listPaymentParagraphs(document) {
  return [...listDueParagraphs(document), ...listPaymentMentions(document.snapshot)];
}

/** A quote prints the bank details only when it asks for a deposit. */
export function listBankParagraphs({ type, number, depositPct, totalInclTaxCents, snapshot }) {
  const { legalName, iban, bic } = snapshot.seller;
  if (!iban || totalInclTaxCents <= 0 || (type === "quote" && !depositPct)) return [];
  return [
    `Par virement à ${legalName}`,
    `IBAN ${friendlyFormatIBAN(iban)}${bic ? ` · BIC ${bic}` : ""}`,
    number && `Référence à indiquer : ${number}`,
  ].filter(Boolean);
}

/** An invoice without VAT still shows the VAT of a deposit that it deducts. */
export function hasVat({ vatTreatment, vatBreakdown }) {
  return isVatCharged(vatTreatment) || vatBreakdown.some(({ vatRate }) => vatRate > 0);
}

function listDepositRows({ creditedInvoiceId, deductions, totalExclTaxCents }) {
  if (creditedInvoiceId || deductions.length === 0) return [];
  const depositCents = sumField(deductions, "totalExclTaxCents");
  return [
    ["Montant HT avant acompte", totalExclTaxCents + depositCents],
    ["Déjà facturé HT", negateCents(depositCents)],
  ];
}

/** Returns `[label, amountCents]` rows. The last is the grand total. */
export function listTotalRows(document) {
  const { type, creditedInvoiceId, vatBreakdown, totalExclTaxCents, totalInclTaxCents } = document;
  const vatRows = vatBreakdown
    .filter(({ vatRate }) => vatRate > 0)
    .map(({ vatRate, baseCents, vatCents }) => [
      `TVA ${formatPercentage(vatRate)} sur ${formatAmount(baseCents)}`,
      vatCents,
    ]);
  const netLabel = type === "quote" || creditedInvoiceId ? "Total net" : "Net à payer";
  return [
    ...listDepositRows(document),
    ["Total HT", totalExclTaxCents],
    ...vatRows,
    [hasVat(document) ? "Total TTC" : netLabel, totalInclTaxCents],
  ];
}

export function listFooterParagraphs({ seller, template }) {
  return [
    seller.insurance && `Assurance professionnelle : ${seller.insurance}`,
    seller.trainingNumber &&
      `Déclaration d’activité de formation n° ${seller.trainingNumber}. Cet enregistrement ne vaut pas agrément de l’État.`,
    template.footerText,
  ].filter(Boolean);
}
