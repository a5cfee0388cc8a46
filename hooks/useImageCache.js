import pLimit from "p-limit";
import { useEffect } from "react";

import { refreshImageCache } from "../lib/media/cache.js";
import { selectLastSyncAt } from "../lib/sync/selectors.js";
import { useAccount } from "../providers/AccountProvider.jsx";
import { useFeedback } from "../providers/FeedbackProvider.jsx";

/**
 * Refreshes the image cache at launch and after each pull. It runs outside the sync cycle, so that
 * a long download never delays a push.
 */
export function useImageCache() {
  const context = useAccount();
  const { showError } = useFeedback();

  useEffect(() => {
    const controller = new AbortController();
    const runSerially = pLimit(1);
    let lastSyncAt;

    function handleState(state) {
      if (selectLastSyncAt(state) === lastSyncAt) return;
      lastSyncAt = selectLastSyncAt(state);
      runSerially(refreshImageCache, context, controller.signal).catch(showError);
    }

    handleState(context.store.getState());
    const unsubscribe = context.store.subscribe(handleState);
    return () => {
      unsubscribe();
      controller.abort();
    };
  }, [context, showError]);
}
