import { useI18n } from "../../hooks/useI18n.js";
import { useRowForm } from "../../hooks/useRowForm.js";
import { useStore } from "../../hooks/useStore.js";
import { selectHasRows } from "../../lib/store/selectors.js";
import { deleteTask, saveTask } from "../../lib/tasks/commands.js";
import { EMPTY_TASK, taskSchema } from "../../lib/tasks/schemas.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import MissionField from "../missions/MissionField.jsx";
import Columns from "../ui/Columns.jsx";
import DateField from "../ui/DateField.jsx";
import DeleteButton from "../ui/DeleteButton.jsx";
import FormSheet from "../ui/FormSheet.jsx";
import TextField from "../ui/TextField.jsx";
import ProjectField from "./ProjectField.jsx";

/** Edits `task`, or creates one with its fields if it has no id. */
export default function TaskSheet({ task, onClose }) {
  const { t } = useI18n();
  const context = useAccount();
  const hasMissions = useStore(selectHasRows, "missions");
  const form = useRowForm({
    initialValues: { ...EMPTY_TASK, ...task },
    schema: taskSchema,
    onSubmit: (fields) => saveTask(context, fields).then(onClose),
  });
  return (
    <FormSheet title={t(task.id ? "tasks.edit" : "tasks.new")} form={form} onClose={onClose}>
      <TextField
        label={t("tasks.title")}
        autoFocus={!task.id}
        onSubmit={form.submit}
        {...form.getField("title")}
      />
      <Columns minWidth={150}>
        <DateField
          isOptional
          label={t("tasks.dueDate")}
          placeholder={t("common.optional")}
          {...form.getField("dueDate")}
        />
        <ProjectField {...form.getField("project")} />
      </Columns>
      {hasMissions && <MissionField isOptional {...form.getField("missionId")} />}
      {task.id && (
        <DeleteButton
          label={t("tasks.delete")}
          message={t("tasks.deleteMessage")}
          onDelete={() => deleteTask(context, task.id).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
