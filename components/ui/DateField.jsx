import { useState } from "react";

import { parseCalendarDate, toCalendarDate } from "../../functions/domain/dates.js";
import { useI18n } from "../../hooks/useI18n.js";
import { useServices } from "../../providers/ServicesProvider.jsx";
import DateTimeDialog from "./DateTimeDialog.jsx";
import PickerField from "./PickerField.jsx";

function parseOptionalDate(calendarDate) {
  return calendarDate ? parseCalendarDate(calendarDate) : undefined;
}

/** `value`, `minDate` and `maxDate` are calendar dates. `isOptional` allows clearing to null. */
export default function DateField({ value, onChange, minDate, maxDate, isOptional, ...props }) {
  const { formatDate } = useI18n();
  const { clock } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(date) {
    setIsOpen(false);
    onChange(toCalendarDate(date));
  }

  return (
    <>
      <PickerField
        icon="calendar"
        text={value ? formatDate(value) : ""}
        onPress={() => setIsOpen(true)}
        onClear={isOptional ? () => onChange(null) : undefined}
        {...props}
      />
      {isOpen && (
        <DateTimeDialog
          mode="date"
          title={props.label}
          initialValue={parseOptionalDate(value ?? minDate) ?? clock.getNow()}
          minimumDate={parseOptionalDate(minDate)}
          maximumDate={parseOptionalDate(maxDate)}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
