import { useConfirmEntryDate } from "../../hooks/useConfirmEntryDate.js";
import { useForm } from "../../hooks/useForm.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { useToday } from "../../hooks/useToday.js";
import { getProposedPaymentCents } from "../../lib/documents/advance.js";
import { selectDocumentSummary } from "../../lib/documents/summaries.js";
import { recordPayment, recordRefund } from "../../lib/payments/commands.js";
import { paymentSchema } from "../../lib/payments/schemas.js";
import { selectLastPaymentMethod } from "../../lib/payments/selectors.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import { useFeedback } from "../../providers/FeedbackProvider.jsx";
import Button from "../ui/Button.jsx";
import Sheet from "../ui/Sheet.jsx";
import Text from "../ui/Text.jsx";
import PaymentFields from "./PaymentFields.jsx";
import TransferNotice from "./TransferNotice.jsx";

/** Records money received for an invoice or, with `isRefund`, returned to its client. */
export default function PaymentSheet({ invoiceId, isRefund, onClose }) {
  const { t, formatAmountInput } = useI18n();
  const context = useAccount();
  const { showMessage } = useFeedback();
  const today = useToday();
  const confirmEntryDate = useConfirmEntryDate(today);
  const summary = useStore(selectDocumentSummary, invoiceId, today);
  const method = useStore(selectLastPaymentMethod);
  const keyPrefix = isRefund ? "payments.refund" : "payments";
  const recordEntry = isRefund ? recordRefund : recordPayment;
  const balanceCents = Math.max(0, isRefund ? -summary.balanceCents : summary.balanceCents);
  const form = useForm({
    initialValues: {
      amountCents: formatAmountInput(isRefund ? balanceCents : getProposedPaymentCents(summary)),
      date: today,
      method,
    },
    schema: paymentSchema,
    errorFields: {
      paymentExceedsBalance: "amountCents",
      refundExceedsOverpayment: "amountCents",
      dateInFuture: "date",
    },
    async onSubmit(values) {
      if (!(await confirmEntryDate(values.date))) return;
      await recordEntry(context, { ...values, documentId: invoiceId });
      showMessage(t(`${keyPrefix}.recorded`, { amountCents: values.amountCents }));
      context.services.haptics.signalSuccess();
      onClose();
    },
  });

  return (
    <Sheet
      title={t(`${keyPrefix}.sheetTitle`)}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={<Button label={t(`${keyPrefix}.save`)} onPress={form.submit} />}
    >
      <Text color="muted">{`${summary.document.number} · ${summary.clientName}`}</Text>
      {!isRefund && <TransferNotice invoiceId={invoiceId} onAnswer={onClose} />}
      <PaymentFields
        form={form}
        today={today}
        amountHint={t(`${keyPrefix}.balanceHint`, { balanceCents })}
      />
    </Sheet>
  );
}
