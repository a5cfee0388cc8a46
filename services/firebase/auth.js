import {
  createUserWithEmailAndPassword,
  deleteUser,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from "firebase/auth";

import { ServiceError } from "../../lib/errors.js";
import { awaitRequest } from "./request.js";

// The user is gone already, or the sign-in is too old, in which case the server deletes the user.
const FINAL_DELETION_CODES = ["signInRequired", "wrongCredentials"];

export function createAuth(auth) {
  /** `auth.currentUser` is null until Firebase has restored the stored session. */
  async function getRestoredUser() {
    await awaitRequest(auth.authStateReady());
    if (!auth.currentUser) throw new ServiceError("signInRequired");
    return auth.currentUser;
  }

  return {
    /** Calls `listener` with `{ uid, email }` or null, at start-up and at each change. */
    subscribe: (listener) =>
      onAuthStateChanged(auth, (user) => listener(user && { uid: user.uid, email: user.email })),

    /** Resolves to the account's uid. */
    async signIn({ email, password }) {
      return (await awaitRequest(signInWithEmailAndPassword(auth, email, password))).user.uid;
    },

    /** Resolves to the new account's uid. */
    async signUp({ email, password }) {
      return (await awaitRequest(createUserWithEmailAndPassword(auth, email, password))).user.uid;
    },

    /** Succeeds for an unknown address too, so that it does not reveal who has an account. */
    async sendPasswordReset({ email, language }) {
      auth.languageCode = language;
      try {
        await awaitRequest(sendPasswordResetEmail(auth, email));
      } catch (error) {
        if (error.code !== "wrongCredentials") throw error;
      }
    },

    /** Resolves to the bearer token of HTTP functions. */
    async getIdToken() {
      return awaitRequest((await getRestoredUser()).getIdToken());
    },

    /** Rejects unless the next requests will carry the token of `uid`. */
    async assertSignedIn(uid) {
      if ((await getRestoredUser()).uid === uid) return;
      throw new ServiceError("signInRequired", { detail: `current user is not ${uid}` });
    },

    /** Checks `password` and renews the token's sign-in time. */
    async reauthenticate(password) {
      const user = await getRestoredUser();
      const credential = EmailAuthProvider.credential(user.email, password);
      await awaitRequest(reauthenticateWithCredential(user, credential));
    },

    /** Deletes the user `uid` and ends its session. Does nothing once that session has ended. */
    async deleteUser(uid) {
      if (auth.currentUser?.uid !== uid) return;
      try {
        await awaitRequest(deleteUser(auth.currentUser));
      } catch (error) {
        if (!FINAL_DELETION_CODES.includes(error.code)) throw error;
        await signOut(auth);
      }
    },

    signOut: () => signOut(auth),
  };
}
