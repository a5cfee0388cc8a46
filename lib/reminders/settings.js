import { DAY_MINUTES } from "../../functions/domain/wallClock.js";
import { selectDeviceValue } from "../store/deviceState.js";
import { runTransaction } from "../store/transaction.js";

const SETTINGS_KEY = "reminders";
const MORNING_MINUTE = 9 * 60;

/** Minutes before the start of a timed event. */
export const TIMED_REMINDERS = [0, 5, 10, 15, 30, 60, 120, 1440, 2880, 10_080];
/** Minutes before the midnight that starts an all-day event: 09:00, 0 to 7 days earlier. */
export const ALL_DAY_REMINDERS = [0, 1, 2, 7].map((days) => days * DAY_MINUTES - MORNING_MINUTE);

const DEFAULT_SETTINGS = {
  isEnabled: true,
  timedMinutes: 15,
  allDayMinutes: ALL_DAY_REMINDERS[0],
  deadlineTime: "09:00",
  /** The system permission as last read, or null before the first reading. */
  permission: null,
  hasRequestedPermission: false,
};

/** Returns the reminder settings of this phone. */
export function selectReminderSettings(state) {
  return selectDeviceValue(state, SETTINGS_KEY) ?? DEFAULT_SETTINGS;
}

export function updateReminderSettings(context, fields) {
  return runTransaction(context, (transaction) => {
    const value = { ...selectReminderSettings(transaction.state), ...fields };
    transaction.save("deviceState", { id: SETTINGS_KEY, value });
  });
}

export function getDefaultReminder({ timedMinutes, allDayMinutes }, isAllDay) {
  return isAllDay ? allDayMinutes : timedMinutes;
}

/** Shows the system's permission prompt and stores the answer. */
export async function requestNotificationPermission(context) {
  const permission = await context.services.notifications.requestPermission();
  await updateReminderSettings(context, { permission, hasRequestedPermission: true });
}
