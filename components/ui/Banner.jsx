import { StyleSheet, View } from "react-native";

import { RADII, SPACING } from "../../lib/design/tokens.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import Icon from "./Icon.jsx";
import Row from "./Row.jsx";
import Text from "./Text.jsx";

/** A persistent notice. `children` are its actions. */
export default function Banner({ message, tone = "amber", icon = "info", children }) {
  const { tones } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: tones[tone].fill }]}>
      <Row>
        <Icon name={icon} tone={tone} />
        <Text variant="label" role="alert" style={[styles.message, { color: tones[tone].text }]}>
          {message}
        </Text>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: SPACING.xs, padding: SPACING.sm, borderRadius: RADII.card },
  message: { flex: 1 },
});
