import { createContext, use, useEffect, useState } from "react";

import { subscribeToLinks } from "../lib/links/incomingLinks.js";
import { createObservable } from "../lib/observable.js";
import { useFeedback } from "./FeedbackProvider.jsx";
import { useServices } from "./ServicesProvider.jsx";

const LinkContext = createContext(null);

/** Returns an observable of the latest URL that has not been opened yet, or null. */
export function usePendingLink() {
  return use(LinkContext);
}

/** Mounted above the session, so that a link can wait for sign-in. */
export default function LinkProvider({ children }) {
  const services = useServices();
  const { showError } = useFeedback();
  const [pendingLink] = useState(() => createObservable(null));

  useEffect(
    () => subscribeToLinks(services, { onUrl: pendingLink.setState, onError: showError }),
    [pendingLink, services, showError],
  );

  return <LinkContext value={pendingLink}>{children}</LinkContext>;
}
