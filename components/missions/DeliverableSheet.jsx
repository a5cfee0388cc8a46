import { useI18n } from "../../hooks/useI18n.js";
import { useRowForm } from "../../hooks/useRowForm.js";
import { useStore } from "../../hooks/useStore.js";
import { deleteDeliverable, saveDeliverable, selectPhases } from "../../lib/missions/plan.js";
import { deliverableSchema, EMPTY_DELIVERABLE } from "../../lib/missions/schemas.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import DateField from "../ui/DateField.jsx";
import DeleteButton from "../ui/DeleteButton.jsx";
import FormSheet from "../ui/FormSheet.jsx";
import SelectField from "../ui/SelectField.jsx";
import TextField from "../ui/TextField.jsx";

/** Edits `deliverable`, or creates one in `deliverable.missionId` if it has no id. */
export default function DeliverableSheet({ deliverable, onClose }) {
  const { t } = useI18n();
  const context = useAccount();
  const { id, missionId } = deliverable;
  const phases = useStore(selectPhases, missionId);
  const form = useRowForm({
    initialValues: { ...EMPTY_DELIVERABLE, ...deliverable },
    schema: deliverableSchema,
    onSubmit: (fields) => saveDeliverable(context, fields).then(onClose),
  });
  return (
    <FormSheet
      title={t(id ? "missions.deliverable.edit" : "missions.deliverable.new")}
      form={form}
      onClose={onClose}
    >
      <TextField
        label={t("missions.deliverable.title")}
        autoFocus={!id}
        onSubmit={form.submit}
        {...form.getField("title")}
      />
      <DateField
        isOptional
        label={t("tasks.dueDate")}
        placeholder={t("common.optional")}
        {...form.getField("dueDate")}
      />
      {phases.length > 0 && (
        <SelectField
          isOptional
          label={t("missions.deliverable.phase")}
          placeholder={t("common.optional")}
          options={phases.map((phase) => ({ value: phase.id, label: phase.title }))}
          {...form.getField("phaseId")}
        />
      )}
      {id && (
        <DeleteButton
          label={t("missions.deliverable.delete")}
          message={t("missions.deliverable.deleteMessage")}
          onDelete={() => deleteDeliverable(context, id).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
