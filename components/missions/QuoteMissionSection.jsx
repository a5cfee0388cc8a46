import { useNavigation } from "@react-navigation/native";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { useToday } from "../../hooks/useToday.js";
import { createMissionFromQuote } from "../../lib/missions/fromQuote.js";
import { selectQuoteMission } from "../../lib/missions/selectors.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import Button from "../ui/Button.jsx";
import RowGroup from "../ui/RowGroup.jsx";
import Section from "../ui/Section.jsx";
import MissionRow from "./MissionRow.jsx";

/** Shows the mission of an accepted quote, or the button that creates it. */
export default function QuoteMissionSection({ quote }) {
  const { t } = useI18n();
  const context = useAccount();
  const navigation = useNavigation();
  const today = useToday();
  const mission = useStore(selectQuoteMission, quote.id);

  async function handleCreate() {
    const { id: missionId } = await createMissionFromQuote(context, quote.id);
    navigation.push("Mission", { missionId });
  }

  return (
    <Section title={t("missions.mission")}>
      {mission ? (
        <RowGroup>
          <MissionRow mission={mission} today={today} hiddenLabel="quoteNumber" />
        </RowGroup>
      ) : (
        <Button
          variant="outline"
          icon="briefcase"
          label={t("missions.createFromQuote")}
          onPress={handleCreate}
        />
      )}
    </Section>
  );
}
