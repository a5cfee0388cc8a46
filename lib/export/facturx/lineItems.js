import { calculateLineCents } from "../../../functions/domain/money.js";
import { describeDeduction } from "../document/content.js";
import { buildLineTax } from "./taxes.js";
import { formatCents, sanitizeText } from "./values.js";

// UN/ECE Recommendation 20.
const UNIT_CODES = {
  day: "DAY",
  hour: "HUR",
  flatRate: "LS",
  item: "C62",
  month: "MON",
  page: "ZP",
  km: "KMT",
  squareMetre: "MTK",
  hectare: "H18",
};

const DISCOUNT_REASON_CODE = "95";

// An item's name is the first line of its description, up to 255 characters.
const ITEM_NAME_PATTERN = /^.{1,255}/u;

function buildProduct(text) {
  const description = sanitizeText(text);
  const name = description.match(ITEM_NAME_PATTERN)[0].trim();
  return { "ram:Name": name, "ram:Description": name === description ? undefined : description };
}

function buildDiscount(line, amountCents) {
  const grossCents = calculateLineCents({ ...line, discountPct: 0 });
  return {
    "ram:ChargeIndicator": { "udt:Indicator": false },
    "ram:CalculationPercent": line.discountPct,
    "ram:BasisAmount": formatCents(grossCents),
    "ram:ActualAmount": formatCents(grossCents - amountCents),
    "ram:ReasonCode": DISCOUNT_REASON_CODE,
    "ram:Reason": "Remise",
  };
}

/** A price cannot be negative, so a deduction has a quantity of -1, once per VAT rate. */
function listDeductionLines(deduction) {
  return deduction.vatBreakdown.map(({ vatRate, baseCents }) => ({
    description: describeDeduction(deduction),
    qty: baseCents < 0 ? 1 : -1,
    unit: "item",
    unitPriceCents: Math.abs(baseCents),
    vatRate,
  }));
}

function buildLineItem(document, line, index) {
  const amountCents = calculateLineCents(line);
  return {
    "ram:AssociatedDocumentLineDocument": { "ram:LineID": index + 1 },
    "ram:SpecifiedTradeProduct": buildProduct(line.description),
    "ram:SpecifiedLineTradeAgreement": {
      "ram:NetPriceProductTradePrice": { "ram:ChargeAmount": formatCents(line.unitPriceCents) },
    },
    "ram:SpecifiedLineTradeDelivery": {
      "ram:BilledQuantity": { "@_unitCode": UNIT_CODES[line.unit], "#text": line.qty },
    },
    "ram:SpecifiedLineTradeSettlement": {
      "ram:ApplicableTradeTax": buildLineTax(document, line.vatRate),
      "ram:SpecifiedTradeAllowanceCharge": line.discountPct
        ? buildDiscount(line, amountCents)
        : undefined,
      "ram:SpecifiedTradeSettlementLineMonetarySummation": {
        "ram:LineTotalAmount": formatCents(amountCents),
      },
    },
  };
}

export function buildLineItems(document) {
  return [...document.lines, ...document.deductions.flatMap(listDeductionLines)].map(
    (line, index) => buildLineItem(document, line, index),
  );
}
