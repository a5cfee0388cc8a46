import { useEffect, useSyncExternalStore } from "react";

import { selectBusiness, selectToday } from "../lib/business/selectors.js";
import { applyPendingVatSwitch } from "../lib/finance/commands.js";
import { selectPendingVatDueDate } from "../lib/finance/vatStatus.js";
import { selectLastSyncAt } from "../lib/sync/selectors.js";
import { useAccount } from "../providers/AccountProvider.jsx";
import { useFeedback } from "../providers/FeedbackProvider.jsx";
import { useStore } from "./useStore.js";
import { useThresholdDialog } from "./useThresholdDialog.js";
import { useToday } from "./useToday.js";

function selectIsSwitchPending(state, today) {
  return Boolean(selectBusiness(state) && selectPendingVatDueDate(state, today));
}

function selectHasPulledToday(state, today) {
  const lastSyncAt = selectLastSyncAt(state);
  return Boolean(lastSyncAt) && selectToday(state, lastSyncAt) >= today;
}

/** Tells whether the field `name` of the sync status is set. */
function useHasSyncStatus(name) {
  const { status } = useAccount().sync;
  return useSyncExternalStore(status.subscribe, () => Boolean(status.getState()[name]));
}

/**
 * Announces threshold alerts, and switches to VAT when a new year or a pull makes it due. A pull
 * commits the Business before the ledger, so the two are compared only once it is complete.
 */
export function useVatThresholdWatcher() {
  const context = useAccount();
  const { showError } = useFeedback();
  const today = useToday();
  const isPulling = useHasSyncStatus("progress");
  const hasSyncFailed = useHasSyncStatus("error");
  const hasPulledToday = useStore(selectHasPulledToday, today);
  const isSwitchPending = useStore(selectIsSwitchPending, today);
  const isSwitchReady = isSwitchPending && hasPulledToday && !isPulling && !hasSyncFailed;
  useThresholdDialog(today, isPulling || isSwitchPending);

  useEffect(() => {
    if (isSwitchReady) applyPendingVatSwitch(context).catch(showError);
  }, [context, isSwitchReady, showError]);
}
