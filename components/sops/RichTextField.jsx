import { useRef, useState } from "react";

import { SPACING } from "../../lib/design/tokens.js";
import { buildEditorHtml, parseEditorHtml } from "../../lib/sops/editorHtml.js";
import { useServices } from "../../providers/ServicesProvider.jsx";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import InputFrame from "../ui/InputFrame.jsx";

const INPUT_STYLE = { flex: 1, minHeight: 88, padding: SPACING.sm, fontSize: 15 };

/**
 * Edits rich text, starting from `initialBlocks`. While focused, it passes the toolbar's
 * `{ formats, toggleFormat }` to `onActivate`.
 */
export default function RichTextField({ initialBlocks, onChange, onActivate, ...props }) {
  const { RichTextInput } = useServices().views;
  const { colors } = useTheme();
  const [initialHtml] = useState(() => buildEditorHtml(initialBlocks));
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef(null);
  // The focus and format events of one tap arrive in either order, before React renders.
  const cursorRef = useRef({ isFocused: false, formats: [] });

  function updateCursor(fields) {
    const cursor = Object.assign(cursorRef.current, fields);
    setIsFocused(cursor.isFocused);
    if (!cursor.isFocused) return;
    onActivate({
      formats: cursor.formats,
      toggleFormat: (format) => inputRef.current.toggleFormat(format),
    });
  }

  return (
    <InputFrame isFocused={isFocused}>
      <RichTextInput
        ref={inputRef}
        initialHtml={initialHtml}
        colors={colors}
        style={{ ...INPUT_STYLE, color: colors.text }}
        onChange={(html) => onChange(parseEditorHtml(html))}
        onChangeFormats={(formats) => updateCursor({ formats })}
        onFocus={() => updateCursor({ isFocused: true })}
        onBlur={() => updateCursor({ isFocused: false })}
        {...props}
      />
    </InputFrame>
  );
}
