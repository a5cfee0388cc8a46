import { MINUTE_MS } from "../functions/domain/wallClock.js";
import { formatSchedule, getEventTitle } from "../lib/agenda/labels.js";
import { selectTimeZone } from "../lib/business/selectors.js";
import { selectInAppReminders } from "../lib/reminders/inApp.js";
import { useI18n } from "./useI18n.js";
import { useNowMs } from "./useNow.js";
import { useStore } from "./useStore.js";
import { useToday } from "./useToday.js";

/** Returns the reminders of `selectInAppReminders`, each with its `message`. */
export function useInAppReminders() {
  const i18n = useI18n();
  const today = useToday();
  const timeZone = useStore(selectTimeZone);

  return useStore(selectInAppReminders, useNowMs(MINUTE_MS)).map((reminder) => ({
    ...reminder,
    message: i18n.t("reminders.inApp", {
      title: getEventTitle(i18n, reminder.occurrence),
      schedule: formatSchedule(i18n, reminder.occurrence, { timeZone, today }),
    }),
  }));
}
