import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { SPACING } from "../../lib/design/tokens.js";
import Card from "../ui/Card.jsx";
import Columns from "../ui/Columns.jsx";
import Icon from "../ui/Icon.jsx";
import Section from "../ui/Section.jsx";
import Text from "../ui/Text.jsx";

const ICONS_BY_ROUTE = {
  Missions: "briefcase",
  Finance: "bar-chart-2",
  Pomodoro: "clock",
  Sops: "book-open",
  Templates: "layout",
};

export default function ToolTiles() {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <Section title={t("cockpit.tools")}>
      <Columns minWidth={90}>
        {Object.entries(ICONS_BY_ROUTE).map(([routeName, icon]) => (
          <Card
            key={routeName}
            label={t(`cockpit.tiles.${routeName}`)}
            onPress={() => navigation.navigate(routeName)}
            style={styles.tile}
          >
            <Icon name={icon} size={22} color="accent" />
            <Text variant="label">{t(`cockpit.tiles.${routeName}`)}</Text>
          </Card>
        ))}
      </Columns>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xxs,
    paddingVertical: SPACING.md,
  },
});
