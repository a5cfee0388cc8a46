import { useState } from "react";

import { useForm } from "../../hooks/useForm.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { buildCreditNoteSchema, CREDIT_SCOPES } from "../../lib/documents/creditNoteForm.js";
import {
  createCreditNoteDraft,
  createItemizedCreditNoteDraft,
  selectCreditCents,
  selectUncreditedTotals,
} from "../../lib/documents/creditNotes.js";
import { parseAmountCents } from "../../lib/parseAmount.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import Button from "../ui/Button.jsx";
import ChoiceField from "../ui/ChoiceField.jsx";
import Sheet from "../ui/Sheet.jsx";
import TextField from "../ui/TextField.jsx";
import ValueRow from "../ui/ValueRow.jsx";

const AMOUNT_ERROR_FIELDS = {
  amountNotPositive: "baseCents.0",
  creditExceedsInvoice: "baseCents.0",
  creditExceedsVatRate: "baseCents.0",
  creditExceedsBase: "baseCents.0",
};

/** Calls `onDraftCreated(draft, { isComplete })`. An itemized draft is left for the user to edit. */
export default function CreditNoteSheet({ invoice, onDraftCreated, onClose }) {
  const { t, buildOptions, formatAmount } = useI18n();
  const context = useAccount();
  const [limits] = useState(() =>
    selectUncreditedTotals(context.store.getState(), invoice).vatBreakdown.filter(
      ({ baseCents }) => baseCents > 0,
    ),
  );

  function buildAmounts(scope, baseCents) {
    if (scope !== "partial") return undefined;
    return limits.map(({ vatRate }, index) => ({ vatRate, baseCents: baseCents[index] }));
  }

  const form = useForm({
    initialValues: { scope: "full", reason: "", baseCents: limits.map(() => "") },
    schema: buildCreditNoteSchema(limits),
    errorFields: AMOUNT_ERROR_FIELDS,
    async onSubmit({ scope, reason, baseCents }) {
      const isComplete = scope !== "itemized";
      const createDraft = isComplete ? createCreditNoteDraft : createItemizedCreditNoteDraft;
      const input = { invoiceId: invoice.id, reason, amounts: buildAmounts(scope, baseCents) };
      await onDraftCreated(await createDraft(context, input), { isComplete });
    },
  });
  const { scope, baseCents } = form.values;
  const creditCents = useStore(
    selectCreditCents,
    invoice,
    buildAmounts(
      scope,
      baseCents.map((text) => parseAmountCents(text)),
    ),
  );
  const isItemized = scope === "itemized";

  return (
    <Sheet
      title={t("corrections.sheetTitle", { number: invoice.number })}
      isDirty={[form.values.reason, ...baseCents].some(Boolean)}
      onClose={onClose}
      footer={
        <Button
          label={t(isItemized ? "corrections.editLines" : "corrections.issue")}
          onPress={form.submit}
        />
      }
    >
      <ChoiceField
        label={t("corrections.scope")}
        hint={t(isItemized ? "corrections.itemizedHint" : "corrections.issueHint")}
        options={buildOptions("corrections.scopes", limits.length > 0 ? CREDIT_SCOPES : ["full"])}
        {...form.getField("scope")}
      />
      {scope === "partial" &&
        limits.map(({ vatRate, baseCents: maxCents }, index) => (
          <TextField
            key={vatRate}
            type="decimal"
            suffix="€"
            label={t(vatRate > 0 ? "corrections.amountAtRate" : "payments.amount", { vatRate })}
            hint={t("corrections.amountHint", { maxCents })}
            {...form.getField(`baseCents.${index}`)}
          />
        ))}
      <TextField
        label={t("corrections.reason")}
        hint={t("corrections.reasonHint")}
        {...form.getField("reason")}
      />
      {!isItemized && (
        <ValueRow isEmphasized label={t("corrections.total")} value={formatAmount(creditCents)} />
      )}
    </Sheet>
  );
}
