import { HttpsError } from "firebase-functions/https";

import {
  addSyncedAt,
  createTransactionReader,
  getBusinessReference,
  getErasureMarkerReference,
} from "./accountRows.js";
import { assertRule } from "./domain/errors.js";
import { resolveIssueRequest } from "./domain/issuing.js";

const ROW_ID_PATTERN = /^[\w-]{1,200}$/;

// Concurrent requests contend for one counter, so each may have to wait for all the others.
const TRANSACTION_OPTIONS = { maxAttempts: 10 };

/** Returns the handler that numbers and freezes `data.draft`. It is idempotent per document. */
export function createIssueNumberHandler({ firestore, clock, logger }) {
  return async ({ auth, data }) => {
    if (typeof data?.draft?.id !== "string" || !ROW_ID_PATTERN.test(data.draft.id)) {
      throw new HttpsError("invalid-argument", `data.draft.id must match ${ROW_ID_PATTERN}`);
    }
    const business = getBusinessReference(firestore, auth.uid);

    const response = await firestore.runTransaction(async (transaction) => {
      const marker = await transaction.get(getErasureMarkerReference(firestore, auth.uid));
      assertRule(!marker.exists, "accountErased");

      const reader = createTransactionReader(transaction, business);
      const now = clock.getNow().toISOString();
      const { document, counter = null } = await resolveIssueRequest(reader, data.draft, now);
      if (counter) {
        transaction.set(business.collection("counters").doc(counter.id), addSyncedAt(counter));
        transaction.set(business.collection("documents").doc(document.id), addSyncedAt(document));
      }
      return { document, counter };
    }, TRANSACTION_OPTIONS);

    const { counter } = response;
    // A restore raises the counters from this log, which outlives the database.
    if (counter) logger.info("Number issued", { event: "numberIssued", uid: auth.uid, counter });
    return response;
  };
}
