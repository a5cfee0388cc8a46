import { StyleSheet, View } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { SPACING } from "../../lib/design/tokens.js";
import { formatPeriodTitle } from "../../lib/finance/periodLabels.js";
import { isMonthClosed } from "../../lib/payments/selectors.js";
import Icon from "../ui/Icon.jsx";
import Row from "../ui/Row.jsx";
import Text from "../ui/Text.jsx";

/** Heads the entries of a month, or the months of a quarter, with their total. */
export default function SubtotalRow({ row: { type, period, totals }, today }) {
  const { t, language, formatAmount } = useI18n();
  const isQuarter = type === "quarter";
  const isLocked = !isQuarter && isMonthClosed(period, today);
  const color = isQuarter ? "accent" : "text";
  const title = formatPeriodTitle(period, language);
  const amount = formatAmount(totals.amountCents);
  const turnover =
    totals.vatCents !== 0 && t("finance.exclTax", { amountCents: totals.amountExclTaxCents });
  return (
    <Row
      accessible
      role="heading"
      aria-label={[title, isLocked && t("finance.closedMonth"), amount, turnover]
        .filter(Boolean)
        .join(", ")}
      style={isQuarter ? styles.quarter : styles.month}
    >
      <Row style={styles.title}>
        <Text variant={isQuarter ? "section" : "strong"} color={color} style={styles.name}>
          {title}
        </Text>
        {isLocked && <Icon name="lock" size={13} color="muted" />}
      </Row>
      <View style={styles.amounts}>
        <Text variant={isQuarter ? "section" : "amount"} color={color}>
          {amount}
        </Text>
        {turnover && (
          <Text variant="metadata" color="muted">
            {turnover}
          </Text>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  quarter: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.md },
  month: { paddingHorizontal: SPACING.sm, paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  title: { flex: 1 },
  name: { flexShrink: 1 },
  amounts: { alignItems: "flex-end" },
});
