import { useEffect } from "react";
import { BackHandler, Keyboard } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import Button from "../../../components/ui/Button.jsx";
import EmptyState from "../../../components/ui/EmptyState.jsx";
import Screen from "../../../components/ui/Screen.jsx";
import { useBackButton } from "../../../hooks/useBackButton.js";
import { useI18n } from "../../../hooks/useI18n.js";

export default function LockScreen({ error, onUnlock }) {
  const { t, describeError } = useI18n();
  // The back button must not reach the concealed screens.
  useBackButton(BackHandler.exitApp);

  useEffect(() => {
    // The first call blurs a TextInput whose keyboard is already hidden; the second, native editors.
    Keyboard.dismiss();
    KeyboardController.dismiss();
  }, []);

  return (
    <Screen isCentered>
      <EmptyState
        icon="lock"
        title={t("settings.lock.locked")}
        message={error ? describeError(error) : t("settings.lock.instructions")}
      >
        <Button icon="unlock" label={t("settings.lock.unlock")} onPress={onUnlock} />
      </EmptyState>
    </Screen>
  );
}
