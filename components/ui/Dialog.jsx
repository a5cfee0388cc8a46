import { useEffect } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import { RADII, SPACING } from "../../lib/design/tokens.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import Overlay from "./Overlay.jsx";
import Text from "./Text.jsx";

/** A centred card, open while mounted. `children` are its buttons. */
export default function Dialog({ title, message, onClose, children }) {
  const { colors } = useTheme();

  useEffect(() => {
    KeyboardController.dismiss();
  }, []);

  return (
    <Overlay title={title} onClose={onClose}>
      <View style={styles.container}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          style={[styles.card, { backgroundColor: colors.raisedSurface }]}
          contentContainerStyle={styles.content}
        >
          <Text variant="section" role="heading">
            {title}
          </Text>
          <Text style={styles.message}>{message}</Text>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: "center", justifyContent: "center", pointerEvents: "box-none" },
  card: { flexGrow: 0, width: "88%", maxWidth: 420, maxHeight: "80%", borderRadius: RADII.dialog },
  content: { gap: SPACING.xs, padding: SPACING.lg },
  message: { marginBottom: SPACING.xs },
});
