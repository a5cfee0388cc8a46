import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";

import { getContactName } from "../../functions/domain/parties.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { formatSchedule, getEventTitle } from "../../lib/agenda/labels.js";
import { selectTimeZone } from "../../lib/business/selectors.js";
import { RADII, SPACING } from "../../lib/design/tokens.js";
import { selectRow } from "../../lib/store/selectors.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import Icon from "../ui/Icon.jsx";
import Text from "../ui/Text.jsx";
import Touchable from "../ui/Touchable.jsx";
import { getOccurrenceTone } from "./appearance.js";

export default function OccurrenceCard({ occurrence, today }) {
  const i18n = useI18n();
  const navigation = useNavigation();
  const { colors, tones } = useTheme();
  const timeZone = useStore(selectTimeZone);
  const contact = useStore(selectRow, "contacts", occurrence.contactId);

  const { eventId, start, location, rrule, externalId } = occurrence;
  const title = getEventTitle(i18n, occurrence);
  const schedule = formatSchedule(i18n, occurrence, { timeZone, today });
  const details = [contact && getContactName(contact), location].filter(Boolean).join(" · ");

  return (
    <Touchable
      label={`${title}, ${schedule}`}
      accessibilityHint={details}
      onPress={() => navigation.navigate("Event", { eventId, start })}
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <View style={[styles.bar, { backgroundColor: tones[getOccurrenceTone(occurrence)].text }]} />
      <View style={styles.text}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="metadata">{schedule}</Text>
        {details !== "" && (
          <Text variant="metadata" color="muted" numberOfLines={1}>
            {details}
          </Text>
        )}
      </View>
      {Boolean(rrule) && <Icon name="repeat" size={16} color="muted" />}
      {Boolean(externalId) && <Icon name="globe" size={16} color="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingRight: SPACING.sm,
    overflow: "hidden",
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  bar: { width: 4, alignSelf: "stretch" },
  text: { flex: 1, gap: 2, paddingVertical: 10 },
});
