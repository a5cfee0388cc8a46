import { useNavigation } from "@react-navigation/native";

import { resumeTimer, startTimer, stopTimer } from "../lib/pomodoro/commands.js";
import { selectTimer } from "../lib/pomodoro/selectors.js";
import { getTargetId } from "../lib/timeEntries/links.js";
import { useAccount } from "../providers/AccountProvider.jsx";
import { useFeedback } from "../providers/FeedbackProvider.jsx";
import { useI18n } from "./useI18n.js";

/**
 * Returns a function that starts work on `{ taskId, missionId }` and opens the Pomodoro screen. A
 * work interval on the same target continues; one on another target stops after a confirmation.
 */
export function useStartTimer() {
  const { t } = useI18n();
  const context = useAccount();
  const navigation = useNavigation();
  const { confirm } = useFeedback();

  return async function startWork(target) {
    const timer = selectTimer(context.store.getState());
    if (timer?.phase !== "work") {
      await startTimer(context, target);
    } else if (getTargetId(timer.target) === getTargetId(target)) {
      await resumeTimer(context);
    } else {
      const isConfirmed = await confirm({
        title: t("pomodoro.switch.title"),
        message: t("pomodoro.switch.message"),
        confirmLabel: t("pomodoro.switch.confirm"),
      });
      if (!isConfirmed) return;
      await stopTimer(context);
      await startTimer(context, target);
    }
    navigation.navigate("Pomodoro");
  };
}
