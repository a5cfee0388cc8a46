import ContactFields from "../../../components/contacts/ContactFields.jsx";
import PhoneContactButton from "../../../components/contacts/PhoneContactButton.jsx";
import Button from "../../../components/ui/Button.jsx";
import FormBody from "../../../components/ui/FormBody.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import StackHeader from "../../../components/ui/StackHeader.jsx";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard.js";
import { useI18n } from "../../../hooks/useI18n.js";
import { useRowForm } from "../../../hooks/useRowForm.js";
import { useStore } from "../../../hooks/useStore.js";
import { saveContact } from "../../../lib/contacts/commands.js";
import { contactSchema, EMPTY_CONTACT } from "../../../lib/contacts/schemas.js";
import { selectRow } from "../../../lib/store/selectors.js";
import { useAccount } from "../../../providers/AccountProvider.jsx";
import { useFeedback } from "../../../providers/FeedbackProvider.jsx";

/** Edits the contact `route.params.contactId`, or creates one of the optional `kind`. */
export default function ContactFormScreen({ navigation, route }) {
  const { contactId, kind = "client" } = route.params ?? {};
  const { t } = useI18n();
  const context = useAccount();
  const { showMessage } = useFeedback();
  const contact = useStore(selectRow, "contacts", contactId);
  const form = useRowForm({
    initialValues: contact ?? { ...EMPTY_CONTACT, kind },
    schema: contactSchema,
    async onSubmit(fields) {
      await saveContact(context, fields);
      showMessage(t("contacts.saved"));
      navigation.goBack();
    },
  });
  useDiscardGuard(form);
  const creationTitleKey =
    form.values.kind === "prospect" ? "contacts.newProspect" : "contacts.new";

  return (
    <Screen>
      <StackHeader title={t(contact ? "contacts.edit" : creationTitleKey)} />
      <FormBody footer={<Button label={t("common.save")} onPress={form.submit} />}>
        {!contact && <PhoneContactButton onPick={form.setValues} />}
        <ContactFields form={form} isNew={!contact} />
      </FormBody>
    </Screen>
  );
}
