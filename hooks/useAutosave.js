import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";

import { createAutosave } from "../lib/forms/autosave.js";
import { useFeedback } from "../providers/FeedbackProvider.jsx";
import { useServices } from "../providers/ServicesProvider.jsx";
import { useConfirmDiscard } from "./useDiscardGuard.js";
import { useObservable } from "./useObservable.js";

/**
 * Saves a screen's changes shortly after typing stops, when the app leaves the foreground and when
 * the screen closes. `save(changes)` is read once. Returns `{ schedule, flush, isPending, error }`.
 */
export function useAutosave(save) {
  const { appState } = useServices();
  const { showError } = useFeedback();
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const [autosave] = useState(() => createAutosave(save));
  const error = useObservable(autosave.error);

  useEffect(() => {
    const unsubscribe = appState.subscribe(autosave.flushInBackground);
    return () => {
      unsubscribe();
      // After a reported failure, the user has already chosen to discard the changes.
      if (!autosave.error.getState()) autosave.flush().catch(showError);
    };
  }, [appState, autosave, showError]);

  usePreventRemove(error !== null, async ({ data }) => {
    await autosave.flushInBackground();
    if (!autosave.isPending() || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return { ...autosave, error };
}
