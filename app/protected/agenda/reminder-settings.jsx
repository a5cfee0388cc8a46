import PermissionBanner from "../../../components/notifications/PermissionBanner.jsx";
import ReminderField from "../../../components/reminders/ReminderField.jsx";
import Card from "../../../components/ui/Card.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import ScrollBody from "../../../components/ui/ScrollBody.jsx";
import Section from "../../../components/ui/Section.jsx";
import StackHeader from "../../../components/ui/StackHeader.jsx";
import SwitchField from "../../../components/ui/SwitchField.jsx";
import Text from "../../../components/ui/Text.jsx";
import TimeField from "../../../components/ui/TimeField.jsx";
import { useI18n } from "../../../hooks/useI18n.js";
import { useStore } from "../../../hooks/useStore.js";
import { MAX_FORM_WIDTH } from "../../../lib/design/tokens.js";
import { selectReminderSettings, updateReminderSettings } from "../../../lib/reminders/settings.js";
import { useAccount } from "../../../providers/AccountProvider.jsx";
import { useFeedback } from "../../../providers/FeedbackProvider.jsx";

export default function ReminderSettingsScreen() {
  const { t } = useI18n();
  const context = useAccount();
  const { showError } = useFeedback();
  const settings = useStore(selectReminderSettings);
  const { isEnabled, permission } = settings;

  const getField = (name) => ({
    value: settings[name],
    onChange: (value) => updateReminderSettings(context, { [name]: value }).catch(showError),
  });

  return (
    <Screen>
      <StackHeader title={t("reminders.title")} />
      <ScrollBody maxWidth={MAX_FORM_WIDTH}>
        <Card>
          <SwitchField
            icon="bell"
            label={t("reminders.enable")}
            hint={t("reminders.enableHint")}
            {...getField("isEnabled")}
          />
        </Card>
        {isEnabled && permission !== "granted" && (
          <PermissionBanner message={t("reminders.notAllowed")} />
        )}
        <Section title={t("reminders.defaults")}>
          <Card>
            <ReminderField label={t("reminders.timedDefault")} {...getField("timedMinutes")} />
            <ReminderField
              isAllDay
              label={t("reminders.allDayDefault")}
              {...getField("allDayMinutes")}
            />
            <TimeField
              label={t("reminders.deadlineTime")}
              hint={t("reminders.deadlineHint")}
              {...getField("deadlineTime")}
            />
          </Card>
        </Section>
        <Text color="muted">{t("reminders.groupingHint")}</Text>
      </ScrollBody>
    </Screen>
  );
}
