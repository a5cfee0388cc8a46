import { useState } from "react";

import { getDocumentKind } from "../functions/domain/documentKind.js";
import { assertRule } from "../functions/domain/errors.js";
import { findDetailsRequest } from "../lib/documents/detailsRequest.js";
import { saveDraft } from "../lib/documents/drafts.js";
import { issueDocument } from "../lib/documents/issue.js";
import { useAccount } from "../providers/AccountProvider.jsx";
import { useFeedback } from "../providers/FeedbackProvider.jsx";
import { useI18n } from "./useI18n.js";
import { usePaymentTransfer } from "./usePaymentTransfer.js";

/**
 * Runs the steps of issuing a draft. `issueDraft` resolves to the issued document, or to null if the
 * user cancels. While `detailsRequest` is set, the caller renders `MissingDetailsSheet` with it.
 */
export function useIssuing() {
  const { t } = useI18n();
  const context = useAccount();
  const { confirm, showMessage } = useFeedback();
  const offerTransfer = usePaymentTransfer();
  const [detailsRequest, setDetailsRequest] = useState(null);
  const [isIssuing, setIsIssuing] = useState(false);

  async function requestDetails(request) {
    const outcome = await new Promise((onClose) => setDetailsRequest({ ...request, onClose }));
    setDetailsRequest(null);
    return outcome;
  }

  async function completeDraft(draft, offeredPaths = []) {
    const request = await findDetailsRequest(context, draft, offeredPaths);
    if (!request) return draft;
    const outcome = await requestDetails(request);
    if (outcome === "cancelled") return null;
    if (outcome === "skipped") return draft;
    // A new client country can change the VAT treatment, and with it the required details.
    const updatedDraft = await saveDraft(context, { id: draft.id });
    return completeDraft(updatedDraft, [...offeredPaths, ...request.optionalPaths]);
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
    const document = await issueDocument(context, draft).finally(() => setIsIssuing(false));
    showMessage(t("issuing.done", { number: document.number }));
    await offerTransfer(document.id);
    return document;
  }

  return { issueDraft, isIssuing, detailsRequest };
}
