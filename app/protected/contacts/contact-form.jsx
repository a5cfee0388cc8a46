import ContactFields from "../../../components/contacts/ContactFields.jsx";
import Button from "../../../components/ui/Button.jsx";
import FormBody from "../../../components/ui/FormBody.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import StackHeader from "../../../components/ui/StackHeader.jsx";
import { useDiscardGuard } from "../../../hooks/useDiscardGuard.js";
import { useForm } from "../../../hooks/useForm.js";
import { useI18n } from "../../../hooks/useI18n.js";
import { useStore } from "../../../hooks/useStore.js";
import { saveContact } from "../../../lib/contacts/commands.js";
import { contactSchema, EMPTY_CONTACT } from "../../../lib/contacts/schemas.js";
import { selectRow } from "../../../lib/store/selectors.js";
import { useAccount } from "../../../providers/AccountProvider.jsx";
import { useFeedback } from "../../../providers/FeedbackProvider.jsx";

/** Edits the contact `route.params.contactId`, or creates one. */
export default function ContactFormScreen({ navigation, route }) {
  const { t } = useI18n();
  const context = useAccount();
  const { showMessage } = useFeedback();
  const contact = useStore(selectRow, "contacts", route.params?.contactId);
  const form = useForm({
    initialValues: contact ?? EMPTY_CONTACT,
    schema: contactSchema,
    async onSubmit(values) {
      await saveContact(context, values);
      showMessage(t("contacts.saved"));
      navigation.goBack();
    },
  });
  useDiscardGuard(form);

  return (
    <Screen>
      <StackHeader title={t(contact ? "contacts.edit" : "contacts.new")} />
      <FormBody footer={<Button label={t("common.save")} onPress={form.submit} />}>
        <ContactFields form={form} isNew={!contact} />
      </FormBody>
    </Screen>
  );
}
