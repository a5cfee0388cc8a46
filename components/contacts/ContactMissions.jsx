import { useNavigation } from "@react-navigation/native";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectContactMissions } from "../../lib/missions/selectors.js";
import MissionRow from "../missions/MissionRow.jsx";
import AddButton from "../ui/AddButton.jsx";
import PagedRowGroup from "../ui/PagedRowGroup.jsx";
import Section from "../ui/Section.jsx";

export default function ContactMissions({ contactId, today }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const missions = useStore(selectContactMissions, contactId);
  return (
    <Section
      title={t("missions.title")}
      action={
        <AddButton
          label={t("missions.new")}
          onPress={() => navigation.navigate("MissionForm", { contactId })}
        />
      }
    >
      <PagedRowGroup
        items={missions}
        initialCount={3}
        emptyText={t("contacts.noMissions")}
        renderItem={(mission) => (
          <MissionRow mission={mission} today={today} hiddenLabel="clientName" />
        )}
      />
    </Section>
  );
}
