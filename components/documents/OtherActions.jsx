import { hasLiveInvoice } from "../../functions/domain/deposits.js";
import { useDocumentCopy } from "../../hooks/useDocumentCopy.js";
import { useDocumentSharing } from "../../hooks/useDocumentSharing.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useQuoteDecision } from "../../hooks/useQuoteDecision.js";
import { useStore } from "../../hooks/useStore.js";
import { isDuplicable } from "../../lib/documents/drafts.js";
import { selectRows } from "../../lib/store/selectors.js";
import ListRow from "../ui/ListRow.jsx";
import RowGroup from "../ui/RowGroup.jsx";
import Section from "../ui/Section.jsx";
import ActionRow from "./ActionRow.jsx";

/** The actions of an issued document that are not in its footer. */
export default function OtherActions({ summary }) {
  const { document, kind, status } = summary;
  const { t } = useI18n();
  const { sharePdf } = useDocumentSharing(document.id);
  const { openDuplicate, openRevision } = useDocumentCopy();
  const { isUndecided, acceptQuote, rejectQuote } = useQuoteDecision(summary);
  const quoteInvoices = useStore(selectRows, "documents", "sourceQuoteId", document.id);
  const isRejectable = isUndecided || (status === "accepted" && !hasLiveInvoice(quoteInvoices));
  if (!isDuplicable(kind)) return null;
  return (
    <Section title={t("common.actions")}>
      <RowGroup>
        {status === "accepted" && (
          <ActionRow icon="share" title={t("documents.actions.share")} onPress={sharePdf} />
        )}
        {status === "rejected" && (
          <ListRow icon="check" title={t("documents.actions.accept")} onPress={acceptQuote} />
        )}
        {(isUndecided || status === "rejected") && (
          <ListRow
            icon="edit"
            title={t("corrections.revise")}
            subtitle={t("corrections.reviseHint")}
            onPress={() => openRevision(document)}
          />
        )}
        <ListRow
          icon="copy"
          title={t("common.duplicate")}
          onPress={() => openDuplicate(document)}
        />
        {isRejectable && (
          <ListRow
            icon="x"
            tone="red"
            title={t("documents.actions.reject")}
            onPress={rejectQuote}
          />
        )}
      </RowGroup>
    </Section>
  );
}
