import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";

import DateTimeDialog from "./DateTimeDialog.jsx";
import PickerField from "./PickerField.jsx";

// The picker needs a full date. No time zone changes its clocks on this one.
const REFERENCE_DATE = "2021-06-15";

/** `value` is an "HH:mm" time. */
export default function TimeField({ value, onChange, ...props }) {
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(date) {
    setIsOpen(false);
    onChange(lightFormat(date, "HH:mm"));
  }

  return (
    <>
      <PickerField icon="clock" text={value} onPress={() => setIsOpen(true)} {...props} />
      {isOpen && (
        <DateTimeDialog
          mode="time"
          title={props.label}
          initialValue={parseISO(`${REFERENCE_DATE}T${value}`)}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
