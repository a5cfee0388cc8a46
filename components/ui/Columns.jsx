import { Children } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { SPACING } from "../../lib/design/tokens.js";

/** Gives children equal widths, and wraps them when a column would be narrower than `minWidth`. */
export default function Columns({ minWidth = 120, children }) {
  const { fontScale } = useWindowDimensions();
  const columnStyle = [styles.column, { flexBasis: minWidth * fontScale }];
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) => child && <View style={columnStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs },
  column: { flexGrow: 1, flexShrink: 1 },
});
