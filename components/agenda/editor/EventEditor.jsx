import { Keyboard } from "react-native";

import { useEventEditor } from "../../../hooks/useEventEditor.js";
import { useI18n } from "../../../hooks/useI18n.js";
import { useStore } from "../../../hooks/useStore.js";
import { selectReminderSettings } from "../../../lib/reminders/settings.js";
import ReminderField from "../../reminders/ReminderField.jsx";
import Button from "../../ui/Button.jsx";
import Card from "../../ui/Card.jsx";
import FormBody from "../../ui/FormBody.jsx";
import IconButton from "../../ui/IconButton.jsx";
import Screen from "../../ui/Screen.jsx";
import StackHeader from "../../ui/StackHeader.jsx";
import TextField from "../../ui/TextField.jsx";
import LinkFields from "./LinkFields.jsx";
import RepeatFields from "./RepeatFields.jsx";
import ScheduleFields from "./ScheduleFields.jsx";
import ScopeDialog from "./ScopeDialog.jsx";

/** Edits `occurrence` or, without one, creates an event. */
export default function EventEditor({ occurrence, initialValues }) {
  const { t } = useI18n();
  const { form, scopeQuestion, handleDelete } = useEventEditor(occurrence, initialValues);
  const reminderSettings = useStore(selectReminderSettings);

  return (
    <Screen>
      <StackHeader
        title={t(occurrence ? "agenda.event" : "agenda.new")}
        action={
          occurrence && (
            <IconButton icon="trash-2" label={t("agenda.delete")} onPress={handleDelete} />
          )
        }
      />
      <FormBody footer={<Button label={t("common.save")} onPress={form.submit} />}>
        <Card>
          <TextField
            label={t("agenda.form.title")}
            autoFocus={!occurrence}
            onSubmit={Keyboard.dismiss}
            {...form.getField("title")}
          />
          <ScheduleFields form={form} />
        </Card>
        <Card>
          <RepeatFields form={form} />
          <ReminderField
            label={t("agenda.form.reminder")}
            hint={reminderSettings.isEnabled ? undefined : t("reminders.disabledHint")}
            isAllDay={form.values.isAllDay}
            {...form.getField("reminderMinutes")}
          />
        </Card>
        <Card>
          <TextField
            label={t("agenda.form.location")}
            onSubmit={Keyboard.dismiss}
            {...form.getField("location")}
          />
          <LinkFields form={form} />
        </Card>
      </FormBody>
      {scopeQuestion && <ScopeDialog {...scopeQuestion} />}
    </Screen>
  );
}
