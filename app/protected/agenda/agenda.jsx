import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";

import AgendaHeader from "../../../components/agenda/AgendaHeader.jsx";
import DuplicateWeekSheet from "../../../components/agenda/DuplicateWeekSheet.jsx";
import MonthView from "../../../components/agenda/MonthView.jsx";
import SwipeArea from "../../../components/agenda/SwipeArea.jsx";
import TimelineView from "../../../components/agenda/TimelineView.jsx";
import FloatingButton from "../../../components/ui/FloatingButton.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import { useAgendaDisplay } from "../../../hooks/useAgendaDisplay.js";
import { useI18n } from "../../../hooks/useI18n.js";
import { useStore } from "../../../hooks/useStore.js";
import { useToday } from "../../../hooks/useToday.js";
import { selectDays } from "../../../lib/agenda/days.js";
import { addPeriods, getVisibleDays } from "../../../lib/agenda/periods.js";

/** Shows today until the user, or `route.params.date`, selects another date. */
export default function AgendaScreen({ navigation, route }) {
  const { t } = useI18n();
  const today = useToday();
  const { view, isHeatmap, changeDisplay } = useAgendaDisplay();
  const [selectedDate, setSelectedDate] = useState(null);
  const [isDuplicating, setIsDuplicating] = useState(false);

  const requestedDate = route.params?.date;
  if (requestedDate && requestedDate !== selectedDate) setSelectedDate(requestedDate);
  useEffect(() => {
    if (requestedDate) navigation.setParams({ date: undefined });
  }, [navigation, requestedDate]);

  const date = selectedDate ?? today;
  const { firstDate, dayCount } = getVisibleDays(date, view);
  const days = useStore(selectDays, firstDate, dayCount, today);
  const viewProps = { days, date, today, isHeatmap };
  const handleMove = (periodCount) => setSelectedDate(addPeriods(date, view, periodCount));

  function handleOpenDay(openedDate) {
    setSelectedDate(openedDate);
    return view === "day" ? undefined : changeDisplay({ view: "day" });
  }

  return (
    <Screen>
      <AgendaHeader
        view={view}
        date={date}
        isHeatmap={isHeatmap}
        onChangeDisplay={changeDisplay}
        onMove={handleMove}
        onToday={() => setSelectedDate(null)}
        onDuplicateWeek={() => setIsDuplicating(true)}
      />
      <SwipeArea onSwipe={handleMove} style={styles.body}>
        {view === "month" ? (
          <MonthView {...viewProps} onSelectDate={setSelectedDate} />
        ) : (
          <TimelineView {...viewProps} isWeek={view === "week"} onSelectDate={handleOpenDay} />
        )}
      </SwipeArea>
      <FloatingButton
        label={t("agenda.new")}
        onPress={() => navigation.navigate("Event", { date })}
      />
      {isDuplicating && (
        <DuplicateWeekSheet
          sourceDate={date}
          onDuplicated={setSelectedDate}
          onClose={() => setIsDuplicating(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
