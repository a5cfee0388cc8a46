import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { useRemainingMs } from "../../hooks/useRemainingMs.js";
import { SPACING } from "../../lib/design/tokens.js";
import { formatCountdown } from "../../lib/pomodoro/timer.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import Text from "../ui/Text.jsx";

const SIZE = 248;
const STROKE_WIDTH = 12;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: RADIUS,
  fill: "none",
  strokeWidth: STROKE_WIDTH,
};

/** The countdown of a timer summary, inside a ring that empties. */
export default function TimerDial({ summary, heading, caption }) {
  const { colors } = useTheme();
  const remainingMs = useRemainingMs(summary);
  return (
    <View accessible role="timer" style={styles.dial}>
      <View aria-hidden style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE_PROPS} stroke={colors.border} />
          <Circle
            {...CIRCLE_PROPS}
            stroke={summary.phase === "work" ? colors.accent : colors.success}
            strokeDasharray={CIRCUMFERENCE}
            strokeDashoffset={CIRCUMFERENCE * (1 - remainingMs / summary.durationMs)}
          />
        </Svg>
      </View>
      <Text variant="overline" color="muted" maxFontSizeMultiplier={1.3} style={styles.text}>
        {heading}
      </Text>
      <Text variant="figure" maxFontSizeMultiplier={1} style={styles.countdown}>
        {formatCountdown(remainingMs)}
      </Text>
      <Text variant="label" color="muted" maxFontSizeMultiplier={1.3} style={styles.text}>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    width: SIZE,
    height: SIZE,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    marginVertical: SPACING.md,
  },
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
  text: { maxWidth: SIZE * 0.7, textAlign: "center" },
  countdown: { fontSize: 52, lineHeight: 64 },
});
