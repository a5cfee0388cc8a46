import { Text as NativeText } from "react-native";

import { TYPOGRAPHY } from "../../lib/design/tokens.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";

/** `variant` is a key of `TYPOGRAPHY`, and `color` a key of the theme's colours. */
export default function Text({ variant = "body", color = "text", style, ...props }) {
  const { colors } = useTheme();
  return <NativeText style={[TYPOGRAPHY[variant], { color: colors[color] }, style]} {...props} />;
}
