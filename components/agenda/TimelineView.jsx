import { StyleSheet, View } from "react-native";

import { useContentStyle } from "../../hooks/useContentStyle.js";
import { SPACING } from "../../lib/design/tokens.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import AllDayChips from "./AllDayChips.jsx";
import { HOUR_GUTTER_WIDTH } from "./appearance.js";
import DayCell from "./DayCell.jsx";
import HeatLegend from "./HeatLegend.jsx";
import HourGrid from "./HourGrid.jsx";
import WeekdayLabel from "./WeekdayLabel.jsx";

/** The seven `days` of a week, above the hour grid of all of them or of `date` alone. */
export default function TimelineView({ isWeek, days, date, today, isHeatmap, onSelectDate }) {
  const { colors } = useTheme();
  const contentStyle = useContentStyle();
  const gridDays = isWeek ? days : days.filter((day) => day.date === date);

  return (
    <>
      <View
        style={[
          styles.header,
          isWeek ? styles.weekHeader : contentStyle,
          { borderColor: colors.border },
        ]}
      >
        <View style={styles.week}>
          {days.map((day, dayIndex) => (
            <View key={dayIndex} style={styles.day}>
              <WeekdayLabel date={day.date} />
              <DayCell
                day={day}
                isSelected={!isWeek && day.date === date}
                isToday={day.date === today}
                isHeatmap={isHeatmap}
                onSelect={onSelectDate}
              />
              {isWeek && <AllDayChips day={day} onExpand={onSelectDate} />}
            </View>
          ))}
        </View>
        {isHeatmap && <HeatLegend />}
        {!isWeek && <AllDayChips day={gridDays[0]} />}
      </View>
      <HourGrid days={gridDays} today={today} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xxs, paddingBottom: SPACING.xxs, borderBottomWidth: 1 },
  weekHeader: { paddingLeft: HOUR_GUTTER_WIDTH },
  week: { flexDirection: "row" },
  day: { flex: 1 },
});
