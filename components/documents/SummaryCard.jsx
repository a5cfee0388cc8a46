import { StyleSheet } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { isPayable } from "../../lib/documents/summaries.js";
import Card from "../ui/Card.jsx";
import Row from "../ui/Row.jsx";
import Text from "../ui/Text.jsx";
import ValueRow from "../ui/ValueRow.jsx";
import ClientLink from "./ClientLink.jsx";
import StatusBadges from "./StatusBadges.jsx";

const DATE_FIELDS = ["issueDate", "validUntil", "dueDate"];

export default function SummaryCard({ summary }) {
  const { t, formatAmount, formatDate } = useI18n();
  const { document, kind, clientName, status, paidCents, balanceCents } = summary;
  return (
    <Card style={styles.card}>
      <Row isSpread isWrapping>
        <Text variant="overline" color="muted">
          {t(`documents.kinds.${kind}`)}
        </Text>
        <StatusBadges summary={summary} isKindHidden />
      </Row>
      <ClientLink contactId={document.contactId} name={clientName} />
      {DATE_FIELDS.filter((field) => document[field]).map((field) => (
        <ValueRow
          key={field}
          label={t(`documents.fields.${field}`)}
          value={formatDate(document[field])}
        />
      ))}
      {paidCents !== 0 && (
        <ValueRow label={t("documents.amountPaid")} value={formatAmount(paidCents)} />
      )}
      {isPayable(document) && (
        <ValueRow
          isEmphasized
          label={t(balanceCents < 0 ? "documents.overpaid" : "documents.balance")}
          value={formatAmount(Math.abs(balanceCents))}
          color={status === "overdue" ? "danger" : "text"}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
});
