import { saveDeviceValue } from "../store/deviceState.js";
import { LOCK_KEY } from "./selectors.js";

/** Turns the lock on only after one successful prompt, so that it cannot shut its user out. */
export async function enableLock(context, promptTexts) {
  if (await context.services.biometrics.authenticate(promptTexts)) {
    await saveDeviceValue(context, LOCK_KEY, true);
  }
}

export function disableLock(context) {
  return saveDeviceValue(context, LOCK_KEY, false);
}
