import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

import { useIsConcealed } from "../providers/LockProvider.jsx";

/**
 * Makes Android's back button call `onPress` instead of navigating, while mounted. The most
 * recently mounted caller receives the press, unless the lock conceals it.
 */
export function useBackButton(onPress) {
  const isConcealed = useIsConcealed();
  const handlePress = useEffectEvent(() => {
    if (isConcealed) return false;
    onPress();
    return true;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => handlePress());
    return () => subscription.remove();
  }, []);
}
