import { useNavigation } from "@react-navigation/native";

import { useI18n } from "../../hooks/useI18n.js";
import { capitalizeText, getDeadlineTitle } from "../../lib/agenda/labels.js";
import { getOccurrenceKey } from "../../lib/agenda/recurrence.js";
import ListRow from "../ui/ListRow.jsx";
import RowGroup from "../ui/RowGroup.jsx";
import ScrollBody from "../ui/ScrollBody.jsx";
import Section from "../ui/Section.jsx";
import Text from "../ui/Text.jsx";
import { DEADLINE_ICONS, DEADLINE_TONE } from "./appearance.js";
import MonthGrid from "./MonthGrid.jsx";
import OccurrenceCard from "./OccurrenceCard.jsx";

export default function MonthView(props) {
  const { days, date, today } = props;
  const i18n = useI18n();
  const navigation = useNavigation();
  const { occurrences, deadlines } = days.find((day) => day.date === date);

  return (
    <ScrollBody>
      <MonthGrid {...props} />
      <Section title={capitalizeText(i18n.formatDate(date, "EEEE d MMMM"))}>
        <RowGroup>
          {deadlines.map((deadline) => (
            <ListRow
              key={deadline.id}
              icon={DEADLINE_ICONS[deadline.kind]}
              tone={DEADLINE_TONE}
              title={getDeadlineTitle(i18n, deadline)}
              onPress={() => navigation.navigate(...deadline.route)}
            />
          ))}
        </RowGroup>
        {occurrences.map((occurrence) => (
          <OccurrenceCard
            key={getOccurrenceKey(occurrence)}
            occurrence={occurrence}
            today={today}
          />
        ))}
        {occurrences.length === 0 && <Text color="muted">{i18n.t("agenda.emptyDay")}</Text>}
      </Section>
    </ScrollBody>
  );
}
