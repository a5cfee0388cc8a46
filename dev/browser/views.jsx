import { format } from "date-fns/format";
import { parse } from "date-fns/parse";

import RichTextInput from "./RichTextInput.jsx";

const INPUT_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };

function DateTimePicker({ mode, value, onChange }) {
  const pattern = INPUT_FORMATS[mode];
  return (
    <input
      type={mode}
      value={format(value, pattern)}
      onChange={({ target }) => onChange(parse(target.value, pattern, value))}
    />
  );
}

/** An iframe ignores the viewport tag that makes a phone's web view fit the page to its width. */
function fitToViewport({ target: frame }) {
  const page = frame.contentDocument;
  const viewportWidth = page.querySelector("meta[name=viewport]").content.match(/\d+/)[0];
  page.documentElement.style.zoom = frame.clientWidth / viewportWidth;
}

function HtmlView({ html, label }) {
  return (
    <iframe
      title={label}
      srcDoc={html}
      sandbox="allow-same-origin"
      onLoad={fitToViewport}
      style={{ flex: 1, width: "100%", border: 0 }}
    />
  );
}

export const browserViews = {
  DateTimePicker,
  isDateTimePickerInline: true,
  HtmlView,
  RichTextInput,
};
