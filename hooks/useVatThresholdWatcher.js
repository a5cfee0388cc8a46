import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef } from "react";

import { selectBusiness, selectToday } from "../lib/business/selectors.js";
import { restoreAlert, selectAlerts } from "../lib/finance/alerts.js";
import { refreshVatStatus } from "../lib/finance/commands.js";
import { selectPendingVatDueDate } from "../lib/finance/vatStatus.js";
import { selectLastSyncAt } from "../lib/sync/selectors.js";
import { useAccount } from "../providers/AccountProvider.jsx";
import { useFeedback } from "../providers/FeedbackProvider.jsx";
import { useI18n } from "./useI18n.js";
import { useStore } from "./useStore.js";
import { useToday } from "./useToday.js";

/**
 * The switch rewrites the Business, and the last write wins. Waiting for a pull keeps a phone that
 * has been offline for months from overwriting the edits made on another.
 */
function selectIsSwitchPending(state, today) {
  const lastSyncAt = selectLastSyncAt(state);
  if (!selectBusiness(state) || !lastSyncAt || selectToday(state, lastSyncAt) < today) return false;
  return selectPendingVatDueDate(state, today) !== null;
}

/** Opens a dialog for an alert that appears while the app is open, as after a payment. */
function useAlertDialog(today) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const context = useAccount();
  const { confirm, showError } = useFeedback();
  const alerts = useStore(selectAlerts, today);
  const previousAlertsRef = useRef(alerts);

  const announceAlert = useEffectEvent(async ({ id, kind, values }) => {
    await restoreAlert(context, id);
    const isConfirmed = await confirm({
      title: t("thresholds.alertTitle"),
      message: t(`thresholds.alerts.${kind}`, values),
      confirmLabel: t("thresholds.show"),
      cancelLabel: t("thresholds.later"),
    });
    if (isConfirmed) navigation.navigate("Finance", undefined, { pop: true });
  });

  useEffect(() => {
    const previousIds = previousAlertsRef.current.map(({ id }) => id);
    previousAlertsRef.current = alerts;
    // "vatNotCharged" either precedes the automatic switch or follows the user's own override.
    const alert = alerts.find(
      ({ id, kind }) => !previousIds.includes(id) && kind !== "vatNotCharged",
    );
    if (alert) announceAlert(alert).catch(showError);
  }, [alerts, showError]);
}

/** Announces threshold alerts, and switches to VAT when a new year or a pull makes it due. */
export function useVatThresholdWatcher() {
  const context = useAccount();
  const { showError } = useFeedback();
  const today = useToday();
  const isSwitchPending = useStore(selectIsSwitchPending, today);
  useAlertDialog(today);

  useEffect(() => {
    if (isSwitchPending) refreshVatStatus(context).catch(showError);
  }, [context, isSwitchPending, showError]);
}
