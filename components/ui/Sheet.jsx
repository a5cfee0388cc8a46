import { useLayoutEffect } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useConfirmDiscard } from "../../hooks/useDiscardGuard.js";
import { useI18n } from "../../hooks/useI18n.js";
import { RADII, SPACING } from "../../lib/design/tokens.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import IconButton from "./IconButton.jsx";
import Overlay from "./Overlay.jsx";
import Row from "./Row.jsx";
import SheetBody from "./SheetBody.jsx";
import Text from "./Text.jsx";

/**
 * A bottom sheet, open while mounted. With `isDirty` it asks before closing. Its content is outside
 * the screen's navigation context, so pass navigation handlers in as props.
 */
export default function Sheet({ title, footer, isDirty, isFullHeight, onClose, children }) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();
  const themedStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    paddingBottom: insets.bottom,
  };

  async function handleClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  // Blurs a field behind the sheet, before the sheet's own fields mount and can take the focus.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <Overlay title={title} onClose={handleClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
      >
        <View style={[styles.sheet, isFullHeight && styles.fullHeight, themedStyle]}>
          <Row style={styles.header}>
            <Text variant="section" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="x" label={t("common.close")} onPress={handleClose} />
          </Row>
          <SheetBody style={styles.content}>{children}</SheetBody>
          {footer && <View style={styles.content}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    pointerEvents: "box-none",
  },
  sheet: {
    flexShrink: 1,
    width: "100%",
    maxWidth: 560,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.dialog,
    borderTopRightRadius: RADII.dialog,
  },
  fullHeight: { flexGrow: 1 },
  header: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  title: { flex: 1 },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
