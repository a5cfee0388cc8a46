import { useEffect, useImperativeHandle, useRef } from "react";

const COMMANDS_BY_FORMAT = {
  bold: "bold",
  italic: "italic",
  underline: "underline",
  bulleted: "insertUnorderedList",
  numbered: "insertOrderedList",
};

function buildCss({ muted }) {
  return `
.rich-text { box-sizing: border-box; min-width: 0; outline: 0; font-family: Helvetica, Arial, sans-serif; line-height: 1.35; }
.rich-text > * { margin: 0; }
.rich-text ul, .rich-text ol { margin: 0; padding-left: 24px; }
.rich-text:empty::before { content: attr(aria-placeholder); color: ${muted}; }`;
}

export default function RichTextInput({
  ref,
  label,
  placeholder,
  initialHtml,
  colors,
  onChange,
  onChangeFormats,
  ...props
}) {
  const elementRef = useRef(null);

  function reportFormats() {
    const formats = Object.keys(COMMANDS_BY_FORMAT);
    onChangeFormats(formats.filter((name) => document.queryCommandState(COMMANDS_BY_FORMAT[name])));
  }

  useEffect(() => {
    document.execCommand("defaultParagraphSeparator", false, "p");
    elementRef.current.innerHTML = initialHtml;
  }, [initialHtml]);

  useImperativeHandle(ref, () => ({
    toggleFormat(format) {
      elementRef.current.focus();
      document.execCommand(COMMANDS_BY_FORMAT[format]);
      reportFormats();
    },
  }));

  return (
    <>
      <style>{buildCss(colors)}</style>
      <div
        ref={elementRef}
        contentEditable
        role="textbox"
        aria-label={label}
        aria-placeholder={placeholder}
        className="rich-text"
        onInput={({ target }) => onChange(target.innerHTML)}
        onSelect={reportFormats}
        {...props}
      />
    </>
  );
}
