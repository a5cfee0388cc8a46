import RecoveryActions from "../../../components/failure/RecoveryActions.jsx";
import StandaloneScreen from "../../../components/failure/StandaloneScreen.jsx";
import ErrorState from "../../../components/ui/ErrorState.jsx";
import { useI18n } from "../../../hooks/useI18n.js";

/** Only corrupt data is restored: after any other `error`, the stored data may be intact. */
export default function StorageFailureScreen({ error, onRetry }) {
  const { t } = useI18n();
  return (
    <StandaloneScreen>
      <ErrorState title={t("account.failure.storageTitle")} error={error} onRetry={onRetry}>
        <RecoveryActions isRestorable={error.code === "storageCorrupt"} onRestored={onRetry} />
      </ErrorState>
    </StandaloneScreen>
  );
}
