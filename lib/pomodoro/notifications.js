import { MINUTE_MS } from "../../functions/domain/wallClock.js";
import { buildLink } from "../links/links.js";
import { requestNotificationPermission, selectReminderSettings } from "../reminders/settings.js";
import { selectPublicTimerTitle, selectTimer } from "./selectors.js";
import { createBreakTimer } from "./timer.js";

const NOTIFICATION_IDS = { work: "pomodoro-work", break: "pomodoro-break" };

function buildNotification({ phase, endsAt, breakDurationMs }, targetTitle, t) {
  const kind = phase === "work" ? "work" : "break";
  const instruction = t(`pomodoro.ended.${kind}.body`, {
    minutes: breakDurationMs / MINUTE_MS,
  });
  return {
    id: NOTIFICATION_IDS[kind],
    date: endsAt,
    title: t(`pomodoro.ended.${kind}.title`),
    body: [targetTitle, instruction].filter(Boolean).join("\n"),
    url: buildLink("Pomodoro"),
    channel: { id: "pomodoro", name: t("pomodoro.title") },
  };
}

/** After one refusal, Android still reports "undetermined", because it allows a second prompt. */
export function selectIsPermissionRefused(state) {
  const { permission, hasRequestedPermission } = selectReminderSettings(state);
  return permission === "denied" || (permission === "undetermined" && hasRequestedPermission);
}

/** Resolves to whether notifications are allowed. Prompts unless the user has already answered. */
async function obtainPermission(context) {
  const { store } = context;
  const isGranted = () => selectReminderSettings(store.getState()).permission === "granted";
  if (!isGranted() && !selectIsPermissionRefused(store.getState())) {
    await requestNotificationPermission(context);
  }
  return isGranted();
}

/**
 * Schedules the end of the running interval and of the break that follows it, since the app may be
 * closed by then. An interval that ran to its end keeps its notification: Android can be late.
 */
export async function syncTimerNotifications(context, t) {
  const { notifications, clock } = context.services;
  const state = context.store.getState();
  const timer = selectTimer(state);
  if (!timer || timer.status === "paused") {
    for (const id of Object.values(NOTIFICATION_IDS)) await notifications.cancel(id);
    return;
  }
  if (timer.status === "finished" || !(await obtainPermission(context))) return;

  const targetTitle = selectPublicTimerTitle(state);
  const intervals = timer.phase === "work" ? [timer, createBreakTimer(timer)] : [timer];
  const now = clock.getNow().toISOString();
  for (const interval of intervals.filter(({ endsAt }) => endsAt > now)) {
    await notifications.schedule(buildNotification(interval, targetTitle, t));
  }
}
