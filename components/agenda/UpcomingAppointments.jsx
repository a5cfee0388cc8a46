import { useNavigation } from "@react-navigation/native";

import { MINUTE_MS } from "../../functions/domain/wallClock.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useNowMs } from "../../hooks/useNow.js";
import { useStore } from "../../hooks/useStore.js";
import { useToday } from "../../hooks/useToday.js";
import { getOccurrenceKey } from "../../lib/agenda/recurrence.js";
import { selectUpcomingOccurrences } from "../../lib/agenda/selectors.js";
import ListRow from "../ui/ListRow.jsx";
import RowGroup from "../ui/RowGroup.jsx";
import Section from "../ui/Section.jsx";
import OccurrenceCard from "./OccurrenceCard.jsx";

export default function UpcomingAppointments() {
  const { t } = useI18n();
  const navigation = useNavigation();
  const today = useToday();
  const occurrences = useStore(selectUpcomingOccurrences, useNowMs(MINUTE_MS));

  return (
    <Section title={t("agenda.upcoming.title")}>
      {occurrences.map((occurrence) => (
        <OccurrenceCard key={getOccurrenceKey(occurrence)} occurrence={occurrence} today={today} />
      ))}
      {occurrences.length === 0 && (
        <RowGroup>
          <ListRow
            icon="calendar"
            title={t("agenda.upcoming.empty")}
            subtitle={t("agenda.upcoming.plan")}
            onPress={() => navigation.navigate("Event")}
          />
        </RowGroup>
      )}
    </Section>
  );
}
