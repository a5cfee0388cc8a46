import { selectUploadCounts } from "../media/selectors.js";
import { selectSyncCounts } from "./selectors.js";

const SYNC_INTERVAL_MS = 2 * 60_000;

// A push sends a failed request only once its backoff has elapsed.
const RETRY_INTERVAL_MS = 10_000;

function hasNewWork(state, previousState) {
  const hasNewOp =
    state.syncOps !== previousState.syncOps &&
    state.syncOps.rows.some((syncOp) => syncOp.attempts === 0);
  const hasNewUpload =
    selectUploadCounts(previousState).pendingCount < selectUploadCounts(state).pendingCount;
  return hasNewOp || hasNewUpload;
}

/** Runs sync whenever the phone or the server may have changes. Returns a function that stops. */
export function startSyncTriggers({ store, sync, services }) {
  const { appState, network } = services;
  const isActive = () => appState.getState() === "active";
  let previousState = store.getState();

  function handleCommit(state) {
    if (hasNewWork(state, previousState)) sync.push();
    previousState = state;
  }

  function synchronizeIf(condition) {
    if (condition) sync.synchronize();
  }

  function retryFailedRequests() {
    if (isActive() && selectSyncCounts(store.getState()).failedCount > 0) sync.push();
  }

  const timers = [
    setInterval(() => synchronizeIf(isActive()), SYNC_INTERVAL_MS),
    setInterval(retryFailedRequests, RETRY_INTERVAL_MS),
  ];
  const unsubscribers = [
    store.subscribe(handleCommit),
    network.subscribe(synchronizeIf),
    appState.subscribe((state) => synchronizeIf(state === "active")),
  ];
  sync.synchronize();

  return () => {
    timers.forEach((timer) => clearInterval(timer));
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
