import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { useStartTimer } from "../../hooks/useStartTimer.js";
import { useStore } from "../../hooks/useStore.js";
import { SPACING } from "../../lib/design/tokens.js";
import { selectMissionFigures } from "../../lib/missions/figures.js";
import { formatMinutes } from "../../lib/timeEntries/duration.js";
import Button from "../ui/Button.jsx";
import Card from "../ui/Card.jsx";
import Columns from "../ui/Columns.jsx";
import FigureCard from "../ui/FigureCard.jsx";
import ValueRow from "../ui/ValueRow.jsx";
import InvoiceTimeSheet from "./InvoiceTimeSheet.jsx";

export default function MissionFigures({ mission }) {
  const { t, formatAmount } = useI18n();
  const startWork = useStartTimer();
  const figures = useStore(selectMissionFigures, mission);
  const { quotedCents, dayRateCents, unbilledMinutes } = figures;
  const [isInvoicing, setIsInvoicing] = useState(false);
  const rateBasis = figures.isRateFromQuote ? "quoted" : "invoiced";

  return (
    <View style={styles.figures}>
      <Columns>
        <FigureCard
          icon="clock"
          label={t("missions.timeSpent")}
          value={formatMinutes(figures.minutes)}
          caption={
            unbilledMinutes > 0 &&
            quotedCents === null &&
            t("missions.unbilled", { duration: formatMinutes(unbilledMinutes) })
          }
        />
        <FigureCard
          icon="trending-up"
          label={t("missions.dayRate")}
          value={dayRateCents === null ? "–" : formatAmount(dayRateCents)}
          caption={t(`missions.dayRateBases.${dayRateCents === null ? "none" : rateBasis}`)}
        />
      </Columns>
      <Card style={styles.figures}>
        {quotedCents !== null && (
          <ValueRow label={t("missions.quoted")} value={formatAmount(quotedCents)} />
        )}
        <ValueRow label={t("missions.invoiced")} value={formatAmount(figures.invoicedCents)} />
        <ValueRow label={t("missions.collected")} value={formatAmount(figures.collectedCents)} />
      </Card>
      <Columns minWidth={150}>
        <Button
          variant="outline"
          icon="play"
          label={t("pomodoro.title")}
          accessibilityLabel={t("pomodoro.startOn", { title: mission.title })}
          onPress={() => startWork({ missionId: mission.id })}
        />
        {unbilledMinutes > 0 && (
          <Button
            variant="outline"
            icon="file-text"
            label={t("missions.invoiceTime.title")}
            onPress={() => setIsInvoicing(true)}
          />
        )}
      </Columns>
      {isInvoicing && <InvoiceTimeSheet mission={mission} onClose={() => setIsInvoicing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: SPACING.xs },
});
