import { StyleSheet, View } from "react-native";

import { useLock } from "../../../hooks/useLock.js";
import LockProvider from "../../../providers/LockProvider.jsx";
import { useTheme } from "../../../providers/ThemeProvider.jsx";
import LockScreen from "./lock.jsx";

/**
 * Mounts `children` at the first unlock. Later locks conceal them from sight, touch and screen
 * readers but keep them mounted, so that a half-typed form survives.
 */
export default function LockGate({ children }) {
  const { colors } = useTheme();
  const { isLocked, isConcealed, hasBeenUnlocked, error, requestUnlock } = useLock();
  return (
    <View style={[styles.fill, { backgroundColor: colors.page }]}>
      <View
        collapsable={false}
        aria-hidden={isConcealed}
        style={[styles.fill, isConcealed && styles.concealed]}
      >
        {hasBeenUnlocked && <LockProvider isConcealed={isConcealed}>{children}</LockProvider>}
      </View>
      {isLocked && (
        <View style={StyleSheet.absoluteFill}>
          <LockScreen error={error} onUnlock={requestUnlock} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // `display: "none"` would destroy the native views, and with them the rich-text editor's content.
  concealed: { opacity: 0, pointerEvents: "none" },
});
