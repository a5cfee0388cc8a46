import { useCallback, useSyncExternalStore } from "react";

import { getCalendarDate } from "../functions/domain/dates.js";
import { selectTimeZone } from "../lib/business/selectors.js";
import { useServices } from "../providers/ServicesProvider.jsx";
import { useStore } from "./useStore.js";

const POLL_INTERVAL_MS = 30_000;

/** Returns today's calendar date in the business's time zone, and follows midnight. */
export function useToday() {
  const { appState, clock } = useServices();
  const timeZone = useStore(selectTimeZone);

  const subscribe = useCallback(
    (onChange) => {
      const timer = setInterval(onChange, POLL_INTERVAL_MS);
      const unsubscribe = appState.subscribe(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [appState],
  );

  return useSyncExternalStore(subscribe, () => getCalendarDate(clock.getNow(), timeZone));
}
