import { createContext, use } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar } from "react-native-calendars";

import { getMonth } from "../../functions/domain/dates.js";
import { SPACING } from "../../lib/design/tokens.js";
import Card from "../ui/Card.jsx";
import DayCell from "./DayCell.jsx";
import HeatLegend from "./HeatLegend.jsx";
import WeekdayLabel from "./WeekdayLabel.jsx";

const MONDAY = 1;
const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 1.5 };

// The library compares each day's marking deeply, so the cells get their data from a context.
const GridContext = createContext(null);

function WeekdayHeader() {
  const { days } = use(GridContext);
  return (
    <View style={styles.header}>
      {days.slice(0, 7).map(({ date }) => (
        <WeekdayLabel key={date} date={date} style={styles.weekday} />
      ))}
    </View>
  );
}

function MonthDay({ date: { dateString } }) {
  const { days, date, today, isHeatmap, onSelectDate } = use(GridContext);
  return (
    <DayCell
      day={days.find((day) => day.date === dateString)}
      isSelected={dateString === date}
      isToday={dateString === today}
      isMuted={getMonth(dateString) !== getMonth(date)}
      isHeatmap={isHeatmap}
      onSelect={onSelectDate}
    />
  );
}

/** The month of the selected `date`. `days` covers its whole weeks. */
export default function MonthGrid(props) {
  const month = getMonth(props.date);
  return (
    <Card style={styles.card}>
      <GridContext value={props}>
        <Calendar
          key={month}
          current={`${month}-15`}
          firstDay={MONDAY}
          theme={CALENDAR_THEME}
          customHeader={WeekdayHeader}
          dayComponent={MonthDay}
        />
      </GridContext>
      {props.isHeatmap && <HeatLegend />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingHorizontal: 0, paddingVertical: SPACING.xs },
  header: { flexDirection: "row" },
  weekday: { flex: 1 },
});
