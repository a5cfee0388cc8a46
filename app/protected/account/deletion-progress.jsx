import { useCallback } from "react";
import { ActivityIndicator } from "react-native-paper";

import StandaloneScreen from "../../../components/failure/StandaloneScreen.jsx";
import Button from "../../../components/ui/Button.jsx";
import EmptyState from "../../../components/ui/EmptyState.jsx";
import ErrorState from "../../../components/ui/ErrorState.jsx";
import { useAsyncResult } from "../../../hooks/useAsyncResult.js";
import { useI18n } from "../../../hooks/useI18n.js";
import { useEndSession } from "../../../hooks/useSignOut.js";
import { finishAccountDeletion } from "../../../lib/account/deletion.js";
import { useSession } from "../../../providers/SessionProvider.jsx";

/** Replaces the screens of an account that this phone or another one has started to delete. */
export default function DeletionProgressScreen({ context }) {
  const { t } = useI18n();
  const { setEndReason } = useSession();
  const endSession = useEndSession();
  const finishDeletion = useCallback(() => {
    setEndReason("erased");
    return finishAccountDeletion(context);
  }, [context, setEndReason]);
  const { error, retry } = useAsyncResult(finishDeletion);

  return (
    <StandaloneScreen>
      {error ? (
        <ErrorState title={t("account.deletion.interrupted")} error={error} onRetry={retry}>
          <Button variant="link" label={t("auth.signOut")} onPress={endSession} />
        </ErrorState>
      ) : (
        <EmptyState
          icon="trash-2"
          title={t("account.deletion.progressTitle")}
          message={t("account.deletion.progress")}
        >
          <ActivityIndicator aria-label={t("common.loading")} />
        </EmptyState>
      )}
    </StandaloneScreen>
  );
}
