import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { getMonth } from "../../functions/domain/dates.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { SPACING } from "../../lib/design/tokens.js";
import { selectPendingQuoteTotals } from "../../lib/documents/selectors.js";
import { selectMonthFigures } from "../../lib/finance/selectors.js";
import AppointmentsFigure from "../agenda/AppointmentsFigure.jsx";
import Columns from "../ui/Columns.jsx";
import FigureCard from "../ui/FigureCard.jsx";

export default function CockpitFigures({ today }) {
  const { t, formatAmount, formatMonth } = useI18n();
  const navigation = useNavigation();
  const month = getMonth(today);
  const { revenueCents, turnoverCents, rate, contributionCents } = useStore(
    selectMonthFigures,
    month,
  );
  const pendingQuotes = useStore(selectPendingQuoteTotals, today);
  return (
    <View style={styles.grid}>
      <Columns>
        <FigureCard
          icon="trending-up"
          label={t("cockpit.revenue")}
          value={formatAmount(revenueCents)}
          caption={
            revenueCents === turnoverCents
              ? formatMonth(month)
              : t("cockpit.turnover", { turnoverCents })
          }
          onPress={() => navigation.navigate("Ledger", { period: month })}
        />
        <FigureCard
          icon="percent"
          label={t("cockpit.contributions")}
          value={formatAmount(contributionCents)}
          caption={t("cockpit.estimate", { rate })}
          onPress={() => navigation.navigate("Declarations")}
        />
      </Columns>
      <Columns>
        <FigureCard
          icon="file-text"
          label={t("cockpit.pendingQuotes")}
          value={formatAmount(pendingQuotes.totalCents)}
          caption={t("cockpit.quoteCount", { count: pendingQuotes.count })}
          onPress={() => navigation.navigate("Documents", { type: "quote", status: "sent" })}
        />
        <AppointmentsFigure />
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: SPACING.xs },
});
