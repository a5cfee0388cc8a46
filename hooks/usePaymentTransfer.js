import { selectToday } from "../lib/business/selectors.js";
import {
  selectIsClosedTurnoverAffected,
  selectPendingTransfer,
  transferPayments,
} from "../lib/documents/paymentTransfer.js";
import { useAccount } from "../providers/AccountProvider.jsx";
import { useFeedback } from "../providers/FeedbackProvider.jsx";
import { useI18n } from "./useI18n.js";

/** Returns `offerTransfer(invoiceId)`, which does nothing unless that invoice has a transfer pending. */
export function usePaymentTransfer() {
  const { t } = useI18n();
  const context = useAccount();
  const { confirm, showMessage } = useFeedback();

  return async function offerTransfer(invoiceId) {
    const state = context.store.getState();
    const transfer = selectPendingTransfer(state, invoiceId);
    if (!transfer) return;
    const { invoice, amountCents } = transfer;
    const today = selectToday(state, context.services.clock.getNow());
    const values = { amountCents, number: invoice.number };
    const paragraphs = [
      t("payments.transfer.message", values),
      selectIsClosedTurnoverAffected(state, invoice, today) && t("payments.transfer.closedMonth"),
    ];
    const isConfirmed = await confirm({
      title: t("payments.transfer.title", values),
      message: paragraphs.filter(Boolean).join("\n\n"),
      confirmLabel: t("payments.transfer.confirm"),
      cancelLabel: t("payments.transfer.later"),
    });
    if (!isConfirmed) return;
    await transferPayments(context, invoice.id);
    showMessage(t("payments.transfer.done", values));
  };
}
