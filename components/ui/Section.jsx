import { StyleSheet, View } from "react-native";

import { SPACING } from "../../lib/design/tokens.js";
import Row from "./Row.jsx";
import Text from "./Text.jsx";

export default function Section({ title, action, children }) {
  return (
    <View style={styles.section}>
      <Row isSpread>
        <Text variant="section" role="heading" style={styles.title}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs },
  title: { flexShrink: 1 },
});
