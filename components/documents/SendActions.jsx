import { useNavigation } from "@react-navigation/native";

import { useDocumentSharing } from "../../hooks/useDocumentSharing.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useQuoteDecision } from "../../hooks/useQuoteDecision.js";
import { useStore } from "../../hooks/useStore.js";
import { selectPaymentReminders, selectRecipient } from "../../lib/documents/mail.js";
import ListRow from "../ui/ListRow.jsx";
import RowGroup from "../ui/RowGroup.jsx";
import ActionRow from "./ActionRow.jsx";

/** The ways to put an issued document in front of its client. */
export default function SendActions({ summary }) {
  const { document, status, balanceCents } = summary;
  const { t } = useI18n();
  const navigation = useNavigation();
  const { sendEmail, sendReminder } = useDocumentSharing(document.id);
  const { isSignable, confirmValidity } = useQuoteDecision(summary);
  const recipient = useStore(selectRecipient, document);
  const reminders = useStore(selectPaymentReminders, document.id);

  async function handleSign() {
    if (await confirmValidity()) navigation.navigate("QuoteSignature", { quoteId: document.id });
  }

  return (
    <RowGroup>
      <ActionRow icon="mail" title={t("mail.send")} subtitle={recipient} onPress={sendEmail} />
      {balanceCents > 0 && (
        <ActionRow
          icon="bell"
          tone={status === "overdue" ? "red" : "accent"}
          title={t("mail.remind")}
          subtitle={
            reminders.length > 0 &&
            t("mail.reminded", { count: reminders.length, date: reminders[0].date })
          }
          onPress={sendReminder}
        />
      )}
      {isSignable && (
        <ListRow
          icon="edit-3"
          title={t("issuing.signing.action")}
          subtitle={t("issuing.signing.actionHint")}
          onPress={handleSign}
        />
      )}
    </RowGroup>
  );
}
