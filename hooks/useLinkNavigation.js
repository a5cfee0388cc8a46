import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

import { containsParams, resolveLink } from "../lib/links/links.js";
import { useAccount } from "../providers/AccountProvider.jsx";
import { useFeedback } from "../providers/FeedbackProvider.jsx";
import { usePendingLink } from "../providers/LinkProvider.jsx";
import { useIsConcealed } from "../providers/LockProvider.jsx";
import { useI18n } from "./useI18n.js";
import { useObservable } from "./useObservable.js";

function openTarget(navigation, { routeName, params, isTab, isAction }) {
  if (isTab) {
    navigation.navigate("Tabs", { screen: routeName, params }, { pop: true });
    return;
  }
  const currentRoute = navigation.getState().routes.at(-1);
  const isOpen = currentRoute.name === routeName && containsParams(currentRoute.params, params);
  if (isAction || !isOpen) navigation.push(routeName, params);
}

/**
 * Opens the pending link from a screen of the account's stack. The link waits while the app is
 * inactive or locked, and while a sheet or a dialog is open, because it may hold typed text.
 */
export function useLinkNavigation() {
  const navigation = useNavigation();
  const { store, services } = useAccount();
  const { overlayCount, showMessage } = useFeedback();
  const { t } = useI18n();
  const pendingLink = usePendingLink();
  const url = useObservable(pendingLink);
  const isActive = useObservable(services.appState) === "active";
  const hasOverlay = useObservable(overlayCount) > 0;
  const canNavigate = !useIsConcealed() && isActive && !hasOverlay;

  useEffect(() => {
    if (!url || !canNavigate) return;
    pendingLink.setState(null);
    const target = resolveLink(store.getState(), url);
    openTarget(navigation, target);
    if (target.isRowMissing) showMessage(t("surfaces.rowMissing"));
  }, [canNavigate, navigation, pendingLink, showMessage, store, t, url]);
}
