import { TextInput, View } from "react-native";

import RichTextInput from "./RichTextInput.jsx";

/** A text field labelled "date picker" or "time picker" that takes a local ISO date and time. */
function DateTimePicker({ mode, onChange }) {
  return (
    <TextInput aria-label={`${mode} picker`} onChangeText={(text) => onChange(new Date(text))} />
  );
}

/** Exposes the page as its `html` prop. */
function HtmlView({ html, label }) {
  return <View aria-label={label} html={html} />;
}

export const fakeViews = { DateTimePicker, isDateTimePickerInline: false, HtmlView, RichTextInput };
