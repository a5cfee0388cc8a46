import { selectUnsentCount } from "../lib/sync/selectors.js";
import { useAccount } from "../providers/AccountProvider.jsx";
import { useFeedback } from "../providers/FeedbackProvider.jsx";
import { useServices } from "../providers/ServicesProvider.jsx";
import { useSession } from "../providers/SessionProvider.jsx";
import { useI18n } from "./useI18n.js";

/** Returns an action that signs out without asking. `SessionProvider` then cleans up the phone. */
export function useEndSession() {
  const { auth } = useServices();
  const { setEndReason } = useSession();
  return () => {
    setEndReason("signedOut");
    return auth.signOut();
  };
}

/** Returns an action that asks first, with a warning when the server lacks some changes. */
export function useSignOut() {
  const { t } = useI18n();
  const { confirm } = useFeedback();
  const { store } = useAccount();
  const endSession = useEndSession();
  return async () => {
    const count = selectUnsentCount(store.getState());
    const isConfirmed = await confirm({
      title: t("account.signOut.title"),
      message: count > 0 ? t("account.signOut.unsent", { count }) : t("account.signOut.message"),
      confirmLabel: t("auth.signOut"),
      isDestructive: count > 0,
    });
    if (isConfirmed) await endSession();
  };
}
