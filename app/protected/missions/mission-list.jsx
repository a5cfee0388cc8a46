import { useDeferredValue, useMemo, useState } from "react";

import MissionRow from "../../../components/missions/MissionRow.jsx";
import ChoiceField from "../../../components/ui/ChoiceField.jsx";
import EmptyState from "../../../components/ui/EmptyState.jsx";
import FloatingButton from "../../../components/ui/FloatingButton.jsx";
import GroupList from "../../../components/ui/GroupList.jsx";
import NoMatchState from "../../../components/ui/NoMatchState.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import SearchField from "../../../components/ui/SearchField.jsx";
import Segments from "../../../components/ui/Segments.jsx";
import StackHeader from "../../../components/ui/StackHeader.jsx";
import { useI18n } from "../../../hooks/useI18n.js";
import { useStore } from "../../../hooks/useStore.js";
import { useToday } from "../../../hooks/useToday.js";
import { selectMissionGroups } from "../../../lib/missions/selectors.js";
import { selectHasRows } from "../../../lib/store/selectors.js";

const GROUPINGS = ["client", "quote"];
const STATUS_FILTERS = ["current", "active", "planned", "done", "all"];

export default function MissionListScreen({ navigation }) {
  const { t, buildOptions } = useI18n();
  const today = useToday();
  const [grouping, setGrouping] = useState("client");
  const [status, setStatus] = useState("current");
  const [query, setQuery] = useState("");
  const hasMissions = useStore(selectHasRows, "missions");
  const missionGroups = useStore(selectMissionGroups, grouping, status, useDeferredValue(query));
  const groups = useMemo(
    () => missionGroups.map((group) => ({ ...group, title: group.title || t("missions.noQuote") })),
    [missionGroups, t],
  );
  const hiddenLabel = grouping === "client" ? "clientName" : "quoteNumber";

  function handleReset() {
    setStatus("all");
    setQuery("");
  }

  return (
    <Screen>
      <StackHeader title={t("missions.title")}>
        {hasMissions && (
          <>
            <Segments
              options={buildOptions("missions.groupings", GROUPINGS)}
              value={grouping}
              onChange={setGrouping}
            />
            <SearchField label={t("missions.search")} value={query} onChange={setQuery} />
            <ChoiceField
              isScrollable
              accessibilityLabel={t("missions.status")}
              options={buildOptions("missions.filters", STATUS_FILTERS)}
              value={status}
              onChange={setStatus}
            />
          </>
        )}
      </StackHeader>
      <GroupList
        key={`${grouping} ${status}`}
        groups={groups}
        renderRow={(mission) => (
          <MissionRow mission={mission} today={today} hiddenLabel={hiddenLabel} />
        )}
        emptyState={
          hasMissions ? (
            <NoMatchState onReset={handleReset} />
          ) : (
            <EmptyState
              icon="briefcase"
              title={t("missions.emptyTitle")}
              message={t("missions.emptyMessage")}
            />
          )
        }
      />
      <FloatingButton
        label={t("missions.new")}
        onPress={() => navigation.navigate("MissionForm")}
      />
    </Screen>
  );
}
