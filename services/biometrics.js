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

let secureFlagCallCount = 0;

/**
 * The library ignores a key that it already holds, but a recreated activity has lost the window
 * flag. Each call therefore takes a new key, then releases the previous one.
 */
async function setSecureFlag(isSecure) {
  const previousKey = String(secureFlagCallCount);
  secureFlagCallCount += 1;
  if (isSecure) await preventScreenCaptureAsync(String(secureFlagCallCount));
  await allowScreenCaptureAsync(previousKey);
}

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
      await setSecureFlag(isHidden);
      return;
    }
    // Each enabling call adds its own observers, so the earlier ones are removed first.
    await disableAppSwitcherProtectionAsync();
    if (isHidden) await enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
  },
};
