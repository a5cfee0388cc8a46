import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { sumField } from "../../functions/domain/money.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectRevenueByClient } from "../../lib/finance/selectors.js";
import Button from "../ui/Button.jsx";
import ListRow from "../ui/ListRow.jsx";
import RowGroup from "../ui/RowGroup.jsx";
import Section from "../ui/Section.jsx";
import Text from "../ui/Text.jsx";

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_INCREMENT = 20;

export default function ClientRevenue({ year }) {
  const { t, formatAmount, formatPercentage } = useI18n();
  const navigation = useNavigation();
  const clients = useStore(selectRevenueByClient, year);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (clients.length === 0) return null;

  const totalCents = sumField(
    clients.filter(({ revenueCents }) => revenueCents > 0),
    "revenueCents",
  );
  return (
    <Section title={t("finance.byClient")}>
      <RowGroup>
        {clients.slice(0, rowCount).map(({ clientKey, clientName, revenueCents }) => (
          <ListRow
            key={clientKey}
            title={clientName}
            subtitle={
              revenueCents > 0 && formatPercentage(Math.round((100 * revenueCents) / totalCents))
            }
            trailing={<Text variant="amount">{formatAmount(revenueCents)}</Text>}
            onPress={() => navigation.navigate("Ledger", { period: year, clientKey, clientName })}
          />
        ))}
      </RowGroup>
      {clients.length > rowCount && (
        <Button
          variant="link"
          label={t("finance.moreClients", { total: clients.length - rowCount })}
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </Section>
  );
}
