import pLimit from "p-limit";

import { createObservable } from "../observable.js";

const DEBOUNCE_MS = 500;

/** Collects changed fields and passes them to `save`. Changes that fail to save are kept. */
export function createAutosave(save) {
  const error = createObservable(null);
  const runSerially = pLimit(1);
  let pendingChanges = null;
  let timer;

  async function savePendingChanges() {
    const changes = pendingChanges;
    if (!changes) return;
    try {
      await save(changes);
    } catch (saveError) {
      error.setState(saveError);
      throw saveError;
    }
    if (pendingChanges === changes) pendingChanges = null;
    error.setState(null);
  }

  function flush() {
    clearTimeout(timer);
    return runSerially(savePendingChanges);
  }

  /** Like `flush`, but reports a failure only through `error`. */
  function flushInBackground() {
    return Promise.allSettled([flush()]);
  }

  return {
    error,
    flush,
    flushInBackground,
    isPending: () => pendingChanges !== null,

    schedule(changes) {
      pendingChanges = { ...pendingChanges, ...changes };
      clearTimeout(timer);
      timer = setTimeout(flushInBackground, DEBOUNCE_MS);
    },

    /** Drops the pending changes, before their row is deleted. */
    cancel() {
      pendingChanges = null;
      error.setState(null);
    },
  };
}
