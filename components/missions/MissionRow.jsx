import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { SPACING } from "../../lib/design/tokens.js";
import { isMissionOverdue, selectMissionLabels } from "../../lib/missions/selectors.js";
import Badge from "../ui/Badge.jsx";
import Row from "../ui/Row.jsx";
import Text from "../ui/Text.jsx";
import Touchable from "../ui/Touchable.jsx";
import MissionProgress from "./MissionProgress.jsx";

const STATUS_TONES = { planned: "amber", active: "blue", done: "green" };

/** Opens its mission. `hiddenLabel` is "clientName" or "quoteNumber", when the context shows it. */
export default function MissionRow({ mission, today, hiddenLabel }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const labels = useStore(selectMissionLabels, mission);
  const { id: missionId, title, deadline, status } = mission;
  const details = [
    ...Object.values({ ...labels, [hiddenLabel]: "" }),
    deadline && t("missions.dueOn", { deadline }),
  ].filter(Boolean);

  return (
    <Touchable onPress={() => navigation.push("Mission", { missionId })} style={styles.row}>
      <Row>
        <Text variant="strong" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {isMissionOverdue(mission, today) ? (
          <Badge tone="red" label={t("missions.overdue")} />
        ) : (
          <Badge tone={STATUS_TONES[status]} label={t(`missions.statuses.${status}`)} />
        )}
      </Row>
      {details.length > 0 && (
        <Text variant="metadata" color="muted">
          {details.join(" · ")}
        </Text>
      )}
      {status !== "done" && <MissionProgress mission={mission} today={today} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xxs, paddingHorizontal: SPACING.sm, paddingVertical: 10 },
  title: { flex: 1 },
});
