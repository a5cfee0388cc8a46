import { memo, useMemo } from "react";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectTaskGroups } from "../../lib/tasks/selectors.js";
import { formatMinutes } from "../../lib/timeEntries/duration.js";
import { selectWeekTotals } from "../../lib/timeEntries/selectors.js";
import EmptyState from "../ui/EmptyState.jsx";
import GroupList from "../ui/GroupList.jsx";
import TaskRow from "./TaskRow.jsx";

const MemoizedTaskRow = memo(TaskRow);

/** The tasks by project, each project with its time this week. */
export default function OpenTaskList({ today, onEdit }) {
  const { t } = useI18n();
  const taskGroups = useStore(selectTaskGroups, today);
  const weekTotals = useStore(selectWeekTotals, today);
  const groups = useMemo(() => {
    const minutesById = new Map(weekTotals.map(({ project, minutes }) => [project.id, minutes]));
    return taskGroups.map(({ project: { id, name, clientName }, rows }) => {
      const minutes = minutesById.get(id);
      const weekTime = minutes && t("tasks.thisWeek", { duration: formatMinutes(minutes) });
      const subtitle = [clientName, weekTime].filter(Boolean).join(" · ");
      return { id, title: name || t("tasks.project.none"), subtitle, rows };
    });
  }, [t, taskGroups, weekTotals]);

  return (
    <GroupList
      groups={groups}
      renderRow={(task) => <MemoizedTaskRow task={task} today={today} onEdit={onEdit} />}
      emptyState={
        <EmptyState
          icon="check-square"
          title={t("tasks.emptyTitle")}
          message={t("tasks.emptyMessage")}
        />
      }
    />
  );
}
