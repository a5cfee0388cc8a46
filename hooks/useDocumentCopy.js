import { useNavigation } from "@react-navigation/native";

import { duplicateDocument, selectCurrentVatTreatment } from "../lib/documents/drafts.js";
import { convertQuote } from "../lib/documents/quotes.js";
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

  async function openCopy(document, createDraft, message) {
    if (!(await confirmVatTreatment(document))) return;
    const draft = await createDraft(context, document.id);
    navigation.push("Document", { documentId: draft.id });
    showMessage(message);
  }

  return {
    confirmVatTreatment,
    openDuplicate: (document) => openCopy(document, duplicateDocument, t("documents.duplicated")),
    openFinalInvoice: (quote) => openCopy(quote, convertQuote, t("documents.converted")),
  };
}
