import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { useSyncStatus } from "../../hooks/useSyncStatus.js";
import { SPACING, TOUCH_TARGET } from "../../lib/design/tokens.js";
import Badge from "../ui/Badge.jsx";
import Touchable from "../ui/Touchable.jsx";
import { SYNC_APPEARANCES } from "./appearance.js";

function listBadges({ pendingCount, failedCount, syncState }) {
  const countBadges = [
    { state: "pending", count: pendingCount },
    { state: "failed", count: failedCount },
  ].filter(({ count }) => count > 0);
  return countBadges.length > 0 ? countBadges : [{ state: syncState }];
}

export default function SyncBadge() {
  const { t } = useI18n();
  const navigation = useNavigation();
  const badges = listBadges(useSyncStatus());
  const labels = badges.map(({ state, count }) => t(`sync.${state}`, { count }));
  return (
    <Touchable
      label={t("sync.badgeLabel", { status: labels.join(", ") })}
      onPress={() => navigation.navigate("SyncStatus")}
      style={styles.target}
    >
      {badges.map(({ state }, index) => (
        <Badge key={state} label={labels[index]} {...SYNC_APPEARANCES[state]} />
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
  },
});
