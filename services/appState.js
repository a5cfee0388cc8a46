import { AppState } from "react-native";

export const appState = {
  /** Returns "active", "inactive" or "background". */
  getState: () => AppState.currentState,

  subscribe(listener) {
    const subscription = AppState.addEventListener("change", listener);
    return () => subscription.remove();
  },
};
