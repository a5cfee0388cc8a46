import { useState } from "react";

import { addCalendarDays } from "../../functions/domain/dates.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { getWeekStart } from "../../lib/agenda/periods.js";
import { getIsoWeek } from "../../lib/timeEntries/periods.js";
import { selectWeekEntries } from "../../lib/timeEntries/selectors.js";
import EmptyState from "../ui/EmptyState.jsx";
import FloatingButton from "../ui/FloatingButton.jsx";
import ItemList from "../ui/ItemList.jsx";
import TimeEntryRow from "./TimeEntryRow.jsx";
import TimeEntrySheet from "./TimeEntrySheet.jsx";
import WeekTotals from "./WeekTotals.jsx";

/** One week's totals and entries, with the button that adds time by hand. */
export default function WeekTimeList({ today }) {
  const { t } = useI18n();
  const [selectedDate, setSelectedDate] = useState(null);
  const [editedEntry, setEditedEntry] = useState(null);
  const week = getIsoWeek(selectedDate ?? today);
  const entries = useStore(selectWeekEntries, week.startDate);

  /** The current week is stored as null, so that it follows `today`. */
  function showWeekOf(date) {
    setSelectedDate(getWeekStart(date) === getWeekStart(today) ? null : date);
  }

  return (
    <>
      <ItemList
        isGrouped
        items={entries}
        renderItem={(entry) => <TimeEntryRow showsProject entry={entry} onEdit={setEditedEntry} />}
        ListHeaderComponent={
          <WeekTotals
            week={week}
            onShift={(step) => showWeekOf(addCalendarDays(week.startDate, 7 * step))}
          />
        }
        emptyState={
          <EmptyState
            icon="clock"
            title={t("tasks.time.emptyTitle")}
            message={t("tasks.time.emptyMessage")}
          />
        }
      />
      <FloatingButton
        label={t("tasks.time.new")}
        onPress={() => setEditedEntry({ date: week.endDate < today ? week.startDate : today })}
      />
      {editedEntry && (
        <TimeEntrySheet
          entry={editedEntry}
          today={today}
          onSaved={showWeekOf}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </>
  );
}
