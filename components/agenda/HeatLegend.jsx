import { StyleSheet, View } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { HEAT_LEVELS } from "../../lib/agenda/heatmap.js";
import { SPACING } from "../../lib/design/tokens.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import Row from "../ui/Row.jsx";
import Text from "../ui/Text.jsx";
import HeatFill from "./HeatFill.jsx";

export default function HeatLegend() {
  const { t } = useI18n();
  const { colors } = useTheme();

  return (
    <Row isWrapping style={styles.legend}>
      {HEAT_LEVELS.map((level) => (
        <Row key={level} style={styles.entry}>
          <View style={[styles.swatch, { borderColor: colors.inputBorder }]}>
            <HeatFill level={level} />
          </View>
          <Text variant="metadata" color="muted">
            {t(`agenda.heatLevels.${level}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: "center" },
  entry: { gap: SPACING.xxs },
  swatch: { width: 14, height: 14, overflow: "hidden", borderWidth: 1, borderRadius: 4 },
});
