import { useDocumentCopy } from "../../hooks/useDocumentCopy.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useQuoteDecision } from "../../hooks/useQuoteDecision.js";
import { useStore } from "../../hooks/useStore.js";
import { shareDocumentPdf } from "../../lib/documents/pdf.js";
import { selectRows } from "../../lib/store/selectors.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import ListRow from "../ui/ListRow.jsx";
import RowGroup from "../ui/RowGroup.jsx";
import Section from "../ui/Section.jsx";

/** The actions of an issued document that are not in its footer. */
export default function OtherActions({ summary }) {
  const { document, status } = summary;
  const { t } = useI18n();
  const context = useAccount();
  const { openDuplicate } = useDocumentCopy();
  const { isUndecided, acceptQuote, rejectQuote } = useQuoteDecision(summary);
  const quoteInvoices = useStore(selectRows, "documents", "sourceQuoteId", document.id);
  const isRejectable = isUndecided || (status === "accepted" && quoteInvoices.length === 0);
  return (
    <Section title={t("common.actions")}>
      <RowGroup>
        {status === "accepted" && (
          <ListRow
            icon="share"
            title={t("documents.actions.share")}
            onPress={() => shareDocumentPdf(context, document.id)}
          />
        )}
        {status === "rejected" && (
          <ListRow icon="check" title={t("documents.actions.accept")} onPress={acceptQuote} />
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
