import XmlBuilder from "fast-xml-builder";

import { getDocumentKind } from "../../../functions/domain/documentKind.js";
import { buildDelivery } from "./delivery.js";
import { buildLineItems } from "./lineItems.js";
import { buildNotes } from "./notes.js";
import { buildSettlement } from "./settlement.js";
import { buildBuyer, buildSeller } from "./tradeParties.js";
import { buildDate, buildOptional, sanitizeText } from "./values.js";

const NAMESPACE_PREFIX = "urn:un:unece:uncefact:data:standard";
const NAMESPACE_ATTRIBUTES = {
  "@_xmlns:rsm": `${NAMESPACE_PREFIX}:CrossIndustryInvoice:100`,
  "@_xmlns:ram": `${NAMESPACE_PREFIX}:ReusableAggregateBusinessInformationEntity:100`,
  "@_xmlns:qdt": `${NAMESPACE_PREFIX}:QualifiedDataType:100`,
  "@_xmlns:udt": `${NAMESPACE_PREFIX}:UnqualifiedDataType:100`,
};

const PROFILE_ID = "urn:cen.eu:en16931:2017";
const TYPE_CODES = { invoice: 380, finalInvoice: 380, depositInvoice: 386, creditNote: 381 };
const OPERATION_CODES = { services: "S", goods: "B", both: "M" };

// `jPath: false` spares building a path string at each element, for callbacks that are not used.
const builder = new XmlBuilder({ ignoreAttributes: false, jPath: false });

function getBillingFrame(document) {
  const followsDeposit =
    getDocumentKind(document) === "finalInvoice" && document.deductions.length > 0;
  return `${OPERATION_CODES[document.operationType]}${followsDeposit ? 4 : 1}`;
}

function buildOrderReference(number) {
  return buildOptional(sanitizeText(number), (text) => ({ "ram:IssuerAssignedID": text }));
}

function buildAgreement(document) {
  const { client, sourceQuote } = document.snapshot;
  return {
    "ram:BuyerReference": sanitizeText(client.serviceCode),
    "ram:SellerTradeParty": buildSeller(document),
    "ram:BuyerTradeParty": buildBuyer(document),
    "ram:SellerOrderReferencedDocument": buildOrderReference(sourceQuote?.number),
    "ram:BuyerOrderReferencedDocument": buildOrderReference(document.purchaseOrder),
  };
}

/**
 * Returns the Cross Industry Invoice of `document`, for which `hasFacturX` must be true. In these
 * modules the order of an object's keys is the element order that the schema demands.
 */
export function buildInvoiceXml(document) {
  return builder.build({
    "?xml": { "@_version": "1.0", "@_encoding": "UTF-8" },
    "rsm:CrossIndustryInvoice": {
      ...NAMESPACE_ATTRIBUTES,
      "rsm:ExchangedDocumentContext": {
        "ram:BusinessProcessSpecifiedDocumentContextParameter": {
          "ram:ID": getBillingFrame(document),
        },
        "ram:GuidelineSpecifiedDocumentContextParameter": { "ram:ID": PROFILE_ID },
      },
      "rsm:ExchangedDocument": {
        "ram:ID": document.number,
        "ram:TypeCode": TYPE_CODES[getDocumentKind(document)],
        "ram:IssueDateTime": buildDate(document.issueDate),
        "ram:IncludedNote": buildNotes(document),
      },
      "rsm:SupplyChainTradeTransaction": {
        "ram:IncludedSupplyChainTradeLineItem": buildLineItems(document),
        "ram:ApplicableHeaderTradeAgreement": buildAgreement(document),
        "ram:ApplicableHeaderTradeDelivery": buildDelivery(document),
        "ram:ApplicableHeaderTradeSettlement": buildSettlement(document),
      },
    },
  });
}
