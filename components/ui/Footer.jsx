import { StyleSheet, View } from "react-native";

import { useBottomInset } from "../../hooks/useBottomInset.js";
import { useContentStyle } from "../../hooks/useContentStyle.js";
import { SPACING } from "../../lib/design/tokens.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";

/** The bar that holds a screen's main buttons. */
export default function Footer({ maxWidth, ...props }) {
  const { colors } = useTheme();
  const themedStyle = {
    backgroundColor: colors.page,
    borderColor: colors.border,
    paddingBottom: SPACING.sm + useBottomInset(),
  };
  return <View style={[styles.footer, useContentStyle(maxWidth), themedStyle]} {...props} />;
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.xs, paddingTop: SPACING.sm, borderTopWidth: StyleSheet.hairlineWidth },
});
