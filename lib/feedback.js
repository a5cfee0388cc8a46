import { createObservable } from "./observable.js";

/** Returns the app's one dialog and one transient message, with the functions that set them. */
export function createFeedback() {
  const dialog = createObservable(null);
  const message = createObservable(null);

  function openDialog(content) {
    dialog.getState()?.close(false);
    return new Promise((resolve) => {
      function close(isConfirmed) {
        dialog.setState(null);
        resolve(isConfirmed);
      }
      dialog.setState({ ...content, close });
    });
  }

  return {
    dialog,
    message,
    /** The number of sheets and dialogs that cover the screens. */
    overlayCount: createObservable(0),
    /** Shows `{ title, message, confirmLabel, isDestructive }`. Resolves to the user's answer. */
    confirm: openDialog,
    /** Shows a thrown error in the user's words until it is dismissed. */
    showError: (error) => void openDialog({ error }),
    /** Shows `text` briefly, after a finished action. */
    showMessage: (text) => message.setState({ text }),
  };
}
