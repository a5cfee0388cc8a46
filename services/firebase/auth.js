import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from "firebase/auth";

import { ServiceError } from "../../lib/errors.js";
import { awaitRequest } from "./request.js";

export function createAuth(auth) {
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
      await awaitRequest(auth.authStateReady());
      if (!auth.currentUser) throw new ServiceError("signInRequired");
      return awaitRequest(auth.currentUser.getIdToken());
    },

    signOut: () => signOut(auth),
  };
}
