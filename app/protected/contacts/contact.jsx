import ContactHistory from "../../../components/contacts/ContactHistory.jsx";
import ContactMissions from "../../../components/contacts/ContactMissions.jsx";
import ContactSummary from "../../../components/contacts/ContactSummary.jsx";
import ContactTotals from "../../../components/contacts/ContactTotals.jsx";
import ContactFollowUps from "../../../components/followUps/ContactFollowUps.jsx";
import Button from "../../../components/ui/Button.jsx";
import DeleteButton from "../../../components/ui/DeleteButton.jsx";
import DeletedRowScreen from "../../../components/ui/DeletedRowScreen.jsx";
import FloatingButton from "../../../components/ui/FloatingButton.jsx";
import IconButton from "../../../components/ui/IconButton.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import ScrollBody from "../../../components/ui/ScrollBody.jsx";
import Section from "../../../components/ui/Section.jsx";
import StackHeader from "../../../components/ui/StackHeader.jsx";
import Text from "../../../components/ui/Text.jsx";
import { getContactName } from "../../../functions/domain/parties.js";
import { useI18n } from "../../../hooks/useI18n.js";
import { useStore } from "../../../hooks/useStore.js";
import { useToday } from "../../../hooks/useToday.js";
import { deleteContact, saveContact } from "../../../lib/contacts/commands.js";
import { selectLiveContact } from "../../../lib/contacts/selectors.js";
import { MAX_FORM_WIDTH } from "../../../lib/design/tokens.js";
import { useAccount } from "../../../providers/AccountProvider.jsx";
import { useFeedback } from "../../../providers/FeedbackProvider.jsx";

export default function ContactScreen({ navigation, route }) {
  const { contactId } = route.params;
  const { t } = useI18n();
  const context = useAccount();
  const { showMessage } = useFeedback();
  const today = useToday();
  const contact = useStore(selectLiveContact, contactId);
  if (!contact) return <DeletedRowScreen title={t("contacts.kinds.client")} />;

  async function handleConvert() {
    await saveContact(context, { id: contactId, kind: "client" });
    showMessage(t("contacts.converted"));
  }

  async function handleDelete() {
    await deleteContact(context, contactId);
    showMessage(t("contacts.deleted"));
    navigation.goBack();
  }

  return (
    <Screen>
      <StackHeader
        title={getContactName(contact)}
        action={
          <IconButton
            icon="edit-2"
            label={t("contacts.edit")}
            onPress={() => navigation.navigate("ContactForm", { contactId })}
          />
        }
      />
      <ScrollBody maxWidth={MAX_FORM_WIDTH}>
        <ContactSummary contact={contact} />
        {contact.kind === "prospect" && (
          <Button
            variant="outline"
            icon="user-check"
            label={t("contacts.convert")}
            onPress={handleConvert}
          />
        )}
        <ContactTotals contactId={contactId} today={today} />
        {contact.notes !== "" && (
          <Section title={t("contacts.notes")}>
            <Text selectable>{contact.notes}</Text>
          </Section>
        )}
        <ContactFollowUps contactId={contactId} today={today} />
        <ContactMissions contactId={contactId} today={today} />
        <ContactHistory contactId={contactId} today={today} />
        <DeleteButton
          label={t("contacts.delete")}
          message={t("contacts.deleteMessage")}
          onDelete={handleDelete}
        />
      </ScrollBody>
      <FloatingButton
        label={t("documents.new.quote")}
        onPress={() => navigation.push("Document", { type: "quote", contactId })}
      />
    </Screen>
  );
}
