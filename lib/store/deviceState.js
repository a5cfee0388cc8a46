/** Returns the value that this phone stores for the account under `key`, or undefined. */
export function selectDeviceValue(state, key) {
  return state.deviceState.get(key)?.value;
}

/** Stores a JSON `value` for the account on this phone only. */
export function saveDeviceValue({ store }, key, value) {
  return store.commit((batch) => batch.put("deviceState", { id: key, value }));
}
