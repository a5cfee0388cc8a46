import { StyleSheet, View } from "react-native";

import { useI18n } from "../../hooks/useI18n.js";
import { useStore } from "../../hooks/useStore.js";
import { useZoneNotice } from "../../hooks/useZoneNotice.js";
import { capitalizeText, formatWeek } from "../../lib/agenda/labels.js";
import { AGENDA_VIEWS } from "../../lib/agenda/periods.js";
import { selectTimeZone } from "../../lib/business/selectors.js";
import { SPACING } from "../../lib/design/tokens.js";
import IconButton from "../ui/IconButton.jsx";
import Pill from "../ui/Pill.jsx";
import PillRow from "../ui/PillRow.jsx";
import Segments from "../ui/Segments.jsx";
import TabHeader from "../ui/TabHeader.jsx";

const TITLE_PATTERNS = { day: "EEE d MMM", month: "LLLL yyyy" };

export default function AgendaHeader({
  view,
  date,
  isHeatmap,
  onChangeDisplay,
  onMove,
  onToday,
  onDuplicateWeek,
}) {
  const i18n = useI18n();
  const { t, formatDate, buildOptions } = i18n;
  const zoneNotice = useZoneNotice(useStore(selectTimeZone));
  const title = view === "week" ? formatWeek(i18n, date) : formatDate(date, TITLE_PATTERNS[view]);
  const overline =
    view === "month"
      ? t("common.tabs.Agenda.full")
      : t("agenda.weekNumber", { week: formatDate(date, "I"), year: formatDate(date, "RRRR") });

  return (
    <TabHeader
      overline={zoneNotice ? `${overline} · ${zoneNotice}` : overline}
      title={capitalizeText(title)}
      action={
        <>
          <IconButton
            icon="chevron-left"
            label={t(`agenda.previous.${view}`)}
            onPress={() => onMove(-1)}
          />
          <IconButton
            icon="chevron-right"
            label={t(`agenda.next.${view}`)}
            onPress={() => onMove(1)}
          />
        </>
      }
    >
      <Segments
        options={buildOptions("agenda.views", AGENDA_VIEWS)}
        value={view}
        onChange={(selectedView) => onChangeDisplay({ view: selectedView })}
      />
      <View style={styles.actions}>
        <PillRow isScrollable>
          <Pill label={t("agenda.today")} onPress={onToday} />
          <Pill
            role="switch"
            label={t("agenda.heatmap")}
            isSelected={isHeatmap}
            onPress={() => onChangeDisplay({ isHeatmap: !isHeatmap })}
          />
          <Pill label={t("agenda.duplicate.title")} onPress={onDuplicateWeek} />
        </PillRow>
      </View>
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  actions: { marginVertical: -SPACING.xxs },
});
