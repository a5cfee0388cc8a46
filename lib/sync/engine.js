import pLimit from "p-limit";

import { ServiceError } from "../errors.js";
import { syncMedia } from "../media/sync.js";
import { createObservable } from "../observable.js";
import { runSteps } from "../runSteps.js";
import { saveDeviceValue } from "../store/deviceState.js";
import { createBackoff } from "./backoff.js";
import { repeatIssueRequests } from "./issueRequests.js";
import { createPuller } from "./pull.js";
import { pushChanges } from "./push.js";
import { LAST_SYNC_KEY, selectLastSyncAt } from "./selectors.js";

const INITIAL_STATUS = { isRunning: false, progress: null, error: null, isAccountErased: false };

/**
 * Returns the sync engine of `context` (`{ store, services, uid }`). Cycles run one at a time and
 * never reject: each resolves to `{ error }` and publishes that error in `status`.
 */
export function createSyncEngine(context) {
  const { store, services, uid } = context;
  const status = createObservable(INITIAL_STATUS);
  const backoff = createBackoff(services);
  const pullChanges = createPuller(context);
  const runSerially = pLimit(1);
  const queuedCycles = new Map();
  let fullCycleError = null;
  let isStopped = false;

  const hasPulled = () => Boolean(selectLastSyncAt(store.getState()));
  const pushRows = () => pushChanges(context, backoff);

  function updateStatus(fields) {
    status.setState({ ...status.getState(), ...fields });
  }

  function markAccountErased() {
    isStopped = true;
    updateStatus({ isAccountErased: true });
  }

  /** An upload queues an op that saves its url, even when a later upload fails. */
  function pushMedia() {
    return runSteps([() => syncMedia(context, backoff), pushRows]);
  }

  async function runPushCycle() {
    await pushRows();
    // Before the first pull, an image whose row has not arrived yet would look unused.
    if (hasPulled()) await pushMedia();
  }

  async function runFullCycle() {
    // After a reset, the first pull drops the recovered ops that the server already has.
    if (hasPulled()) await pushRows();
    await pullChanges((progress) => updateStatus({ progress }));
    await saveDeviceValue(context, LAST_SYNC_KEY, services.clock.getNow().toISOString());
    await pushRows();
    await runSteps([() => repeatIssueRequests(context), pushMedia]);
  }

  async function runAuthorized(runCycle) {
    if (!(await services.network.isOnline())) throw new ServiceError("unreachable");
    await services.auth.assertSignedIn(uid);
    try {
      await runCycle();
    } catch (error) {
      const isDenied = error.code === "permissionDenied";
      if (isDenied && (await services.remoteDatabase.isAccountErased(uid))) markAccountErased();
      throw error;
    }
  }

  async function executeCycle(runCycle) {
    queuedCycles.delete(runCycle);
    if (isStopped) return { error: new ServiceError("storeClosed") };
    let error = null;
    updateStatus({ isRunning: true });
    try {
      await runAuthorized(runCycle);
    } catch (cycleError) {
      error = cycleError;
    }
    // A push that succeeds says nothing about the pull that failed before it.
    if (runCycle === runFullCycle) fullCycleError = error;
    updateStatus({ isRunning: false, progress: null, error: error ?? fullCycleError });
    return { error };
  }

  /** Requests made while a cycle of the same kind is waiting share that cycle. */
  function queueCycle(runCycle) {
    if (!queuedCycles.has(runCycle)) {
      queuedCycles.set(runCycle, runSerially(executeCycle, runCycle));
    }
    return queuedCycles.get(runCycle);
  }

  return {
    status,
    push: () => queueCycle(runPushCycle),
    synchronize: () => queueCycle(runFullCycle),
    /** Makes failed ops due in the next cycle. */
    resetBackoff: backoff.reset,
    /** Stops the engine and publishes `isAccountErased`. */
    markAccountErased,
    /** Refuses later cycles. A running cycle ends at its next commit once the store is closed. */
    stop() {
      isStopped = true;
    },
  };
}
