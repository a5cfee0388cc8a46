import {
  collection,
  doc,
  documentId,
  getDoc,
  getDocs,
  limit as limitTo,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
  startAt,
  Timestamp,
  where,
  writeBatch,
} from "firebase/firestore/lite";

import { awaitRequest } from "./request.js";

const PAGE_TIMEOUT_MS = 60_000;
const MICROS_PER_SECOND = 1_000_000;

function addSyncedAt(row) {
  return { ...row, syncedAt: serverTimestamp() };
}

function readChange(snapshot) {
  const { syncedAt, ...row } = snapshot.data();
  const syncedAtMicros = syncedAt.seconds * MICROS_PER_SECOND + syncedAt.nanoseconds / 1000;
  return { row, position: { syncedAtMicros, id: snapshot.id } };
}

function buildStartConstraint({ syncedAtMicros, id }) {
  const seconds = Math.floor(syncedAtMicros / MICROS_PER_SECOND);
  const syncedAt = new Timestamp(seconds, (syncedAtMicros % MICROS_PER_SECOND) * 1000);
  return id ? startAfter(syncedAt, id) : startAt(syncedAt);
}

export function createRemoteDatabase(firestore) {
  function getCollection(uid, table) {
    if (table === "business") return collection(firestore, "businesses");
    return collection(firestore, "businesses", uid, table);
  }

  function getReference(uid, table, id) {
    return doc(getCollection(uid, table), id);
  }

  return {
    /** Writes `{ table, row }` pairs atomically. */
    async writeRows(uid, writes) {
      const entries = writes.map(({ table, row }) => [
        getReference(uid, table, row.id),
        addSyncedAt(row),
      ]);
      if (entries.length === 1) return awaitRequest(setDoc(...entries[0]));
      const batch = writeBatch(firestore);
      entries.forEach((entry) => batch.set(...entry));
      return awaitRequest(batch.commit());
    },

    /** Deletes the row that `tombstone` names and stores the tombstone, atomically. */
    async deleteRow(uid, tombstone) {
      const batch = writeBatch(firestore)
        .delete(getReference(uid, tombstone.table, tombstone.rowId))
        .set(getReference(uid, "tombstones", tombstone.id), addSyncedAt(tombstone));
      return awaitRequest(batch.commit());
    },

    async isAccountErased(uid) {
      return (await awaitRequest(getDoc(doc(firestore, "erasedAccounts", uid)))).exists();
    },

    async readRow(uid, table, id) {
      const snapshot = await awaitRequest(getDoc(getReference(uid, table, id)));
      return snapshot.exists() ? readChange(snapshot).row : null;
    },

    /** Returns up to `limit` `{ row, position }` changes that follow the position `after`. */
    async listChanges(uid, table, { after, limit }) {
      const constraints = [
        table === "business" && where("ownerId", "==", uid),
        orderBy("syncedAt"),
        orderBy(documentId()),
        after && buildStartConstraint(after),
        limitTo(limit),
      ].filter(Boolean);
      const request = getDocs(query(getCollection(uid, table), ...constraints));
      return (await awaitRequest(request, PAGE_TIMEOUT_MS)).docs.map(readChange);
    },
  };
}
