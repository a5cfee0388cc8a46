import { getDocumentKind } from "../../../functions/domain/documentKind.js";
import { getContactName, isSiret } from "../../../functions/domain/parties.js";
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

function describeServiceDate({ serviceDate, serviceEndDate }) {
  if (!serviceDate) return null;
  const start = formatNumericDate(serviceDate);
  if (!serviceEndDate || serviceEndDate === serviceDate) return `Date d’exécution : ${start}`;
  return `Exécution : du ${start} au ${formatNumericDate(serviceEndDate)}`;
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

/** The first paragraph is the name that heads the document. */
export function listSellerParagraphs({ seller, client }) {
  const isSoleProprietor = seller.legalForm === "EI";
  return [
    seller.tradeName,
    isSoleProprietor ? `${seller.legalName.replace(/^EI | EI$/, "")} EI` : seller.legalName,
    !isSoleProprietor &&
      `${seller.legalForm} au capital de ${formatAmount(seller.shareCapitalCents)}`,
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

export function listDetailParagraphs(document) {
  const { sourceQuote, creditedInvoice, client } = document.snapshot;
  const orderLabel = client.category === "publicBody" ? "N° d’engagement" : "Bon de commande";
  return [
    `Date d’émission : ${formatNumericDate(document.issueDate)}`,
    document.validUntil && `Valable jusqu’au ${formatNumericDate(document.validUntil)}`,
    describeServiceDate(document),
    creditedInvoice && `Avoir sur la facture ${describeReference(creditedInvoice)}`,
    sourceQuote && `Devis ${describeReference(sourceQuote)}`,
    document.purchaseOrder && `${orderLabel} : ${document.purchaseOrder}`,
    OPERATION_LABELS[document.operationType],
    document.deliveryAddress && `Livraison : ${document.deliveryAddress}`,
  ].filter(Boolean);
}

export function listPaymentParagraphs(document) {
  const { mentions } = document.snapshot;
  return [
    document.dueDate && `Date d’échéance : ${formatNumericDate(document.dueDate)}`,
    getDocumentKind(document) !== "creditNote" && describeAdvance(document),
    mentions.earlyPayment,
    mentions.latePenalty,
    mentions.recoveryIndemnity,
  ].filter(Boolean);
}

export function listFooterParagraphs({ seller, template }) {
  return [
    seller.insurance && `Assurance professionnelle : ${seller.insurance}`,
    seller.trainingNumber && `Déclaration d’activité de formation n° ${seller.trainingNumber}`,
    template.footerText,
  ].filter(Boolean);
}
