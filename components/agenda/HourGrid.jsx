import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useRef } from "react";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";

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

const WORKDAY_START_MINUTE = 8 * 60;
const VISIBLE_PAST_MINUTES = 4 * 60;

/** One column per day of `selectDays`. A tap on a free slot creates an event at that hour. */
export default function HourGrid({ days, today }) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const refresh = useRefresh();
  const timeZone = useStore(selectTimeZone);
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
    const recentMinute = getMinuteOfDay(clock.getNow().getTime(), timeZone) - VISIBLE_PAST_MINUTES;
    const y = getMinuteOffset(Math.max(WORKDAY_START_MINUTE, recentMinute));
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
                  isCompact={days.length > 1}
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
