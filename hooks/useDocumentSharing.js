import { sendDocumentByEmail, sendPaymentReminder } from "../lib/documents/mail.js";
import { shareDocumentPdf } from "../lib/documents/pdf.js";
import { requiresChorusPro } from "../lib/documents/summaries.js";
import { useAccount } from "../providers/AccountProvider.jsx";
import { useFeedback } from "../providers/FeedbackProvider.jsx";
import { useI18n } from "./useI18n.js";
import { usePaymentTransfer } from "./usePaymentTransfer.js";

/** Returns the actions that send the PDF of `documentId` out of the app. */
export function useDocumentSharing(documentId) {
  const { t } = useI18n();
  const context = useAccount();
  const { confirm, showMessage } = useFeedback();
  const offerTransfer = usePaymentTransfer();

  async function confirmChorusPro() {
    const document = context.store.getState().documents.get(documentId);
    if (!document || !requiresChorusPro(document)) return true;
    const { companyId, serviceCode } = document.snapshot.client;
    const references = Object.entries({
      companyId,
      serviceCode,
      purchaseOrder: document.purchaseOrder,
    })
      .filter(([, value]) => value)
      .map(([name, value]) => t(`mail.chorusPro.${name}`, { value }));
    return confirm({
      title: t("mail.chorusPro.title"),
      message: [t("mail.chorusPro.message"), "", ...references].join("\n"),
      confirmLabel: t("mail.chorusPro.confirm"),
    });
  }

  function confirmReminderSent() {
    return confirm({
      title: t("mail.confirmSent.title"),
      message: t("mail.confirmSent.message"),
      confirmLabel: t("mail.confirmSent.yes"),
      cancelLabel: t("mail.confirmSent.no"),
    });
  }

  return {
    async sharePdf() {
      if (await confirmChorusPro()) await shareDocumentPdf(context, documentId);
    },
    async sendEmail() {
      if (await confirmChorusPro()) await sendDocumentByEmail(context, documentId);
    },
    async sendReminder() {
      await offerTransfer(documentId);
      const reminder = await sendPaymentReminder(context, documentId, confirmReminderSent);
      if (reminder) showMessage(t("mail.reminderRecorded"));
    },
  };
}
