import { createObservable } from "../../lib/observable.js";

/**
 * Keeps notifications by id in `scheduled`. `promptAnswer` is the user's answer to the permission
 * prompt, `setPermission` acts as the system settings, and `emitUrl` as a tap.
 */
export function createFakeNotifications({
  permission = "undetermined",
  promptAnswer = "granted",
  initialUrl = null,
} = {}) {
  const scheduled = new Map();
  const currentPermission = createObservable(permission);
  const tappedUrl = createObservable(null);

  return {
    scheduled,
    setPermission: currentPermission.setState,
    emitUrl: tappedUrl.setState,
    getPermission: async () => currentPermission.getState(),
    async requestPermission() {
      if (currentPermission.getState() === "undetermined") currentPermission.setState(promptAnswer);
      return currentPermission.getState();
    },
    schedule: async (notification) => void scheduled.set(notification.id, notification),
    cancel: async (id) => void scheduled.delete(id),
    listScheduledIds: async () => [...scheduled.keys()],
    clear: async () => scheduled.clear(),
    getInitialUrl: async () => initialUrl,
    subscribe: tappedUrl.subscribe,
  };
}
