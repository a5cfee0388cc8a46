import { useState } from "react";
import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";

import { useBottomInset } from "../../hooks/useBottomInset.js";
import { useContentStyle } from "../../hooks/useContentStyle.js";
import { MAX_FORM_WIDTH, SPACING } from "../../lib/design/tokens.js";
import Footer from "./Footer.jsx";

/** Scrolling fields. The focused field, its error and the `footer` stay above the keyboard. */
export default function FormBody({ footer, children }) {
  const contentStyle = useContentStyle(MAX_FORM_WIDTH);
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = SPACING.xl + (footer ? 0 : bottomInset);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.xxxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, contentStyle, { paddingBottom }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <Footer
            maxWidth={MAX_FORM_WIDTH}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </Footer>
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.xxs },
});
