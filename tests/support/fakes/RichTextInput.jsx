import { encode } from "html-entities";
import { useImperativeHandle, useState } from "react";
import { TextInput } from "react-native";

const INLINE_TAGS = { bold: "b", italic: "i", underline: "u" };
const LIST_TAGS = { bulleted: "ul", numbered: "ol" };

/** Returns the HTML that the native editor reports for `text` typed with `formats` active. */
function buildHtml(text, formats) {
  const listTag = formats.map((format) => LIST_TAGS[format]).find(Boolean);
  const tags = [...formats.map((format) => INLINE_TAGS[format]), listTag ? "li" : "p"];
  const wrapLine = (line) =>
    tags.filter(Boolean).reduce((html, tag) => `<${tag}>${html}</${tag}>`, encode(line));
  const lines = text.split("\n").map(wrapLine).join("\n");
  return `<html>\n${listTag ? `<${listTag}>\n${lines}\n</${listTag}>` : lines}\n</html>`;
}

/** Its display value is `initialHtml`. Typing replaces the content, in the active formats. */
export default function RichTextInput({
  ref,
  label,
  initialHtml,
  onChange,
  onChangeFormats,
  onFocus,
  onBlur,
}) {
  const [formats, setFormats] = useState([]);

  useImperativeHandle(ref, () => ({
    toggleFormat(format) {
      const otherFormats = formats.filter((name) => name !== format);
      const nextFormats = formats.includes(format) ? otherFormats : [...formats, format];
      setFormats(nextFormats);
      onChangeFormats(nextFormats);
    },
  }));

  return (
    <TextInput
      aria-label={label}
      defaultValue={initialHtml}
      onChangeText={(text) => onChange(buildHtml(text, formats))}
      onFocus={onFocus}
      onBlur={onBlur}
    />
  );
}
