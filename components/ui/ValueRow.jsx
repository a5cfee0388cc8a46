import { StyleSheet } from "react-native";

import Row from "./Row.jsx";
import Text from "./Text.jsx";

/** A label and its value on one line, read as one element. */
export default function ValueRow({ label, value, isEmphasized, color }) {
  return (
    <Row isSpread accessible aria-label={`${label}, ${value}`}>
      <Text
        variant={isEmphasized ? "section" : "body"}
        color={isEmphasized ? "text" : "muted"}
        style={styles.label}
      >
        {label}
      </Text>
      <Text variant={isEmphasized ? "figure" : "amount"} color={color} style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  value: { maxWidth: "70%", textAlign: "right" },
});
