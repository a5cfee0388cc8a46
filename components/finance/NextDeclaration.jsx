import { useNavigation } from "@react-navigation/native";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { selectUpcomingDeadlines } from "../../lib/finance/deadlines.js";
import { selectDeclaration, selectDeclarationWarnings } from "../../lib/finance/declarations.js";
import { formatPeriodTitle } from "../../lib/finance/periodLabels.js";
import ListRow from "../ui/ListRow.jsx";
import RowGroup from "../ui/RowGroup.jsx";
import Section from "../ui/Section.jsx";

function DeadlineRow({ period, today, onPress }) {
  const { t, language } = useI18n();
  const { status, declarableCents, deadline } = useStore(selectDeclaration, period, today);
  return (
    <ListRow
      icon="calendar"
      tone={status === "due" ? "amber" : "accent"}
      title={t("declarations.next", {
        period: formatPeriodTitle(period, language),
        declarableCents,
      })}
      subtitle={t("declarations.nextDeadline", { deadline })}
      onPress={onPress}
    />
  );
}

/** The next URSSAF deadline, under the declarations that are late or need amending. */
export default function NextDeclaration({ today }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  const [next] = useStore(selectUpcomingDeadlines, today);
  const { lateCount, changedCount } = useStore(selectDeclarationWarnings, today);
  if (!next) return null;

  const handlePress = () => navigation.navigate("Declarations");
  return (
    <Section title={t("declarations.title")}>
      <RowGroup>
        {lateCount > 0 && (
          <ListRow
            icon="alert-circle"
            tone="red"
            title={t("declarations.lateCount", { count: lateCount })}
            onPress={handlePress}
          />
        )}
        {changedCount > 0 && (
          <ListRow
            icon="edit-2"
            tone="orange"
            title={t("declarations.changedCount", { count: changedCount })}
            onPress={handlePress}
          />
        )}
        <DeadlineRow period={next.period} today={today} onPress={handlePress} />
      </RowGroup>
    </Section>
  );
}
