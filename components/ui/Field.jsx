import { StyleSheet, View } from "react-native";

import { SPACING } from "../../lib/design/tokens.js";
import Text from "./Text.jsx";

/** Puts `label` above a control and `hint` below it. An `error` replaces the hint. */
export default function Field({ label, hint, error, children }) {
  return (
    <View style={styles.field}>
      {Boolean(label) && <Text variant="label">{label}</Text>}
      {children}
      {Boolean(error) && (
        <Text variant="metadata" color="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && (
        <Text variant="metadata" color="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xxs },
});
