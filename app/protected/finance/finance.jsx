import ClientRevenue from "../../../components/finance/ClientRevenue.jsx";
import EarlierTurnoverBanner from "../../../components/finance/EarlierTurnoverBanner.jsx";
import FinanceAlerts from "../../../components/finance/FinanceAlerts.jsx";
import FinanceSettings from "../../../components/finance/FinanceSettings.jsx";
import MonthlyRevenue from "../../../components/finance/MonthlyRevenue.jsx";
import PeriodStepper from "../../../components/finance/PeriodStepper.jsx";
import ThresholdGauges from "../../../components/finance/ThresholdGauges.jsx";
import YearFigures from "../../../components/finance/YearFigures.jsx";
import ListRow from "../../../components/ui/ListRow.jsx";
import RowGroup from "../../../components/ui/RowGroup.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import ScrollBody from "../../../components/ui/ScrollBody.jsx";
import StackHeader from "../../../components/ui/StackHeader.jsx";
import { useI18n } from "../../../hooks/useI18n.js";
import { useStore } from "../../../hooks/useStore.js";
import { useToday } from "../../../hooks/useToday.js";
import { selectBusiness } from "../../../lib/business/selectors.js";
import { getPeriod } from "../../../lib/finance/periods.js";
import { isMicroEnterprise } from "../../../lib/finance/regime.js";

/** The route's `year` defaults to the current one. An alert opens it with `hasGaugesFirst`. */
export default function FinanceScreen({ navigation, route }) {
  const { t } = useI18n();
  const today = useToday();
  const business = useStore(selectBusiness);
  const { year = getPeriod(today, "year"), hasGaugesFirst } = route.params ?? {};
  const setYear = (value) => navigation.setParams({ year: value });
  return (
    <Screen>
      <StackHeader title={t("finance.title")}>
        <PeriodStepper value={year} maxDate={today} onChange={setYear} />
      </StackHeader>
      <ScrollBody>
        <FinanceAlerts today={today} hasOverviewLink={false} />
        {hasGaugesFirst && <ThresholdGauges year={year} />}
        <EarlierTurnoverBanner today={today} />
        <YearFigures year={year} today={today} />
        <MonthlyRevenue year={year} />
        <RowGroup>
          <ListRow
            icon="book-open"
            label={t("finance.ledger")}
            title={t("finance.ledger")}
            subtitle={t("finance.ledgerHint")}
            onPress={() => navigation.navigate("Ledger", { period: year })}
          />
          {isMicroEnterprise(business) && (
            <ListRow
              icon="calendar"
              label={t("declarations.title")}
              title={t("declarations.title")}
              subtitle={t("declarations.hint")}
              onPress={() => navigation.navigate("Declarations")}
            />
          )}
        </RowGroup>
        {!hasGaugesFirst && <ThresholdGauges year={year} />}
        <ClientRevenue key={year} year={year} />
        <FinanceSettings today={today} />
      </ScrollBody>
    </Screen>
  );
}
