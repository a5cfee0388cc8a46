import { ScrollView, StyleSheet, View } from "react-native";

import { SPACING } from "../../lib/design/tokens.js";

/** Lays pills out on wrapping lines, or on one line that scrolls when `isScrollable`. */
export default function PillRow({ isScrollable, ...props }) {
  if (!isScrollable) return <View style={[styles.row, styles.wrapping]} {...props} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.row}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", columnGap: SPACING.xs },
  wrapping: { flexWrap: "wrap" },
  scrollView: { flexGrow: 0 },
});
