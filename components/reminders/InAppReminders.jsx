import { useNavigation } from "@react-navigation/native";

import { useI18n } from "../../hooks/useI18n.js";
import { useInAppReminders } from "../../hooks/useInAppReminders.js";
import { dismissReminder } from "../../lib/reminders/inApp.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import Banner from "../ui/Banner.jsx";
import Button from "../ui/Button.jsx";
import Columns from "../ui/Columns.jsx";

/** Shows the due reminders while notifications are not allowed. */
export default function InAppReminders() {
  const { t } = useI18n();
  const navigation = useNavigation();
  const context = useAccount();

  return useInAppReminders().map((reminder) => {
    const { eventId, start } = reminder.occurrence;
    return (
      <Banner key={reminder.key} tone="accent" icon="bell" message={reminder.message}>
        <Columns>
          <Button
            label={t("reminders.open")}
            onPress={() => navigation.navigate("Event", { eventId, start })}
          />
          <Button
            variant="outline"
            label={t("reminders.dismiss")}
            onPress={() => dismissReminder(context, reminder)}
          />
        </Columns>
      </Banner>
    );
  });
}
