import { useNavigation } from "@react-navigation/native";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectContactName } from "../../lib/contacts/selectors.js";
import { saveFollowUp } from "../../lib/followUps/commands.js";
import { selectDueFollowUps } from "../../lib/followUps/selectors.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import { useFeedback } from "../../providers/FeedbackProvider.jsx";
import DueCheckRow from "../tasks/DueCheckRow.jsx";
import PagedRowGroup from "../ui/PagedRowGroup.jsx";
import Section from "../ui/Section.jsx";

function DueFollowUpRow({ followUp, today }) {
  const { t } = useI18n();
  const context = useAccount();
  const navigation = useNavigation();
  const { showMessage } = useFeedback();
  const { id, contactId, note } = followUp;
  const contactName = useStore(selectContactName, contactId);

  async function handleChange(done) {
    await saveFollowUp(context, { id, done });
    showMessage(t("followUps.done"));
  }

  return (
    <DueCheckRow
      item={followUp}
      today={today}
      title={contactName}
      details={[note]}
      onChange={handleChange}
      onPress={() => navigation.navigate("Contact", { contactId })}
    />
  );
}

export default function DueFollowUps({ today }) {
  const { t } = useI18n();
  const followUps = useStore(selectDueFollowUps, today);
  if (followUps.length === 0) return null;
  return (
    <Section title={t("followUps.due")}>
      <PagedRowGroup
        items={followUps}
        initialCount={3}
        renderItem={(followUp) => <DueFollowUpRow followUp={followUp} today={today} />}
      />
    </Section>
  );
}
