import { StyleSheet, View } from "react-native";

import { RADII, TOUCH_TARGET } from "../../lib/design/tokens.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";

/** The bordered box shared by text fields and pickers. */
export default function InputFrame({ hasError, isFocused, children }) {
  const { colors } = useTheme();
  const restingColor = isFocused ? colors.accent : colors.inputBorder;
  const borderColor = hasError ? colors.danger : restingColor;
  return (
    <View style={[styles.frame, { backgroundColor: colors.surface, borderColor }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderRadius: RADII.control,
  },
});
