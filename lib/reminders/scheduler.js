import pLimit from "p-limit";

import { MINUTE_MS } from "../../functions/domain/wallClock.js";
import { selectTimeZone } from "../business/selectors.js";
import { selectIsLockEnabled } from "../lock/selectors.js";
import { selectDeviceValue } from "../store/deviceState.js";
import { isShallowEqual } from "../store/shallowEqual.js";
import { runTransaction } from "../store/transaction.js";
import { GROUP_WINDOW_MS, selectReminderGroups } from "./groups.js";
import { buildNotification, getDeliveryMs } from "./notificationContent.js";
import {
  requestNotificationPermission,
  selectReminderSettings,
  updateReminderSettings,
} from "./settings.js";

// A group is delivered up to five minutes before some of its reminders are due. Their delivery
// times are stored by key, so that rescheduling during those minutes does not repeat them.
const EARLY_DELIVERIES_KEY = "earlyReminderDeliveries";
const INPUT_TABLES = [
  "events",
  "followUps",
  "contacts",
  "declarations",
  "ledgerEntries",
  "business",
];
// Lets the screen render a commit first, and merges the commits of a pull or an import.
const RESCHEDULE_DELAY_MS = 300;
// Android's battery restrictions can delay a notification that is due.
const MAX_DELIVERY_DELAY_MS = 60 * MINUTE_MS;

function selectInputs(state) {
  const tables = INPUT_TABLES.map((table) => state[table]);
  return [...tables, selectReminderSettings(state), selectIsLockEnabled(state)];
}

function planGroups({ store, services }) {
  const state = store.getState();
  const nowMs = services.clock.getNow().getTime();
  const pastDeliveries = Object.entries(
    selectDeviceValue(state, EARLY_DELIVERIES_KEY) ?? {},
  ).filter(([, deliveryMs]) => deliveryMs <= nowMs && nowMs <= deliveryMs + GROUP_WINDOW_MS);
  const isDelivered = (key) => pastDeliveries.some(([deliveredKey]) => deliveredKey === key);
  const { isEnabled } = selectReminderSettings(state);
  return {
    pastDeliveries,
    groups: isEnabled ? selectReminderGroups(state, nowMs, isDelivered) : [],
  };
}

function saveEarlyDeliveries(context, { pastDeliveries, groups }) {
  const deliveries = groups.flatMap(([first, ...others]) =>
    others.filter(({ dueMs }) => dueMs > first.dueMs).map(({ key }) => [key, first.dueMs]),
  );
  const value = Object.fromEntries([...pastDeliveries, ...deliveries]);
  return runTransaction(context, (transaction) =>
    transaction.save("deviceState", { id: EARLY_DELIVERIES_KEY, value }),
  );
}

/** Reads the permission. It is requested once, when the user first has a reminder of their own. */
async function refreshPermission(context) {
  const { services, store } = context;
  const permission = await services.notifications.getPermission();
  await updateReminderSettings(context, { permission });

  const { hasRequestedPermission } = selectReminderSettings(store.getState());
  const isActive = services.appState.getState() === "active";
  if (permission !== "undetermined" || hasRequestedPermission || !isActive) return;
  const reminders = planGroups(context).groups.flat();
  if (reminders.some(({ deadline }) => deadline?.kind !== "declaration")) {
    await requestNotificationPermission(context);
  }
}

/** Tells whether `notificationId` is a reminder, other than one that is due and merely late. */
function isCancellable(notificationId, nowMs) {
  const delayMs = nowMs - getDeliveryMs(notificationId);
  return delayMs < 0 || delayMs > MAX_DELIVERY_DELAY_MS;
}

/**
 * Makes the scheduled reminders match the store. Other notifications are left alone. `isForced`
 * also schedules again those that the system already lists.
 */
export async function scheduleReminders(context, i18n, { signal, isForced } = {}) {
  const { store, services } = context;
  await refreshPermission(context);
  const scheduledIds = await services.notifications.listScheduledIds();

  const state = store.getState();
  const isGranted = selectReminderSettings(state).permission === "granted";
  const plan = isGranted ? planGroups(context) : { pastDeliveries: [], groups: [] };
  const options = { timeZone: selectTimeZone(state), isPrivate: selectIsLockEnabled(state) };
  const notifications = plan.groups.map((group) => buildNotification(i18n, group, options));
  const plannedIds = notifications.map(({ id }) => id);
  await saveEarlyDeliveries(context, plan);

  const nowMs = services.clock.getNow().getTime();
  for (const id of scheduledIds) {
    const isStale = isCancellable(id, nowMs) && !plannedIds.includes(id);
    if (isStale && !signal?.aborted) await services.notifications.cancel(id);
  }
  for (const notification of notifications) {
    const isMissing = isForced || !scheduledIds.includes(notification.id);
    if (isMissing && !signal?.aborted) await services.notifications.schedule(notification);
  }
}

/**
 * Reschedules at start, on return to the app, and after a commit that changes what reminders depend
 * on. Any other commit costs one comparison. Returns a function that stops.
 */
export function startReminderScheduler(context, { i18n, onError }) {
  const { store, services } = context;
  const controller = new AbortController();
  const { signal } = controller;
  const runSerially = pLimit(1);
  let inputs = selectInputs(store.getState());
  // A forced stop on Android removes the alarms of notifications that remain listed.
  let isForced = true;
  let timer = setTimeout(reschedule, RESCHEDULE_DELAY_MS);

  function reschedule() {
    clearTimeout(timer);
    timer = null;
    runSerially(scheduleReminders, context, i18n, { signal, isForced }).catch((error) => {
      if (!signal.aborted && error.code !== "storeClosed") onError(error);
    });
    isForced = false;
  }

  const unsubscribers = [
    store.subscribe((state) => {
      const nextInputs = selectInputs(state);
      if (isShallowEqual(inputs, nextInputs)) return;
      inputs = nextInputs;
      timer ??= setTimeout(reschedule, RESCHEDULE_DELAY_MS);
    }),
    // Timers stop in the background, so leaving the app runs a pending reschedule at once.
    services.appState.subscribe((appState) => {
      if (appState === "active" || timer) reschedule();
    }),
  ];

  return () => {
    controller.abort();
    clearTimeout(timer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
