import { useWindowDimensions } from "react-native";

import { MAX_CONTENT_WIDTH, SPACING, TABLET_MIN_WIDTH } from "../lib/design/tokens.js";

/** Returns the horizontal padding that gives content its gutter and centres it on wide screens. */
export function useContentStyle(maxWidth = MAX_CONTENT_WIDTH) {
  const { width } = useWindowDimensions();
  const gutter = width >= TABLET_MIN_WIDTH ? SPACING.xl : SPACING.md;
  return { paddingHorizontal: Math.max(gutter, (width - maxWidth) / 2) };
}
