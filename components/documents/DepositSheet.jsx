import { useForm } from "../../hooks/useForm.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { depositSchema } from "../../lib/documents/draftForm.js";
import {
  createDepositDraft,
  selectDepositCents,
  selectPurchaseOrder,
} from "../../lib/documents/quotes.js";
import { parsePercentage } from "../../lib/parseAmount.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import Button from "../ui/Button.jsx";
import Sheet from "../ui/Sheet.jsx";
import TextField from "../ui/TextField.jsx";
import ValueRow from "../ui/ValueRow.jsx";
import PurchaseOrderField from "./PurchaseOrderField.jsx";

const DEFAULT_DEPOSIT_PCT = 30;

export default function DepositSheet({ quote, onDraftCreated, onClose }) {
  const { t, formatAmount, formatNumberInput } = useI18n();
  const context = useAccount();
  const purchaseOrder = useStore(selectPurchaseOrder, quote);
  const form = useForm({
    initialValues: {
      depositPct: formatNumberInput(quote.depositPct ?? DEFAULT_DEPOSIT_PCT),
      purchaseOrder,
    },
    schema: depositSchema,
    errorFields: { depositExceedsQuote: "depositPct" },
    async onSubmit(values) {
      await onDraftCreated(await createDepositDraft(context, { ...values, quoteId: quote.id }));
    },
  });
  const depositCents = useStore(
    selectDepositCents,
    quote.id,
    parsePercentage(form.values.depositPct),
  );

  return (
    <Sheet
      title={t("documents.actions.requestDeposit")}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={<Button label={t("documents.deposit.submit")} onPress={form.submit} />}
    >
      <TextField
        type="decimal"
        suffix="%"
        label={t("documents.fields.depositPct")}
        hint={t("documents.deposit.hint")}
        {...form.getField("depositPct")}
      />
      <PurchaseOrderField client={quote.snapshot.client} {...form.getField("purchaseOrder")} />
      <ValueRow
        isEmphasized
        label={t("documents.deposit.amount")}
        value={depositCents === null ? "–" : formatAmount(depositCents)}
      />
    </Sheet>
  );
}
