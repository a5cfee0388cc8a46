import { createObservable } from "../observable.js";
import { selectIsLockEnabled } from "./selectors.js";

/** How long a system screen may keep the app in the background without locking it. */
export const SYSTEM_UI_GRACE_MS = 60_000;

/**
 * Returns the lock's `state` (`{ isLocked, hasBeenUnlocked }`) and its transitions.
 * `handleAppState` returns true when the caller should show the authentication prompt.
 */
export function createLockController({ store, services: { biometrics, clock, systemUi } }) {
  const isEnabled = () => selectIsLockEnabled(store.getState());
  const state = createObservable({ isLocked: isEnabled(), hasBeenUnlocked: !isEnabled() });
  let isPromptDue = isEnabled();
  let isAuthenticating = false;
  let isInBackground = false;
  let graceStartMs = null;

  function engageLock() {
    isPromptDue = true;
    state.setState({ ...state.getState(), isLocked: true });
  }

  // Monotonic time stops while the phone sleeps, so the grace period uses the wall clock.
  function startGracePeriod() {
    graceStartMs = clock.getNow().getTime();
  }

  function handleBackground() {
    isInBackground = true;
    // Android's passcode screen is another activity, so the prompt itself backgrounds the app.
    if (!isEnabled() || isAuthenticating) return;
    if (systemUi.isOpen()) startGracePeriod();
    else engageLock();
  }

  function handleForeground() {
    isInBackground = false;
    if (graceStartMs !== null) {
      const elapsedMs = clock.getNow().getTime() - graceStartMs;
      graceStartMs = null;
      if (elapsedMs < 0 || elapsedMs > SYSTEM_UI_GRACE_MS) engageLock();
    }
    return isPromptDue;
  }

  return {
    state,

    handleAppState(appState) {
      if (appState === "background") handleBackground();
      return appState === "active" && handleForeground();
    },

    async requestUnlock(promptTexts) {
      if (isAuthenticating) return;
      isAuthenticating = true;
      isPromptDue = false;
      try {
        if (!(await biometrics.authenticate(promptTexts))) return;
        // The user may have left during the prompt, and no other "background" event follows.
        if (isInBackground) startGracePeriod();
        state.setState({ isLocked: false, hasBeenUnlocked: true });
      } finally {
        isAuthenticating = false;
      }
    },
  };
}
