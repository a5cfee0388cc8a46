import Button from "../../../components/ui/Button.jsx";
import EmptyState from "../../../components/ui/EmptyState.jsx";
import ErrorState from "../../../components/ui/ErrorState.jsx";
import ProgressBar from "../../../components/ui/ProgressBar.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import { useI18n } from "../../../hooks/useI18n.js";
import { useObservable } from "../../../hooks/useObservable.js";
import { useEndSession } from "../../../hooks/useSignOut.js";
import { useAccount } from "../../../providers/AccountProvider.jsx";

export default function FirstSyncScreen() {
  const { t } = useI18n();
  const { sync } = useAccount();
  const endSession = useEndSession();
  const { progress, error, isRunning } = useObservable(sync.status);
  const title = t("setup.firstSync.title");

  return (
    <Screen isCentered>
      {error && !isRunning ? (
        <ErrorState title={t("setup.firstSync.failed")} error={error} onRetry={sync.synchronize}>
          <Button variant="link" label={t("auth.signOut")} onPress={endSession} />
        </ErrorState>
      ) : (
        <EmptyState
          icon="download-cloud"
          title={title}
          message={t("setup.firstSync.progress", { count: progress?.rowCount ?? 0 })}
        >
          <ProgressBar label={title} fraction={progress?.fraction ?? 0} />
        </EmptyState>
      )}
    </Screen>
  );
}
