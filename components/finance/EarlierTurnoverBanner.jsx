import { useState } from "react";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import {
  EARLIER_TURNOVER_DISMISSED_KEY,
  selectIsEarlierTurnoverMissing,
} from "../../lib/finance/selectors.js";
import { saveDeviceValue } from "../../lib/store/deviceState.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import Banner from "../ui/Banner.jsx";
import Button from "../ui/Button.jsx";
import Columns from "../ui/Columns.jsx";
import ExternalReceiptSheet from "./ExternalReceiptSheet.jsx";

/** Invites a user who joined during the year to enter the receipts from before. */
export default function EarlierTurnoverBanner({ today }) {
  const { t } = useI18n();
  const context = useAccount();
  const isMissing = useStore(selectIsEarlierTurnoverMissing, today);
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      {isMissing && (
        <Banner tone="accent" message={t("finance.earlierTurnover.message")}>
          <Columns>
            <Button label={t("finance.earlierTurnover.add")} onPress={() => setIsAdding(true)} />
            <Button
              variant="secondary"
              label={t("finance.earlierTurnover.dismiss")}
              onPress={() => saveDeviceValue(context, EARLIER_TURNOVER_DISMISSED_KEY, true)}
            />
          </Columns>
        </Banner>
      )}
      {isAdding && <ExternalReceiptSheet onClose={() => setIsAdding(false)} />}
    </>
  );
}
