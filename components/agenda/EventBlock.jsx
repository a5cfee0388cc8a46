import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { formatSchedule, formatTimeRange, getEventTitle } from "../../lib/agenda/labels.js";
import { TOUCH_TARGET } from "../../lib/design/tokens.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import Text from "../ui/Text.jsx";
import Touchable from "../ui/Touchable.jsx";
import { getOccurrenceTone, MAX_GRID_FONT_SCALE } from "./appearance.js";
import { getMinuteOffset } from "./HourSlots.jsx";

const COMPACT_LINE_HEIGHT = 12;
const LINE_HEIGHT = 18;
const MIN_DETAILED_WIDTH = 90;
const MIN_HORIZONTAL_WIDTH = 42;

/** Returns the style that runs a one-line title down a block too narrow for a word. */
function getVerticalTitleStyle(blockWidth, blockHeight) {
  const length = blockHeight - 6;
  return {
    position: "absolute",
    minWidth: length,
    maxWidth: length,
    left: (blockWidth - length) / 2 - 1,
    top: (blockHeight - COMPACT_LINE_HEIGHT) / 2 - 1,
    transform: [{ rotate: "90deg" }],
  };
}

/** A block of `layOutSegments`, in a day column that is `dayWidth` wide. */
export default function EventBlock({ block, timeZone, dayWidth }) {
  const i18n = useI18n();
  const navigation = useNavigation();
  const { colors, tones } = useTheme();

  const { occurrence, topMinute, bottomMinute, columnIndex, columnCount } = block;
  const { eventId, start, location } = occurrence;
  const tone = tones[getOccurrenceTone(occurrence)];
  const title = getEventTitle(i18n, occurrence);
  const height = getMinuteOffset(bottomMinute - topMinute);
  const width = dayWidth / columnCount;
  const isCompact = width < MIN_DETAILED_WIDTH;
  const isVertical = width < MIN_HORIZONTAL_WIDTH;
  const lineHeight = isCompact ? COMPACT_LINE_HEIGHT : LINE_HEIGHT;
  const lineCount = isVertical ? 1 : Math.floor((height - 4) / lineHeight);
  const hasDetails = !isCompact && lineCount > 1;
  const slop = Math.max(0, (TOUCH_TARGET - height) / 2);

  return (
    <Touchable
      label={`${title}, ${formatSchedule(i18n, occurrence, { timeZone })}`}
      hitSlop={{ top: slop, bottom: slop }}
      onPress={() => navigation.navigate("Event", { eventId, start })}
      style={[
        styles.block,
        isCompact && styles.compactBlock,
        {
          top: getMinuteOffset(topMinute),
          height,
          left: `${(100 * columnIndex) / columnCount}%`,
          width: `${100 / columnCount}%`,
          backgroundColor: tone.fill,
          borderColor: colors.page,
          borderLeftColor: tone.text,
        },
      ]}
    >
      <Text
        variant="label"
        numberOfLines={hasDetails ? lineCount - 1 : lineCount}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        style={[
          isCompact && styles.compactTitle,
          isVertical && getVerticalTitleStyle(width, height),
          { color: tone.text },
        ]}
      >
        {title}
      </Text>
      {hasDetails && (
        <Text
          variant="metadata"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
          style={{ color: tone.text }}
        >
          {[formatTimeRange(occurrence, timeZone), location].filter(Boolean).join(" · ")}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    position: "absolute",
    paddingHorizontal: 8,
    paddingTop: 3,
    overflow: "hidden",
    borderWidth: 1,
    borderLeftWidth: 4,
    borderRadius: 6,
  },
  compactBlock: { paddingHorizontal: 1, paddingTop: 1, borderLeftWidth: 2, borderRadius: 4 },
  compactTitle: { fontSize: 10, lineHeight: COMPACT_LINE_HEIGHT, fontWeight: "600" },
});
