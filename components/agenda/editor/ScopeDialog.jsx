import { useI18n } from "../../../hooks/useI18n.js";
import Button from "../../ui/Button.jsx";
import Dialog from "../../ui/Dialog.jsx";

/** Asks which of `scopes` the `action` ("update" or "delete") applies to. Cancelling gives null. */
export default function ScopeDialog({ action, scopes, onAnswer }) {
  const { t } = useI18n();
  const handleCancel = () => onAnswer(null);

  return (
    <Dialog
      title={t(`agenda.scope.${action}`)}
      message={t("agenda.scope.message")}
      onClose={handleCancel}
    >
      {scopes.map((scope) => (
        <Button
          key={scope}
          variant={action === "delete" ? "danger" : "outline"}
          label={t(`agenda.scope.${scope}`)}
          onPress={() => onAnswer(scope)}
        />
      ))}
      <Button variant="secondary" label={t("common.cancel")} onPress={handleCancel} />
    </Dialog>
  );
}
