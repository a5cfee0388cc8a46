import { StyleSheet, View } from "react-native";

import { getMinuteOfDay, MINUTE_MS } from "../../functions/domain/wallClock.js";
import { useNowMs } from "../../hooks/useNow.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import { getMinuteOffset } from "./HourSlots.jsx";

export default function NowLine({ timeZone }) {
  const { colors } = useTheme();
  const top = getMinuteOffset(getMinuteOfDay(useNowMs(MINUTE_MS), timeZone));
  return (
    <View style={[styles.line, { top, backgroundColor: colors.text }]}>
      <View style={[styles.dot, { backgroundColor: colors.text }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    position: "absolute",
    left: 0,
    right: 0,
    height: 2,
    marginTop: -1,
    pointerEvents: "none",
  },
  dot: { width: 8, height: 8, marginTop: -3, marginLeft: -4, borderRadius: 4 },
});
