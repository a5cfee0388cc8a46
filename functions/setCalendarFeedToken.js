import { randomBytes } from "node:crypto";

import { HttpsError } from "firebase-functions/https";

import {
  addSyncedAt,
  getBusinessReference,
  getErasureMarkerReference,
  readRow,
} from "./accountRows.js";
import {
  applyFeedAction,
  buildFeedToken,
  FEED_ACTIONS,
  FEED_ROW_ID,
} from "./domain/calendarFeed.js";
import { assertRule } from "./domain/errors.js";

const SECRET_BYTES = 24;

export function getFeedReference(firestore, uid) {
  return getBusinessReference(firestore, uid).collection("calendarFeed").doc(FEED_ROW_ID);
}

/** Returns the handler that applies `data.action` to the caller's feed and returns its row. */
export function createSetCalendarFeedTokenHandler({ firestore, clock }) {
  return async ({ auth, data }) => {
    if (!FEED_ACTIONS.includes(data?.action)) {
      throw new HttpsError("invalid-argument", `data.action must be one of ${FEED_ACTIONS}`);
    }
    const reference = getFeedReference(firestore, auth.uid);
    const markerReference = getErasureMarkerReference(firestore, auth.uid);

    return firestore.runTransaction(async (transaction) => {
      const [marker, snapshot] = await transaction.getAll(markerReference, reference);
      assertRule(!marker.exists, "accountErased");
      const row = applyFeedAction(readRow(snapshot), data.action, {
        newToken: buildFeedToken(auth.uid, randomBytes(SECRET_BYTES).toString("hex")),
        now: clock.getNow().toISOString(),
      });
      transaction.set(reference, addSyncedAt(row));
      return row;
    });
  };
}
