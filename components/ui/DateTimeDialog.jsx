import { useState } from "react";

import { useI18n } from "../../hooks/useI18n.js";
import { useServices } from "../../providers/ServicesProvider.jsx";
import { useTheme } from "../../providers/ThemeProvider.jsx";
import Button from "./Button.jsx";
import Sheet from "./Sheet.jsx";

/** Presents the platform's picker in `mode` "date" or "time", and calls `onSelect` with a Date. */
export default function DateTimeDialog({ title, initialValue, onSelect, onClose, ...props }) {
  const { t, localeTag } = useI18n();
  const { DateTimePicker, isDateTimePickerInline } = useServices().views;
  const theme = useTheme();
  const [value, setValue] = useState(initialValue);
  const pickerProps = { value, theme, localeTag, ...props };

  if (!isDateTimePickerInline)
    return <DateTimePicker {...pickerProps} onChange={onSelect} onDismiss={onClose} />;
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t("common.done")} onPress={() => onSelect(value)} />}
    >
      <DateTimePicker {...pickerProps} onChange={setValue} />
    </Sheet>
  );
}
