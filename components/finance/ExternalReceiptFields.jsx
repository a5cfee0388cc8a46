import { useI18n } from "../../hooks/useI18n.js";
import PaymentFields from "../payments/PaymentFields.jsx";
import Disclosure from "../ui/Disclosure.jsx";
import SwitchField from "../ui/SwitchField.jsx";
import TextField from "../ui/TextField.jsx";

/** The fields of `externalReceiptSchema`. The VAT field is collapsed unless `hasVat`. */
export default function ExternalReceiptFields({ form, today, hasVat }) {
  const { t } = useI18n();
  const natureField = form.getField("nature");
  const vatField = form.getField("vatCents");
  const vatInput = (
    <TextField type="decimal" suffix="€" label={t("finance.entry.includedVat")} {...vatField} />
  );
  return (
    <>
      <TextField type="name" label={t("finance.entry.client")} {...form.getField("clientName")} />
      <TextField
        type="code"
        label={t("finance.entry.invoiceNumber")}
        {...form.getField("invoiceNumber")}
      />
      <PaymentFields form={form} today={today} />
      {hasVat ? (
        vatInput
      ) : (
        <SwitchField
          label={t("finance.entry.outsideVatThresholds")}
          hint={t("finance.entry.outsideVatThresholdsHint")}
          {...form.getField("isOutsideVatThresholds")}
        />
      )}
      <Disclosure
        label={t("common.moreOptions")}
        hasError={Boolean(natureField.error ?? vatField.error)}
      >
        <TextField label={t("finance.entry.nature")} {...natureField} />
        {!hasVat && vatInput}
      </Disclosure>
    </>
  );
}
