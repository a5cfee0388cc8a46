import { calculateLineCents, negateCents } from "../../../functions/domain/money.js";
import { getFormatters } from "../../i18n/formatters.js";
import { describeDeduction } from "./content.js";
import { getUnitLabel } from "./labels.js";

const { formatAmount, formatNumber, formatPercentage } = getFormatters("fr");

function formatVatRate(vatRate) {
  return vatRate > 0 ? formatPercentage(vatRate) : "–";
}

/** Returns the texts of each line and deduction, by column. A credit note's signs are reversed. */
export function listLineRows({ lines, deductions, creditedInvoiceId }) {
  const formatSigned = (cents) => formatAmount(creditedInvoiceId ? negateCents(cents) : cents);

  function describeLine(line, index) {
    const qty = formatNumber(line.qty);
    const unit = getUnitLabel(line.unit, line.qty);
    const unitPrice = formatSigned(line.unitPriceCents);
    const discount = line.discountPct > 0 ? formatPercentage(line.discountPct) : "";
    return {
      position: String(index + 1),
      description: line.description,
      qty,
      unit,
      qtyWithUnit: `${qty} ${unit}`,
      unitPrice,
      discount,
      pricing: `${qty} ${unit} × ${unitPrice} HT${discount && `, remise de ${discount}`}`,
      vatRate: formatVatRate(line.vatRate),
      amount: formatSigned(calculateLineCents(line)),
    };
  }

  const deductionRows = deductions.flatMap((deduction) =>
    deduction.vatBreakdown.map(({ vatRate, baseCents }) => ({
      description: describeDeduction(deduction),
      vatRate: formatVatRate(vatRate),
      amount: formatSigned(negateCents(baseCents)),
    })),
  );
  return [...lines.map(describeLine), ...deductionRows];
}
