import { ScrollView, StyleSheet } from "react-native";

import { useBottomInset } from "../../hooks/useBottomInset.js";
import FeedbackProvider from "../../providers/FeedbackProvider.jsx";
import OverlayHost from "../ui/OverlayHost.jsx";
import Screen from "../ui/Screen.jsx";

/**
 * A centred screen outside the navigators and the lock. It has its own feedback state, so that a
 * dialog left open by the account's screens is not shown here.
 */
export default function StandaloneScreen({ children }) {
  const paddingBottom = useBottomInset();
  return (
    <FeedbackProvider>
      <OverlayHost>
        <Screen>
          <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
            {children}
          </ScrollView>
        </Screen>
      </OverlayHost>
    </FeedbackProvider>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center" },
});
