import { useEffect, useEffectEvent, useState } from "react";

import { createLockController } from "../lib/lock/lockController.js";
import { selectIsLockEnabled } from "../lib/lock/selectors.js";
import { useAccount } from "../providers/AccountProvider.jsx";
import { useFeedback } from "../providers/FeedbackProvider.jsx";
import { useI18n } from "./useI18n.js";
import { useObservable } from "./useObservable.js";
import { useStore } from "./useStore.js";

export function useLockPromptTexts() {
  const { t } = useI18n();
  return {
    promptMessage: t("settings.lock.prompt"),
    fallbackLabel: t("settings.lock.usePasscode"),
    cancelLabel: t("common.cancel"),
  };
}

/** Runs the lock. `isConcealed` is also true while an unlocked app is in the app switcher. */
export function useLock() {
  const context = useAccount();
  const { appState, biometrics } = context.services;
  const { showError } = useFeedback();
  const promptTexts = useLockPromptTexts();
  const [controller] = useState(() => createLockController(context));
  const [error, setError] = useState(null);
  const { isLocked, hasBeenUnlocked } = useObservable(controller.state);
  const isEnabled = useStore(selectIsLockEnabled);
  const isActive = useObservable(appState) === "active";

  function requestUnlock() {
    return controller.requestUnlock(promptTexts).then(() => setError(null), setError);
  }

  const handleAppState = useEffectEvent((state) => {
    if (controller.handleAppState(state)) requestUnlock();
  });

  useEffect(() => {
    handleAppState(appState.getState());
    return appState.subscribe((state) => handleAppState(state));
  }, [appState]);

  useEffect(() => {
    // Android sets the flag on the current activity, so it needs one in the foreground.
    if (isActive) biometrics.setSnapshotHidden(isEnabled).catch(showError);
  }, [biometrics, isActive, isEnabled, showError]);

  return {
    isLocked,
    isConcealed: isLocked || (isEnabled && !isActive),
    hasBeenUnlocked,
    error,
    requestUnlock,
  };
}
