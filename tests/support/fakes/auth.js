import { ServiceError } from "../../../lib/errors.js";
import { createObservable } from "../../../lib/observable.js";

/** One phone's auth service. `accounts` is the backend's Map of `{ uid, password }` by e-mail. */
export function createFakeAuth(accounts) {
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
      accounts.set(email, { uid: `user-${accounts.size + 1}`, password });
      return signIn({ email, password });
    },
    signOut: async () => user.setState(null),
    subscribe(listener) {
      listener(user.getState());
      return user.subscribe(listener);
    },
  };
}
