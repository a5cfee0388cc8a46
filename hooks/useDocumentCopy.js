import { useNavigation } from "@react-navigation/native";

import { duplicateDocument, selectCurrentVatTreatment } from "../lib/documents/drafts.js";
import { convertQuote } from "../lib/documents/quotes.js";
import { reviseQuote } from "../lib/documents/replacements.js";
import { useAccount } from "../providers/AccountProvider.jsx";
import { useFeedback } from "../providers/FeedbackProvider.jsx";
import { useI18n } from "./useI18n.js";

/** Returns the actions that open a new draft made from a document. */
export function useDocumentCopy() {
  const { t } = useI18n();
  const context = useAccount();
  const navigation = useNavigation();
  const { confirm, showMessage } = useFeedback();

  /** Asks first when the copy would not have the VAT treatment of `document`. */
  async function confirmVatTreatment(document) {
    const vatTreatment = selectCurrentVatTreatment(context.store.getState(), document);
    if (vatTreatment === document.vatTreatment) return true;
    return confirm({
      title: t("documents.vatChange.title"),
      message: t("documents.vatChange.message", {
        treatment: t(`documents.vatTreatments.${vatTreatment}`),
      }),
      confirmLabel: t("documents.vatChange.confirm"),
    });
  }

  const openDocument = ({ id }) => navigation.push("Document", { documentId: id });

  async function openCopy(document, createDraft, message) {
    if (!(await confirmVatTreatment(document))) return;
    openDocument(await createDraft(context, document.id));
    showMessage(message);
  }

  /** Opens the confirmed `draft` even if `issueDraft` fails, so that the user sees it. */
  async function issueAndOpen(draft, issueDraft) {
    try {
      await issueDraft(draft, { isConfirmed: true });
    } finally {
      openDocument(draft);
    }
  }

  return {
    confirmVatTreatment,
    openDocument,
    issueAndOpen,
    openDuplicate: (document) =>
      openCopy(
        document,
        duplicateDocument,
        t(document.timeEntryIds ? "missions.invoiceTime.duplicated" : "documents.duplicated"),
      ),
    openFinalInvoice: (quote) => openCopy(quote, convertQuote, t("documents.converted")),
    openRevision: (quote) => openCopy(quote, reviseQuote, t("corrections.revised")),
  };
}
