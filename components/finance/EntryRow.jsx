import { StyleSheet, View } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectReversal } from "../../lib/payments/selectors.js";
import Badge from "../ui/Badge.jsx";
import ListRow from "../ui/ListRow.jsx";
import Text from "../ui/Text.jsx";

export default function EntryRow({ entry, onPress }) {
  const { t, formatAmount, formatDate } = useI18n();
  const reversal = useStore(selectReversal, entry.id);
  const { kind, clientName, invoiceNumber, date, method, amountCents } = entry;
  return (
    <ListRow
      title={clientName}
      subtitle={`${formatDate(date, "d MMM")} · ${invoiceNumber} · ${t(`payments.methods.${method}`)}`}
      trailing={
        <View style={styles.trailing}>
          <Text variant="amount">{formatAmount(amountCents)}</Text>
          {kind !== "receipt" && <Badge tone="purple" label={t(`payments.kinds.${kind}`)} />}
          {reversal && <Badge tone="grey" label={t("finance.entry.reversed")} />}
        </View>
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  trailing: { maxWidth: "50%", alignItems: "flex-end", gap: 2 },
});
