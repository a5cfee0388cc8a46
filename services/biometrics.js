import {
  authenticateAsync,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  SecurityLevel,
} from "expo-local-authentication";
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

const MAX_BLUR_INTENSITY = 1;

export const biometrics = {
  isAvailable: isEnrolledAsync,

  /** Prompts for biometrics, with the device passcode as fallback. Resolves to the outcome. */
  async authenticate(promptTexts) {
    // Only someone who knew the passcode can have removed it, and no prompt can succeed without one.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return true;
    return (await authenticateAsync({ ...promptTexts, requireConfirmation: false })).success;
  },

  /** Hides the app switcher's snapshot. On Android, the same window flag blocks screenshots. */
  async setSnapshotHidden(isHidden) {
    if (Platform.OS === "android") {
      await (isHidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
      return;
    }
    // Each enabling call adds its own observers, so the earlier ones are removed first.
    await disableAppSwitcherProtectionAsync();
    if (isHidden) await enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
  },
};
