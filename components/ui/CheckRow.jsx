import { StyleSheet, View } from "react-native";

import { SPACING, TOUCH_TARGET } from "../../lib/design/tokens.js";
import Checkbox from "./Checkbox.jsx";
import Text from "./Text.jsx";
import Touchable from "./Touchable.jsx";

/** A row with a checkbox. `onPress` opens it; `warning` precedes the `details`, in red. */
export default function CheckRow({
  title,
  warning,
  details = [],
  isDone,
  trailing,
  onChange,
  onPress,
}) {
  const detailsText = details.filter(Boolean).join(" · ");
  return (
    <View style={styles.row}>
      <Checkbox label={title} value={isDone} onChange={onChange} />
      <Touchable onPress={onPress} style={styles.content}>
        <Text
          variant="strong"
          color={isDone ? "muted" : "text"}
          numberOfLines={3}
          style={isDone && styles.done}
        >
          {title}
        </Text>
        {Boolean(warning) && (
          <Text variant="metadata" color="danger">
            {warning}
          </Text>
        )}
        {detailsText !== "" && (
          <Text variant="metadata" color="muted" numberOfLines={2}>
            {detailsText}
          </Text>
        )}
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingHorizontal: 2 },
  content: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  done: { textDecorationLine: "line-through" },
});
