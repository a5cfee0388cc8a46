import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { SPACING } from "../../lib/design/tokens.js";
import { selectUnpaidTotals } from "../../lib/documents/selectors.js";
import { getPeriod, shiftPeriod } from "../../lib/finance/periods.js";
import { selectPeriodFigures } from "../../lib/finance/selectors.js";
import Columns from "../ui/Columns.jsx";
import FigureCard from "../ui/FigureCard.jsx";

export default function YearFigures({ year, today }) {
  const { t, formatAmount } = useI18n();
  const navigation = useNavigation();
  const isCurrentYear = year === getPeriod(today, "year");
  const previousYear = shiftPeriod(year, -1);
  const { revenueCents, turnoverCents, contributionCents } = useStore(selectPeriodFigures, year);
  const previousFigures = useStore(selectPeriodFigures, previousYear);
  const unpaid = useStore(selectUnpaidTotals, today);

  function openInvoices(status) {
    navigation.popTo("Tabs", { screen: "Documents", params: { type: "invoice", status } });
  }

  return (
    <View style={styles.grid}>
      <Columns>
        <FigureCard
          icon="trending-up"
          label={t("finance.revenue", { year })}
          value={formatAmount(revenueCents)}
          caption={
            revenueCents === turnoverCents
              ? t("finance.previousRevenue", { ...previousFigures, year: previousYear })
              : t("finance.exclTax", { amountCents: turnoverCents })
          }
          onPress={() => navigation.navigate("Ledger", { period: year })}
        />
        <FigureCard
          icon="percent"
          label={t("finance.contributions")}
          value={formatAmount(contributionCents)}
          caption={t("finance.estimate")}
          onPress={() => navigation.navigate("Declarations", isCurrentYear ? {} : { year })}
        />
      </Columns>
      <Columns>
        <FigureCard
          icon="clock"
          label={t("finance.unpaid")}
          value={formatAmount(unpaid.totalCents)}
          caption={t("finance.invoiceCount", { count: unpaid.count })}
          onPress={() => openInvoices("unpaid")}
        />
        <FigureCard
          icon="alert-circle"
          label={t("finance.overdue")}
          value={formatAmount(unpaid.overdueCents)}
          caption={t("finance.invoiceCount", { count: unpaid.overdueCount })}
          captionColor={unpaid.overdueCount > 0 ? "danger" : "muted"}
          onPress={() => openInvoices("overdue")}
        />
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.xs },
});
