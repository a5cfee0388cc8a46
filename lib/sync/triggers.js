const SYNC_INTERVAL_MS = 2 * 60_000;

/** Runs sync whenever the phone or the server may have changes. Returns a function that stops. */
export function startSyncTriggers({ store, sync, services }) {
  const { appState, network } = services;
  let previousOps = store.getState().syncOps;

  function handleCommit({ syncOps }) {
    if (syncOps === previousOps) return;
    previousOps = syncOps;
    if (syncOps.rows.some((syncOp) => syncOp.attempts === 0)) sync.push();
  }

  function synchronizeIf(condition) {
    if (condition) sync.synchronize();
  }

  const timer = setInterval(
    () => synchronizeIf(appState.getState() === "active"),
    SYNC_INTERVAL_MS,
  );
  const unsubscribers = [
    store.subscribe(handleCommit),
    network.subscribe(synchronizeIf),
    appState.subscribe((state) => synchronizeIf(state === "active")),
  ];
  sync.synchronize();

  return () => {
    clearInterval(timer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
