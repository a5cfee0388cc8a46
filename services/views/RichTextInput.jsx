import { useImperativeHandle, useMemo, useRef } from "react";
import { EnrichedTextInput } from "react-native-enriched-html";

const FORMATS = {
  bold: { stateKey: "bold", command: "toggleBold" },
  italic: { stateKey: "italic", command: "toggleItalic" },
  underline: { stateKey: "underline", command: "toggleUnderline" },
  bulleted: { stateKey: "unorderedList", command: "toggleUnorderedList" },
  numbered: { stateKey: "orderedList", command: "toggleOrderedList" },
};

const NO_MENTIONS = [];

function listActiveFormats(state) {
  return Object.keys(FORMATS).filter((format) => state[FORMATS[format].stateKey].isActive);
}

/**
 * An uncontrolled rich-text field. `onChange` receives its HTML, and `onChangeFormats` the formats
 * at the cursor. `ref` exposes `toggleFormat(format)`.
 */
export default function RichTextInput({
  ref,
  label,
  initialHtml,
  colors,
  onChange,
  onChangeFormats,
  ...props
}) {
  const inputRef = useRef(null);
  const htmlStyle = useMemo(
    () => ({
      ul: { bulletColor: colors.text, bulletSize: 5, marginLeft: 8, gapWidth: 10 },
      ol: { markerColor: colors.text, marginLeft: 16, gapWidth: 8 },
      a: { color: colors.text, textDecorationLine: "none" },
    }),
    [colors],
  );

  useImperativeHandle(ref, () => ({
    toggleFormat: (format) => inputRef.current[FORMATS[format].command](),
  }));

  return (
    <EnrichedTextInput
      ref={inputRef}
      accessibilityLabel={label}
      defaultValue={initialHtml}
      htmlStyle={htmlStyle}
      linkRegex={null}
      mentionIndicators={NO_MENTIONS}
      scrollEnabled={false}
      cursorColor={colors.accent}
      placeholderTextColor={colors.muted}
      onChangeHtml={({ nativeEvent }) => onChange(nativeEvent.value)}
      onChangeState={({ nativeEvent }) => onChangeFormats(listActiveFormats(nativeEvent))}
      {...props}
    />
  );
}
