import { useEffect, useEffectEvent, useState } from "react";

import { createEditorSession } from "../lib/sops/editorSession.js";
import { useAccount } from "../providers/AccountProvider.jsx";
import { useAutosave } from "./useAutosave.js";
import { useObservable } from "./useObservable.js";

/**
 * Connects the editor to the SOP `sopId`, which is created at the first change.
 * `onExternalChange` is called when sync changes the SOP while no edit is pending.
 */
export function useSopEditor(sopId, onExternalChange) {
  const context = useAccount();
  const [session] = useState(() => createEditorSession(context, sopId));
  const { schedule, flush, isPending, error } = useAutosave(session.save);
  const draft = useObservable(session.draft);
  const handleExternalChange = useEffectEvent(onExternalChange);

  useEffect(() => session.draft.subscribe(schedule), [schedule, session]);

  useEffect(
    () =>
      context.store.subscribe(() => {
        if (!isPending() && session.isOutdated()) handleExternalChange();
      }),
    [context, isPending, session],
  );

  /** Stores a new SOP even if it is still blank, so that images can refer to it. */
  async function ensureStored() {
    if (session.isStored()) return;
    schedule({});
    await flush();
  }

  return { session, draft, flush, ensureStored, saveError: error };
}
