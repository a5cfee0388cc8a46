import { useRef } from "react";

import { useI18n } from "../../hooks/useI18n.js";
import { buildPickedContactValues } from "../../lib/contacts/pickedContact.js";
import { pickChangedFields } from "../../lib/forms/changedFields.js";
import { useFeedback } from "../../providers/FeedbackProvider.jsx";
import { useServices } from "../../providers/ServicesProvider.jsx";
import Button from "../ui/Button.jsx";

const EMPTY_VALUES = buildPickedContactValues({});

/** Opens the phone's contact picker, and calls `onPick` with values for the contact form. */
export default function PhoneContactButton({ onPick }) {
  const { t } = useI18n();
  const { contactPicker, linking } = useServices();
  const { confirm } = useFeedback();
  const previousValuesRef = useRef(EMPTY_VALUES);

  /** An empty detail replaces that of the previously picked contact, but not one that was typed. */
  function applyValues(values) {
    onPick({
      ...pickChangedFields(values, previousValuesRef.current),
      ...pickChangedFields(values, EMPTY_VALUES),
    });
    previousValuesRef.current = values;
  }

  async function offerSettings() {
    const isConfirmed = await confirm({
      title: t("contacts.denied.title"),
      message: t("contacts.denied.message"),
      confirmLabel: t("common.openSettings"),
    });
    if (isConfirmed) await linking.openSettings();
  }

  async function handlePress() {
    try {
      const pickedContact = await contactPicker.pickContact();
      if (pickedContact) applyValues(buildPickedContactValues(pickedContact));
    } catch (error) {
      if (error.code !== "contactsDenied") throw error;
      await offerSettings();
    }
  }

  return <Button variant="outline" icon="book" label={t("contacts.pick")} onPress={handlePress} />;
}
