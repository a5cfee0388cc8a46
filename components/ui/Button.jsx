import { StyleSheet } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { useAction } from "../../hooks/useAction.js";
import { RADII, SPACING, TOUCH_TARGET } from "../../lib/design/tokens.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import Icon from "./Icon.jsx";
import Text from "./Text.jsx";
import Touchable from "./Touchable.jsx";

const VARIANTS = {
  primary: { fill: "accent", border: "accent", text: "onAccent" },
  secondary: { fill: "card", border: "border", text: "text" },
  outline: { border: "inputBorder", text: "accent" },
  danger: { fill: "danger", border: "danger", text: "onAccent" },
  link: { text: "accent" },
};

/**
 * While an async `onPress` runs, shows a spinner and ignores taps; its failure is shown. Unlike
 * Paper's Button, the label wraps, which French text needs at large font sizes.
 */
export default function Button({
  label,
  accessibilityLabel,
  icon,
  variant = "primary",
  onPress,
  isBusy,
  isDisabled,
  style,
}) {
  const { colors } = useTheme();
  const { run, isRunning } = useAction(onPress);
  const { fill, border, text } = VARIANTS[variant];
  const hasSpinner = Boolean(isBusy) || isRunning;
  const colorStyle = {
    backgroundColor: colors[fill],
    borderColor: colors[border] ?? "transparent",
  };
  return (
    <Touchable
      label={accessibilityLabel ?? label}
      onPress={() => void run()}
      disabled={isDisabled || isBusy}
      aria-busy={hasSpinner}
      style={[styles.button, colorStyle, isDisabled && styles.disabled, style]}
    >
      {hasSpinner && <ActivityIndicator size={16} color={colors[text]} aria-hidden />}
      {!hasSpinner && icon && <Icon name={icon} size={16} color={text} />}
      <Text variant="strong" color={text} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1, textAlign: "center" },
  disabled: { opacity: 0.45 },
});
