import { useI18n } from "../../hooks/useI18n.js";
import { PAYMENT_METHODS } from "../../lib/payments/schemas.js";
import ChoiceField from "../ui/ChoiceField.jsx";
import DateField from "../ui/DateField.jsx";
import TextField from "../ui/TextField.jsx";

/** The fields of `paymentSchema`. */
export default function PaymentFields({ form, today, amountHint }) {
  const { t, buildOptions } = useI18n();
  return (
    <>
      <TextField
        type="decimal"
        suffix="€"
        label={t("payments.amount")}
        hint={amountHint}
        {...form.getField("amountCents")}
      />
      <DateField label={t("payments.date")} maxDate={today} {...form.getField("date")} />
      <ChoiceField
        label={t("payments.method")}
        options={buildOptions("payments.methods", PAYMENT_METHODS)}
        {...form.getField("method")}
      />
    </>
  );
}
