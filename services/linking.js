import { addEventListener, getInitialURL, openSettings, openURL } from "expo-linking";

export const linking = {
  openUrl: openURL,
  /** Opens this app's page in the system settings. */
  openSettings,
  /** Resolves to the URL that launched the app, or null. */
  getInitialUrl: getInitialURL,

  /** Calls `listener(url)` for each URL opened while the app runs. */
  subscribe(listener) {
    const subscription = addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
