import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectBusiness } from "../../lib/business/selectors.js";
import { dismissAlert, formatAlert, selectVisibleAlerts } from "../../lib/finance/alerts.js";
import { saveVatStatus } from "../../lib/finance/commands.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import Banner from "../ui/Banner.jsx";
import Button from "../ui/Button.jsx";
import Columns from "../ui/Columns.jsx";
import VatNumberSheet from "./VatNumberSheet.jsx";

/** Returns the `{ labelKey, onPress }` actions of `alert`, the main one first. */
function useAlertActions({ id, kind, values }, { hasOverviewLink, onEnterVatNumber }) {
  const context = useAccount();
  const navigation = useNavigation();
  const { vatNumber } = useStore(selectBusiness);
  const buildUpdateAction = (labelKey, fields) => ({
    labelKey,
    onPress: () => saveVatStatus(context, fields),
  });
  const dismissAction = { labelKey: "dismiss", onPress: () => dismissAlert(context, id) };

  if (kind === "vatDue" && !vatNumber)
    return [{ labelKey: "vatNumber.action", onPress: onEnterVatNumber }];
  if (kind === "vatNotCharged")
    return [
      buildUpdateAction("chargeVat", { vatExempt: false, vatDueDate: values.date }),
      dismissAction,
    ];
  if (kind === "vatNotDue") {
    return [
      buildUpdateAction("restoreExemption", { vatExempt: true, vatDueDate: null }),
      buildUpdateAction("keepVat", { vatDueDate: null }),
    ];
  }
  if (!hasOverviewLink) return [dismissAction];
  const showGauges = () => navigation.navigate("Finance", { hasGaugesFirst: true });
  return [{ labelKey: "show", onPress: showGauges }, dismissAction];
}

function AlertBanner({ alert, hasOverviewLink }) {
  const { t } = useI18n();
  const [isEnteringVatNumber, setIsEnteringVatNumber] = useState(false);
  const actions = useAlertActions(alert, {
    hasOverviewLink,
    onEnterVatNumber: () => setIsEnteringVatNumber(true),
  });
  return (
    <Banner icon="alert-triangle" message={formatAlert(alert, t)}>
      <Columns>
        {actions.map(({ labelKey, onPress }, index) => (
          <Button
            key={labelKey}
            variant={index === 0 ? "primary" : "secondary"}
            label={t(`thresholds.${labelKey}`)}
            onPress={onPress}
          />
        ))}
      </Columns>
      {isEnteringVatNumber && <VatNumberSheet onClose={() => setIsEnteringVatNumber(false)} />}
    </Banner>
  );
}

export default function FinanceAlerts({ today, hasOverviewLink = true }) {
  return useStore(selectVisibleAlerts, today).map((alert) => (
    <AlertBanner key={alert.id} alert={alert} hasOverviewLink={hasOverviewLink} />
  ));
}
