import { useState } from "react";

import { getDocumentKind } from "../functions/domain/documentKind.js";
import { assertRule } from "../functions/domain/errors.js";
import { saveDraft } from "../lib/documents/drafts.js";
import { checkIssuable, issueDocument } from "../lib/documents/issue.js";
import { useAccount } from "../providers/AccountProvider.jsx";
import { useFeedback } from "../providers/FeedbackProvider.jsx";
import { useI18n } from "./useI18n.js";

/**
 * Runs the steps of issuing a draft. `issueDraft` resolves to the issued document, or to null if the
 * user cancels. While `detailsRequest` is set, the caller renders `MissingDetailsSheet` with it.
 */
export function useIssuing() {
  const { t } = useI18n();
  const context = useAccount();
  const { confirm, showMessage } = useFeedback();
  const [detailsRequest, setDetailsRequest] = useState(null);
  const [isIssuing, setIsIssuing] = useState(false);

  async function requestDetails(contactId, paths) {
    const isSaved = await new Promise((onClose) =>
      setDetailsRequest({ contactId, paths, onClose }),
    );
    setDetailsRequest(null);
    return isSaved;
  }

  async function completeDraft(draft) {
    try {
      await checkIssuable(context, draft);
      return draft;
    } catch (error) {
      if (error.code !== "missingDetails") throw error;
      if (!(await requestDetails(draft.contactId, error.values.paths))) return null;
      // A new client country can change the VAT treatment, and with it the required details.
      return completeDraft(await saveDraft(context, { id: draft.id }));
    }
  }

  function confirmIssue(draft) {
    return confirm({
      title: t(`issuing.confirmTitles.${getDocumentKind(draft)}`),
      message: t("issuing.confirmMessage", { totalCents: draft.totalInclTaxCents }),
      confirmLabel: t("issuing.confirm"),
    });
  }

  async function issueDraft(savedDraft, { isConfirmed = false } = {}) {
    const draft = await completeDraft(savedDraft);
    if (!draft) return null;
    assertRule(await context.services.network.isOnline(), "numberingNeedsConnection");
    const isTotalConfirmed =
      isConfirmed && draft.totalInclTaxCents === savedDraft.totalInclTaxCents;
    if (!isTotalConfirmed && !(await confirmIssue(draft))) return null;
    setIsIssuing(true);
    try {
      const document = await issueDocument(context, draft);
      showMessage(t("issuing.done", { number: document.number }));
      return document;
    } finally {
      setIsIssuing(false);
    }
  }

  return { issueDraft, isIssuing, detailsRequest };
}
