import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { SPACING } from "../../lib/design/tokens.js";
import { getPreviousYearColor } from "../../lib/finance/chart.js";
import { formatPeriodTitle } from "../../lib/finance/periodLabels.js";
import { shiftPeriod } from "../../lib/finance/periods.js";
import { selectRevenueByMonth } from "../../lib/finance/selectors.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import Card from "../ui/Card.jsx";
import Disclosure from "../ui/Disclosure.jsx";
import ListRow from "../ui/ListRow.jsx";
import Row from "../ui/Row.jsx";
import RowGroup from "../ui/RowGroup.jsx";
import Section from "../ui/Section.jsx";
import Text from "../ui/Text.jsx";
import RevenueChart from "./RevenueChart.jsx";

function LegendItem({ label, color }) {
  return (
    <Row style={styles.legendItem}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <Text variant="metadata" color="muted">
        {label}
      </Text>
    </Row>
  );
}

export default function MonthlyRevenue({ year }) {
  const { t, language, formatAmount } = useI18n();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const months = useStore(selectRevenueByMonth, year);
  const previousYear = shiftPeriod(year, -1);
  const openMonth = (period) => navigation.navigate("Ledger", { period });

  if (months.every((month) => month.revenueCents === 0 && month.previousRevenueCents === 0)) {
    return (
      <Section title={t("finance.byMonth")}>
        <RowGroup>
          <ListRow
            icon="bar-chart-2"
            title={t("finance.emptyTitle")}
            subtitle={t("finance.emptyMessage")}
          />
        </RowGroup>
      </Section>
    );
  }

  return (
    <Section
      title={t("finance.byMonth")}
      action={
        <Row aria-hidden>
          <LegendItem label={previousYear} color={getPreviousYearColor(colors)} />
          <LegendItem label={year} color={colors.accent} />
        </Row>
      }
    >
      <Card>
        <RevenueChart months={months} onSelectMonth={openMonth} />
        <Disclosure label={t("finance.monthDetails")}>
          <View style={styles.details}>
            {months.map(({ month, revenueCents, previousRevenueCents }) => (
              <ListRow
                key={month}
                title={formatPeriodTitle(month, language)}
                subtitle={t("finance.previousRevenue", {
                  revenueCents: previousRevenueCents,
                  year: previousYear,
                })}
                trailing={<Text variant="amount">{formatAmount(revenueCents)}</Text>}
                onPress={() => openMonth(month)}
              />
            ))}
          </View>
        </Disclosure>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  legendItem: { gap: SPACING.xxs },
  swatch: { width: 10, height: 10, borderRadius: 2 },
  details: { marginHorizontal: -SPACING.sm },
});
