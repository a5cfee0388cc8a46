import { createContext, use, useCallback, useEffect, useMemo, useState } from "react";

import { cleanUpEndedSessions } from "../lib/account/localData.js";
import { readCachedUser, writeCachedUser } from "../lib/account/sessionCache.js";
import { useFeedback } from "./FeedbackProvider.jsx";
import { useServices } from "./ServicesProvider.jsx";

const SessionContext = createContext(null);

/** A session that ends without a declared reason was revoked or has expired. */
function applyUser(session, user) {
  const isNewSession = user && user.uid !== session?.user?.uid;
  return { user, endReason: isNewSession ? "expired" : session?.endReason };
}

/**
 * Returns `{ user, endReason, setEndReason }`. While `user` is null, `endReason` tells why the last
 * session ended: "signedOut", "erased" or "expired". Set it before ending a session on purpose.
 */
export function useSession() {
  return use(SessionContext);
}

/** Returns the signed-in `{ uid, email }`, or null. */
export function useUser() {
  return useSession().user;
}

export default function SessionProvider({ children }) {
  const services = useServices();
  const { dialog, message, showError } = useFeedback();
  const [session, setSession] = useState(null);

  useEffect(() => {
    const { auth, keyValueStorage } = services;
    readCachedUser(keyValueStorage).then(
      (cachedUser) => setSession((current) => current ?? applyUser(null, cachedUser)),
      showError,
    );
    return auth.subscribe((user) => {
      if (!user) {
        // A dialog or a message can name a client, and would stay above the sign-in screen.
        dialog.getState()?.close(false);
        message.setState(null);
      }
      setSession((current) => ({ ...applyUser(current, user), isSignedOut: !user }));
      writeCachedUser(keyValueStorage, user).catch(showError);
    });
  }, [services, dialog, message, showError]);

  // Only the auth service's report counts: an empty cache does not prove that nobody is signed in.
  const isSignedOut = session?.isSignedOut;
  useEffect(() => {
    if (isSignedOut) cleanUpEndedSessions(services).catch(showError);
  }, [isSignedOut, services, showError]);

  const setEndReason = useCallback(
    (endReason) => setSession((current) => ({ ...current, endReason })),
    [],
  );
  const value = useMemo(() => ({ ...session, setEndReason }), [session, setEndReason]);

  if (!session) return null;
  return <SessionContext value={value}>{children}</SessionContext>;
}
