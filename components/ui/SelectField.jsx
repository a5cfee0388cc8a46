import { useState } from "react";

import OptionSheet from "./OptionSheet.jsx";
import PickerField from "./PickerField.jsx";

/** Selects one of `{ value, label }` options. `isOptional` allows clearing it to null. */
export default function SelectField({ options, value, onChange, isOptional, ...props }) {
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(selectedValue) {
    setIsOpen(false);
    return onChange(selectedValue);
  }

  return (
    <>
      <PickerField
        text={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
        onClear={isOptional ? () => onChange(null) : undefined}
        {...props}
      />
      {isOpen && (
        <OptionSheet
          title={props.label}
          options={options}
          value={value}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
