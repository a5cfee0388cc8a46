import { useDocumentSharing } from "../../hooks/useDocumentSharing.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useQuoteDecision } from "../../hooks/useQuoteDecision.js";
import Button from "../ui/Button.jsx";
import Columns from "../ui/Columns.jsx";
import AcceptedQuoteActions from "./AcceptedQuoteActions.jsx";

/** The footer of an issued document: the next step for its status. */
export default function MainActions({ summary, isIssuing, onIssue, onRecordPayment }) {
  const { t } = useI18n();
  const { sharePdf } = useDocumentSharing(summary.document.id);
  const { isUndecided, acceptQuote } = useQuoteDecision(summary);
  const { document, status, balanceCents } = summary;
  if (status === "accepted")
    return <AcceptedQuoteActions quote={document} isIssuing={isIssuing} onIssue={onIssue} />;
  if (isIssuing) return <Button isBusy label={t("issuing.inProgress")} />;
  const hasNextStep = isUndecided || balanceCents > 0;
  return (
    <Columns>
      <Button
        variant={hasNextStep ? "secondary" : "primary"}
        icon={hasNextStep ? undefined : "share"}
        label={t("documents.actions.share")}
        onPress={sharePdf}
      />
      {isUndecided && <Button label={t("documents.actions.accept")} onPress={acceptQuote} />}
      {balanceCents > 0 && <Button label={t("payments.record")} onPress={onRecordPayment} />}
    </Columns>
  );
}
