import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { getDocumentKind } from "../../../functions/domain/documentKind.js";
import { useDraft } from "../../../hooks/useDraft.js";
import { useDraftTerms } from "../../../hooks/useDraftTerms.js";
import { useI18n } from "../../../hooks/useI18n.js";
import { useStore } from "../../../hooks/useStore.js";
import { useToday } from "../../../hooks/useToday.js";
import { selectCurrentVatTreatment } from "../../../lib/documents/drafts.js";
import { useFeedback } from "../../../providers/FeedbackProvider.jsx";
import TransferNotice from "../../payments/TransferNotice.jsx";
import Banner from "../../ui/Banner.jsx";
import Button from "../../ui/Button.jsx";
import Columns from "../../ui/Columns.jsx";
import FormBody from "../../ui/FormBody.jsx";
import IconButton from "../../ui/IconButton.jsx";
import Section from "../../ui/Section.jsx";
import StackHeader from "../../ui/StackHeader.jsx";
import RelatedDocuments from "../RelatedDocuments.jsx";
import BankDetailsPrompt from "./BankDetailsPrompt.jsx";
import ClientCard from "./ClientCard.jsx";
import DraftActions from "./DraftActions.jsx";
import LineList from "./LineList.jsx";
import TermsFields from "./TermsFields.jsx";

/** The editor of a draft. The lines have their own form, so typing in one renders nothing here. */
export default function DraftEditor({
  documentId,
  defaults,
  onIssue,
  onRecordPayment,
  onExternalChange,
}) {
  const { t, describeError } = useI18n();
  const navigation = useNavigation();
  const { showMessage } = useFeedback();
  const today = useToday();
  const { initialDraft, updateDraft, saveNow, cancelSave, saveError } = useDraft(
    documentId,
    defaults,
    onExternalChange,
  );
  const [isSubmitted, setIsSubmitted] = useState(false);
  const terms = useDraftTerms({ initialDraft, today, isSubmitted, onChange: updateDraft });
  const vatTreatment = useStore(selectCurrentVatTreatment, { ...initialDraft, ...terms.values });
  const kind = getDocumentKind(initialDraft);

  async function handleSave() {
    await saveNow();
    showMessage(t("draftEditor.draftSaved"));
    navigation.goBack();
  }

  async function handlePreview() {
    await saveNow();
    navigation.navigate("DocumentPreview", { documentId });
  }

  async function handleIssue() {
    setIsSubmitted(true);
    if (terms.isValid) return onIssue(await saveNow());
    showMessage(t("common.checkFields"));
    return null;
  }

  return (
    <>
      <StackHeader
        title={t(`draftEditor.draftTitles.${kind}`)}
        action={
          <IconButton
            icon="eye"
            label={t("documents.actions.preview")}
            isDisabled={!terms.values.contactId}
            onPress={handlePreview}
          />
        }
      >
        {saveError && (
          <Banner
            tone="red"
            icon="alert-triangle"
            message={t("draftEditor.notSaved", { reason: describeError(saveError) })}
          />
        )}
      </StackHeader>
      <FormBody
        footer={
          <Columns>
            <Button
              variant="secondary"
              label={t("documents.actions.saveDraft")}
              onPress={handleSave}
            />
            <Button icon="send" label={t("documents.actions.issue")} onPress={handleIssue} />
          </Columns>
        }
      >
        <TransferNotice invoiceId={documentId} />
        <ClientCard
          field={terms.getField("contactId")}
          isFixed={!["quote", "invoice"].includes(kind) || Boolean(initialDraft.revisedQuoteId)}
        />
        <Section title={t("documents.lines")}>
          <LineList
            initialDraft={initialDraft}
            vatTreatment={vatTreatment}
            hasClient={terms.values.contactId !== null}
            isSubmitted={isSubmitted}
            onChange={updateDraft}
          />
        </Section>
        <TermsFields form={terms} kind={kind} vatTreatment={vatTreatment} today={today} />
        {kind !== "quote" && kind !== "creditNote" && <BankDetailsPrompt />}
        <RelatedDocuments document={initialDraft} today={today} />
        <DraftActions
          documentId={documentId}
          kind={kind}
          onSave={saveNow}
          onCancelSave={cancelSave}
          onIssue={handleIssue}
          onRecordPayment={onRecordPayment}
        />
      </FormBody>
    </>
  );
}
