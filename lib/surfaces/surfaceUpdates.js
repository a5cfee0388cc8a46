import { dequal } from "dequal";

import { isShallowEqual } from "../store/shallowEqual.js";
import { buildCountdown } from "./countdown.js";
import { buildMyDayTimeline, selectMyDayInputs } from "./myDay.js";
import { buildShortcuts } from "./shortcuts.js";

/** Keeps the widget's work out of a tap's response, and merges the commits of a sync. */
export const WIDGET_DELAY_MS = 1000;

/**
 * Keeps the widget, the countdown and the shortcuts in step with the store, until the returned
 * function is called. `i18n` is `{ t, formatDate }`.
 */
export function startSurfaceUpdates({ store, services }, { i18n, onError }) {
  const { appState, clock, liveActivity, shortcuts, widgets } = services;
  let countdown;
  let widgetInputs;
  let widgetTimeout = null;

  async function updateCountdown({ isForced }) {
    const nextCountdown = buildCountdown(store.getState(), clock.getNow(), i18n);
    if (!isForced && dequal(nextCountdown, countdown)) return;
    countdown = nextCountdown;
    await (countdown ? liveActivity.show(countdown) : liveActivity.clear());
  }

  async function updateWidget() {
    clearTimeout(widgetTimeout);
    widgetTimeout = null;
    widgetInputs = selectMyDayInputs(store.getState());
    await widgets.publish(buildMyDayTimeline(store.getState(), clock.getNow(), i18n));
  }

  function updateAll() {
    updateCountdown({ isForced: true }).catch(onError);
    scheduleWidgetUpdate();
  }

  function scheduleWidgetUpdate() {
    // Timers do not run in the background.
    if (appState.getState() !== "active") updateWidget().catch(onError);
    else widgetTimeout ??= setTimeout(() => updateWidget().catch(onError), WIDGET_DELAY_MS);
  }

  const unsubscribeStore = store.subscribe(() => {
    updateCountdown({ isForced: false }).catch(onError);
    if (!isShallowEqual(selectMyDayInputs(store.getState()), widgetInputs)) scheduleWidgetUpdate();
  });
  const unsubscribeAppState = appState.subscribe((state) => {
    if (state === "active") updateAll();
    else if (widgetTimeout) updateWidget().catch(onError);
  });
  updateAll();
  shortcuts.publish(buildShortcuts(i18n.t)).catch(onError);

  return () => {
    clearTimeout(widgetTimeout);
    unsubscribeStore();
    unsubscribeAppState();
  };
}
