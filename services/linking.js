import {
  addEventListener,
  getInitialURL,
  getLinkingURL,
  openSettings,
  openURL,
} from "expo-linking";
import { Platform } from "react-native";

export const linking = {
  openUrl: openURL,
  /** Opens this app's page in the system settings. */
  openSettings,

  /**
   * Resolves to the URL that launched the app, or null. On iOS, the link of a shortcut or of the
   * control arrives after launch and before JavaScript listens, and only `getLinkingURL` keeps it.
   */
  getInitialUrl: async () => (Platform.OS === "ios" ? getLinkingURL() : getInitialURL()),

  /** Calls `listener(url)` for each URL opened while the app runs. */
  subscribe(listener) {
    const subscription = addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
