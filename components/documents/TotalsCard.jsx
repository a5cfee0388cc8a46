import { isVatCharged } from "../../functions/domain/vatTreatment.js";
import { useI18n } from "../../hooks/useI18n.js";
import Card from "../ui/Card.jsx";
import Text from "../ui/Text.jsx";
import ValueRow from "../ui/ValueRow.jsx";

function describeDeduction(t, { number, isCreditNote }) {
  if (isCreditNote) return t("corrections.earlierCredit", { number });
  return t(number ? "documents.totals.deduction" : "documents.totals.draftDeduction", { number });
}

/** `totals` is the result of `calculateDocumentTotals`, already net of `deductions`. */
export default function TotalsCard({ totals, deductions, vatTreatment }) {
  const { t, formatAmount } = useI18n();
  const vatEntries = totals.vatBreakdown.filter(({ vatRate }) => vatRate > 0);
  const hasVat = isVatCharged(vatTreatment) || vatEntries.length > 0;
  return (
    <Card>
      {deductions.map((deduction) => (
        <ValueRow
          key={deduction.invoiceId}
          label={describeDeduction(t, deduction)}
          value={formatAmount(-deduction.totalExclTaxCents)}
        />
      ))}
      {hasVat && (
        <ValueRow
          label={t("documents.totals.exclTax")}
          value={formatAmount(totals.totalExclTaxCents)}
        />
      )}
      {vatEntries.map(({ vatRate, vatCents }) => (
        <ValueRow
          key={vatRate}
          label={t("documents.vatAtRate", { vatRate })}
          value={formatAmount(vatCents)}
        />
      ))}
      <ValueRow
        isEmphasized
        label={t(hasVat ? "documents.totals.inclTax" : "documents.totals.total")}
        value={formatAmount(totals.totalInclTaxCents)}
      />
      {!hasVat && (
        <Text variant="metadata" color="muted">
          {t(`documents.vatTreatments.${vatTreatment}`)}
        </Text>
      )}
    </Card>
  );
}
