import { memo } from "react";
import { Pressable, StyleSheet, View } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import Text from "../ui/Text.jsx";
import { HOUR_GUTTER_WIDTH } from "./appearance.js";

const HOUR_HEIGHT = 56;
const TIMES = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, "0")}:00`);

/** Returns the distance from the top of the grid to `minute` of the day. */
export function getMinuteOffset(minute) {
  return (minute * HOUR_HEIGHT) / 60;
}

/**
 * The hour labels and one tappable slot per hour and day. It knows no date, so a change of period
 * does not render it again. Screen readers get the slots of the day view, not the week's 168.
 */
export default memo(function HourSlots({ dayCount, onSelectSlot }) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const restingStyle = [styles.slot, { borderColor: colors.border }];
  const pressedStyle = [restingStyle, { backgroundColor: colors.softAccent }];
  const getSlotStyle = ({ pressed }) => (pressed ? pressedStyle : restingStyle);

  return (
    <View aria-hidden={dayCount > 1}>
      {TIMES.map((time) => (
        <View key={time} style={styles.row}>
          <Text
            aria-hidden
            variant="metadata"
            color="muted"
            allowFontScaling={false}
            style={styles.time}
          >
            {time}
          </Text>
          {Array.from({ length: dayCount }, (_, dayIndex) => (
            <Pressable
              key={dayIndex}
              role="button"
              aria-label={dayCount === 1 ? t("agenda.newAt", { time }) : undefined}
              onPress={() => onSelectSlot(dayIndex, time)}
              style={getSlotStyle}
            />
          ))}
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { height: HOUR_HEIGHT, flexDirection: "row" },
  time: { width: HOUR_GUTTER_WIDTH, marginTop: -8, fontSize: 11, textAlign: "center" },
  slot: {
    flex: 1,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderLeftWidth: StyleSheet.hairlineWidth,
  },
});
