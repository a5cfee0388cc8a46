import { useEffect } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { Modal } from "react-native-paper";

import { useI18n } from "../../hooks/useI18n.js";
import { RADII, SPACING } from "../../lib/design/tokens.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import Overlay from "./Overlay.jsx";
import Text from "./Text.jsx";

/** A centred card, open while mounted. `children` are its buttons. */
export default function Dialog({ title, message, onClose, children }) {
  const { t } = useI18n();
  const { colors } = useTheme();

  useEffect(() => {
    KeyboardController.dismiss();
  }, []);

  return (
    <Overlay>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t("common.closeDialog")}
        contentContainerStyle={[styles.card, { backgroundColor: colors.raisedSurface }]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Text variant="section" role="heading">
            {title}
          </Text>
          <Text style={styles.message}>{message}</Text>
          {children}
        </ScrollView>
      </Modal>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: "center",
    width: "88%",
    maxWidth: 420,
    maxHeight: "90%",
    borderRadius: RADII.dialog,
  },
  content: { gap: SPACING.xs, padding: SPACING.lg },
  message: { marginBottom: SPACING.xs },
});
