import { useEffect, useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

import { useAnnouncement } from "../../hooks/useAnnouncement.js";
import { useBackButton } from "../../hooks/useBackButton.js";
import { useIsScreenFocused } from "../../hooks/useIsScreenFocused.js";
import { useFeedback } from "../../providers/FeedbackProvider.jsx";
import { useTheme } from "../../providers/ThemeProvider.jsx";

/** Counts the caller as an open overlay, and returns whether a later overlay covers it. */
function useIsCovered() {
  const { overlayCount } = useFeedback();
  const [isCovered, setIsCovered] = useState(false);

  useEffect(() => {
    const depth = overlayCount.getState() + 1;
    const unsubscribe = overlayCount.subscribe((count) => setIsCovered(count > depth));
    overlayCount.setState(depth);
    return () => {
      unsubscribe();
      overlayCount.setState(overlayCount.getState() - 1);
    };
  }, [overlayCount]);

  return isCovered;
}

function OverlayLayer({ title, onClose, children }) {
  const { colors } = useTheme();
  const isCovered = useIsCovered();
  useAnnouncement(title);
  useBackButton(onClose);
  return (
    <Portal>
      <View
        collapsable={false}
        aria-hidden={isCovered}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          aria-hidden
          onPress={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
        />
        {children}
      </View>
    </Portal>
  );
}

/**
 * Renders a sheet or a dialog over a backdrop, while its screen is focused. Screen readers reach
 * only the topmost one. The backdrop, the back button and the escape gesture call `onClose`.
 */
export default function Overlay(props) {
  return useIsScreenFocused() && <OverlayLayer {...props} />;
}
