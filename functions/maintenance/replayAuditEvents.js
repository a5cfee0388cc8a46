import { addSyncedAt, getBusinessReference, readRow } from "../accountRows.js";
import { writeErasureMarker } from "../eraseAccount.js";

function raiseCounter(firestore, uid, counter) {
  const reference = getBusinessReference(firestore, uid).collection("counters").doc(counter.id);
  return firestore.runTransaction(async (transaction) => {
    const storedCounter = readRow(await transaction.get(reference));
    if (storedCounter?.lastSequence >= counter.lastSequence) return;
    transaction.set(reference, addSyncedAt(counter));
  });
}

/**
 * Applies the logged `events` of `issueNumber` and `eraseAccount` to a restored database, so that
 * no number is given twice and no erased account returns. The order of `events` does not matter.
 */
export async function replayAuditEvents(firestore, events) {
  for (const { uid, counter } of events.filter(({ event }) => event === "numberIssued")) {
    await raiseCounter(firestore, uid, counter);
  }
  const markers = await firestore.collection("erasedAccounts").listDocuments();
  const erasedUids = new Set([
    ...markers.map(({ id }) => id),
    ...events.filter(({ event }) => event === "accountErased").map(({ uid }) => uid),
  ]);
  for (const uid of erasedUids) {
    await writeErasureMarker(firestore, uid);
    await firestore.recursiveDelete(getBusinessReference(firestore, uid));
  }
}
