import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useRef } from "react";
import { RefreshControl, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { getInstant, getMinuteOfDay } from "../../functions/domain/wallClock.js";
import { useRefresh } from "../../hooks/useRefresh.js";
import { useStore } from "../../hooks/useStore.js";
import { layOutSegments } from "../../lib/agenda/columnLayout.js";
import { getOccurrenceKey } from "../../lib/agenda/recurrence.js";
import { selectTimeZone } from "../../lib/business/selectors.js";
import { SPACING } from "../../lib/design/tokens.js";
import { useServices } from "../../providers/ServicesProvider.jsx";
import { FLOATING_BUTTON_CLEARANCE } from "../ui/FloatingButton.jsx";
import { HOUR_GUTTER_WIDTH } from "./appearance.js";
import EventBlock from "./EventBlock.jsx";
import HourSlots, { getMinuteOffset } from "./HourSlots.jsx";
import NowLine from "./NowLine.jsx";

const EARLIEST_HOUR = 6;
const WORKDAY_START_HOUR = 8;
const VISIBLE_PAST_HOURS = 4;

/** Returns the hour to scroll to: the start of the workday, unless that would hide `currentHour`. */
function getFirstVisibleHour(currentHour) {
  if (currentHour < WORKDAY_START_HOUR) return Math.max(EARLIEST_HOUR, currentHour);
  return Math.max(WORKDAY_START_HOUR, currentHour - VISIBLE_PAST_HOURS);
}

/** One column per day of `selectDays`. A tap on a free slot creates an event at that hour. */
export default function HourGrid({ days, today }) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const refresh = useRefresh();
  const timeZone = useStore(selectTimeZone);
  const dayWidth = (useWindowDimensions().width - HOUR_GUTTER_WIDTH) / days.length;
  const scrollViewRef = useRef(null);
  const daysRef = useRef(days);

  useEffect(() => {
    daysRef.current = days;
  }, [days]);

  const handleSelectSlot = useCallback(
    (dayIndex, time) => {
      const start = getInstant({ date: daysRef.current[dayIndex].date, time }, timeZone);
      navigation.navigate("Event", { start });
    },
    [navigation, timeZone],
  );

  function scrollToWorkingHours() {
    const currentHour = Math.floor(getMinuteOfDay(clock.getNow().getTime(), timeZone) / 60);
    const y = getMinuteOffset(60 * getFirstVisibleHour(currentHour));
    scrollViewRef.current.scrollTo({ y, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onContentSizeChange={scrollToWorkingHours}
      refreshControl={<RefreshControl {...refresh} />}
      contentContainerStyle={styles.content}
    >
      <View>
        <HourSlots dayCount={days.length} onSelectSlot={handleSelectSlot} />
        <View style={[StyleSheet.absoluteFill, styles.columns]}>
          {days.map(({ date, segments }) => (
            <View key={date} style={styles.column}>
              {layOutSegments(segments).map((block) => (
                <EventBlock
                  key={getOccurrenceKey(block.occurrence)}
                  block={block}
                  timeZone={timeZone}
                  dayWidth={dayWidth}
                />
              ))}
              {date === today && <NowLine timeZone={timeZone} />}
            </View>
          ))}
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.sm, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  columns: { left: HOUR_GUTTER_WIDTH, flexDirection: "row", pointerEvents: "box-none" },
  column: { flex: 1, pointerEvents: "box-none" },
});
