import { useI18n } from "../../hooks/useI18n.js";
import { useRowForm } from "../../hooks/useRowForm.js";
import { useStore } from "../../hooks/useStore.js";
import { deleteTimeEntry, saveTimeEntry } from "../../lib/timeEntries/commands.js";
import { formatMinutes, parseDurationMinutes } from "../../lib/timeEntries/duration.js";
import { selectTargetTitle } from "../../lib/timeEntries/links.js";
import { EMPTY_TIME_ENTRY, timeEntrySchema } from "../../lib/timeEntries/schemas.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import { useFeedback } from "../../providers/FeedbackProvider.jsx";
import ProjectField from "../tasks/ProjectField.jsx";
import Columns from "../ui/Columns.jsx";
import DateField from "../ui/DateField.jsx";
import DeleteButton from "../ui/DeleteButton.jsx";
import FormSheet from "../ui/FormSheet.jsx";
import TextField from "../ui/TextField.jsx";
import TargetField from "./TargetField.jsx";

/** Edits `entry`, or creates one with its fields if it has no id. `onSaved` receives its date. */
export default function TimeEntrySheet({ entry, today, onSaved, onClose }) {
  const { t } = useI18n();
  const context = useAccount();
  const { showMessage } = useFeedback();
  const form = useRowForm({
    initialValues: {
      ...EMPTY_TIME_ENTRY,
      date: today,
      ...entry,
      minutes: entry.id ? formatMinutes(entry.minutes) : "",
    },
    schema: timeEntrySchema,
    errorFields: { timeEntryInFuture: "date" },
    async onSubmit(fields) {
      await saveTimeEntry(context, fields);
      showMessage(t("tasks.time.saved"));
      onSaved?.(fields.date ?? entry.date);
      onClose();
    },
  });
  const { taskId, missionId } = form.values;
  // The ids can refer to rows that another phone has deleted.
  const hasTarget = useStore(selectTargetTitle, taskId, missionId) !== "";
  const minutes = parseDurationMinutes(form.values.minutes);

  return (
    <FormSheet
      title={t(entry.id ? "tasks.time.edit" : "tasks.time.new")}
      form={form}
      onClose={onClose}
    >
      <Columns minWidth={150}>
        <TextField
          label={t("tasks.time.duration")}
          hint={minutes ? `= ${formatMinutes(minutes)}` : t("tasks.time.durationHint")}
          autoFocus={!entry.id}
          autoCapitalize="none"
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
          selectTextOnFocus
          onSubmit={form.submit}
          {...form.getField("minutes")}
        />
        <DateField label={t("tasks.time.date")} maxDate={today} {...form.getField("date")} />
      </Columns>
      <TargetField value={form.values} onChange={form.setValues} />
      {!hasTarget && <ProjectField {...form.getField("project")} />}
      <TextField
        label={t("tasks.time.note")}
        placeholder={t("common.optional")}
        onSubmit={form.submit}
        {...form.getField("note")}
      />
      {entry.id && (
        <DeleteButton
          label={t("tasks.time.delete")}
          message={t("tasks.time.deleteMessage")}
          onDelete={() => deleteTimeEntry(context, entry.id).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
