import { useAsyncResult } from "../../hooks/useAsyncResult.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useLockPromptTexts } from "../../hooks/useLock.js";
import { useStore } from "../../hooks/useStore.js";
import { disableLock, enableLock } from "../../lib/lock/commands.js";
import { selectIsLockEnabled } from "../../lib/lock/selectors.js";
import { useAccount } from "../../providers/AccountProvider.jsx";
import Card from "../ui/Card.jsx";
import SwitchField from "../ui/SwitchField.jsx";

export default function LockSwitch() {
  const { t, describeError } = useI18n();
  const context = useAccount();
  const promptTexts = useLockPromptTexts();
  const isEnabled = useStore(selectIsLockEnabled);
  const { value: isAvailable, error } = useAsyncResult(context.services.biometrics.isAvailable);
  const hint = t(
    isAvailable === false && !isEnabled ? "settings.lock.unavailable" : "settings.lock.hint",
  );
  return (
    <Card>
      <SwitchField
        icon="lock"
        label={t("settings.lock.title")}
        hint={error ? describeError(error) : hint}
        value={isEnabled}
        isDisabled={!isAvailable && !isEnabled}
        onChange={(value) => (value ? enableLock(context, promptTexts) : disableLock(context))}
      />
    </Card>
  );
}
