import { useEffect } from "react";

import { startSurfaceUpdates } from "../lib/surfaces/surfaceUpdates.js";
import { useAccount } from "../providers/AccountProvider.jsx";
import { useFeedback } from "../providers/FeedbackProvider.jsx";
import { useI18n } from "./useI18n.js";

export function useNativeSurfaces() {
  const context = useAccount();
  const i18n = useI18n();
  const { showError } = useFeedback();
  useEffect(
    () => startSurfaceUpdates(context, { i18n, onError: showError }),
    [context, i18n, showError],
  );
}
