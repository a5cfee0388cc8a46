import { StyleSheet, View } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { getHeatLevel, HEAT_LEVELS } from "../../lib/agenda/heatmap.js";
import { getMonthDay } from "../../lib/agenda/repeatValues.js";
import { TOUCH_TARGET } from "../../lib/design/tokens.js";
import { formatMinutes } from "../../lib/timeEntries/duration.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import Text from "../ui/Text.jsx";
import Touchable from "../ui/Touchable.jsx";
import { DEADLINE_TONE, getOccurrenceTone, MAX_GRID_FONT_SCALE } from "./appearance.js";
import HeatFill from "./HeatFill.jsx";

const MAX_EVENT_DOT_COUNT = 3;

function describeDay({ t, formatDate }, { date, occurrences, deadlines, bookedMinutes }) {
  return [
    formatDate(date, "EEEE d MMMM"),
    t("agenda.eventCount", { count: occurrences.length }),
    bookedMinutes > 0 && t("agenda.booked", { hours: formatMinutes(bookedMinutes) }),
    deadlines.length > 0 && t("agenda.deadlineCount", { count: deadlines.length }),
  ]
    .filter(Boolean)
    .join(", ");
}

/** A day of `selectDays`, with a dot per event or, with `isHeatmap`, its booked hours. */
export default function DayCell({ day, isSelected, isToday, isMuted, isHeatmap, onSelect }) {
  const i18n = useI18n();
  const { colors, tones } = useTheme();
  const level = getHeatLevel(day.bookedMinutes);
  const dotTones = day.occurrences.slice(0, MAX_EVENT_DOT_COUNT).map(getOccurrenceTone);
  if (day.deadlines.length > 0) dotTones.push(DEADLINE_TONE);

  const isSolid = isHeatmap ? level === HEAT_LEVELS.length - 1 : isSelected;
  const restingColor = isMuted && !(isHeatmap && level > 0) ? "muted" : "text";
  const textProps = {
    color: isSolid ? "onAccent" : restingColor,
    maxFontSizeMultiplier: MAX_GRID_FONT_SCALE,
  };

  return (
    <Touchable
      label={describeDay(i18n, day)}
      aria-selected={isSelected}
      onPress={() => onSelect(day.date)}
      style={[
        styles.cell,
        !isHeatmap && dotTones.length > 0 && { backgroundColor: colors.raisedSurface },
        isSolid && { backgroundColor: colors.accent },
        isToday && { borderColor: colors.accent },
        isHeatmap && isSelected && { borderColor: colors.text },
      ]}
    >
      {isHeatmap && <HeatFill level={level} />}
      <Text variant={isMuted ? "body" : "strong"} {...textProps}>
        {getMonthDay(day.date)}
      </Text>
      {isHeatmap ? (
        <Text variant="metadata" numberOfLines={1} style={styles.hours} {...textProps}>
          {level > 0 ? formatMinutes(day.bookedMinutes) : " "}
        </Text>
      ) : (
        <View style={styles.dots}>
          {dotTones.map((tone, index) => (
            <View
              key={index}
              style={[
                styles.dot,
                { backgroundColor: isSolid ? colors.onAccent : tones[tone].text },
              ]}
            />
          ))}
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    minHeight: TOUCH_TARGET,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
    marginHorizontal: 1.5,
    overflow: "hidden",
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: 10,
  },
  hours: { fontSize: 10, lineHeight: 13 },
  dots: { height: 8, flexDirection: "row", alignItems: "center", gap: 2 },
  dot: { width: 5, height: 5, borderRadius: 3 },
});
