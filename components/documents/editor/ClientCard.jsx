import { getContactName } from "../../../functions/domain/parties.js";
import { useStore } from "../../../hooks/useStore.js";
import { selectRecentContacts } from "../../../lib/documents/selectors.js";
import { selectRow } from "../../../lib/store/selectors.js";
import ContactField from "../../contacts/ContactField.jsx";
import Card from "../../ui/Card.jsx";
import Pill from "../../ui/Pill.jsx";
import PillRow from "../../ui/PillRow.jsx";
import ClientLink from "../ClientLink.jsx";

function RecentContacts({ onSelect }) {
  const contacts = useStore(selectRecentContacts);
  if (contacts.length === 0) return null;
  return (
    <PillRow isScrollable>
      {contacts.map((contact) => (
        <Pill
          key={contact.id}
          label={getContactName(contact)}
          onPress={() => onSelect(contact.id)}
        />
      ))}
    </PillRow>
  );
}

/** `isFixed` applies to a draft that takes its client from another document. */
export default function ClientCard({ field, isFixed }) {
  const contact = useStore(selectRow, "contacts", field.value);
  return (
    <Card>
      {isFixed && contact ? (
        <ClientLink contactId={contact.id} name={getContactName(contact)} />
      ) : (
        <ContactField {...field} />
      )}
      {!contact && <RecentContacts onSelect={field.onChange} />}
    </Card>
  );
}
