import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectLiveContact } from "../../lib/contacts/selectors.js";
import { SPACING } from "../../lib/design/tokens.js";
import { saveMission } from "../../lib/missions/commands.js";
import { MISSION_STATUSES } from "../../lib/missions/schemas.js";
import { isMissionOverdue, selectMissionLabels } from "../../lib/missions/selectors.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import Avatar from "../ui/Avatar.jsx";
import ChoiceField from "../ui/ChoiceField.jsx";
import ListRow from "../ui/ListRow.jsx";
import RowGroup from "../ui/RowGroup.jsx";
import Text from "../ui/Text.jsx";
import MissionProgress from "./MissionProgress.jsx";

/** A mission's client, deadline, progress and status. */
export default function MissionSummary({ mission, today }) {
  const { t, buildOptions } = useI18n();
  const context = useAccount();
  const navigation = useNavigation();
  const { id, contactId, deadline } = mission;
  const { clientName, quoteNumber } = useStore(selectMissionLabels, mission);
  const liveContact = useStore(selectLiveContact, contactId);
  const isOverdue = isMissionOverdue(mission, today);

  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={clientName} />}
        title={clientName}
        subtitle={quoteNumber}
        onPress={liveContact && (() => navigation.push("Contact", { contactId }))}
      />
      <View style={styles.details}>
        <ChoiceField
          accessibilityLabel={t("missions.status")}
          options={buildOptions("missions.statuses", MISSION_STATUSES)}
          value={mission.status}
          onChange={(status) => saveMission(context, { id, status })}
        />
        {deadline && (
          <Text variant="label" color={isOverdue ? "danger" : "muted"}>
            {isOverdue
              ? t("tasks.overdueSince", { dueDate: deadline })
              : t("missions.dueOn", { deadline })}
          </Text>
        )}
        <MissionProgress mission={mission} today={today} />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.xxs, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
});
