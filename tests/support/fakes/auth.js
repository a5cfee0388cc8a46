import { ServiceError } from "../../../lib/errors.js";
import { createObservable } from "../../../lib/observable.js";

/** One phone's auth service. `accounts` is the backend's Map of `{ uid, password }` by e-mail. */
export function createFakeAuth(accounts, createUid) {
  const user = createObservable(null);

  async function signIn({ email, password }) {
    const account = accounts.get(email);
    if (account?.password !== password) throw new ServiceError("wrongCredentials");
    user.setState({ uid: account.uid, email });
    return account.uid;
  }

  return {
    signIn,
    async signUp({ email, password }) {
      if (accounts.has(email)) throw new ServiceError("emailInUse");
      accounts.set(email, { uid: createUid(), password });
      return signIn({ email, password });
    },
    async assertSignedIn(uid) {
      if (user.getState()?.uid !== uid) throw new ServiceError("signInRequired");
    },
    async reauthenticate(password) {
      const account = accounts.get(user.getState().email);
      if (account?.password !== password) throw new ServiceError("wrongCredentials");
    },
    async deleteUser(uid) {
      if (user.getState()?.uid !== uid) return;
      accounts.delete(user.getState().email);
      user.setState(null);
    },
    signOut: async () => user.setState(null),
    subscribe(listener) {
      listener(user.getState());
      return user.subscribe(listener);
    },
  };
}
