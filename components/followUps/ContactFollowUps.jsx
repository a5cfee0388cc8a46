import { useState } from "react";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { saveFollowUp } from "../../lib/followUps/commands.js";
import { selectContactFollowUps } from "../../lib/followUps/selectors.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import DueCheckRow from "../tasks/DueCheckRow.jsx";
import AddButton from "../ui/AddButton.jsx";
import PagedRowGroup from "../ui/PagedRowGroup.jsx";
import Section from "../ui/Section.jsx";
import FollowUpSheet from "./FollowUpSheet.jsx";

export default function ContactFollowUps({ contactId, today }) {
  const { t } = useI18n();
  const context = useAccount();
  const followUps = useStore(selectContactFollowUps, contactId);
  const [editedFollowUp, setEditedFollowUp] = useState(null);
  return (
    <Section
      title={t("followUps.title")}
      action={
        <AddButton label={t("followUps.new")} onPress={() => setEditedFollowUp({ contactId })} />
      }
    >
      <PagedRowGroup
        items={followUps}
        initialCount={3}
        emptyText={t("followUps.empty")}
        renderItem={(followUp) => (
          <DueCheckRow
            item={followUp}
            today={today}
            title={followUp.note || t("followUps.untitled")}
            onChange={(done) => saveFollowUp(context, { id: followUp.id, done })}
            onPress={() => setEditedFollowUp(followUp)}
          />
        )}
      />
      {editedFollowUp && (
        <FollowUpSheet
          followUp={editedFollowUp}
          today={today}
          onClose={() => setEditedFollowUp(null)}
        />
      )}
    </Section>
  );
}
