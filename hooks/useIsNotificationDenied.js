import { useEffect, useState } from "react";

import { useFeedback } from "../providers/FeedbackProvider.jsx";
import { useServices } from "../providers/ServicesProvider.jsx";
import { useObservable } from "./useObservable.js";

export function useIsNotificationDenied() {
  const { appState, notifications } = useServices();
  const { showError } = useFeedback();
  const currentAppState = useObservable(appState);
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    notifications.getPermission().then(setPermission, showError);
  }, [currentAppState, notifications, showError]);

  return permission === "denied";
}
