import { createContext, use, useEffect, useState } from "react";

import { readCachedUser, writeCachedUser } from "../lib/account/sessionCache.js";
import { useFeedback } from "./FeedbackProvider.jsx";
import { useServices } from "./ServicesProvider.jsx";

const SessionContext = createContext(null);

/** Returns the signed-in `{ uid, email }`, or null. */
export function useUser() {
  return use(SessionContext);
}

export default function SessionProvider({ children }) {
  const { auth, keyValueStorage } = useServices();
  const { showError } = useFeedback();
  const [user, setUser] = useState(undefined);

  useEffect(() => {
    readCachedUser(keyValueStorage).then(
      (cachedUser) =>
        setUser((reportedUser) => (reportedUser === undefined ? cachedUser : reportedUser)),
      showError,
    );
    return auth.subscribe((reportedUser) => {
      setUser(reportedUser);
      writeCachedUser(keyValueStorage, reportedUser).catch(showError);
    });
  }, [auth, keyValueStorage, showError]);

  if (user === undefined) return null;
  return <SessionContext value={user}>{children}</SessionContext>;
}
