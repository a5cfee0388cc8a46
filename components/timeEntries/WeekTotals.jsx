import { StyleSheet, View } from "react-native";

import { sumField } from "../../functions/domain/money.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { SPACING } from "../../lib/design/tokens.js";
import { formatMinutes } from "../../lib/timeEntries/duration.js";
import { selectWeekTotals } from "../../lib/timeEntries/selectors.js";
import Card from "../ui/Card.jsx";
import IconButton from "../ui/IconButton.jsx";
import ProgressBar from "../ui/ProgressBar.jsx";
import Row from "../ui/Row.jsx";
import Text from "../ui/Text.jsx";
import ValueRow from "../ui/ValueRow.jsx";

/** The time per project in `week`. `onShift` receives -1 or 1 for the previous or next week. */
export default function WeekTotals({ week, onShift }) {
  const { t, formatDate } = useI18n();
  const totals = useStore(selectWeekTotals, week.startDate);
  const totalMinutes = sumField(totals, "minutes");
  return (
    <Card style={styles.card}>
      <Row>
        <IconButton
          icon="chevron-left"
          label={t("tasks.time.previousWeek")}
          onPress={() => onShift(-1)}
        />
        <View style={styles.titles}>
          <Text variant="section" role="heading">
            {t("tasks.time.week", { number: week.number })}
          </Text>
          <Text variant="metadata" color="muted">
            {`${formatDate(week.startDate, "d MMM")} – ${formatDate(week.endDate)}`}
          </Text>
        </View>
        <IconButton
          icon="chevron-right"
          label={t("tasks.time.nextWeek")}
          onPress={() => onShift(1)}
        />
      </Row>
      {totals.map(({ project: { id, name, clientName }, minutes }) => {
        const label = [name || t("tasks.project.none"), clientName].filter(Boolean).join(" · ");
        return (
          <View key={id} style={styles.project}>
            <ValueRow label={label} value={formatMinutes(minutes)} />
            <ProgressBar label={label} fraction={minutes / totalMinutes} />
          </View>
        );
      })}
      <ValueRow isEmphasized label={t("tasks.time.total")} value={formatMinutes(totalMinutes)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  titles: { flex: 1, alignItems: "center" },
  project: { gap: SPACING.xxs },
});
