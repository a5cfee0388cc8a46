import { StyleSheet, View } from "react-native";

import { SPACING } from "../../lib/design/tokens.js";
import Icon from "./Icon.jsx";
import Text from "./Text.jsx";

/** An empty, "no match" or error state. `children` are its actions. */
export default function EmptyState({ icon, title, message, children }) {
  return (
    <View style={styles.container}>
      <Icon name={icon} size={32} color="muted" />
      <Text variant="section" role="heading" style={styles.text}>
        {title}
      </Text>
      <Text color="muted" style={styles.text}>
        {message}
      </Text>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xl,
  },
  text: { maxWidth: 360, textAlign: "center" },
  actions: { width: "100%", maxWidth: 300, gap: SPACING.xs, marginTop: SPACING.xs },
});
