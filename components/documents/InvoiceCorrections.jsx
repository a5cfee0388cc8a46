import { useState } from "react";

import { useDocumentCopy } from "../../hooks/useDocumentCopy.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useInvoiceReissue } from "../../hooks/useInvoiceReissue.js";
import { getCreditableInvoice } from "../../lib/documents/creditNotes.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import ListRow from "../ui/ListRow.jsx";
import RowGroup from "../ui/RowGroup.jsx";
import Section from "../ui/Section.jsx";
import ActionRow from "./ActionRow.jsx";
import CreditNoteSheet from "./CreditNoteSheet.jsx";

export default function InvoiceCorrections({ summary, onIssue }) {
  const { document: invoice, status } = summary;
  const { t } = useI18n();
  const { store } = useAccount();
  const { openDocument, issueAndOpen } = useDocumentCopy();
  const { isReissuable, openReissue, cancelAndReissue } = useInvoiceReissue(summary, onIssue);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCancelled = status === "cancelled";
  if (isCancelled && !isReissuable) return null;

  function handleOpenSheet() {
    setIsSheetOpen(Boolean(getCreditableInvoice(store.getState(), invoice.id)));
  }

  function handleDraftCreated(draft, { isComplete }) {
    setIsSheetOpen(false);
    return isComplete ? issueAndOpen(draft, onIssue) : openDocument(draft);
  }

  return (
    <Section title={t("corrections.title")}>
      {isCancelled ? (
        <RowGroup>
          <ListRow icon="refresh-cw" title={t("corrections.reissue")} onPress={openReissue} />
        </RowGroup>
      ) : (
        <RowGroup>
          <ListRow
            icon="file-minus"
            tone="purple"
            title={t("corrections.creditNote")}
            subtitle={t("corrections.creditNoteHint")}
            onPress={handleOpenSheet}
          />
          <ActionRow
            icon="refresh-cw"
            tone="purple"
            title={t("corrections.cancel.action")}
            subtitle={t("corrections.cancel.hint")}
            onPress={cancelAndReissue}
          />
        </RowGroup>
      )}
      {isSheetOpen && (
        <CreditNoteSheet
          invoice={invoice}
          onDraftCreated={handleDraftCreated}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
