import { selectDeviceValue } from "../store/deviceState.js";
import { runTransaction } from "../store/transaction.js";
import { selectEventReminders } from "./selectors.js";
import { selectReminderSettings } from "./settings.js";

const DISMISSED_KEY = "dismissedReminders";

/** Returns the due reminders that the app shows itself, because notifications are not allowed. */
export function selectInAppReminders(state, nowMs) {
  const { isEnabled, permission } = selectReminderSettings(state);
  if (!isEnabled || permission === null || permission === "granted") return [];
  const endsByKey = selectDeviceValue(state, DISMISSED_KEY) ?? {};
  return selectEventReminders(state, nowMs, nowMs).filter(({ key }) => !endsByKey[key]);
}

/** Hides `reminder`. The record is dropped once its occurrence has ended. */
export function dismissReminder(context, { key, occurrence }) {
  return runTransaction(context, (transaction) => {
    const entries = Object.entries(selectDeviceValue(transaction.state, DISMISSED_KEY) ?? {});
    const currentEntries = entries.filter(([, end]) => end > transaction.now);
    const value = { ...Object.fromEntries(currentEntries), [key]: occurrence.end };
    transaction.save("deviceState", { id: DISMISSED_KEY, value });
  });
}
