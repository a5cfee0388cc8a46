import { LOCK_KEY } from "../lock/selectors.js";
import { runSteps } from "../runSteps.js";
import { listStoredUids } from "../store/accountStorage.js";
import { getShardKey } from "../store/persistence.js";
import { eraseStore, readRetainedTables, resetStore, resumeCleanup } from "../store/recovery.js";
import { getShardIndex } from "../store/table.js";
import { selectUnsentCount } from "../sync/selectors.js";
import { queueLifecycleTask } from "./lifecycleQueue.js";

const LOCK_SHARD_KEY = getShardKey("deviceState", getShardIndex(LOCK_KEY));

/** Images go first: while the account has a key, an interrupted removal is found and repeated. */
async function removeAccountData(services, uid) {
  await services.mediaCache.clear(uid);
  await eraseStore({ storage: services.keyValueStorage, uid });
}

/** Removes the data of an account without a session, except what the server has not received. */
async function releaseAccountData(services, uid) {
  const location = { storage: services.keyValueStorage, uid };
  await resumeCleanup(location);
  const { state, errors } = await readRetainedTables(location);
  // A corrupt value may hold unsent changes. Their owner decides at the next sign-in.
  if (errors.length > 0) return;
  if (selectUnsentCount(state) === 0) {
    await removeAccountData(services, uid);
    return;
  }
  if (state.mediaFiles.rows.length === 0) await services.mediaCache.clear(uid);
  await resetStore(location);
}

async function releaseStoredAccounts(services) {
  const uids = await listStoredUids(services.keyValueStorage);
  await runSteps(uids.map((uid) => () => releaseAccountData(services, uid)));
}

/** Removes the copies of an account's data that are outside its store. */
function clearDerivedData(services) {
  return runSteps([
    async () => services.widgets.clear(),
    async () => services.liveActivity.clear(),
    async () => services.notifications.clear(),
    () => services.fileSystem.clearExports(),
  ]);
}

/** Removes what ended sessions left on the phone. Call it only while nobody is signed in. */
export function cleanUpEndedSessions(services) {
  return queueLifecycleTask(services, () =>
    runSteps([() => clearDerivedData(services), () => releaseStoredAccounts(services)]),
  );
}

/** Removes everything that the phone holds of the signed-in `uid`, unsent changes included. */
export function eraseLocalData(services, uid) {
  return queueLifecycleTask(services, () =>
    runSteps([() => clearDerivedData(services), () => removeAccountData(services, uid)]),
  );
}

/**
 * Discards the phone's copy of the server's rows, so that the next pull downloads them again.
 * Rejects without a change when the server cannot be read.
 */
export async function restoreFromServer(services, uid) {
  const location = { storage: services.keyValueStorage, uid };
  await services.remoteDatabase.isAccountErased(uid);
  await queueLifecycleTask(services, async () => {
    const { isShardLost } = await readRetainedTables(location);
    // The lock may have been on, so the data must not open without the password.
    if (isShardLost(LOCK_SHARD_KEY)) await services.auth.signOut();
    await resetStore(location);
  });
}
