import { useEffect, useRef } from "react";

import { startReminderScheduler } from "../lib/reminders/scheduler.js";
import { useAccount } from "../providers/AccountProvider.jsx";
import { useFeedback } from "../providers/FeedbackProvider.jsx";
import { useI18n } from "./useI18n.js";
import { useInAppReminders } from "./useInAppReminders.js";

/** Announces, on any screen, an in-app reminder that becomes due while the app runs. */
function useInAppAnnouncements() {
  const { clock } = useAccount().services;
  const { showMessage } = useFeedback();
  const reminders = useInAppReminders();
  const announcedUntilMsRef = useRef(clock.getNow().getTime());

  useEffect(() => {
    const newReminders = reminders.filter(({ dueMs }) => dueMs > announcedUntilMsRef.current);
    if (newReminders.length === 0) return;
    announcedUntilMsRef.current = Math.max(...newReminders.map(({ dueMs }) => dueMs));
    showMessage(newReminders.map(({ message }) => message).join("\n"));
  }, [reminders, showMessage]);
}

/** Keeps the phone's scheduled notifications in step with the account. */
export function useReminderScheduler() {
  const context = useAccount();
  const i18n = useI18n();
  const { showMessage } = useFeedback();
  useInAppAnnouncements();

  useEffect(() => {
    const onError = () => showMessage(i18n.t("reminders.schedulingFailed"));
    return startReminderScheduler(context, { i18n, onError });
  }, [context, i18n, showMessage]);
}
