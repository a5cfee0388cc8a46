import { NavigationContext } from "@react-navigation/native";
import { use, useCallback, useSyncExternalStore } from "react";

/** Like React Navigation's `useIsFocused`, but returns true outside a screen. */
export function useIsScreenFocused() {
  const navigation = use(NavigationContext);

  const subscribe = useCallback(
    (onChange) => {
      const removeFocusListener = navigation?.addListener("focus", onChange);
      const removeBlurListener = navigation?.addListener("blur", onChange);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );

  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
