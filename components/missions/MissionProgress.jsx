import { StyleSheet, View } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectMissionProgress } from "../../lib/missions/plan.js";
import ProgressBar from "../ui/ProgressBar.jsx";
import Row from "../ui/Row.jsx";
import Text from "../ui/Text.jsx";

export default function MissionProgress({ mission, today }) {
  const { t } = useI18n();
  const { stepCount, doneCount, overdueCount } = useStore(selectMissionProgress, mission.id, today);
  if (stepCount === 0) return null;
  return (
    <View>
      <Row>
        <View style={styles.bar}>
          <ProgressBar label={t("missions.progress")} fraction={doneCount / stepCount} />
        </View>
        <Text variant="metadata" color="muted">{`${doneCount}/${stepCount}`}</Text>
      </Row>
      {overdueCount > 0 && mission.status !== "done" && (
        <Text variant="metadata" color="danger">
          {t("missions.overdueDeliverables", { count: overdueCount })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1 },
});
