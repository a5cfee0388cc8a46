import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

import { useObservable } from "../../hooks/useObservable.js";
import { useFeedback } from "../../providers/FeedbackProvider.jsx";
import FeedbackHost from "./FeedbackHost.jsx";

/** Hosts the sheets, dialogs and messages of `children`. They see the contexts above this host. */
export default function OverlayHost({ children }) {
  const overlayCount = useObservable(useFeedback().overlayCount);
  return (
    <Portal.Host>
      <View collapsable={false} aria-hidden={overlayCount > 0} style={styles.content}>
        {children}
      </View>
      <FeedbackHost />
    </Portal.Host>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
