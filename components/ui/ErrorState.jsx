import { useI18n } from "../../hooks/useI18n.js";
import Button from "./Button.jsx";
import EmptyState from "./EmptyState.jsx";

export default function ErrorState({ title, error, onRetry, children }) {
  const { t, describeError } = useI18n();
  return (
    <EmptyState
      icon="alert-triangle"
      title={title ?? t("common.errorTitle")}
      message={describeError(error)}
    >
      <Button label={t("common.retry")} onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
