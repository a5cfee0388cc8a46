import { StyleSheet, View } from "react-native";

import { RADII } from "../../lib/design/tokens.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";

/** `fraction` runs from 0 to 1; a larger value fills the bar. */
export default function ProgressBar({ label, fraction, color = "accent" }) {
  const { colors } = useTheme();
  const percentage = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: colors.inputBorder }]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, overflow: "hidden", borderRadius: RADII.pill },
  fill: { height: "100%", borderRadius: RADII.pill },
});
