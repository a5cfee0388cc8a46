import { useConfirmEntryDate } from "../../hooks/useConfirmEntryDate.js";
import { useForm } from "../../hooks/useForm.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { useToday } from "../../hooks/useToday.js";
import { correctEntry } from "../../lib/payments/commands.js";
import { externalReceiptSchema, paymentSchema } from "../../lib/payments/schemas.js";
import { selectRow } from "../../lib/store/selectors.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import { useFeedback } from "../../providers/FeedbackProvider.jsx";
import PaymentFields from "../payments/PaymentFields.jsx";
import Button from "../ui/Button.jsx";
import Sheet from "../ui/Sheet.jsx";
import Text from "../ui/Text.jsx";
import ExternalReceiptFields from "./ExternalReceiptFields.jsx";

const ERROR_FIELDS = {
  paymentExceedsBalance: "amountCents",
  refundExceedsOverpayment: "amountCents",
  vatExceedsAmount: "vatCents",
  dateInFuture: "date",
};

/** Reverses the ledger entry `entryId`, of the open month, and enters it again in one step. */
export default function CorrectionSheet({ entryId, onClose }) {
  const { t, formatAmountInput } = useI18n();
  const context = useAccount();
  const { showMessage } = useFeedback();
  const today = useToday();
  const confirmEntryDate = useConfirmEntryDate(today);
  const entry = useStore(selectRow, "ledgerEntries", entryId);
  const { documentId, clientName, invoiceNumber, nature, vatCents, date, method } = entry;
  const form = useForm({
    initialValues: {
      amountCents: formatAmountInput(Math.abs(entry.amountCents)),
      date,
      method,
      ...(!documentId && {
        clientName,
        invoiceNumber,
        nature,
        vatCents: formatAmountInput(vatCents),
        isOutsideVatThresholds: entry.isOutsideVatThresholds,
      }),
    },
    schema: documentId ? paymentSchema : externalReceiptSchema,
    errorFields: ERROR_FIELDS,
    async onSubmit(values) {
      if (form.isDirty) {
        if (!(await confirmEntryDate(values.date))) return;
        await correctEntry(context, { ...values, entryId });
        showMessage(t("finance.correction.saved"));
      }
      onClose();
    },
  });

  return (
    <Sheet
      title={t("finance.correction.title")}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={<Button label={t("finance.correction.save")} onPress={form.submit} />}
    >
      <Text color="muted">{t("finance.correction.hint")}</Text>
      {documentId ? (
        <PaymentFields form={form} today={today} />
      ) : (
        <ExternalReceiptFields form={form} today={today} hasVat={vatCents !== 0} />
      )}
    </Sheet>
  );
}
