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

/** Returns `(unsentCount)`, which signs out after a confirmation that warns of unsent changes. */
export function useConfirmSignOut() {
  const { t } = useI18n();
  const { confirm } = useFeedback();
  const endSession = useEndSession();
  return async (unsentCount = 0) => {
    const hasUnsentChanges = unsentCount > 0;
    const isConfirmed = await confirm({
      title: t("account.signOut.title"),
      message: hasUnsentChanges
        ? t("account.signOut.unsent", { count: unsentCount })
        : t("account.signOut.message"),
      confirmLabel: t("auth.signOut"),
      isDestructive: hasUnsentChanges,
    });
    if (isConfirmed) await endSession();
  };
}

/** Returns the sign-out action of a screen whose store is open. */
export function useSignOut() {
  const { store } = useAccount();
  const confirmSignOut = useConfirmSignOut();
  return () => confirmSignOut(selectUnsentCount(store.getState()));
}
