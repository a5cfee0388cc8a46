import { synchronizeNow } from "../lib/sync/commands.js";
import { useAccount } from "../providers/AccountProvider.jsx";
import { useFeedback } from "../providers/FeedbackProvider.jsx";
import { useAction } from "./useAction.js";
import { useI18n } from "./useI18n.js";

/** Returns the `refreshing` and `onRefresh` props that make pull-to-refresh synchronize. */
export function useRefresh() {
  const context = useAccount();
  const { describeError } = useI18n();
  const { showMessage } = useFeedback();
  const { run, isRunning } = useAction(() =>
    synchronizeNow(context).catch((error) => showMessage(describeError(error))),
  );
  return { refreshing: isRunning, onRefresh: run };
}
