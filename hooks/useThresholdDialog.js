import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";

import { selectBusiness } from "../lib/business/selectors.js";
import { formatAlert, restoreAlert, selectAlerts } from "../lib/finance/alerts.js";
import { useAccount } from "../providers/AccountProvider.jsx";
import { useFeedback } from "../providers/FeedbackProvider.jsx";
import { useI18n } from "./useI18n.js";
import { useStore } from "./useStore.js";

/** An exemption that the user turned back on in Settings keeps its `vatDueDate`. */
function selectIsExemptByLedger(state) {
  const business = selectBusiness(state);
  return Boolean(business?.vatExempt) && !business.vatDueDate;
}

/**
 * Opens a dialog when an alert appears or the exemption returns while the app is open, as after a
 * payment. States that come and go while `isPaused` are not announced.
 */
export function useThresholdDialog(today, isPaused) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const context = useAccount();
  const { confirm, showError } = useFeedback();
  const alerts = useStore(selectAlerts, today);
  const isExempt = useStore(selectIsExemptByLedger);
  const previousAlertsRef = useRef(alerts);

  const announceChanges = useEffectEvent(async (previousAlerts) => {
    const previousIds = previousAlerts.map(({ id }) => id);
    // "vatNotCharged" follows the user's own override.
    const newAlerts = alerts.filter(
      ({ id, kind }) => !previousIds.includes(id) && kind !== "vatNotCharged",
    );
    const messages = newAlerts.map((alert) => formatAlert(alert, t));
    if (isExempt && previousAlerts.some(({ kind }) => kind === "vatDue")) {
      messages.unshift(t("thresholds.exemptionRestored"));
    }
    if (messages.length === 0) return;

    for (const { id } of newAlerts) await restoreAlert(context, id);
    const isConfirmed = await confirm({
      title: t("thresholds.alertTitle"),
      message: messages.join("\n\n"),
      confirmLabel: t("thresholds.show"),
      cancelLabel: t("thresholds.later"),
    });
    if (isConfirmed) navigation.navigate("Finance", { hasGaugesFirst: true }, { pop: true });
  });

  useEffect(() => {
    if (isPaused) return;
    announceChanges(previousAlertsRef.current).catch(showError);
    previousAlertsRef.current = alerts;
  }, [alerts, isPaused, showError]);
}
