import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "../../lib/design/tokens.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import Touchable from "./Touchable.jsx";

/** A grey container that spaces its children. With `onPress`, the whole card is a button. */
export default function Card({ onPress, label, style, children }) {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.card, borderColor: colors.border },
    style,
  ];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable label={label} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.sm, borderWidth: 1, borderRadius: RADII.card },
});
