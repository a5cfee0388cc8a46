import { useNavigation } from "@react-navigation/native";

import { isIssued } from "../../functions/domain/documentKind.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { useToday } from "../../hooks/useToday.js";
import { MAX_FORM_WIDTH } from "../../lib/design/tokens.js";
import { isPayable, selectDocumentSummary } from "../../lib/documents/summaries.js";
import FacturXSection from "../facturx/FacturXSection.jsx";
import QuoteMissionSection from "../missions/QuoteMissionSection.jsx";
import InvoicePayments from "../payments/InvoicePayments.jsx";
import OverpaymentNotice from "../payments/OverpaymentNotice.jsx";
import TransferNotice from "../payments/TransferNotice.jsx";
import IconButton from "../ui/IconButton.jsx";
import ScrollBody from "../ui/ScrollBody.jsx";
import Section from "../ui/Section.jsx";
import StackHeader from "../ui/StackHeader.jsx";
import Text from "../ui/Text.jsx";
import DocumentLines from "./DocumentLines.jsx";
import InvoiceCorrections from "./InvoiceCorrections.jsx";
import MainActions from "./MainActions.jsx";
import OtherActions from "./OtherActions.jsx";
import PendingIssueNotice from "./PendingIssueNotice.jsx";
import RelatedDocuments from "./RelatedDocuments.jsx";
import SendActions from "./SendActions.jsx";
import SignatureCard from "./SignatureCard.jsx";
import SummaryCard from "./SummaryCard.jsx";
import TotalsCard from "./TotalsCard.jsx";

/** The read-only view of an issued document, or of a draft that is waiting for its number. */
export default function DocumentDetails({ documentId, isIssuing, onIssue, onRecordPayment }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const today = useToday();
  const summary = useStore(selectDocumentSummary, documentId, today);
  const creditedSummary = useStore(
    selectDocumentSummary,
    summary?.document.creditedInvoiceId,
    today,
  );
  if (!summary) return null;

  const { document, kind } = summary;
  const footer = isIssued(document) ? (
    <MainActions
      summary={summary}
      isIssuing={isIssuing}
      onIssue={onIssue}
      onRecordPayment={onRecordPayment}
    />
  ) : (
    <PendingIssueNotice isIssuing={isIssuing} />
  );

  return (
    <>
      <StackHeader
        title={document.number ?? t(`documents.kinds.${kind}`)}
        action={
          <IconButton
            icon="eye"
            label={t("documents.actions.preview")}
            onPress={() => navigation.navigate("DocumentPreview", { documentId })}
          />
        }
      />
      <ScrollBody footer={footer} maxWidth={MAX_FORM_WIDTH}>
        <SummaryCard summary={summary} />
        <TransferNotice invoiceId={document.creditedInvoiceId ?? documentId} />
        <OverpaymentNotice summary={creditedSummary ?? summary} />
        <SignatureCard quoteId={documentId} />
        {isIssued(document) && <SendActions summary={summary} />}
        <Section title={t("documents.lines")}>
          <DocumentLines lines={document.lines} />
          <TotalsCard
            totals={document}
            deductions={document.deductions}
            vatTreatment={document.vatTreatment}
          />
          {document.notes !== "" && <Text color="muted">{document.notes}</Text>}
        </Section>
        <InvoicePayments invoiceId={documentId} />
        <RelatedDocuments document={document} today={today} />
        {summary.status === "accepted" && <QuoteMissionSection quote={document} />}
        <FacturXSection document={document} />
        {isPayable(document) && <InvoiceCorrections summary={summary} onIssue={onIssue} />}
        {isIssued(document) && <OtherActions summary={summary} />}
      </ScrollBody>
    </>
  );
}
