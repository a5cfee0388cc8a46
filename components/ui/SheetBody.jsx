import { useRef } from "react";
import { ScrollView, View } from "react-native";

import { SPACING } from "../../lib/design/tokens.js";

/**
 * The scrolling content of a `Sheet`. When the keyboard shrinks it, iOS keeps the scroll offset, so
 * this scrolls the focused field and its error back into view.
 */
export default function SheetBody({ style, children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const focusedFieldRef = useRef(null);
  const scrollOffsetRef = useRef(0);

  function handleLayout({ nativeEvent: { layout } }) {
    focusedFieldRef.current?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const minOffset = y + height + SPACING.xl - layout.height;
      if (minOffset > scrollOffsetRef.current)
        scrollViewRef.current?.scrollTo({ y: minOffset, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (scrollOffsetRef.current = nativeEvent.contentOffset.y)}
      onLayout={handleLayout}
    >
      <View
        ref={contentRef}
        onFocus={({ target }) => (focusedFieldRef.current = target)}
        onBlur={() => (focusedFieldRef.current = null)}
        style={style}
      >
        {children}
      </View>
    </ScrollView>
  );
}
