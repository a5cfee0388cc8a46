import { useI18n } from "../../hooks/useI18n.js";
import { useConfirmSignOut } from "../../hooks/useSignOut.js";
import { restoreFromServer } from "../../lib/account/localData.js";
import { useFeedback } from "../../providers/FeedbackProvider.jsx";
import { useServices } from "../../providers/ServicesProvider.jsx";
import { useUser } from "../../providers/SessionProvider.jsx";
import Button from "../ui/Button.jsx";

/** The ways out of a failure that a retry does not fix. */
export default function RecoveryActions({ isRestorable, onRestored }) {
  const { t } = useI18n();
  const { confirm } = useFeedback();
  const services = useServices();
  const { uid } = useUser();
  const confirmSignOut = useConfirmSignOut();

  async function handleRestore() {
    const isConfirmed = await confirm({
      title: t("account.failure.restoreTitle"),
      message: t("account.failure.restoreMessage"),
      confirmLabel: t("account.failure.restoreConfirm"),
    });
    if (!isConfirmed) return;
    await restoreFromServer(services, uid);
    onRestored();
  }

  return (
    <>
      {isRestorable && (
        <Button variant="secondary" label={t("account.failure.restore")} onPress={handleRestore} />
      )}
      <Button variant="link" label={t("auth.signOut")} onPress={() => confirmSignOut()} />
    </>
  );
}
