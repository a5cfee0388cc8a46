import { buildLink } from "../links/links.js";
import { selectIsLockEnabled } from "../lock/selectors.js";
import { requestNotificationPermission } from "../reminders/settings.js";
import { selectTimer, selectTimerSummary } from "./selectors.js";
import { createBreakTimer, MS_PER_MINUTE } from "./timer.js";

const NOTIFICATION_IDS = { work: "pomodoro-work", break: "pomodoro-break" };

function buildNotification({ phase, endsAt, breakDurationMs }, targetTitle, t) {
  const kind = phase === "work" ? "work" : "break";
  const instruction = t(`pomodoro.ended.${kind}.body`, {
    minutes: breakDurationMs / MS_PER_MINUTE,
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

async function obtainPermission(context) {
  const { notifications } = context.services;
  if ((await notifications.getPermission()) === "undetermined") {
    await requestNotificationPermission(context);
  }
  return notifications.getPermission();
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
  if (timer.status === "finished" || (await obtainPermission(context)) !== "granted") return;

  const targetTitle = selectIsLockEnabled(state) ? "" : selectTimerSummary(state).title;
  const intervals = timer.phase === "work" ? [timer, createBreakTimer(timer)] : [timer];
  const now = clock.getNow().toISOString();
  for (const interval of intervals.filter(({ endsAt }) => endsAt > now)) {
    await notifications.schedule(buildNotification(interval, targetTitle, t));
  }
}
