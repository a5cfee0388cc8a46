import { Avatar as PaperAvatar } from "react-native-paper";

import { TYPOGRAPHY } from "../../lib/design/tokens.js";
import { useTheme } from "../../providers/ThemeProvider.jsx";

function getInitials(name) {
  const words = name.match(/[\p{L}\p{N}]\S*/gu) ?? ["?"];
  const outerWords = words.length > 1 ? [words[0], words[words.length - 1]] : words;
  return outerWords.map(([initial]) => initial.toUpperCase()).join("");
}

export default function Avatar({ name, size = 42 }) {
  const { colors } = useTheme();
  return (
    <PaperAvatar.Text
      aria-hidden
      label={getInitials(name)}
      size={size}
      color={colors.onAccent}
      maxFontSizeMultiplier={1}
      labelStyle={TYPOGRAPHY.strong}
    />
  );
}
