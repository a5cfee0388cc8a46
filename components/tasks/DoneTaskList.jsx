import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectDoneTasks } from "../../lib/tasks/selectors.js";
import EmptyState from "../ui/EmptyState.jsx";
import ItemList from "../ui/ItemList.jsx";
import TaskRow from "./TaskRow.jsx";

export default function DoneTaskList({ today, onEdit }) {
  const { t } = useI18n();
  const tasks = useStore(selectDoneTasks);
  return (
    <ItemList
      isGrouped
      items={tasks}
      renderItem={(task) => <TaskRow showsProject task={task} today={today} onEdit={onEdit} />}
      emptyState={
        <EmptyState
          icon="check-circle"
          title={t("tasks.noDoneTitle")}
          message={t("tasks.noDoneMessage")}
        />
      }
    />
  );
}
