import { decideQuote } from "../lib/documents/quotes.js";
import { useAccount } from "../providers/AccountProvider.jsx";
import { useFeedback } from "../providers/FeedbackProvider.jsx";
import { useI18n } from "./useI18n.js";

/** Returns the actions that record the client's answer to the quote in `summary`. */
export function useQuoteDecision({ document, status }) {
  const { t } = useI18n();
  const context = useAccount();
  const { confirm, showMessage } = useFeedback();

  async function recordOutcome(outcome) {
    await decideQuote(context, { quoteId: document.id, outcome });
    showMessage(t(`documents.decided.${outcome}`));
  }

  function confirmExpiredQuote() {
    return confirm({
      title: t("documents.acceptExpired.title"),
      message: t("documents.acceptExpired.message", { validUntil: document.validUntil }),
      confirmLabel: t("documents.acceptExpired.confirm"),
    });
  }

  return {
    isUndecided: document.type === "quote" && (status === "sent" || status === "expired"),
    async acceptQuote() {
      if (status !== "expired" || (await confirmExpiredQuote())) await recordOutcome("accepted");
    },
    rejectQuote: () => recordOutcome("rejected"),
  };
}
