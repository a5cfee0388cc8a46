import { StackActions, useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { countDaysBetween } from "../../functions/domain/dates.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { SPACING } from "../../lib/design/tokens.js";
import { selectDocumentSummary } from "../../lib/documents/summaries.js";
import Row from "../ui/Row.jsx";
import Text from "../ui/Text.jsx";
import Touchable from "../ui/Touchable.jsx";
import StatusBadges from "./StatusBadges.jsx";

function describePaymentState(t, { document, status, paidCents, balanceCents }, today) {
  return [
    status === "overdue" &&
      t("documents.daysLate", { count: countDaysBetween(document.dueDate, today) }),
    paidCents > 0 && balanceCents > 0 && t("documents.partlyPaid", { paidCents, balanceCents }),
    balanceCents < 0 && t("documents.overpaidBy", { overpaidCents: -balanceCents }),
  ]
    .filter(Boolean)
    .join(" · ");
}

/** A row of any document list. It opens its document. */
export default function DocumentRow({ documentId, today, isClientHidden }) {
  const { t, formatAmount, formatDate } = useI18n();
  const navigation = useNavigation();
  const summary = useStore(selectDocumentSummary, documentId, today);
  if (!summary) return null;

  const { document, clientName, kind, status } = summary;
  const paymentState = describePaymentState(t, summary, today);
  const reference = document.number
    ? `${document.number} · ${formatDate(document.issueDate)}`
    : document.lines[0]?.description || t(`documents.kinds.${kind}`);

  return (
    <Touchable
      onPress={() => navigation.dispatch(StackActions.push("Document", { documentId }))}
      style={styles.row}
    >
      <Row>
        <Text variant="strong" numberOfLines={1} style={styles.text}>
          {isClientHidden ? t(`documents.kinds.${kind}`) : clientName || t("documents.noClient")}
        </Text>
        <Text variant="amount">{formatAmount(summary.totalCents)}</Text>
      </Row>
      <Row>
        <Text variant="metadata" color="muted" numberOfLines={2} style={styles.text}>
          {reference}
        </Text>
        <StatusBadges summary={summary} isKindHidden={isClientHidden} />
      </Row>
      {paymentState !== "" && (
        <Text variant="metadata" color={status === "overdue" ? "danger" : "muted"}>
          {paymentState}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.sm, paddingVertical: 10 },
  text: { flex: 1 },
});
