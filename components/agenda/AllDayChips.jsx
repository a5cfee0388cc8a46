import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { getDeadlineTitle, getEventTitle } from "../../lib/agenda/labels.js";
import { getOccurrenceKey } from "../../lib/agenda/recurrence.js";
import { TOUCH_TARGET } from "../../lib/design/tokens.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import Badge from "../ui/Badge.jsx";
import PillRow from "../ui/PillRow.jsx";
import Text from "../ui/Text.jsx";
import Touchable from "../ui/Touchable.jsx";
import {
  DEADLINE_ICONS,
  DEADLINE_TONE,
  getOccurrenceTone,
  MAX_GRID_FONT_SCALE,
} from "./appearance.js";

const MAX_COMPACT_COUNT = 3;
const COMPACT_HIT_SLOP = { top: 14, bottom: 14 };

function listChips(i18n, { occurrences, deadlines }) {
  return [
    ...occurrences
      .filter(({ isAllDay }) => isAllDay)
      .map((occurrence) => ({
        key: getOccurrenceKey(occurrence),
        label: getEventTitle(i18n, occurrence),
        tone: getOccurrenceTone(occurrence),
        route: ["Event", { eventId: occurrence.eventId, start: occurrence.start }],
      })),
    ...deadlines.map((deadline) => ({
      key: deadline.id,
      label: getDeadlineTitle(i18n, deadline),
      icon: DEADLINE_ICONS[deadline.kind],
      tone: DEADLINE_TONE,
      route: deadline.route,
    })),
  ];
}

function truncateChips(chips) {
  if (chips.length <= MAX_COMPACT_COUNT) return chips;
  const visibleChips = chips.slice(0, MAX_COMPACT_COUNT - 1);
  const label = `+${chips.length - visibleChips.length}`;
  return [...visibleChips, { key: "overflow", label, tone: "grey" }];
}

/** A day's all-day events and deadlines. With `onExpand`, they shrink to one button for a week. */
export default function AllDayChips({ day, onExpand }) {
  const i18n = useI18n();
  const navigation = useNavigation();
  const { tones } = useTheme();
  const chips = listChips(i18n, day);
  if (chips.length === 0) return null;

  if (!onExpand) {
    return (
      <PillRow isScrollable>
        {chips.map(({ key, route, ...badge }) => (
          <Touchable
            key={key}
            label={badge.label}
            onPress={() => navigation.navigate(...route)}
            style={styles.target}
          >
            <Badge {...badge} />
          </Touchable>
        ))}
      </PillRow>
    );
  }

  return (
    <Touchable
      label={chips.map(({ label }) => label).join(", ")}
      hitSlop={COMPACT_HIT_SLOP}
      onPress={() => onExpand(day.date)}
    >
      {truncateChips(chips).map(({ key, label, tone }) => (
        <Text
          key={key}
          variant="metadata"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          style={[
            styles.compactChip,
            { color: tones[tone].text, backgroundColor: tones[tone].fill },
          ]}
        >
          {label}
        </Text>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: "center" },
  compactChip: {
    marginTop: 2,
    marginHorizontal: 1,
    paddingLeft: 3,
    overflow: "hidden",
    borderRadius: 4,
    fontSize: 10,
  },
});
