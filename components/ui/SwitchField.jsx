import { StyleSheet, View } from "react-native";
import { Switch } from "react-native-paper";

import { SPACING, TOUCH_TARGET } from "../../lib/design/tokens.js";
import IconTile from "./IconTile.jsx";
import Text from "./Text.jsx";
import Touchable from "./Touchable.jsx";

/** A labelled switch. The whole row toggles it. */
export default function SwitchField({ icon, label, hint, value, onChange, isDisabled }) {
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {icon && <IconTile name={icon} />}
      <View style={styles.text}>
        <Text variant="strong">{label}</Text>
        {Boolean(hint) && (
          <Text variant="metadata" color="muted">
            {hint}
          </Text>
        )}
      </View>
      <View aria-hidden style={styles.control}>
        <Switch value={value} disabled={isDisabled} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  text: { flex: 1 },
  control: { pointerEvents: "none" },
});
