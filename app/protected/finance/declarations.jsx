import { StyleSheet, View } from "react-native";

import ActiveFilter from "../../../components/finance/ActiveFilter.jsx";
import DeclarationCard from "../../../components/finance/DeclarationCard.jsx";
import EarlierTurnoverBanner from "../../../components/finance/EarlierTurnoverBanner.jsx";
import FinanceSettings from "../../../components/finance/FinanceSettings.jsx";
import EmptyState from "../../../components/ui/EmptyState.jsx";
import ItemList from "../../../components/ui/ItemList.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import StackHeader from "../../../components/ui/StackHeader.jsx";
import Text from "../../../components/ui/Text.jsx";
import { useI18n } from "../../../hooks/useI18n.js";
import { useStore } from "../../../hooks/useStore.js";
import { useToday } from "../../../hooks/useToday.js";
import { SPACING } from "../../../lib/design/tokens.js";
import { selectDeclarationPeriods } from "../../../lib/finance/deadlines.js";

/** The route's optional `year` narrows the list, if that year has declarations. */
export default function DeclarationsScreen({ navigation, route }) {
  const year = route.params?.year;
  const { t } = useI18n();
  const today = useToday();
  const periods = useStore(selectDeclarationPeriods, today);
  const yearPeriods = year ? periods.filter((period) => period.startsWith(year)) : [];
  const isFiltered = yearPeriods.length > 0;
  return (
    <Screen>
      <StackHeader title={t("declarations.title")}>
        {isFiltered && (
          <ActiveFilter label={year} onClear={() => navigation.setParams({ year: undefined })} />
        )}
      </StackHeader>
      <ItemList
        items={isFiltered ? yearPeriods : periods}
        keyExtractor={String}
        renderItem={(period) => <DeclarationCard period={period} today={today} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <FinanceSettings today={today} />
            {periods.length > 0 && (
              <>
                <EarlierTurnoverBanner today={today} />
                <Text variant="metadata" color="muted">
                  {t("declarations.formHint")}
                </Text>
              </>
            )}
          </View>
        }
        emptyState={
          <EmptyState
            icon="briefcase"
            title={t("declarations.notMicro.title")}
            message={t("declarations.notMicro.message")}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm },
});
