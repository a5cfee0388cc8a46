import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { SPACING } from "../../lib/design/tokens.js";
import IconTile from "../ui/IconTile.jsx";
import Row from "../ui/Row.jsx";
import Text from "../ui/Text.jsx";
import Touchable from "../ui/Touchable.jsx";

const ICONS_BY_ROUTE = {
  Missions: "briefcase",
  Finance: "bar-chart-2",
  Pomodoro: "clock",
  Sops: "book-open",
  Templates: "layout",
};

/** One row of shortcuts, which wraps with large text. */
export default function ToolTiles() {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <Row isWrapping style={styles.row}>
      {Object.entries(ICONS_BY_ROUTE).map(([routeName, icon]) => (
        <Touchable
          key={routeName}
          label={t(`cockpit.tiles.${routeName}`)}
          onPress={() => navigation.navigate(routeName)}
          style={styles.tile}
        >
          <IconTile name={icon} />
          <Text variant="metadata" style={styles.label}>
            {t(`cockpit.tiles.${routeName}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 2 },
  tile: { flexGrow: 1, minWidth: "17%", alignItems: "center", gap: SPACING.xxs },
  label: { fontSize: 11 },
});
