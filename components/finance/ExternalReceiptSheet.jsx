import { useRef, useState } from "react";

import { getMonth } from "../../functions/domain/dates.js";
import { useConfirmEntryDate } from "../../hooks/useConfirmEntryDate.js";
import { useForm } from "../../hooks/useForm.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { useToday } from "../../hooks/useToday.js";
import { selectBusiness } from "../../lib/business/selectors.js";
import { buildEmptyDraft } from "../../lib/documents/drafts.js";
import { OPERATION_LABELS } from "../../lib/export/document/labels.js";
import { recordExternalReceipt } from "../../lib/payments/commands.js";
import { externalReceiptSchema } from "../../lib/payments/schemas.js";
import { selectLastPaymentMethod } from "../../lib/payments/selectors.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import { useFeedback } from "../../providers/FeedbackProvider.jsx";
import Button from "../ui/Button.jsx";
import Sheet from "../ui/Sheet.jsx";
import Text from "../ui/Text.jsx";
import ExternalReceiptFields from "./ExternalReceiptFields.jsx";

function ReceiptForm({ previousEntry, onAddAnother, onClose }) {
  const { t } = useI18n();
  const context = useAccount();
  const { showMessage } = useFeedback();
  const today = useToday();
  const confirmEntryDate = useConfirmEntryDate(today);
  const business = useStore(selectBusiness);
  const lastMethod = useStore(selectLastPaymentMethod);
  const onSavedRef = useRef(onClose);
  const form = useForm({
    initialValues: {
      clientName: "",
      invoiceNumber: "",
      amountCents: "",
      vatCents: "",
      isOutsideVatThresholds: previousEntry?.isOutsideVatThresholds ?? false,
      nature: previousEntry?.nature ?? OPERATION_LABELS[buildEmptyDraft(business).operationType],
      date: previousEntry?.date ?? today,
      method: previousEntry?.method ?? lastMethod,
    },
    schema: externalReceiptSchema,
    errorFields: { vatExceedsAmount: "vatCents", dateInFuture: "date" },
    async onSubmit(values) {
      const isMonthConfirmed =
        previousEntry && getMonth(previousEntry.date) === getMonth(values.date);
      if (!isMonthConfirmed && !(await confirmEntryDate(values.date))) return;
      const entry = await recordExternalReceipt(context, values);
      showMessage(t("finance.receipt.saved", { amountCents: entry.amountCents }));
      onSavedRef.current(entry);
    },
  });

  function submitForm(onSaved) {
    onSavedRef.current = onSaved;
    return form.submit();
  }

  return (
    <Sheet
      title={t("finance.receipt.add")}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={<Button label={t("finance.receipt.save")} onPress={() => submitForm(onClose)} />}
    >
      <Text color="muted">{t("finance.receipt.hint")}</Text>
      <ExternalReceiptFields form={form} today={today} hasVat={!business.vatExempt} />
      <Button
        variant="outline"
        label={t("finance.receipt.saveAndAdd")}
        onPress={() => submitForm(onAddAnother)}
      />
    </Sheet>
  );
}

/** Records receipts for invoices issued elsewhere. In a series, each starts from the previous date. */
export default function ExternalReceiptSheet({ onClose }) {
  const [previousEntry, setPreviousEntry] = useState(null);
  return (
    <ReceiptForm
      key={previousEntry?.id}
      previousEntry={previousEntry}
      onAddAnother={setPreviousEntry}
      onClose={onClose}
    />
  );
}
