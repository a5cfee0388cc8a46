import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { useToday } from "../../hooks/useToday.js";
import { formatSchedule, getEventTitle } from "../../lib/agenda/labels.js";
import { selectTimeZone } from "../../lib/business/selectors.js";
import { MAX_FORM_WIDTH } from "../../lib/design/tokens.js";
import Banner from "../ui/Banner.jsx";
import Card from "../ui/Card.jsx";
import ScrollBody from "../ui/ScrollBody.jsx";
import Text from "../ui/Text.jsx";

export default function ImportedEventDetails({ occurrence }) {
  const i18n = useI18n();
  const today = useToday();
  const timeZone = useStore(selectTimeZone);

  return (
    <ScrollBody maxWidth={MAX_FORM_WIDTH}>
      <Card>
        <Text variant="section" selectable>
          {getEventTitle(i18n, occurrence)}
        </Text>
        <Text>{formatSchedule(i18n, occurrence, { timeZone, today })}</Text>
        {Boolean(occurrence.location) && (
          <Text color="muted" selectable>
            {occurrence.location}
          </Text>
        )}
      </Card>
      <Banner tone="purple" icon="globe" message={i18n.describeError({ code: "eventReadOnly" })} />
    </ScrollBody>
  );
}
