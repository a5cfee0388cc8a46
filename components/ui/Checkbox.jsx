import { StyleSheet } from "react-native";

import { TOUCH_TARGET } from "../../lib/design/tokens.js";
import Icon from "./Icon.jsx";
import Touchable from "./Touchable.jsx";

/** A checkbox without visible text. `label` names what it marks as done. */
export default function Checkbox({ label, value, onChange }) {
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <Icon name={value ? "check-circle" : "circle"} size={22} color={value ? "accent" : "muted"} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
});
