import { useCallback, useSyncExternalStore } from "react";

import { useServices } from "../providers/ServicesProvider.jsx";

/** Returns the primitive `getValue(now)`, read every `intervalMs` and on return to the app. */
export function useClockValue(getValue, intervalMs) {
  const { appState, clock } = useServices();

  const subscribe = useCallback(
    (onChange) => {
      const timer = setInterval(onChange, intervalMs);
      const unsubscribe = appState.subscribe(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [appState, intervalMs],
  );

  return useSyncExternalStore(subscribe, () => getValue(clock.getNow()));
}

/** Returns the current epoch milliseconds, rounded down to a multiple of `resolutionMs`. */
export function useNowMs(resolutionMs) {
  return useClockValue(
    (now) => Math.floor(now.getTime() / resolutionMs) * resolutionMs,
    resolutionMs / 4,
  );
}
