import { useDeferredValue, useMemo, useState } from "react";

import ContactRow from "../../../components/contacts/ContactRow.jsx";
import ChoiceField from "../../../components/ui/ChoiceField.jsx";
import EmptyState from "../../../components/ui/EmptyState.jsx";
import FloatingButton from "../../../components/ui/FloatingButton.jsx";
import ItemList from "../../../components/ui/ItemList.jsx";
import NoMatchState from "../../../components/ui/NoMatchState.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import SearchField from "../../../components/ui/SearchField.jsx";
import TabHeader from "../../../components/ui/TabHeader.jsx";
import { useI18n } from "../../../hooks/useI18n.js";
import { useStore } from "../../../hooks/useStore.js";
import { CONTACT_KINDS } from "../../../lib/contacts/schemas.js";
import { searchContacts, selectContacts } from "../../../lib/contacts/selectors.js";

const KIND_FILTERS = ["all", ...CONTACT_KINDS];

export default function ContactListScreen({ navigation }) {
  const { t, buildOptions } = useI18n();
  const [kind, setKind] = useState("all");
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const contacts = useStore(selectContacts);
  const matches = useMemo(
    () => searchContacts(contacts, deferredQuery, kind),
    [contacts, deferredQuery, kind],
  );
  const isProspectList = kind === "prospect";

  function handleReset() {
    setKind("all");
    setQuery("");
  }

  return (
    <Screen>
      <TabHeader
        overline={t("contacts.count", { count: matches.length })}
        title={t("common.tabs.Contacts.full")}
      >
        <SearchField label={t("contacts.search")} value={query} onChange={setQuery} />
        <ChoiceField
          isScrollable
          accessibilityLabel={t("contacts.kind")}
          options={buildOptions("contacts.filters", KIND_FILTERS)}
          value={kind}
          onChange={setKind}
        />
      </TabHeader>
      <ItemList
        key={kind}
        items={matches}
        renderItem={(contact) => (
          <ContactRow
            contact={contact}
            onPress={() => navigation.navigate("Contact", { contactId: contact.id })}
          />
        )}
        emptyState={
          contacts.length > 0 ? (
            <NoMatchState onReset={handleReset} />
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
        label={t(isProspectList ? "contacts.newProspect" : "contacts.new")}
        onPress={() =>
          navigation.navigate("ContactForm", { kind: isProspectList ? "prospect" : "client" })
        }
      />
    </Screen>
  );
}
