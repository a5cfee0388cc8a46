import { decideQuote } from "../lib/documents/quotes.js";
import { selectQuoteSignature } from "../lib/documents/signature.js";
import { useAccount } from "../providers/AccountProvider.jsx";
import { useFeedback } from "../providers/FeedbackProvider.jsx";
import { useI18n } from "./useI18n.js";
import { useStore } from "./useStore.js";

/** Returns the actions that record the client's answer to the quote in `summary`. */
export function useQuoteDecision({ document, status }) {
  const { t } = useI18n();
  const context = useAccount();
  const { confirm, showMessage } = useFeedback();
  const isSigned = Boolean(useStore(selectQuoteSignature, document.id));
  const isUndecided = document.type === "quote" && (status === "sent" || status === "expired");

  async function recordOutcome(outcome) {
    await decideQuote(context, { quoteId: document.id, outcome });
    showMessage(t(`documents.decided.${outcome}`));
  }

  async function confirmValidity() {
    if (status !== "expired") return true;
    return confirm({
      title: t("documents.acceptExpired.title"),
      message: t("documents.acceptExpired.message", { validUntil: document.validUntil }),
      confirmLabel: t("documents.acceptExpired.confirm"),
    });
  }

  function confirmSignedRejection() {
    return confirm({
      title: t("issuing.signing.rejectTitle"),
      message: t("issuing.signing.rejectMessage"),
      confirmLabel: t("documents.actions.reject"),
    });
  }

  return {
    isUndecided,
    isSignable: (isUndecided || status === "accepted") && !isSigned,
    confirmValidity,
    async acceptQuote() {
      if (await confirmValidity()) await recordOutcome("accepted");
    },
    async rejectQuote() {
      if (!isSigned || (await confirmSignedRejection())) await recordOutcome("rejected");
    },
  };
}
