import { useI18n } from "../../hooks/useI18n.js";
import { pauseTimer, resumeTimer, startTimer, stopTimer } from "../../lib/pomodoro/commands.js";
import { formatMinutes } from "../../lib/timeEntries/duration.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import { useFeedback } from "../../providers/FeedbackProvider.jsx";
import Button from "../ui/Button.jsx";
import Columns from "../ui/Columns.jsx";

/** The buttons for the stored `timer`, which can be null. New work is logged to `target`. */
export default function TimerControls({ timer, target }) {
  const { t } = useI18n();
  const context = useAccount();
  const { showMessage } = useFeedback();

  async function handleStop() {
    const { loggedMinutes } = await stopTimer(context);
    if (loggedMinutes > 0)
      showMessage(t("pomodoro.logged", { duration: formatMinutes(loggedMinutes) }));
    else if (timer.phase === "work") showMessage(t("pomodoro.notLogged"));
  }

  const isWorking = timer?.phase === "work";
  const variant = isWorking ? "primary" : "secondary";
  return (
    <>
      {timer && (
        <Columns>
          <Button
            variant="secondary"
            icon="square"
            label={t("pomodoro.stop")}
            onPress={handleStop}
          />
          {timer.status === "running" && (
            <Button
              variant={variant}
              icon="pause"
              label={t("pomodoro.pause")}
              onPress={() => pauseTimer(context)}
            />
          )}
          {timer.status === "paused" && (
            <Button
              variant={variant}
              icon="play"
              label={t("pomodoro.resume")}
              onPress={() => resumeTimer(context)}
            />
          )}
        </Columns>
      )}
      {!isWorking && (
        <Button
          icon="play"
          label={t(timer ? "pomodoro.startNext" : "pomodoro.start")}
          onPress={() => startTimer(context, target)}
        />
      )}
    </>
  );
}
