import { StyleSheet, View } from "react-native";

import { RADII, SPACING, TOUCH_TARGET } from "../../lib/design/tokens.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import Text from "./Text.jsx";
import Touchable from "./Touchable.jsx";

/** Switches between the `{ value, label }` views of one screen. */
export default function Segments({ options, value, onChange }) {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.raisedSurface, borderColor: colors.inputBorder };
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.card }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && selectedStyle]}
          >
            <Text variant="strong" color={isSelected ? "text" : "muted"} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: RADII.control },
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    paddingHorizontal: SPACING.xxs,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: RADII.control,
  },
  label: { textAlign: "center" },
});
