import { useState } from "react";

import PermissionBanner from "../../../components/notifications/PermissionBanner.jsx";
import DurationsSheet from "../../../components/pomodoro/DurationsSheet.jsx";
import TimerControls from "../../../components/pomodoro/TimerControls.jsx";
import TimerDial from "../../../components/pomodoro/TimerDial.jsx";
import TargetField from "../../../components/timeEntries/TargetField.jsx";
import ListRow from "../../../components/ui/ListRow.jsx";
import RowGroup from "../../../components/ui/RowGroup.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import ScrollBody from "../../../components/ui/ScrollBody.jsx";
import StackHeader from "../../../components/ui/StackHeader.jsx";
import { MINUTE_MS } from "../../../functions/domain/wallClock.js";
import { useI18n } from "../../../hooks/useI18n.js";
import { useStore } from "../../../hooks/useStore.js";
import { MAX_FORM_WIDTH } from "../../../lib/design/tokens.js";
import { describeTimer } from "../../../lib/pomodoro/describeTimer.js";
import { selectIsPermissionRefused } from "../../../lib/pomodoro/notifications.js";
import {
  selectPomodoroSettings,
  selectTimer,
  selectTimerSummary,
} from "../../../lib/pomodoro/selectors.js";

const NO_TARGET = { taskId: null, missionId: null };

/** Returns the summary that the dial shows before the first interval. */
function buildIdleSummary({ workMinutes }) {
  const durationMs = workMinutes * MINUTE_MS;
  return { phase: "work", status: "paused", durationMs, remainingMs: durationMs };
}

export default function PomodoroScreen() {
  const { t } = useI18n();
  const timer = useStore(selectTimer);
  const summary = useStore(selectTimerSummary);
  const settings = useStore(selectPomodoroSettings);
  const isPermissionRefused = useStore(selectIsPermissionRefused);
  const [target, setTarget] = useState(timer?.target ?? NO_TARGET);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { cycleNumber = 1, cycleCount } = timer ?? settings;

  return (
    <Screen>
      <StackHeader title={t("pomodoro.title")} />
      <ScrollBody
        maxWidth={MAX_FORM_WIDTH}
        footer={<TimerControls timer={timer} target={target} />}
      >
        <TimerDial
          summary={summary ?? buildIdleSummary(settings)}
          heading={summary ? describeTimer(t, summary) : t("pomodoro.phases.work")}
          caption={t("pomodoro.cycle", { cycleNumber, cycleCount })}
        />
        {summary?.phase !== "work" && <TargetField value={target} onChange={setTarget} />}
        <RowGroup>
          {summary?.phase === "work" && (
            <ListRow
              icon="target"
              title={summary.title || t("tasks.project.none")}
              subtitle={t("pomodoro.logHint")}
            />
          )}
          <ListRow
            icon="sliders"
            label={t("pomodoro.settings.title")}
            title={t("pomodoro.settings.title")}
            subtitle={t("pomodoro.settings.summary", settings)}
            onPress={() => setIsSheetOpen(true)}
          />
        </RowGroup>
        {isPermissionRefused && <PermissionBanner message={t("pomodoro.notificationsDenied")} />}
      </ScrollBody>
      {isSheetOpen && <DurationsSheet settings={settings} onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
