import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import {
  requestNotificationPermission,
  selectReminderSettings,
} from "../../lib/reminders/settings.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import Banner from "../ui/Banner.jsx";
import Button from "../ui/Button.jsx";

/** Shows `message` with the system's prompt, or its settings once it no longer allows a prompt. */
export default function PermissionBanner({ message }) {
  const { t } = useI18n();
  const context = useAccount();
  const { permission } = useStore(selectReminderSettings);
  return (
    <Banner icon="bell-off" message={message}>
      {permission === "denied" ? (
        <Button label={t("common.openSettings")} onPress={context.services.linking.openSettings} />
      ) : (
        <Button
          label={t("reminders.allow")}
          onPress={() => requestNotificationPermission(context)}
        />
      )}
    </Banner>
  );
}
