import { useEffect } from "react";
import { StyleSheet } from "react-native";
import { Portal, Snackbar } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useObservable } from "../../hooks/useObservable.js";
import { useFeedback } from "../../providers/FeedbackProvider.jsx";
import Button from "./Button.jsx";
import Dialog from "./Dialog.jsx";

const MESSAGE_DURATION_MS = 3000;

function FeedbackDialog({
  error,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  close,
}) {
  const { t, describeError } = useI18n();
  const handleCancel = () => close(false);
  if (error) {
    return (
      <Dialog title={t("common.errorTitle")} message={describeError(error)} onClose={handleCancel}>
        <Button label={t("common.ok")} onPress={handleCancel} />
      </Dialog>
    );
  }
  return (
    <Dialog title={title} message={message} onClose={handleCancel}>
      <Button
        variant={isDestructive ? "danger" : "primary"}
        label={confirmLabel}
        onPress={() => close(true)}
      />
      <Button
        variant="secondary"
        label={cancelLabel ?? t("common.cancel")}
        onPress={handleCancel}
      />
    </Dialog>
  );
}

/** Displays what `useFeedback` requests. A message appears at the top, clear of the keyboard. */
export default function FeedbackHost() {
  const feedback = useFeedback();
  const dialog = useObservable(feedback.dialog);
  const message = useObservable(feedback.message);
  const { top } = useSafeAreaInsets();
  useAnnouncement(message?.text);

  // A question must not outlive the screens that asked it. An error stays for the next host.
  useEffect(
    () => () => {
      const openDialog = feedback.dialog.getState();
      if (openDialog && !openDialog.error) openDialog.close(false);
    },
    [feedback],
  );

  return (
    <>
      {dialog && <FeedbackDialog {...dialog} />}
      {message && (
        <Portal key={message.text}>
          <Snackbar
            visible
            accessibilityLiveRegion="none"
            duration={MESSAGE_DURATION_MS}
            onDismiss={() => feedback.message.setState(null)}
            wrapperStyle={[styles.message, { top }]}
          >
            {message.text}
          </Snackbar>
        </Portal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  message: { bottom: "auto", maxWidth: 560, alignSelf: "center", pointerEvents: "none" },
});
