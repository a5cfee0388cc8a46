import { useForm } from "../../hooks/useForm.js";
import { useI18n } from "../../hooks/useI18n.js";
import { setContributionRate } from "../../lib/finance/commands.js";
import { rateSchema } from "../../lib/finance/schemas.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import { useFeedback } from "../../providers/FeedbackProvider.jsx";
import Button from "../ui/Button.jsx";
import Field from "../ui/Field.jsx";
import Sheet from "../ui/Sheet.jsx";
import TextField from "../ui/TextField.jsx";
import PeriodStepper from "./PeriodStepper.jsx";

/** Takes a typed contribution rate and its start month, starting from `initialRate`. */
export default function RateSheet({ initialRate: { rate, startMonth }, onClose }) {
  const { t, formatNumberInput } = useI18n();
  const context = useAccount();
  const { showMessage } = useFeedback();
  const form = useForm({
    initialValues: { rate: formatNumberInput(rate), startMonth },
    schema: rateSchema,
    async onSubmit(values) {
      await setContributionRate(context, values);
      showMessage(t("declarations.rates.saved"));
      onClose();
    },
  });

  return (
    <Sheet
      title={t("declarations.rates.enter")}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={<Button label={t("common.save")} onPress={form.submit} />}
    >
      <TextField
        type="decimal"
        suffix="%"
        label={t("declarations.rates.rate")}
        {...form.getField("rate")}
      />
      <Field label={t("declarations.rates.startMonth")}>
        <PeriodStepper {...form.getField("startMonth")} />
      </Field>
    </Sheet>
  );
}
