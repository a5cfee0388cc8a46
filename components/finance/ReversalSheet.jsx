import { getMonth } from "../../functions/domain/dates.js";
import { negateCents } from "../../functions/domain/money.js";
import { useForm } from "../../hooks/useForm.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { useToday } from "../../hooks/useToday.js";
import { reverseEntry } from "../../lib/payments/commands.js";
import { reversalSchema } from "../../lib/payments/schemas.js";
import { isMonthClosed } from "../../lib/payments/selectors.js";
import { selectRow } from "../../lib/store/selectors.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import { useFeedback } from "../../providers/FeedbackProvider.jsx";
import Banner from "../ui/Banner.jsx";
import Button from "../ui/Button.jsx";
import Sheet from "../ui/Sheet.jsx";
import Text from "../ui/Text.jsx";
import TextField from "../ui/TextField.jsx";

/** Confirms and records the reversal of the ledger entry, or the payment, `entryId`. */
export default function ReversalSheet({ entryId, onClose }) {
  const { t } = useI18n();
  const context = useAccount();
  const { showMessage } = useFeedback();
  const { invoiceNumber, clientName, amountCents, date } = useStore(
    selectRow,
    "ledgerEntries",
    entryId,
  );
  const isLocked = isMonthClosed(date, useToday());
  const form = useForm({
    initialValues: { reason: "" },
    schema: reversalSchema,
    errorFields: { reasonRequired: "reason" },
    async onSubmit({ reason }) {
      await reverseEntry(context, { entryId, reason });
      showMessage(t("finance.reversal.saved"));
      onClose();
    },
  });

  return (
    <Sheet
      title={t("finance.reversal.title")}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={
        <Button variant="danger" label={t("finance.reversal.confirm")} onPress={form.submit} />
      }
    >
      <Text color="muted">{`${invoiceNumber} · ${clientName}`}</Text>
      <Text>{t("finance.reversal.message", { amountCents: negateCents(amountCents), date })}</Text>
      {isLocked && (
        <Banner
          icon="lock"
          message={t("payments.closedMonth.message", { month: getMonth(date) })}
        />
      )}
      <TextField
        label={t("finance.reversal.reason")}
        placeholder={t(isLocked ? "finance.reversal.reasonPlaceholder" : "common.optional")}
        {...form.getField("reason")}
      />
    </Sheet>
  );
}
