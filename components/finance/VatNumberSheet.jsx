import { useForm } from "../../hooks/useForm.js";
import { useI18n } from "../../hooks/useI18n.js";
import { updateBusiness } from "../../lib/business/commands.js";
import { vatNumberSchema } from "../../lib/finance/schemas.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import { useFeedback } from "../../providers/FeedbackProvider.jsx";
import Button from "../ui/Button.jsx";
import Sheet from "../ui/Sheet.jsx";
import Text from "../ui/Text.jsx";
import TextField from "../ui/TextField.jsx";

/** Explains how to obtain a VAT number, and saves it. */
export default function VatNumberSheet({ onClose }) {
  const { t } = useI18n();
  const context = useAccount();
  const { showMessage } = useFeedback();
  const form = useForm({
    initialValues: { vatNumber: "" },
    schema: vatNumberSchema,
    async onSubmit(values) {
      await updateBusiness(context, values);
      showMessage(t("thresholds.vatNumber.saved"));
      onClose();
    },
  });

  return (
    <Sheet
      title={t("thresholds.vatNumber.action")}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={<Button label={t("common.save")} onPress={form.submit} />}
    >
      <Text>{t("thresholds.vatNumber.request")}</Text>
      <TextField
        type="code"
        label={t("common.vatNumber")}
        placeholder="FR"
        onSubmit={form.submit}
        {...form.getField("vatNumber")}
      />
    </Sheet>
  );
}
