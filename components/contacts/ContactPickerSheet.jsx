import { useMemo } from "react";

import { getContactName } from "../../functions/domain/parties.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { saveContact } from "../../lib/contacts/commands.js";
import { CONTACT_CATEGORIES } from "../../lib/contacts/schemas.js";
import { getContactSearchText, selectContacts } from "../../lib/contacts/selectors.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import Field from "../ui/Field.jsx";
import OptionSheet from "../ui/OptionSheet.jsx";
import Pill from "../ui/Pill.jsx";
import PillRow from "../ui/PillRow.jsx";
import Text from "../ui/Text.jsx";

function buildOption(contact) {
  return {
    value: contact.id,
    label: getContactName(contact),
    subtitle: contact.company && contact.name,
    searchText: getContactSearchText(contact),
  };
}

/** One tap on a category creates the typed client, since the category decides its legal mentions. */
export default function ContactPickerSheet({ value, onSelect, onClose }) {
  const { t } = useI18n();
  const context = useAccount();
  const contacts = useStore(selectContacts);
  const options = useMemo(() => contacts.map(buildOption), [contacts]);

  async function handleCreate(name, category) {
    onSelect((await saveContact(context, { name, category })).id);
  }

  function renderCreateAction(name) {
    if (name === "") return <Text color="muted">{t("contacts.createHint")}</Text>;
    return (
      <Field label={t("contacts.createNamed", { name })}>
        <PillRow>
          {CONTACT_CATEGORIES.map((category) => (
            <Pill
              key={category}
              label={`+ ${t(`contacts.categories.${category}`)}`}
              onPress={() => handleCreate(name, category)}
            />
          ))}
        </PillRow>
      </Field>
    );
  }

  return (
    <OptionSheet
      title={t("contacts.choose")}
      searchLabel={t("contacts.searchOrCreate")}
      options={options}
      value={value}
      renderAction={renderCreateAction}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
