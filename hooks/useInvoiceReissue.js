import { assertRule } from "../functions/domain/errors.js";
import {
  createCreditNoteDraft,
  getCreditableInvoice,
  selectCreditCents,
} from "../lib/documents/creditNotes.js";
import { deleteDraft, selectIsEditable } from "../lib/documents/drafts.js";
import { reissueInvoice, selectReissueId } from "../lib/documents/replacements.js";
import { useAccount } from "../providers/AccountProvider.jsx";
import { useFeedback } from "../providers/FeedbackProvider.jsx";
import { useDocumentCopy } from "./useDocumentCopy.js";
import { useI18n } from "./useI18n.js";
import { useStore } from "./useStore.js";

/** Returns the actions that replace an issued invoice. `issueDraft` is that of `useIssuing`. */
export function useInvoiceReissue({ document: invoice, paidCents }, issueDraft) {
  const { t } = useI18n();
  const context = useAccount();
  const { confirm } = useFeedback();
  const { confirmVatTreatment, openDocument } = useDocumentCopy();
  const reissueId = useStore(selectReissueId, invoice);

  function confirmCancellation() {
    const state = context.store.getState();
    const totalCents = selectCreditCents(state, getCreditableInvoice(state, invoice.id));
    const paragraphs = [
      t("corrections.cancel.message", { totalCents }),
      paidCents > 0 && t("payments.transfer.draftNotice", { amountCents: paidCents }),
    ];
    return confirm({
      title: t("corrections.cancel.title", { number: invoice.number }),
      message: paragraphs.filter(Boolean).join("\n\n"),
      confirmLabel: t("corrections.issue"),
      cancelLabel: t("corrections.cancel.keep"),
      isDestructive: true,
    });
  }

  /** Resolves to the issued credit note, or to null. A failed attempt leaves no draft behind. */
  async function issueFullCreditNote() {
    const draft = await createCreditNoteDraft(context, { invoiceId: invoice.id });
    try {
      return await issueDraft(draft, { isConfirmed: true });
    } finally {
      if (selectIsEditable(context.store.getState(), draft.id))
        await deleteDraft(context, draft.id);
    }
  }

  const openReplacement = async () => openDocument(await reissueInvoice(context, invoice.id));

  return {
    isReissuable: reissueId !== null,
    async openReissue() {
      if (await confirmVatTreatment(invoice)) await openReplacement();
    },
    async cancelAndReissue() {
      assertRule(await context.services.network.isOnline(), "cancellingNeedsConnection");
      const isConfirmed = (await confirmVatTreatment(invoice)) && (await confirmCancellation());
      if (isConfirmed && (await issueFullCreditNote())) await openReplacement();
    },
  };
}
