import { StyleSheet } from "react-native";

import { useBottomInset } from "../../hooks/useBottomInset.js";
import { useContentStyle } from "../../hooks/useContentStyle.js";
import { RADII, SPACING } from "../../lib/design/tokens.js";
import Button from "./Button.jsx";

const HEIGHT = 52;

/** The bottom padding that lets scrolled content clear the button. */
export const FLOATING_BUTTON_CLEARANCE = HEIGHT + 2 * SPACING.md;

/** A screen's main creation action, at the bottom right. It is the last child of `Screen`. */
export default function FloatingButton({ label, icon = "plus", onPress }) {
  const position = {
    right: useContentStyle().paddingHorizontal,
    bottom: SPACING.md + useBottomInset(),
  };
  return <Button label={label} icon={icon} onPress={onPress} style={[styles.button, position]} />;
}

const styles = StyleSheet.create({
  button: {
    position: "absolute",
    minHeight: HEIGHT,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
  },
});
