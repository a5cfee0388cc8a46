import { useNavigation } from "@react-navigation/native";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { isPaymentReminder, selectContactHistory } from "../../lib/contacts/history.js";
import { selectRow } from "../../lib/store/selectors.js";
import DocumentRow from "../documents/DocumentRow.jsx";
import ListRow from "../ui/ListRow.jsx";
import PagedRowGroup from "../ui/PagedRowGroup.jsx";
import Section from "../ui/Section.jsx";

function ReminderRow({ reminder: { documentId, date, balanceCents } }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const invoice = useStore(selectRow, "documents", documentId);
  if (!invoice) return null;
  return (
    <ListRow
      icon="bell"
      tone="orange"
      title={t("contacts.reminderTitle", { number: invoice.number })}
      subtitle={t("contacts.reminderDetails", { date, balanceCents })}
      onPress={() => navigation.push("Document", { documentId })}
    />
  );
}

export default function ContactHistory({ contactId, today }) {
  const { t } = useI18n();
  const history = useStore(selectContactHistory, contactId);
  return (
    <Section title={t("contacts.history")}>
      <PagedRowGroup
        items={history}
        emptyText={t("contacts.noHistory")}
        renderItem={(row) =>
          isPaymentReminder(row) ? (
            <ReminderRow reminder={row} />
          ) : (
            <DocumentRow isClientHidden documentId={row.id} today={today} />
          )
        }
      />
    </Section>
  );
}
