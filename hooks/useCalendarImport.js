import { useEffect } from "react";

import { MINUTE_MS } from "../functions/domain/wallClock.js";
import { refreshCalendar, selectImportUrl } from "../lib/agenda/calendarImport.js";
import { useAccount } from "../providers/AccountProvider.jsx";
import { useFeedback } from "../providers/FeedbackProvider.jsx";
import { useStore } from "./useStore.js";

/** Refreshes the website's calendar while the app is active. `refreshCalendar` limits the rate. */
export function useCalendarImport() {
  const context = useAccount();
  const { showError } = useFeedback();
  const url = useStore(selectImportUrl);

  useEffect(() => {
    const { appState } = context.services;

    function refreshIfActive() {
      if (appState.getState() !== "active") return;
      refreshCalendar(context).catch((error) => {
        if (error.code !== "storeClosed") showError(error);
      });
    }

    refreshIfActive();
    if (!url) return undefined;
    const timer = setInterval(refreshIfActive, MINUTE_MS);
    const unsubscribe = appState.subscribe(refreshIfActive);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [context, showError, url]);
}
