import { useEffect, useRef, useState } from "react";

import { LINE_UNITS } from "../../../functions/domain/validateDraft.js";
import { useI18n } from "../../../hooks/useI18n.js";
import { buildLineValues, isLineBlank, parseLineValues } from "../../../lib/documents/draftForm.js";
import { useFeedback } from "../../../providers/FeedbackProvider.jsx";
import Card from "../../ui/Card.jsx";
import Columns from "../../ui/Columns.jsx";
import IconButton from "../../ui/IconButton.jsx";
import SelectField from "../../ui/SelectField.jsx";
import TextField from "../../ui/TextField.jsx";
import LineOptions from "./LineOptions.jsx";
import LineSuggestions from "./LineSuggestions.jsx";

export default function LineEditor({
  values,
  index,
  vatTreatment,
  isFocusRequested,
  isSubmitted,
  actions,
  suggestLines,
}) {
  const i18n = useI18n();
  const { t, buildOptions, describeError } = i18n;
  const { confirm } = useFeedback();
  const descriptionRef = useRef(null);
  const quantityRef = useRef(null);
  const { fields: line, errors } = parseLineValues(values);
  const [touched, setTouched] = useState(line.invalidInput);
  const [suggestions, setSuggestions] = useState([]);
  const lineNumber = index + 1;

  useEffect(() => {
    if (isFocusRequested) descriptionRef.current?.focus();
  }, [isFocusRequested]);

  function getField(name) {
    const label = t(`draftEditor.line.${name}`);
    const isErrorVisible = errors[name] && (touched[name] || isSubmitted) && !isLineBlank(values);
    return {
      label,
      accessibilityLabel: t("draftEditor.line.fieldLabel", { label, lineNumber }),
      value: values[name],
      onChange: (value) => actions.updateLine(values.id, { [name]: value }),
      onFocus: () => setSuggestions([]),
      onBlur: () => setTouched({ ...touched, [name]: true }),
      error: isErrorVisible ? describeError(errors[name]) : undefined,
    };
  }

  function handleDescriptionChange(description) {
    actions.updateLine(values.id, { description });
    setSuggestions(suggestLines(description));
  }

  function handleSuggestion(suggestion) {
    const { description, unit, unitPriceCents, vatRate } = buildLineValues(suggestion, i18n);
    actions.updateLine(values.id, { description, unit, unitPriceCents, vatRate });
    setSuggestions([]);
    quantityRef.current?.focus();
  }

  async function handleRemove() {
    const isConfirmed =
      isLineBlank(values) ||
      (await confirm({
        title: t("draftEditor.line.removeTitle", { lineNumber }),
        message: values.description.slice(0, 200),
        confirmLabel: t("common.delete"),
        isDestructive: true,
      }));
    if (isConfirmed) actions.removeLine(values.id);
  }

  return (
    <Card>
      <TextField
        {...getField("description")}
        ref={descriptionRef}
        type="multiline"
        onChange={handleDescriptionChange}
        trailing={
          <IconButton
            variant="plain"
            icon="trash-2"
            label={t("draftEditor.line.remove", { lineNumber })}
            onPress={handleRemove}
          />
        }
      />
      {suggestions.length > 0 && (
        <LineSuggestions lines={suggestions} onSelect={handleSuggestion} />
      )}
      <Columns minWidth={80}>
        <TextField ref={quantityRef} type="decimal" {...getField("qty")} />
        <SelectField options={buildOptions("documents.units", LINE_UNITS)} {...getField("unit")} />
        <TextField type="decimal" {...getField("unitPriceCents")} />
      </Columns>
      <LineOptions
        line={line}
        vatTreatment={vatTreatment}
        getField={getField}
        onMoveUp={index > 0 ? () => actions.moveLineUp(index) : undefined}
      />
    </Card>
  );
}
