import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { useIsConcealed } from "../providers/LockProvider.jsx";

/** Makes screen readers speak `text`, except under the lock. iOS has no live regions. */
export function useAnnouncement(text) {
  const isConcealed = useIsConcealed();

  useEffect(() => {
    if (text && !isConcealed) AccessibilityInfo.announceForAccessibility(text);
  }, [isConcealed, text]);
}
