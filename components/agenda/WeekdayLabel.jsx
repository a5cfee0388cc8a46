import { StyleSheet } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import Text from "../ui/Text.jsx";
import { MAX_GRID_FONT_SCALE } from "./appearance.js";

export default function WeekdayLabel({ date, style }) {
  const { formatDate } = useI18n();
  return (
    <Text
      aria-hidden
      variant="metadata"
      color="muted"
      maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      style={[styles.label, style]}
    >
      {formatDate(date, "EEE")}
    </Text>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: 2, textAlign: "center" },
});
