import { useI18n } from "../../hooks/useI18n.js";
import { isMissionOverdue } from "../../lib/missions/selectors.js";
import Badge from "../ui/Badge.jsx";
import Row from "../ui/Row.jsx";

const STATUS_TONES = { planned: "amber", active: "blue", done: "green" };

export default function MissionBadges({ mission, today }) {
  const { t } = useI18n();
  return (
    <Row>
      {isMissionOverdue(mission, today) && <Badge tone="red" label={t("missions.overdue")} />}
      <Badge tone={STATUS_TONES[mission.status]} label={t(`missions.statuses.${mission.status}`)} />
    </Row>
  );
}
