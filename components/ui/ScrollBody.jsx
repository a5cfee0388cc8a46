import { RefreshControl, ScrollView, StyleSheet } from "react-native";

import { useBottomInset } from "../../hooks/useBottomInset.js";
import { useContentStyle } from "../../hooks/useContentStyle.js";
import { useRefresh } from "../../hooks/useRefresh.js";
import { SPACING } from "../../lib/design/tokens.js";
import { FLOATING_BUTTON_CLEARANCE } from "./FloatingButton.jsx";
import Footer from "./Footer.jsx";

/** Scrolling content without text fields, with pull-to-refresh and an optional fixed `footer`. */
export default function ScrollBody({ footer, maxWidth, children }) {
  const contentStyle = useContentStyle(maxWidth);
  const bottomInset = useBottomInset();
  const refresh = useRefresh();
  const paddingBottom = footer ? SPACING.md : FLOATING_BUTTON_CLEARANCE + bottomInset;
  return (
    <>
      <ScrollView
        refreshControl={<RefreshControl {...refresh} />}
        contentContainerStyle={[styles.content, contentStyle, { paddingBottom }]}
      >
        {children}
      </ScrollView>
      {footer && <Footer maxWidth={maxWidth}>{footer}</Footer>}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.xxs },
});
