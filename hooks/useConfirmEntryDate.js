import { getMonth } from "../functions/domain/dates.js";
import { isMonthClosed } from "../lib/payments/selectors.js";
import { useFeedback } from "../providers/FeedbackProvider.jsx";
import { useI18n } from "./useI18n.js";

/** Returns `confirmEntryDate(date)`, which asks before a ledger entry changes a closed month. */
export function useConfirmEntryDate(today) {
  const { t } = useI18n();
  const { confirm } = useFeedback();
  return async (date) =>
    !isMonthClosed(date, today) ||
    confirm({
      title: t("payments.closedMonth.title"),
      message: t("payments.closedMonth.message", { month: getMonth(date) }),
      confirmLabel: t("payments.closedMonth.confirm"),
    });
}
