import EmptyState from "../../../components/ui/EmptyState.jsx";
import ItemList from "../../../components/ui/ItemList.jsx";
import ListRow from "../../../components/ui/ListRow.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import StackHeader from "../../../components/ui/StackHeader.jsx";
import Text from "../../../components/ui/Text.jsx";
import { useI18n } from "../../../hooks/useI18n.js";
import { useStore } from "../../../hooks/useStore.js";
import { sortDescending } from "../../../lib/collections.js";
import { selectMonthEntries } from "../../../lib/finance/selectors.js";

export default function LedgerScreen({ navigation, route }) {
  const { t, formatAmount, formatDate } = useI18n();
  const entries = useStore(selectMonthEntries, route.params.period);
  return (
    <Screen>
      <StackHeader title={t("finance.ledger")} />
      <ItemList
        isGrouped
        items={sortDescending(entries, (entry) => entry.date)}
        renderItem={(entry) => (
          <ListRow
            title={entry.clientName}
            subtitle={`${entry.invoiceNumber} · ${formatDate(entry.date)}`}
            trailing={<Text variant="amount">{formatAmount(entry.amountCents)}</Text>}
            onPress={() => navigation.push("Document", { documentId: entry.documentId })}
          />
        )}
        emptyState={
          <EmptyState
            icon="book-open"
            title={t("finance.emptyTitle")}
            message={t("finance.emptyMessage")}
          />
        }
      />
    </Screen>
  );
}
