import { StyleSheet, View } from "react-native";

import { RADII, SPACING, TOUCH_TARGET } from "../../lib/design/tokens.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import Text from "./Text.jsx";
import Touchable from "./Touchable.jsx";

/** A 32-high pill inside a full-size touch target. Without `isSelected` it is a plain button. */
export default function Pill({ label, isSelected, role = "radio", onPress }) {
  const { colors } = useTheme();
  const colorStyle = isSelected
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.inputBorder };
  return (
    <Touchable
      role={isSelected === undefined ? "button" : role}
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.pill, colorStyle]}>
        <Text variant="label" color={isSelected ? "onAccent" : "text"} numberOfLines={1}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: "100%",
    justifyContent: "center",
  },
  pill: {
    minHeight: 32,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
});
