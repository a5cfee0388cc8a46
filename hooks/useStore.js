import { NavigationContext } from "@react-navigation/native";
import memoizeOne from "memoize-one";
import { use, useCallback, useMemo, useSyncExternalStore } from "react";

import { isShallowEqual } from "../lib/store/shallowEqual.js";
import { useAccount } from "../providers/AccountProvider.jsx";

/** Wraps `selector` so that a shallowly equal result keeps the previous result's identity. */
function stabilizeSelector(selector) {
  const reuseResult = memoizeOne(
    (result) => result,
    ([result], [previousResult]) => isShallowEqual(result, previousResult),
  );
  return memoizeOne((...parameters) => reuseResult(selector(...parameters)));
}

/**
 * Returns `selector(state, ...parameters)` and renders again when that result changes. `selector`
 * must be a module-level function. A screen that is not focused catches up when it regains focus.
 */
export function useStore(selector, ...parameters) {
  const { store } = useAccount();
  const navigation = use(NavigationContext);
  const selectStable = useMemo(() => stabilizeSelector(selector), [selector]);

  const subscribe = useCallback(
    (onChange) => {
      const removeFocusListener = navigation?.addListener("focus", onChange);
      const unsubscribe = store.subscribe(() => {
        if (!navigation || navigation.isFocused()) onChange();
      });
      return () => {
        removeFocusListener?.();
        unsubscribe();
      };
    },
    [navigation, store],
  );

  return useSyncExternalStore(subscribe, () => selectStable(store.getState(), ...parameters));
}
