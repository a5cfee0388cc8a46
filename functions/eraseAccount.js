import { FieldValue } from "firebase-admin/firestore";
import { HttpsError } from "firebase-functions/https";

import { getBusinessReference, getErasureMarkerReference } from "./accountRows.js";
import { assertRule } from "./domain/errors.js";

const MAX_SIGN_IN_AGE_MS = 5 * 60_000;

/** From this write on, the rules and the functions refuse the account `uid`. */
export function writeErasureMarker(firestore, uid) {
  const marker = { requestedAt: FieldValue.serverTimestamp(), isComplete: false };
  return getErasureMarkerReference(firestore, uid).set(marker);
}

function eraseRows(firestore, uid) {
  return firestore.recursiveDelete(getBusinessReference(firestore, uid));
}

async function deleteAuthUser(auth, uid) {
  try {
    await auth.deleteUser(uid);
  } catch (error) {
    if (error.code !== "auth/user-not-found") throw error;
  }
}

/**
 * Returns the handler that erases the caller's rows and images. Starting an erasure needs a recent
 * sign-in; repeating one does not.
 */
export function createEraseAccountHandler({ auth, firestore, clock, logger }) {
  return async ({ auth: { uid, token }, data }) => {
    if (data?.uid !== uid) throw new HttpsError("invalid-argument", "data.uid must equal auth.uid");
    const isSignInRecent = clock.getNow().getTime() - token.auth_time * 1000 <= MAX_SIGN_IN_AGE_MS;
    const marker = await getErasureMarkerReference(firestore, uid).get();
    if (!marker.exists) {
      assertRule(isSignInRecent, "recentSignInRequired");
      await writeErasureMarker(firestore, uid);
    }
    logger.info("Account erased", { event: "accountErased", uid });
    await eraseRows(firestore, uid);
    // The app's own `deleteUser` call needs a recent sign-in too.
    if (!isSignInRecent) await deleteAuthUser(auth, uid);
    return null;
  };
}

/** Returns the scheduled handler that completes each erasure, in case no phone ever does. */
export function createFinishErasuresHandler({ auth, firestore }) {
  return async () => {
    const query = firestore.collection("erasedAccounts").where("isComplete", "==", false);
    for (const marker of (await query.get()).docs) {
      await eraseRows(firestore, marker.id);
      await deleteAuthUser(auth, marker.id);
      await marker.ref.update({ isComplete: true });
    }
  };
}
