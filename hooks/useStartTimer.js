import { useNavigation } from "@react-navigation/native";

import { startTimer } from "../lib/pomodoro/commands.js";
import { useAccount } from "../providers/AccountProvider.jsx";

/** Returns a function that starts work on `{ taskId, missionId }` and opens the Pomodoro screen. */
export function useStartTimer() {
  const context = useAccount();
  const navigation = useNavigation();
  return async (target) => {
    await startTimer(context, target);
    navigation.navigate("Pomodoro");
  };
}
