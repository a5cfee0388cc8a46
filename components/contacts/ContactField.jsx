import { useState } from "react";

import { getContactName } from "../../functions/domain/parties.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectRow } from "../../lib/store/selectors.js";
import PickerField from "../ui/PickerField.jsx";
import ContactPickerSheet from "./ContactPickerSheet.jsx";

/** Selects a contact by id, or creates one inline. `isOptional` allows clearing it to null. */
export default function ContactField({ value, onChange, isOptional, ...props }) {
  const { t } = useI18n();
  const contact = useStore(selectRow, "contacts", value);
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(contactId) {
    setIsOpen(false);
    onChange(contactId);
  }

  return (
    <>
      <PickerField
        label={t("contacts.kinds.client")}
        placeholder={t("contacts.choose")}
        text={contact && getContactName(contact)}
        onPress={() => setIsOpen(true)}
        onClear={isOptional ? () => onChange(null) : undefined}
        {...props}
      />
      {isOpen && (
        <ContactPickerSheet
          value={value}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
