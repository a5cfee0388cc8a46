import pLimit from "p-limit";

import { ServiceError } from "../errors.js";
import { createObservable } from "../observable.js";
import { saveDeviceValue } from "../store/deviceState.js";
import { createBackoff } from "./backoff.js";
import { repeatIssueRequests } from "./issueRequests.js";
import { createPuller } from "./pull.js";
import { pushChanges } from "./push.js";
import { LAST_SYNC_KEY } from "./selectors.js";

/**
 * Returns the sync engine of `context` (`{ store, services, uid }`). Cycles run one at a time and
 * never reject: each resolves to `{ error }` and publishes that error in `status`.
 */
export function createSyncEngine(context) {
  const { services } = context;
  const status = createObservable({ isRunning: false, progress: null, error: null });
  const backoff = createBackoff(services);
  const pullChanges = createPuller(context);
  const runSerially = pLimit(1);
  const queuedCycles = new Map();
  let isStopped = false;

  function updateStatus(fields) {
    status.setState({ ...status.getState(), ...fields });
  }

  function runPushCycle() {
    return pushChanges(context, backoff);
  }

  async function runFullCycle() {
    await runPushCycle();
    await pullChanges((progress) => updateStatus({ progress }));
    await saveDeviceValue(context, LAST_SYNC_KEY, services.clock.getNow().toISOString());
    await repeatIssueRequests(context);
  }

  async function executeCycle(runCycle) {
    queuedCycles.delete(runCycle);
    if (isStopped) return { error: new ServiceError("storeClosed") };
    let error = null;
    updateStatus({ isRunning: true });
    try {
      if (!(await services.network.isOnline())) throw new ServiceError("unreachable");
      await runCycle();
    } catch (cycleError) {
      error = cycleError;
    }
    updateStatus({ isRunning: false, progress: null, error });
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
    /** Refuses later cycles. A running cycle ends at its next commit once the store is closed. */
    stop() {
      isStopped = true;
    },
  };
}
