import { useI18n } from "../../hooks/useI18n.js";
import { useStartTimer } from "../../hooks/useStartTimer.js";
import { useStore } from "../../hooks/useStore.js";
import { setTaskDone } from "../../lib/tasks/commands.js";
import { selectProject } from "../../lib/tasks/projects.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import IconButton from "../ui/IconButton.jsx";
import DueCheckRow from "./DueCheckRow.jsx";

/** `showsProject` is for lists that are not grouped by project. */
export default function TaskRow({ task, today, showsProject, onEdit }) {
  const { t } = useI18n();
  const context = useAccount();
  const startWork = useStartTimer();
  const project = useStore(selectProject, task);
  return (
    <DueCheckRow
      item={task}
      today={today}
      title={task.title}
      details={[showsProject && project.name]}
      onChange={(done) => setTaskDone(context, task.id, done)}
      onPress={() => onEdit(task)}
      trailing={
        !task.done && (
          <IconButton
            variant="plain"
            icon="play"
            label={t("pomodoro.startOn", { title: task.title })}
            onPress={() => startWork({ taskId: task.id })}
          />
        )
      }
    />
  );
}
