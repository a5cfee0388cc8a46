import StandaloneScreen from "../components/failure/StandaloneScreen.jsx";
import Button from "../components/ui/Button.jsx";
import EmptyState from "../components/ui/EmptyState.jsx";
import { useI18n } from "../hooks/useI18n.js";

/** The fallback of an error boundary. `children` are further actions. */
export default function CrashScreen({ onRetry, children }) {
  const { t } = useI18n();
  return (
    <StandaloneScreen>
      <EmptyState
        icon="alert-triangle"
        title={t("account.failure.crashTitle")}
        message={t("account.failure.crash")}
      >
        <Button label={t("common.retry")} onPress={onRetry} />
        {children}
      </EmptyState>
    </StandaloneScreen>
  );
}
