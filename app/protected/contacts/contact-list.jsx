import { useDeferredValue, useMemo, useState } from "react";

import ContactRow from "../../../components/contacts/ContactRow.jsx";
import EmptyState from "../../../components/ui/EmptyState.jsx";
import FloatingButton from "../../../components/ui/FloatingButton.jsx";
import ItemList from "../../../components/ui/ItemList.jsx";
import NoMatchState from "../../../components/ui/NoMatchState.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import SearchField from "../../../components/ui/SearchField.jsx";
import TabHeader from "../../../components/ui/TabHeader.jsx";
import { useI18n } from "../../../hooks/useI18n.js";
import { useStore } from "../../../hooks/useStore.js";
import { searchContacts, selectContacts } from "../../../lib/contacts/selectors.js";

export default function ContactListScreen({ navigation }) {
  const { t } = useI18n();
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const contacts = useStore(selectContacts);
  const matches = useMemo(() => searchContacts(contacts, deferredQuery), [contacts, deferredQuery]);

  return (
    <Screen>
      <TabHeader
        overline={t("contacts.count", { count: contacts.length })}
        title={t("common.tabs.Contacts.full")}
      >
        <SearchField label={t("contacts.search")} value={query} onChange={setQuery} />
      </TabHeader>
      <ItemList
        items={matches}
        renderItem={(contact) => (
          <ContactRow
            contact={contact}
            onPress={() => navigation.navigate("ContactForm", { contactId: contact.id })}
          />
        )}
        emptyState={
          contacts.length > 0 ? (
            <NoMatchState onReset={() => setQuery("")} />
          ) : (
            <EmptyState
              icon="users"
              title={t("contacts.emptyTitle")}
              message={t("contacts.emptyMessage")}
            />
          )
        }
      />
      <FloatingButton
        label={t("contacts.new")}
        onPress={() => navigation.navigate("ContactForm")}
      />
    </Screen>
  );
}
