import { StackActions, useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { formatMinutes } from "../../lib/timeEntries/duration.js";
import { selectEntrySummary } from "../../lib/timeEntries/selectors.js";
import Badge from "../ui/Badge.jsx";
import ListRow from "../ui/ListRow.jsx";
import Text from "../ui/Text.jsx";

/** Calls `onEdit` with the entry and its calendar `date`. A billed entry opens its invoice. */
export default function TimeEntryRow({ entry, showsProject, onEdit }) {
  const { t, formatDate } = useI18n();
  const navigation = useNavigation();
  const { date, taskTitle, projectName, invoice } = useStore(selectEntrySummary, entry);
  const [title, ...details] = [taskTitle, entry.note, showsProject && projectName].filter(Boolean);

  function handlePress() {
    if (invoice) navigation.dispatch(StackActions.push("Document", { documentId: invoice.id }));
    else onEdit({ ...entry, date });
  }

  return (
    <ListRow
      title={title ?? t(`tasks.time.sources.${entry.source}`)}
      subtitle={[formatDate(date, "EEE d MMM yyyy"), ...details].join(" · ")}
      onPress={handlePress}
      trailing={
        <View style={styles.trailing}>
          <Text variant="amount">{formatMinutes(entry.minutes)}</Text>
          {invoice && (
            <Badge
              tone={invoice.number ? "green" : "amber"}
              label={t(invoice.number ? "tasks.time.billed" : "tasks.time.onDraft")}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { alignItems: "flex-end", gap: 2 },
});
