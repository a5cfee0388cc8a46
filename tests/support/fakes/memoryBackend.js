import pLimit from "p-limit";

import { resolveIssueRequest } from "../../../functions/domain/issuing.js";
import { createFakeAuth } from "./auth.js";
import { createFakeClock } from "./clock.js";
import { createMemoryDatabase } from "./memoryDatabase.js";

async function issueNumber({ database, clock, uid }, { draft }) {
  const reader = {
    getBusiness: () => database.getRow(uid, "business", uid),
    getRow: (table, id) => database.getRow(uid, table, id),
    findRows: (table, field, value) =>
      database.listRows(uid, table).filter((row) => row[field] === value),
    findRowsContaining: (table, field, values) =>
      database
        .listRows(uid, table)
        .filter((row) => row[field]?.some((value) => values.includes(value))),
  };
  const response = await resolveIssueRequest(reader, draft, clock.getNow().toISOString());
  if (response.counter) {
    database.putRow(uid, "counters", response.counter);
    database.putRow(uid, "documents", response.document);
  }
  return response;
}

function eraseAccount({ database, uid }) {
  database.eraseAccount(uid);
}

/** A server that several phones can share. A test can add a callable to `handlers`. */
export function createMemoryBackend({ clock = createFakeClock() } = {}) {
  const database = createMemoryDatabase(clock);
  const accounts = new Map();
  const handlers = { issueNumber, eraseAccount };
  const runSerially = pLimit(1);
  let userCount = 0;

  function createUid() {
    userCount += 1;
    return `user-${userCount}`;
  }

  return {
    clock,
    database,
    handlers,
    /** Returns one phone's remote services. */
    connect() {
      const auth = createFakeAuth(accounts, createUid);
      let uid;
      auth.subscribe((user) => {
        uid = user?.uid;
      });
      return {
        auth,
        remoteDatabase: database.client,
        callables: {
          call: (name, data) => runSerially(handlers[name], { database, clock, uid }, data),
        },
        functionsUrl: "https://functions.invalid",
      };
    },
  };
}
