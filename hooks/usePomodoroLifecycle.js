import pLimit from "p-limit";
import { useEffect, useState } from "react";

import { selectIsLockEnabled } from "../lib/lock/selectors.js";
import { settleTimer } from "../lib/pomodoro/commands.js";
import { syncTimerNotifications } from "../lib/pomodoro/notifications.js";
import { selectTimer } from "../lib/pomodoro/selectors.js";
import { selectReminderSettings } from "../lib/reminders/settings.js";
import { useAccount } from "../providers/AccountProvider.jsx";
import { useFeedback } from "../providers/FeedbackProvider.jsx";
import { useI18n } from "./useI18n.js";
import { useStore } from "./useStore.js";

const POLL_INTERVAL_MS = 500;

/** Applies the end of a running interval: on time, on return to the app, or at the next launch. */
function useIntervalEnd(timer) {
  const context = useAccount();
  const { showError } = useFeedback();

  useEffect(() => {
    if (timer?.status !== "running") return undefined;
    const { appState, clock } = context.services;
    const intervalId = setInterval(settleIfEnded, POLL_INTERVAL_MS);
    const unsubscribe = appState.subscribe(settleIfEnded);

    function settleIfEnded() {
      if (clock.getNow().toISOString() < timer.endsAt) return;
      clearInterval(intervalId);
      settleTimer(context).catch(showError);
    }

    settleIfEnded();
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }, [context, showError, timer]);
}

function useTimerNotifications(timer) {
  const { t } = useI18n();
  const context = useAccount();
  const { showError } = useFeedback();
  const isLockEnabled = useStore(selectIsLockEnabled);
  const { permission } = useStore(selectReminderSettings);
  const [runSerially] = useState(() => pLimit(1));

  useEffect(() => {
    runSerially(() => syncTimerNotifications(context, t)).catch(showError);
  }, [context, isLockEnabled, permission, runSerially, showError, t, timer]);
}

export function usePomodoroLifecycle() {
  const timer = useStore(selectTimer);
  useIntervalEnd(timer);
  useTimerNotifications(timer);
}
