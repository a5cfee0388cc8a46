import { StyleSheet } from "react-native";

import { RADII, TOUCH_TARGET } from "../../lib/design/tokens.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import Icon from "./Icon.jsx";
import Touchable from "./Touchable.jsx";

const VARIANTS = {
  primary: { fill: "accent", icon: "onAccent" },
  secondary: { fill: "card", icon: "text" },
  plain: { icon: "muted" },
};

export default function IconButton({ icon, label, variant = "secondary", onPress, isDisabled }) {
  const { colors } = useTheme();
  const fillStyle = { backgroundColor: colors[VARIANTS[variant].fill] };
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, fillStyle, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={20} color={VARIANTS[variant].icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
  },
  disabled: { opacity: 0.35 },
});
