import { addSyncedAt, createTransactionReader, getErasureMarkerReference } from "./accountRows.js";
import { getCalendarDate } from "./domain/dates.js";
import { isIssued } from "./domain/documentKind.js";
import { getDocumentStatus } from "./domain/status.js";

const OPEN_STATUSES = ["sent", "partially_paid"];

// Several daily runs see each change, so a failed run loses none.
const LOOKBACK_MS = 3 * 24 * 60 * 60_000;

/** By table: the ids of the documents whose status a changed row can affect. */
const AFFECTED_IDS_BY_TABLE = {
  payments: ({ documentId }) => [documentId],
  quoteDecisions: ({ id }) => [id],
  documents: (row) => [row.creditedInvoiceId, row.revisedQuoteId, row.sourceQuoteId],
  tombstones: ({ table, rowId }) => (table === "quoteDecisions" ? [rowId] : []),
};

async function* readPages(query, pageSize) {
  let { docs } = await query.limit(pageSize).get();
  while (docs.length > 0) {
    yield docs;
    ({ docs } = await query.startAfter(docs.at(-1)).limit(pageSize).get());
  }
}

/** Yields pages of references to the documents that the date or a recent change can affect. */
async function* findCandidates(firestore, now, pageSize) {
  const openDocuments = firestore.collectionGroup("documents").where("status", "in", OPEN_STATUSES);
  for await (const page of readPages(openDocuments.select(), pageSize)) {
    yield page.map(({ ref }) => ref);
  }
  const since = new Date(now.getTime() - LOOKBACK_MS);
  for (const [table, listAffectedIds] of Object.entries(AFFECTED_IDS_BY_TABLE)) {
    const query = firestore
      .collectionGroup(table)
      .where("syncedAt", ">", since)
      .orderBy("syncedAt");
    for await (const page of readPages(query, pageSize)) {
      yield page.flatMap((snapshot) =>
        listAffectedIds(snapshot.data())
          .filter(Boolean)
          .map((id) => snapshot.ref.parent.parent.collection("documents").doc(id)),
      );
    }
  }
}

async function readStatusFacts(reader, { id, type }) {
  if (type === "quote") {
    const [decision, revisions, quoteInvoices] = await Promise.all([
      reader.getRow("quoteDecisions", id),
      reader.findRows("documents", "revisedQuoteId", id),
      reader.findRows("documents", "sourceQuoteId", id),
    ]);
    return { decision, revisions, quoteInvoices };
  }
  const [payments, creditNotes] = await Promise.all([
    reader.findRows("payments", "documentId", id),
    reader.findRows("documents", "creditedInvoiceId", id),
  ]);
  return { payments, creditNotes };
}

/** Returns the status that the document at `reference` should have, or null if it has it. */
async function readNewStatus(transaction, reference, now) {
  const businessReference = reference.parent.parent;
  const reader = createTransactionReader(transaction, businessReference);
  const [marker, business, document] = await Promise.all([
    transaction.get(getErasureMarkerReference(reference.firestore, businessReference.id)),
    reader.getBusiness(),
    reader.getRow("documents", reference.id),
  ]);
  if (marker.exists || !business || !document || !isIssued(document)) return null;
  const today = getCalendarDate(now, business.timeZone);
  const status = getDocumentStatus(document, {
    ...(await readStatusFacts(reader, document)),
    today,
  });
  return status === document.status ? null : status;
}

/** A read-only transaction locks nothing. The next run corrects a status that a race outdates. */
async function updateStatus(reference, now) {
  const status = await reference.firestore.runTransaction(
    (transaction) => readNewStatus(transaction, reference, now),
    { readOnly: true },
  );
  if (status) await reference.update(addSyncedAt({ status }));
}

/** Returns the scheduled handler that stores each issued document's current status. */
export function createUpdateDocumentStatusesHandler({ firestore, clock, pageSize = 100 }) {
  return async () => {
    const now = clock.getNow();
    const errors = [];
    for await (const references of findCandidates(firestore, now, pageSize)) {
      // One account's bad data must not stop the others.
      await Promise.all(
        references.map((reference) =>
          updateStatus(reference, now).catch((cause) =>
            errors.push(new Error(`Cannot update ${reference.path}`, { cause })),
          ),
        ),
      );
    }
    if (errors.length > 0) throw new AggregateError(errors, `${errors.length} updates failed`);
  };
}
