import Field from "./Field.jsx";
import Pill from "./Pill.jsx";
import PillRow from "./PillRow.jsx";

/** Selects one of a few `{ value, label }` options with one tap. Also serves as a list filter. */
export default function ChoiceField({
  label,
  accessibilityLabel = label,
  hint,
  error,
  options,
  value,
  onChange,
  isScrollable,
}) {
  return (
    <Field label={label} hint={hint} error={error}>
      <PillRow role="radiogroup" aria-label={accessibilityLabel} isScrollable={isScrollable}>
        {options.map((option) => (
          <Pill
            key={option.label}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </PillRow>
    </Field>
  );
}
