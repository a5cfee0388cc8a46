import { StyleSheet, View } from "react-native";

import { RADII } from "../../lib/design/tokens.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";

/** The grey background of row `index` in a group of `rowCount` rows split by hairlines. */
export default function GroupedRow({ index, rowCount, children }) {
  const { colors } = useTheme();
  const colorStyle = { backgroundColor: colors.card, borderColor: colors.inputBorder };
  return (
    <View
      style={[
        colorStyle,
        index === 0 ? styles.first : styles.following,
        index === rowCount - 1 && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  following: { borderTopWidth: StyleSheet.hairlineWidth },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
