import { PDFDocument } from "@cantoo/pdf-lib";
import { XMLParser } from "fast-xml-parser";

import { buildInvoiceXml } from "../../lib/export/facturx/invoiceXml.js";
import { createTestAccount, VAT_BUSINESS } from "./accounts.js";
import { createClient, createSentInvoice } from "./billing.js";

export const EU_CLIENT = {
  name: "Kartenwerk GmbH",
  address: { street: "Hafenstraße 8", postcode: "20359", city: "Hamburg", country: "DE" },
  companyId: "",
  vatNumber: "DE136695976",
  email: "rechnung@kartenwerk.example",
};

export const NON_EU_CLIENT = {
  name: "Géodésie Léman SA",
  address: { street: "3 rue du Lac", postcode: "1207", city: "Genève", country: "CH" },
  companyId: "",
  vatNumber: "CHE116281710",
  email: "factures@leman.example",
};

export const PUBLIC_BODY = {
  category: "publicBody",
  name: "Commune de Valbrune",
  companyId: "35600000049837",
  serviceCode: "URBA-02",
};

/** The `business`, `client` and document `fields` that lead to each VAT treatment. */
export const SALES_BY_TREATMENT = {
  exempt: {},
  standard: { business: VAT_BUSINESS },
  reverseCharge: { business: VAT_BUSINESS, client: EU_CLIENT },
  outsideEu: { business: VAT_BUSINESS, client: NON_EU_CLIENT },
  intraEuGoods: { business: VAT_BUSINESS, client: EU_CLIENT, fields: { operationType: "goods" } },
  exportGoods: {
    business: VAT_BUSINESS,
    client: NON_EU_CLIENT,
    fields: { operationType: "goods" },
  },
  exemptTraining: {
    business: { trainingNumber: "84691234569" },
    fields: { chosenVatTreatment: "exemptTraining" },
  },
};

const REPEATED_PATH =
  /(IncludedNote|TradeLineItem|InvoiceReferencedDocument|HeaderTradeSettlement\.ApplicableTradeTax)$/;

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: "",
  textNodeName: "value",
  removeNSPrefix: true,
  parseTagValue: false,
  isArray: (_name, path) => REPEATED_PATH.test(path),
});

/** Returns the main parts of `xml`, without namespace prefixes. Throws if it is malformed. */
export function parseInvoiceXml(xml) {
  const root = parser.parse(xml, true).CrossIndustryInvoice;
  const transaction = root.SupplyChainTradeTransaction;
  const agreement = transaction.ApplicableHeaderTradeAgreement;
  const settlement = transaction.ApplicableHeaderTradeSettlement;
  return {
    billingFrame: root.ExchangedDocumentContext.BusinessProcessSpecifiedDocumentContextParameter.ID,
    header: root.ExchangedDocument,
    lines: transaction.IncludedSupplyChainTradeLineItem,
    agreement,
    seller: agreement.SellerTradeParty,
    buyer: agreement.BuyerTradeParty,
    delivery: transaction.ApplicableHeaderTradeDelivery,
    settlement,
    taxes: settlement.ApplicableTradeTax,
    totals: settlement.SpecifiedTradeSettlementHeaderMonetarySummation,
  };
}

export function readInvoiceXml(document) {
  return parseInvoiceXml(buildInvoiceXml(document));
}

/** Returns the text of the PDF's factur-x.xml, or null if it has none. */
export async function extractInvoiceXml(pdfBytes) {
  const attachments = (await PDFDocument.load(pdfBytes)).getAttachments();
  const attachment = attachments.find(({ name }) => name === "factur-x.xml");
  return attachment ? Buffer.from(attachment.data).toString("utf8") : null;
}

/** Issues an invoice with `fields` to a new `client`. Other options go to `createTestAccount`. */
export async function issueSale({ client, fields, ...accountOptions } = {}) {
  const context = await createTestAccount(accountOptions);
  const contact = await createClient(context, client);
  return {
    context,
    invoice: await createSentInvoice(context, { ...fields, contactId: contact.id }),
  };
}

export async function readSaleXml(sale) {
  return readInvoiceXml((await issueSale(sale)).invoice);
}
