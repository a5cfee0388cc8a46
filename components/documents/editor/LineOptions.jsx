import { calculateLineCents } from "../../../functions/domain/money.js";
import { hasLineAmount } from "../../../functions/domain/totals.js";
import { resolveVatRate, VAT_RATES } from "../../../functions/domain/vatTreatment.js";
import { useI18n } from "../../../hooks/useI18n.js";
import Button from "../../ui/Button.jsx";
import ChoiceField from "../../ui/ChoiceField.jsx";
import Disclosure from "../../ui/Disclosure.jsx";
import Text from "../../ui/Text.jsx";
import TextField from "../../ui/TextField.jsx";

/** A line's amount, beside the toggle of its VAT rate, discount and position. */
export default function LineOptions({ line, vatTreatment, getField, onMoveUp }) {
  const { t, formatAmount, formatPercentage } = useI18n();
  const vatRate = resolveVatRate(vatTreatment, line.vatRate);
  const discountField = getField("discountPct");
  const label = [
    vatRate > 0 && t("documents.vatAtRate", { vatRate }),
    line.discountPct > 0
      ? t("documents.discountOf", { discountPct: line.discountPct })
      : t("draftEditor.line.options"),
  ]
    .filter(Boolean)
    .join(" · ");

  return (
    <Disclosure
      label={label}
      hasError={Boolean(discountField.error)}
      trailing={
        hasLineAmount(line) && (
          <Text variant="amount">{formatAmount(calculateLineCents(line))}</Text>
        )
      }
    >
      {vatRate > 0 && (
        <ChoiceField
          {...getField("vatRate")}
          value={vatRate}
          options={VAT_RATES.map((value) => ({ value, label: formatPercentage(value) }))}
        />
      )}
      <TextField type="decimal" suffix="%" {...discountField} />
      {onMoveUp && (
        <Button
          variant="outline"
          icon="arrow-up"
          label={t("draftEditor.line.moveUp")}
          onPress={onMoveUp}
        />
      )}
    </Disclosure>
  );
}
