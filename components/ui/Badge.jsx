import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "../../lib/design/tokens.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import Icon from "./Icon.jsx";
import Text from "./Text.jsx";

/** A status pill in a `tone`, or a neutral fact chip without one. */
export default function Badge({ label, icon, tone }) {
  const { colors, tones } = useTheme();
  const { text, fill } = tones[tone] ?? { text: colors.text, fill: colors.card };
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={12} tone={tone} />}
      <Text variant="metadata" style={[styles.label, { color: text }]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xxs,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
