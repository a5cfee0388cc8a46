import { useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import DoneTaskList from "../../../components/tasks/DoneTaskList.jsx";
import OpenTaskList from "../../../components/tasks/OpenTaskList.jsx";
import QuickAdd from "../../../components/tasks/QuickAdd.jsx";
import TaskSheet from "../../../components/tasks/TaskSheet.jsx";
import WeekTimeList from "../../../components/timeEntries/WeekTimeList.jsx";
import Button from "../../../components/ui/Button.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import Segments from "../../../components/ui/Segments.jsx";
import TabHeader from "../../../components/ui/TabHeader.jsx";
import { useI18n } from "../../../hooks/useI18n.js";
import { useStore } from "../../../hooks/useStore.js";
import { useToday } from "../../../hooks/useToday.js";
import { selectOpenTasks } from "../../../lib/tasks/selectors.js";

const VIEWS = ["open", "done", "time"];

/** A truthy `route.params.quickAdd` focuses the quick add field. */
export default function TaskListScreen({ navigation, route }) {
  const { t, buildOptions } = useI18n();
  const today = useToday();
  const openCount = useStore(selectOpenTasks).length;
  const [view, setView] = useState("open");
  const [editedTask, setEditedTask] = useState(null);
  const inputRef = useRef(null);
  const isQuickAddRequested = Boolean(route.params?.quickAdd);
  if (isQuickAddRequested && view !== "open") setView("open");

  useEffect(() => {
    if (!isQuickAddRequested) return;
    inputRef.current.focus();
    navigation.setParams({ quickAdd: undefined });
  }, [isQuickAddRequested, navigation]);

  return (
    <Screen>
      <TabHeader
        overline={t("tasks.count", { count: openCount })}
        title={t("common.tabs.Tasks.full")}
        action={
          <Button
            variant="secondary"
            icon="clock"
            label={t("pomodoro.title")}
            onPress={() => navigation.navigate("Pomodoro")}
          />
        }
      >
        <Segments options={buildOptions("tasks.views", VIEWS)} value={view} onChange={setView} />
        <View style={view !== "open" && styles.hidden}>
          <QuickAdd inputRef={inputRef} />
        </View>
      </TabHeader>
      {view === "open" && <OpenTaskList today={today} onEdit={setEditedTask} />}
      {view === "done" && <DoneTaskList today={today} onEdit={setEditedTask} />}
      {view === "time" && <WeekTimeList today={today} />}
      {editedTask && <TaskSheet task={editedTask} onClose={() => setEditedTask(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Hidden rather than unmounted, which keeps a half-typed task.
  hidden: { display: "none" },
});
