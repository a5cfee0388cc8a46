import { addCalendarDays } from "../../functions/domain/dates.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useRowForm } from "../../hooks/useRowForm.js";
import { deleteFollowUp, saveFollowUp } from "../../lib/followUps/commands.js";
import { followUpSchema } from "../../lib/followUps/schemas.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import ChoiceField from "../ui/ChoiceField.jsx";
import DateField from "../ui/DateField.jsx";
import DeleteButton from "../ui/DeleteButton.jsx";
import FormSheet from "../ui/FormSheet.jsx";
import TextField from "../ui/TextField.jsx";

const DAY_COUNTS_BY_SHORTCUT = { today: 0, tomorrow: 1, week: 7, month: 30 };

/** Edits `followUp`, or creates one for `followUp.contactId` if it has no id. */
export default function FollowUpSheet({ followUp, today, onClose }) {
  const { t } = useI18n();
  const context = useAccount();
  const form = useRowForm({
    initialValues: {
      note: "",
      dueDate: addCalendarDays(today, DAY_COUNTS_BY_SHORTCUT.week),
      ...followUp,
    },
    schema: followUpSchema,
    onSubmit: (fields) => saveFollowUp(context, fields).then(onClose),
  });
  const dateOptions = Object.entries(DAY_COUNTS_BY_SHORTCUT).map(([shortcut, dayCount]) => ({
    value: addCalendarDays(today, dayCount),
    label: t(`followUps.shortcuts.${shortcut}`),
  }));

  return (
    <FormSheet
      title={t(followUp.id ? "followUps.edit" : "followUps.new")}
      form={form}
      onClose={onClose}
    >
      <DateField label={t("followUps.date")} {...form.getField("dueDate")} />
      <ChoiceField isScrollable options={dateOptions} {...form.getField("dueDate")} />
      <TextField
        type="multiline"
        label={t("followUps.note")}
        placeholder={t("followUps.notePlaceholder")}
        {...form.getField("note")}
      />
      {followUp.id && (
        <DeleteButton
          label={t("followUps.delete")}
          message={t("followUps.deleteMessage")}
          onDelete={() => deleteFollowUp(context, followUp.id).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
