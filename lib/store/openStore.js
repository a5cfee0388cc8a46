import pLimit from "p-limit";

import { ServiceError } from "../errors.js";
import { createObservable } from "../observable.js";
import { createPersistence } from "./persistence.js";
import { applyChanges } from "./table.js";

function createBatch(state, changes) {
  function addChange(table, id, row) {
    if (typeof id !== "string") throw new TypeError(`${table} id must be a string, got ${id}`);
    changes.push({ table, id, row });
  }

  return {
    state,
    put: (table, row) => addChange(table, row.id, row),
    delete: (table, id) => addChange(table, id, null),
  };
}

/** Loads the tables of the account `uid` from `storage`, replaying an interrupted commit. */
export async function openStore({ storage, uid, migrations }) {
  const persistence = createPersistence({ storage, uid, migrations });
  const { state, journal, errors } = await persistence.readState();
  if (errors.length > 0) throw errors[0];
  const observable = createObservable(state);
  const runSerially = pLimit(1);
  let pendingShards = persistence.encodeShards(state, journal);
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
    await writePendingShards();
    await persistence.writeJournal(journalText);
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
