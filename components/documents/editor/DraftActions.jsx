import { useNavigation } from "@react-navigation/native";

import { useDocumentCopy } from "../../../hooks/useDocumentCopy.js";
import { useI18n } from "../../../hooks/useI18n.js";
import { deleteDraft, isDuplicable } from "../../../lib/documents/drafts.js";
import { shareDocumentPdf } from "../../../lib/documents/pdf.js";
import { selectBalanceCents } from "../../../lib/documents/summaries.js";
import { useAccount } from "../../../providers/AccountProvider.jsx";
import { useFeedback } from "../../../providers/FeedbackProvider.jsx";
import ListRow from "../../ui/ListRow.jsx";
import RowGroup from "../../ui/RowGroup.jsx";
import Section from "../../ui/Section.jsx";
import ActionRow from "../ActionRow.jsx";

export default function DraftActions({
  documentId,
  kind,
  onSave,
  onCancelSave,
  onIssue,
  onRecordPayment,
}) {
  const { t } = useI18n();
  const context = useAccount();
  const navigation = useNavigation();
  const { confirm, showMessage } = useFeedback();
  const { openDuplicate } = useDocumentCopy();

  async function handleShare() {
    await onSave();
    await shareDocumentPdf(context, documentId);
  }

  async function handleRecordPayment() {
    const invoice = await onIssue();
    if (invoice && selectBalanceCents(context.store.getState(), invoice) > 0) onRecordPayment();
  }

  async function handleDelete() {
    const isConfirmed = await confirm({
      title: t("draftEditor.deleteDraft.title"),
      message: t("draftEditor.deleteDraft.message"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onCancelSave();
    await deleteDraft(context, documentId);
    showMessage(t("draftEditor.deleteDraft.done"));
    navigation.goBack();
  }

  return (
    <Section title={t("common.actions")}>
      <RowGroup>
        {kind !== "quote" && kind !== "creditNote" && (
          <ListRow
            icon="check"
            title={t("payments.record")}
            subtitle={t("draftEditor.issueFirst")}
            onPress={handleRecordPayment}
          />
        )}
        <ActionRow
          icon="share"
          title={t("documents.actions.share")}
          subtitle={t("draftEditor.markedAsDraft")}
          onPress={handleShare}
        />
        {isDuplicable(kind) && (
          <ListRow
            icon="copy"
            title={t("common.duplicate")}
            onPress={async () => openDuplicate(await onSave())}
          />
        )}
        <ListRow
          icon="trash-2"
          tone="red"
          title={t("documents.actions.deleteDraft")}
          onPress={handleDelete}
        />
      </RowGroup>
    </Section>
  );
}
