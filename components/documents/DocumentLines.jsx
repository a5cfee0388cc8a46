import { StyleSheet, View } from "react-native";

import { calculateLineCents } from "../../functions/domain/money.js";
import { useI18n } from "../../hooks/useI18n.js";
import { SPACING } from "../../lib/design/tokens.js";
import Row from "../ui/Row.jsx";
import RowGroup from "../ui/RowGroup.jsx";
import Text from "../ui/Text.jsx";

/** The read-only lines of a document. */
export default function DocumentLines({ lines }) {
  const { t, formatAmount, formatNumber } = useI18n();

  function describePricing({ qty, unit, unitPriceCents, discountPct, vatRate }) {
    return [
      `${formatNumber(qty)} × ${formatAmount(unitPriceCents)} / ${t(`documents.units.${unit}`)}`,
      discountPct > 0 && t("documents.discountOf", { discountPct }),
      vatRate > 0 && t("documents.vatAtRate", { vatRate }),
    ]
      .filter(Boolean)
      .join(" · ");
  }

  return (
    <RowGroup>
      {lines.map((line) => (
        <Row key={line.id} accessible style={styles.row}>
          <View style={styles.text}>
            <Text>{line.description}</Text>
            <Text variant="metadata" color="muted">
              {describePricing(line)}
            </Text>
          </View>
          <Text variant="amount">{formatAmount(calculateLineCents(line))}</Text>
        </Row>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "flex-start", padding: SPACING.sm },
  text: { flex: 1, gap: 2 },
});
