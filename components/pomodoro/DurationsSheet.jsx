import { useForm } from "../../hooks/useForm.js";
import { useI18n } from "../../hooks/useI18n.js";
import { savePomodoroSettings } from "../../lib/pomodoro/commands.js";
import { pomodoroSettingsSchema } from "../../lib/pomodoro/schemas.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import Columns from "../ui/Columns.jsx";
import FormSheet from "../ui/FormSheet.jsx";
import Text from "../ui/Text.jsx";
import TextField from "../ui/TextField.jsx";

export default function DurationsSheet({ settings, onClose }) {
  const { t } = useI18n();
  const context = useAccount();
  const form = useForm({
    initialValues: Object.fromEntries(
      Object.entries(settings).map(([name, value]) => [name, String(value)]),
    ),
    schema: pomodoroSettingsSchema,
    onSubmit: (values) => savePomodoroSettings(context, values).then(onClose),
  });

  function renderField(name, suffix) {
    return (
      <TextField
        type="integer"
        label={t(`pomodoro.settings.${name}`)}
        suffix={suffix}
        selectTextOnFocus
        {...form.getField(name)}
      />
    );
  }

  return (
    <FormSheet title={t("pomodoro.settings.title")} form={form} onClose={onClose}>
      <Columns>
        {renderField("workMinutes", "min")}
        {renderField("shortBreakMinutes", "min")}
      </Columns>
      <Columns>
        {renderField("longBreakMinutes", "min")}
        {renderField("cycleCount", t("pomodoro.settings.cycles"))}
      </Columns>
      <Text color="muted">{t("pomodoro.settings.hint")}</Text>
    </FormSheet>
  );
}
