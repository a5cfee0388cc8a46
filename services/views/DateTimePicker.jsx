import NativeDateTimePicker from "@react-native-community/datetimepicker";
import { Platform } from "react-native";

const IOS_DISPLAYS = { date: "inline", time: "spinner" };
const MONDAY = 1;

/** Android opens its own dialog when mounted. iOS renders inline, so the caller supplies one. */
export const isDateTimePickerInline = Platform.OS === "ios";

/** `mode` is "date" or "time". `value`, the bounds and the argument of `onChange` are Dates. */
export default function DateTimePicker({ mode, onChange, theme, localeTag, ...props }) {
  const platformProps = isDateTimePickerInline
    ? {
        display: IOS_DISPLAYS[mode],
        locale: localeTag,
        themeVariant: theme.scheme,
        accentColor: theme.colors.accent,
      }
    : { firstDayOfWeek: MONDAY, is24Hour: true };
  return (
    <NativeDateTimePicker
      mode={mode}
      onValueChange={(_event, date) => onChange(date)}
      {...platformProps}
      {...props}
    />
  );
}
