import { useSyncExternalStore } from "react";

import { selectSyncCounts } from "../lib/sync/selectors.js";
import { useAccount } from "../providers/AccountProvider.jsx";
import { useStore } from "./useStore.js";

function getSyncState({ pendingCount, failedCount }, error) {
  if (failedCount > 0) return "failed";
  if (error) return error.code === "unreachable" ? "offline" : "interrupted";
  return pendingCount > 0 ? "pending" : "upToDate";
}

/** Returns `pendingCount`, `failedCount`, the last cycle's `error` and the overall `syncState`. */
export function useSyncStatus() {
  const { status } = useAccount().sync;
  const counts = useStore(selectSyncCounts);
  const error = useSyncExternalStore(status.subscribe, () => status.getState().error);
  return { ...counts, error, syncState: getSyncState(counts, error) };
}
