import { StyleSheet, View } from "react-native";

import { SPACING } from "../../lib/design/tokens.js";

/** Lays children out horizontally, centred. `isSpread` pushes them to both edges. */
export default function Row({ isSpread, isWrapping, style, ...props }) {
  return (
    <View
      style={[styles.row, isSpread && styles.spread, isWrapping && styles.wrapping, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  spread: { justifyContent: "space-between" },
  wrapping: { flexWrap: "wrap" },
});
