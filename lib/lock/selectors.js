import { selectDeviceValue } from "../store/deviceState.js";

export const LOCK_KEY = "isLockEnabled";

/** With the lock on, widgets and notifications also omit titles and names. */
export function selectIsLockEnabled(state) {
  return selectDeviceValue(state, LOCK_KEY) === true;
}
