import { useCallback, useEffect, useEffectEvent, useState } from "react";

import { createDraftSession } from "../lib/documents/draftSession.js";
import { useAccount } from "../providers/AccountProvider.jsx";
import { useAutosave } from "./useAutosave.js";

/**
 * Connects the editor to the draft `documentId`, which is created at the first change.
 * `onExternalChange` is called when something else, such as sync, changes the idle draft.
 */
export function useDraft(documentId, defaults, onExternalChange) {
  const context = useAccount();
  const [session] = useState(() => createDraftSession(context, documentId, defaults));
  const { schedule, flush, cancel, isPending, error } = useAutosave(session.save);
  const handleExternalChange = useEffectEvent(onExternalChange);

  useEffect(
    () =>
      context.store.subscribe(() => {
        if (!isPending() && session.isOutdated()) handleExternalChange();
      }),
    [context, isPending, session],
  );

  /** Stores the version on screen, with its derived fields up to date, and returns it. */
  const saveNow = useCallback(async () => {
    schedule({});
    await flush();
    return session.getDraft();
  }, [flush, schedule, session]);

  return {
    initialDraft: session.initialDraft,
    updateDraft: schedule,
    saveNow,
    cancelSave: cancel,
    saveError: error,
  };
}
