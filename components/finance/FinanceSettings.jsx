import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { getMonth } from "../../functions/domain/dates.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectBusiness } from "../../lib/business/selectors.js";
import { getDeclarationFrequency, isSoleProprietor } from "../../lib/finance/regime.js";
import { selectContributionRate } from "../../lib/finance/selectors.js";
import ListRow from "../ui/ListRow.jsx";
import RowGroup from "../ui/RowGroup.jsx";
import RegimeSheet from "./RegimeSheet.jsx";

/** The rows that open the settings behind estimates, deadlines and thresholds. */
export default function FinanceSettings({ today }) {
  const { t, formatPercentage } = useI18n();
  const navigation = useNavigation();
  const business = useStore(selectBusiness);
  const rate = useStore(selectContributionRate, getMonth(today));
  const [isEditingRegime, setIsEditingRegime] = useState(false);
  const { startDate } = business;
  const regimeFacts = [
    isSoleProprietor(business) &&
      t(`declarations.regime.frequencies.${getDeclarationFrequency(business)}`),
    startDate
      ? t("declarations.regime.started", { startDate })
      : t("declarations.regime.noStartDate"),
  ];
  return (
    <>
      <RowGroup>
        <ListRow
          icon="percent"
          title={t("declarations.rates.title")}
          subtitle={formatPercentage(rate)}
          onPress={() => navigation.navigate("ContributionRate")}
        />
        <ListRow
          icon="flag"
          title={t("declarations.regime.title")}
          subtitle={regimeFacts.filter(Boolean).join(" · ")}
          onPress={() => setIsEditingRegime(true)}
        />
      </RowGroup>
      {isEditingRegime && <RegimeSheet onClose={() => setIsEditingRegime(false)} />}
    </>
  );
}
