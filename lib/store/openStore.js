import pLimit from "p-limit";

import { ServiceError } from "../errors.js";
import { createObservable } from "../observable.js";
import { MIGRATIONS } from "./migrations.js";
import { createPersistence } from "./persistence.js";
import { applyChanges } from "./table.js";

function createBatch(state, changes) {
  return {
    state,
    put: (table, row) => void changes.push({ table, id: row.id, row }),
    delete: (table, id) => void changes.push({ table, id, row: null }),
  };
}

/** Loads the tables of the account `uid` from `storage`, replaying an interrupted commit. */
export async function openStore({ storage, uid, migrations = MIGRATIONS }) {
  const persistence = createPersistence({ storage, uid, migrations });
  const journal = await persistence.readJournal();
  const observable = createObservable(applyChanges(await persistence.readTables(), journal));
  const runSerially = pLimit(1);
  let pendingShards = persistence.encodeShards(observable.getState(), journal);
  let isClosed = false;

  async function writePendingShards() {
    if (pendingShards.length === 0) return;
    await persistence.writeCheckpoint(pendingShards);
    pendingShards = [];
  }

  async function persistChanges(changes) {
    const nextState = applyChanges(observable.getState(), changes);
    const journalText = persistence.encodeJournal(changes);
    const shardEntries = persistence.encodeShards(nextState, changes);
    try {
      await writePendingShards();
      await persistence.writeJournal(journalText);
    } catch (cause) {
      throw new ServiceError("storageWriteFailed", { cause });
    }
    pendingShards = shardEntries;
    observable.setState(nextState);
    // The journal already made this commit durable. If the checkpoint fails, the next commit
    // repeats it and reports the failure.
    await Promise.allSettled([writePendingShards()]);
  }

  return {
    getState: observable.getState,
    subscribe: observable.subscribe,

    /**
     * Runs the synchronous `writeBatch({ state, put, delete })` after all earlier commits, persists
     * its changes atomically and resolves to its result. `state` excludes the batch's own changes.
     */
    commit: (writeBatch) =>
      runSerially(async () => {
        if (isClosed) throw new ServiceError("storeClosed", { detail: `uid ${uid}` });
        const changes = [];
        const result = writeBatch(createBatch(observable.getState(), changes));
        if (changes.length > 0) await persistChanges(changes);
        return result;
      }),

    /** Waits for queued commits and refuses later ones. */
    close: () =>
      runSerially(() => {
        isClosed = true;
      }),
  };
}
