import { useMemo } from "react";
import { StyleSheet, View } from "react-native";

import { getYear } from "../../functions/domain/dates.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { SPACING } from "../../lib/design/tokens.js";
import { buildLedgerRows, sumEntries } from "../../lib/finance/ledger.js";
import { getPeriodType } from "../../lib/finance/periods.js";
import { selectFilteredEntries } from "../../lib/finance/selectors.js";
import { isMonthClosed } from "../../lib/payments/selectors.js";
import { selectHasRows } from "../../lib/store/selectors.js";
import Badge from "../ui/Badge.jsx";
import Card from "../ui/Card.jsx";
import EmptyState from "../ui/EmptyState.jsx";
import GroupedRow from "../ui/GroupedRow.jsx";
import ItemList from "../ui/ItemList.jsx";
import Row from "../ui/Row.jsx";
import ValueRow from "../ui/ValueRow.jsx";
import EarlierTurnoverBanner from "./EarlierTurnoverBanner.jsx";
import EntryRow from "./EntryRow.jsx";
import SubtotalRow from "./SubtotalRow.jsx";

function getRowType(row) {
  return row.type;
}

function PeriodTotals({ entries, isLocked }) {
  const { t, formatAmount } = useI18n();
  const { amountCents, amountExclTaxCents, vatCents } = sumEntries(entries);
  return (
    <Card style={styles.totals}>
      <ValueRow isEmphasized label={t("finance.total")} value={formatAmount(amountCents)} />
      {vatCents !== 0 && (
        <>
          <ValueRow label={t("finance.turnover")} value={formatAmount(amountExclTaxCents)} />
          <ValueRow label={t("finance.vat")} value={formatAmount(vatCents)} />
        </>
      )}
      {isLocked && (
        <Row>
          <Badge tone="grey" icon="lock" label={t("finance.closedMonth")} />
        </Row>
      )}
    </Card>
  );
}

/** Lists the entries of `period`, the latest first, under their monthly and quarterly totals. */
export default function LedgerList({ period, clientKey, today, onSelectEntry }) {
  const { t } = useI18n();
  const entries = useStore(selectFilteredEntries, period, clientKey);
  const hasAnyEntry = useStore(selectHasRows, "ledgerEntries");
  const rows = useMemo(() => buildLedgerRows(entries, period).reverse(), [entries, period]);
  const isLocked = getPeriodType(period) === "month" && isMonthClosed(period, today);

  function renderRow(row) {
    if (!row.entry) return <SubtotalRow row={row} today={today} />;
    return (
      <GroupedRow index={row.entryCount - 1 - row.index} rowCount={row.entryCount}>
        <EntryRow entry={row.entry} onPress={() => onSelectEntry(row.id)} />
      </GroupedRow>
    );
  }

  return (
    <ItemList
      items={rows}
      renderItem={renderRow}
      getItemType={getRowType}
      ListHeaderComponent={
        <View style={styles.header}>
          {!clientKey && getYear(period) === getYear(today) && (
            <EarlierTurnoverBanner today={today} />
          )}
          {entries.length > 0 && <PeriodTotals entries={entries} isLocked={isLocked} />}
        </View>
      }
      emptyState={
        <EmptyState
          icon="book-open"
          title={t("finance.emptyTitle")}
          message={t(hasAnyEntry ? "finance.emptyPeriodMessage" : "finance.emptyMessage")}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.xs, marginBottom: SPACING.xs },
  totals: { gap: SPACING.xxs },
});
